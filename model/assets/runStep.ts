import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { writeOutputFile } from './writeOutputFile';

/** File content by absolute path. Files are written in this order, so a module follows the files it requires. */
export type OutputFiles = ReadonlyMap<string, string | Uint8Array>;

export interface BuildStep {
  readonly name: string;
  /** Steps whose output this one reads. */
  readonly dependencyNames?: readonly string[];
  /** Files and directories that decide the output, the step's own source included. Relative to the root. */
  readonly inputPaths: readonly string[];
  readonly build: () => Promise<OutputFiles>;
}

export interface StepDirectories {
  readonly rootDirectory: string;
  readonly stampDirectory: string;
}

/** Record of a step's last successful build. */
interface Stamp {
  readonly fingerprint: string;
  /** Size of each output, by its path relative to the root. */
  readonly byteCounts: Readonly<Record<string, number>>;
}

/** Builds `step` unless its inputs are unchanged and all its outputs are still there. */
export async function runStep(
  step: BuildStep,
  { rootDirectory, stampDirectory }: StepDirectories,
): Promise<'built' | 'up to date'> {
  const stampPath = path.join(stampDirectory, `${step.name}.json`);
  const stamp = existsSync(stampPath) ? (JSON.parse(readFileSync(stampPath, 'utf8')) as Stamp) : undefined;
  const fingerprint = computeFingerprint(rootDirectory, step.inputPaths);
  if (stamp?.fingerprint === fingerprint && hasAllOutputs(rootDirectory, stamp)) return 'up to date';

  const outputFiles = await step.build();
  // Without a stamp, a run that is interrupted while it writes is repeated.
  await rm(stampPath, { force: true });
  const byteCounts: Record<string, number> = {};
  for (const [filePath, content] of outputFiles) {
    await writeOutputFile(filePath, content);
    byteCounts[path.relative(rootDirectory, filePath)] = Buffer.byteLength(content);
  }
  const staleFiles = Object.keys(stamp?.byteCounts ?? {}).filter((file) => !(file in byteCounts));
  await Promise.all(staleFiles.map((file) => rm(path.join(rootDirectory, file), { force: true })));
  await writeOutputFile(stampPath, JSON.stringify({ fingerprint, byteCounts } satisfies Stamp));
  return 'built';
}

function hasAllOutputs(rootDirectory: string, stamp: Stamp): boolean {
  return Object.entries(stamp.byteCounts).every(
    ([file, byteCount]) =>
      statSync(path.join(rootDirectory, file), { throwIfNoEntry: false })?.size === byteCount,
  );
}

function computeFingerprint(rootDirectory: string, inputPaths: readonly string[]): string {
  const hash = createHash('sha256');
  for (const filePath of inputPaths.flatMap((input) => listFiles(path.resolve(rootDirectory, input)))) {
    hash.update(`${path.relative(rootDirectory, filePath)}\0`).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => name !== '__tests__')
    .sort()
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}
