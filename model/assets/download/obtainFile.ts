import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pRetry, { AbortError } from 'p-retry';
import { writeOutputFile } from '../writeOutputFile';

export interface PinnedFile {
  /** Path relative to the mirror and download directories. */
  readonly file: string;
  readonly url: string;
  readonly sha256: string;
}

export interface DownloadProgress {
  readonly update: (receivedByteCount: number, totalByteCount: number) => void;
  readonly stop: () => void;
}

export interface ObtainOptions {
  readonly mirrorDirectory: string;
  readonly downloadDirectory: string;
  /** An attempt fails when no data arrives for this long, so a slow but live connection is not cut off. */
  readonly idleTimeoutMs: number;
  readonly retryCount: number;
  /** Delay before the first retry. It doubles for each further one. */
  readonly retryDelayMs: number;
  readonly startProgress: (file: string) => DownloadProgress;
}

/** Returns the path of a local copy of `pin` whose SHA-256 is verified, downloading it when there is none. */
export async function obtainFile(pin: PinnedFile, options: ObtainOptions): Promise<string> {
  const mirrorPath = path.join(options.mirrorDirectory, pin.file);
  const downloadPath = path.join(options.downloadDirectory, pin.file);
  for (const localPath of [mirrorPath, downloadPath]) {
    if (existsSync(localPath) && computeSha256(await readFile(localPath)) === pin.sha256) return localPath;
  }

  const progress = options.startProgress(pin.file);
  try {
    const content = await pRetry(() => downloadVerifiedContent(pin, options.idleTimeoutMs, progress), {
      retries: options.retryCount,
      minTimeout: options.retryDelayMs,
    });
    await writeOutputFile(downloadPath, content);
    return downloadPath;
  } catch (error) {
    const mirrorState = existsSync(mirrorPath) ? 'has the wrong SHA-256' : 'does not exist';
    throw new Error(
      `Could not download ${pin.file} from ${pin.url}: ${describeError(error)}.\n` +
        `Check the connection, or set ASSET_MIRROR_DIRECTORY to a directory that holds ${pin.file} ` +
        `(${mirrorPath} ${mirrorState}).`,
      { cause: error },
    );
  } finally {
    progress.stop();
  }
}

async function downloadVerifiedContent(
  pin: PinnedFile,
  idleTimeoutMs: number,
  progress: DownloadProgress,
): Promise<Buffer> {
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`timeout, no data for ${idleTimeoutMs} ms`)),
    idleTimeoutMs,
  );
  try {
    const response = await fetch(pin.url, { signal: controller.signal });
    if (response.status === 404) throw new AbortError('HTTP status 404');
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);

    const contentLength = Number(response.headers.get('content-length'));
    const chunks: Uint8Array[] = [];
    let receivedByteCount = 0;
    for await (const chunk of response.body) {
      idleTimer.refresh();
      chunks.push(chunk);
      receivedByteCount += chunk.length;
      // Content-Length is absent from a chunked response and too small for a compressed one.
      progress.update(receivedByteCount, Math.max(contentLength, receivedByteCount));
    }

    const content = Buffer.concat(chunks);
    const sha256 = computeSha256(content);
    if (sha256 !== pin.sha256) throw new Error(`SHA-256 is ${sha256}, expected ${pin.sha256}`);
    return content;
  } finally {
    clearTimeout(idleTimer);
  }
}

function computeSha256(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** `fetch` reports only "fetch failed"; the reason is in `cause`, once for each address of the host. */
function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${describeError(error.cause)})` : error.message;
}
