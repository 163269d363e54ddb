import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SAMPLE_MEMBERS, SAMPLE_PASSWORD } from '../../dev/scripts/sampleCommunityData';
import { BUNDLED_MODEL_PATH, GENERATED_DIRECTORY } from '../../model/assets/paths';
import { listFiles, MOBILE_DIRECTORY, runExpoForRelease } from './releaseBuild';

const MAX_EXPORT_BYTE_COUNT = 65_000_000;
const EXPORT_TIMEOUT_MS = 1_200_000;

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'songbough-export-'));

beforeAll(async () => {
  await runExpoForRelease(['export', '--source-maps', '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

async function readExport(platform: string) {
  const { fileMetadata } = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets }: { bundle: string; assets: { path: string; ext: string }[] } =
    fileMetadata[platform];
  return { bundlePath: path.join(outputDirectory, bundle), assets };
}

async function readSourceMap(platform: string): Promise<{ sources: string[]; sourcesContent: string[] }> {
  const { bundlePath } = await readExport(platform);
  return JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
}

/** Expo names an exported asset by the MD5 of its content. */
async function countExportedFiles(platform: string, filePaths: string[]) {
  const { assets } = await readExport(platform);
  const exportedHashes = new Set(assets.map((asset) => path.basename(asset.path)));
  const contents = await Promise.all(filePaths.map((filePath) => readFile(filePath)));
  return contents.filter((content) => exportedHashes.has(createHash('md5').update(content).digest('hex')))
    .length;
}

describe.each(['ios', 'android'])('the %s export', (platform) => {
  test('holds the model', async () => {
    expect(await countExportedFiles(platform, [BUNDLED_MODEL_PATH])).toBe(1);
  });

  test.each([
    ['details', 424],
    ['thumbnails', 424],
    ['fonts', 7],
  ])('holds the %s, %i files', async (directoryName, expectedCount) => {
    const filePaths = await listFiles(path.join(GENERATED_DIRECTORY, directoryName));

    expect(await countExportedFiles(platform, filePaths)).toBe(expectedCount);
  });

  test('is at most 65 MB', async () => {
    const { bundlePath, assets } = await readExport(platform);
    const filePaths = new Set([bundlePath, ...assets.map((asset) => path.join(outputDirectory, asset.path))]);
    const stats = await Promise.all([...filePaths].map((filePath) => stat(filePath)));
    const byteCount = stats.reduce((sum, { size }) => sum + size, 0);
    console.log(`${platform} export: ${(byteCount / 1e6).toFixed(1)} MB`);

    expect(byteCount).toBeLessThanOrEqual(MAX_EXPORT_BYTE_COUNT);
  });

  test('holds no asset but images, fonts and the model', async () => {
    const { assets } = await readExport(platform);

    expect(new Set(assets.map((asset) => asset.ext))).toEqual(new Set(['png', 'webp', 'ttf', 'tflite']));
  });

  test('holds no development or test module', async () => {
    const { sources } = await readSourceMap(platform);
    const forbiddenPath = /^\/(dev|test|model|server)\/|__tests__|react-native-web|@litertjs/;

    expect(sources).toContain('/mobile/index.ts');
    expect(sources.filter((source) => forbiddenPath.test(source))).toEqual([]);
  });

  test('holds no test login', async () => {
    const { sourcesContent } = await readSourceMap(platform);
    const words = new Set(sourcesContent.join('\n').match(/[\w-]+/g));
    const credentials = [SAMPLE_PASSWORD, ...SAMPLE_MEMBERS.map((member) => member.username)];

    expect(words.has('createCommunityAdapters')).toBe(true);
    expect(credentials.filter((credential) => words.has(credential))).toEqual([]);
  });
});

test('a release build without its addresses fails and names both', async () => {
  await expect(runExpoForRelease(['config'], MOBILE_DIRECTORY, { APP_VARIANT: 'release' })).rejects.toThrow(
    /API_URL must be an HTTPS URL.*FEEDBACK_CONTACT must be/s,
  );
});
