import { setDefaultAutoSelectFamilyAttemptTimeout } from 'node:net';
import path from 'node:path';
import { z } from 'zod';
import { obtainFile, type PinnedFile } from './download/obtainFile';
import { CACHE_DIRECTORY, resolveRepositoryPath } from './paths';
import { startProgressBar } from './progressBar';
import { readTable } from './tables';

/** BirdNET as its makers publish it. */
export const STOCK_MODEL_FILE = 'birdnet/BirdNET_GLOBAL_6K_V2.4_Model_FP32.tflite';

const DEFAULT_MIRROR_DIRECTORY = '../shared/downloads';
/** Node's default of 250 ms for each address of a host fails every connection on a high-latency link. */
const CONNECTION_ATTEMPT_TIMEOUT_MS = 2000;

setDefaultAutoSelectFamilyAttemptTimeout(CONNECTION_ATTEMPT_TIMEOUT_MS);

function readPinnedFiles(): PinnedFile[] {
  const sha256 = z.hash('sha256');
  const downloads = readTable('downloads.csv', z.object({ file: z.string(), url: z.url(), sha256 }));
  const manifestUrl = downloads.find(({ file }) => file === 'fugleramme/manifest.json')?.url;
  const illustrations = readTable('illustrations.csv', z.object({ file: z.string(), sha256 })).map((row) => ({
    file: `fugleramme/${row.file}`,
    url: new URL(row.file, manifestUrl).href,
    sha256: row.sha256,
  }));
  return [...downloads, ...illustrations];
}

const pinsByFile = new Map(readPinnedFiles().map((pin) => [pin.file, pin]));

/** Returns the path of a verified local copy of `file`, such as `samples/black-drongo.mp3`. */
export async function obtainPinnedFile(file: string): Promise<string> {
  const pin = pinsByFile.get(file);
  if (!pin) throw new Error(`file "${file}" is not pinned in data/downloads.csv or data/illustrations.csv`);
  return obtainFile(pin, {
    mirrorDirectory: resolveRepositoryPath(process.env.ASSET_MIRROR_DIRECTORY || DEFAULT_MIRROR_DIRECTORY),
    downloadDirectory: path.join(CACHE_DIRECTORY, 'downloads'),
    idleTimeoutMs: 30_000,
    retryCount: 3,
    retryDelayMs: 1000,
    startProgress: startProgressBar,
  });
}
