import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { obtainPinnedFile } from '../../assets/pinnedFiles';
import { readSampleClip } from '../../audio/__tests__/samples';
import { encodeWav } from '../../audio/encodeWav';
import { createCommandDirectory } from './support';

const EXPECTED_ERRORS = {
  'missing.wav': 'Cannot read file',
  'directory.wav': 'Cannot read file',
  'empty.wav': 'Unsupported audio: file is empty',
  'text.wav': 'Unsupported audio',
  'cut-to-1-s.wav': 'Clip must be 3–30 s and under 20 MB: duration is 1.00 s',
  'long.wav': 'Clip must be 3–30 s and under 20 MB: duration is 40.00 s',
};
const BULBUL_FILES = ['cut-to-5-s.wav', 'really-an-mp3.wav', '白头鹎 1.wav'];
const FILES = [...Object.keys(EXPECTED_ERRORS), ...BULBUL_FILES];

const { directory, runScript } = createCommandDirectory();
let lines: { file: string; candidates?: unknown[] }[];

beforeAll(async () => {
  const wav = encodeWav({
    channels: [await readSampleClip('light-vented-bulbul', 6)],
    sampleRate: SAMPLE_RATE,
  });
  const contents = {
    'empty.wav': '',
    'text.wav': 'This is not audio.',
    'cut-to-1-s.wav': wav.subarray(0, 2 * SAMPLE_RATE),
    'cut-to-5-s.wav': wav.subarray(0, 10 * SAMPLE_RATE + 1),
    'long.wav': encodeWav({ channels: [new Float32Array(40 * 8000)], sampleRate: 8000 }),
    '白头鹎 1.wav': wav,
  };
  for (const [file, content] of Object.entries(contents))
    await writeFile(path.join(directory, file), content);
  await mkdir(path.join(directory, 'directory.wav'));
  await copyFile(
    await obtainPinnedFile('samples/light-vented-bulbul.mp3'),
    path.join(directory, 'really-an-mp3.wav'),
  );

  const { stdout } = runScript('identify', ...FILES);
  lines = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
});

test('prints one JSON line per file, in order, and nothing else', () => {
  expect(lines.map(({ file }) => file)).toEqual(FILES);
});

test.each(Object.entries(EXPECTED_ERRORS))('%s gives the error "%s"', (file, message) => {
  expect(lines[FILES.indexOf(file)]).toEqual({ file, error: expect.stringContaining(message) });
});

test.each(BULBUL_FILES)('%s gives the bulbul first', (file) => {
  expect(lines[FILES.indexOf(file)].candidates?.[0]).toEqual({
    scientificName: 'Pycnonotus sinensis',
    score: expect.any(Number),
  });
});

test('prints its usage when no file is given', () => {
  expect(runScript('identify')).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('Usage:'),
  });
});
