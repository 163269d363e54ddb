import { execa, type ResultPromise } from 'execa';

interface ExpoOptions {
  readonly projectDirectory: string;
  readonly environment?: Readonly<Record<string, string>>;
  readonly stdio?: 'inherit' | 'pipe';
}

/** Runs the Expo CLI without its telemetry and version checks. Rejects when it exits with an error. */
export function runExpo(
  args: readonly string[],
  { projectDirectory, environment, stdio = 'inherit' }: ExpoOptions,
): ResultPromise {
  return execa('expo', args, {
    cwd: projectDirectory,
    preferLocal: true,
    stdio,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...environment },
  });
}
