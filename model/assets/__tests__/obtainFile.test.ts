import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { obtainFile } from '../download/obtainFile';

const CONTENT = Buffer.from('0123456789'.repeat(1000));

let directory;
let server;
let handleRequest;
let progress;
let pin;
let options;

const sendContent = (_request, response) => response.end(CONTENT);
const sendStatus = (status) => (_request, response) => response.writeHead(status).end();
function sendHalfThenDisconnect(_request, response) {
  response.writeHead(200, { 'content-length': CONTENT.length });
  response.write(CONTENT.subarray(0, 5000), () => response.destroy());
}
function sendHalfThenStall(_request, response) {
  response.writeHead(200, { 'content-length': CONTENT.length }).write(CONTENT.subarray(0, 5000));
}

function writeLocalCopy(baseDirectory, content) {
  const filePath = path.join(baseDirectory, pin.file);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return filePath;
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'songbough-download-'));
  handleRequest = vi.fn(sendContent);
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  progress = { update: vi.fn(), stop: vi.fn() };
  pin = {
    file: 'birdnet/labels.txt',
    url: `http://127.0.0.1:${server.address().port}/labels.txt`,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
  };
  options = {
    mirrorDirectory: path.join(directory, 'mirror'),
    downloadDirectory: path.join(directory, 'downloads'),
    idleTimeoutMs: 60_000,
    retryCount: 2,
    retryDelayMs: 1,
    startProgress: () => progress,
  };
});

afterEach(() => {
  vi.restoreAllMocks();
  server.closeAllConnections();
  server.close();
  rmSync(directory, { recursive: true });
});

describe('obtainFile', () => {
  it('uses the mirror without a request', async () => {
    const mirrorPath = writeLocalCopy(options.mirrorDirectory, CONTENT);
    expect(await obtainFile(pin, options)).toBe(mirrorPath);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('downloads a file that the mirror lacks', async () => {
    expect(readFileSync(await obtainFile(pin, options))).toEqual(CONTENT);
  });

  it('makes no request the second time', async () => {
    await obtainFile(pin, options);
    await obtainFile(pin, options);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('reports progress up to the whole size, then stops the bar', async () => {
    await obtainFile(pin, options);
    expect(progress.update).toHaveBeenLastCalledWith(CONTENT.length, CONTENT.length);
    expect(progress.stop).toHaveBeenCalledTimes(1);
  });

  it('downloads instead of using or changing a corrupt mirror copy', async () => {
    const mirrorPath = writeLocalCopy(options.mirrorDirectory, 'corrupt');
    expect(readFileSync(await obtainFile(pin, options))).toEqual(CONTENT);
    expect(readFileSync(mirrorPath, 'utf8')).toBe('corrupt');
  });

  it('replaces a truncated earlier download', async () => {
    writeLocalCopy(options.downloadDirectory, CONTENT.subarray(0, 10));
    expect(readFileSync(await obtainFile(pin, options))).toEqual(CONTENT);
  });

  it.each([
    ['a server error', sendStatus(503)],
    ['a dropped connection', sendHalfThenDisconnect],
    ['wrong content', (_request, response) => response.end('<html>Sign in to this network</html>')],
  ])('retries after %s', async (_cause, sendFailure) => {
    handleRequest.mockImplementationOnce(sendFailure);
    expect(readFileSync(await obtainFile(pin, options))).toEqual(CONTENT);
    expect(handleRequest).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['before the headers', () => {}],
    ['within the body', sendHalfThenStall],
  ])('times out when the server stalls %s', async (_stage, stall) => {
    handleRequest.mockImplementation(stall);
    await expect(obtainFile(pin, { ...options, idleTimeoutMs: 100 })).rejects.toThrow('timeout');
  });

  it('gives up after the last retry', async () => {
    handleRequest.mockImplementation(sendStatus(503));
    await expect(obtainFile(pin, options)).rejects.toThrow('HTTP status 503');
    expect(handleRequest).toHaveBeenCalledTimes(3);
  });

  it('does not retry a file that is not found', async () => {
    handleRequest.mockImplementation(sendStatus(404));
    await expect(obtainFile(pin, options)).rejects.toThrow('HTTP status 404');
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('names the file, the URL and the mirror setting when it fails', async () => {
    handleRequest.mockImplementation(sendStatus(404));
    const { message } = await obtainFile(pin, options).catch((error) => error);
    expect(message).toContain(pin.file);
    expect(message).toContain(pin.url);
    expect(message).toContain('ASSET_MIRROR_DIRECTORY');
  });

  it('names the cause for each address of a host that cannot be reached', async () => {
    const cause = new AggregateError([new Error('connect ETIMEDOUT'), new Error('connect ENETUNREACH')]);
    vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed', { cause }));
    await expect(obtainFile(pin, options)).rejects.toThrow('(connect ETIMEDOUT; connect ENETUNREACH)');
  });

  it('leaves no partial file', async () => {
    handleRequest.mockImplementation(sendHalfThenDisconnect);
    await expect(obtainFile(pin, options)).rejects.toThrow('Could not download');
    expect(existsSync(options.downloadDirectory)).toBe(false);
  });
});
