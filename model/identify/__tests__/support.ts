import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../assets/paths';

/** Returns a directory that is removed after the file's tests, and a function that runs npm scripts from it. */
export function createCommandDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'songbough-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function runScript(script: string, ...args: string[]) {
    const npmArguments = ['--prefix', REPOSITORY_DIRECTORY, 'run', '--silent', script, '--', ...args];
    return spawnSync('npm', npmArguments, { cwd: directory, encoding: 'utf8' });
  }

  return { directory, runScript };
}
