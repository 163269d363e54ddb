import path from 'node:path';

/** Resolves `argument` against the directory where npm was invoked; npm runs scripts in the package root. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
