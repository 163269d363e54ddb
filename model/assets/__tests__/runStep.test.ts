import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runStep } from '../runStep';

let rootDirectory;
let build;

const resolvePath = (file) => path.join(rootDirectory, file);
const runExampleStep = () =>
  runStep(
    { name: 'example', inputPaths: ['source'], build },
    { rootDirectory, stampDirectory: resolvePath('stamps') },
  );

beforeEach(async () => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'songbough-step-'));
  mkdirSync(resolvePath('source/__tests__'), { recursive: true });
  writeFileSync(resolvePath('source/step.ts'), 'version 1');
  build = vi.fn(async () => new Map([[resolvePath('output/first.txt'), '鸣枝']]));
  await runExampleStep();
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

describe('runStep', () => {
  it('writes the output', () => {
    expect(readFileSync(resolvePath('output/first.txt'), 'utf8')).toBe('鸣枝');
  });

  it('does no work the second time', async () => {
    expect(await runExampleStep()).toBe('up to date');
    expect(build).toHaveBeenCalledTimes(1);
  });

  it('ignores changes to tests', async () => {
    writeFileSync(resolvePath('source/__tests__/step.test.ts'), 'test');
    expect(await runExampleStep()).toBe('up to date');
  });

  it.each([
    ['an input changes', () => writeFileSync(resolvePath('source/step.ts'), 'version 2')],
    ['an input is added', () => writeFileSync(resolvePath('source/other.ts'), '')],
    ['an output is deleted', () => rmSync(resolvePath('output/first.txt'))],
    ['an output is truncated', () => writeFileSync(resolvePath('output/first.txt'), '')],
  ])('builds again when %s', async (_change, applyChange) => {
    applyChange();
    expect(await runExampleStep()).toBe('built');
  });

  it('does not rewrite an output whose content is unchanged', async () => {
    const { ino } = statSync(resolvePath('output/first.txt'));
    writeFileSync(resolvePath('source/step.ts'), 'version 2');
    await runExampleStep();
    expect(statSync(resolvePath('output/first.txt')).ino).toBe(ino);
  });

  it('deletes an output that the step no longer makes', async () => {
    writeFileSync(resolvePath('source/step.ts'), 'version 2');
    build.mockResolvedValue(new Map([[resolvePath('output/second.txt'), 'new']]));
    await runExampleStep();
    expect(existsSync(resolvePath('output/first.txt'))).toBe(false);
  });

  it('keeps the earlier output when a build fails, and builds again next time', async () => {
    writeFileSync(resolvePath('source/step.ts'), 'version 2');
    build.mockRejectedValueOnce(new Error('build failed'));
    await expect(runExampleStep()).rejects.toThrow('build failed');
    expect(readFileSync(resolvePath('output/first.txt'), 'utf8')).toBe('鸣枝');
    expect(await runExampleStep()).toBe('built');
  });
});
