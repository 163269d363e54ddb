import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '../../dev/scripts/runExpo';
import { resolveRepositoryPath } from '../../model/assets/paths';

export const MOBILE_DIRECTORY = resolveRepositoryPath('mobile');

const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  API_URL: 'https://api.example.org',
  FEEDBACK_CONTACT: 'team@example.org',
};

export function runExpoForRelease(
  args: string[],
  projectDirectory = MOBILE_DIRECTORY,
  variables: object = RELEASE_ENVIRONMENT,
) {
  const environment = { NODE_ENV: 'production', EXPO_NO_DOTENV: '1', ...variables };
  return runExpo(args, { projectDirectory, environment, stdio: 'pipe' });
}

export async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}
