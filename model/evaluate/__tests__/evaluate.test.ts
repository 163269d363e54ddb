import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { readSampleClip } from '../../audio/__tests__/samples';
import { encodeWav } from '../../audio/encodeWav';
import { computeRms } from '../../audio/synthesis';
import { createCommandDirectory } from '../../identify/__tests__/support';
import { createConditions } from '../conditions';
import { readLabelledSet } from '../labelledSet';
import { summarizeCondition } from '../report';

const { directory, runScript } = createCommandDirectory();

async function createFirstTrialSamples(conditionName: string) {
  const conditions = createConditions(await readLabelledSet(directory));
  return conditions.find(({ name }) => name === conditionName)!.trials[0].createSamples();
}

beforeAll(async () => {
  const clip = { file: 'birds/bulbul.wav', scientificName: 'Pycnonotus sinensis' };
  const audio = { channels: [await readSampleClip('light-vented-bulbul', 3)], sampleRate: SAMPLE_RATE };
  await mkdir(path.join(directory, 'birds'));
  await writeFile(path.join(directory, clip.file), encodeWav(audio));
  await writeFile(path.join(directory, 'clips.json'), JSON.stringify([clip]));
});

test('scores a labelled directory through both pipelines', () => {
  const { stdout } = runScript('evaluate', '.', 'clean');
  expect(stdout).toMatch(/clean \(1\) +right bird listed +1 → 1/);
});

test('names a directory that has no labels', () => {
  expect(runScript('evaluate', 'birds')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('birds has no clips.json'),
  });
});

test('adds the same noise on every run', async () => {
  const first = await createFirstTrialSamples('pink-noise');
  const second = await createFirstTrialSamples('pink-noise');
  expect(computeRms(first.map((sample, index) => sample - second[index]))).toBe(0);
});

test('adds pink noise 10 dB louder than the clip', async () => {
  const clean = await createFirstTrialSamples('clean');
  const noise = (await createFirstTrialSamples('pink-noise')).map((sample, index) => sample - clean[index]);
  expect(20 * Math.log10(computeRms(noise) / computeRms(clean))).toBeCloseTo(10);
});

test('pairs every bird with every ambient clip, and keeps each bird in one half', () => {
  const birds = ['A', 'B', 'C'].map((scientificName) => ({
    file: 'birds/',
    filePath: '',
    scientificName,
    category: null,
  }));
  const noises = ['wind', 'rain', 'dog'].map((category) => ({
    file: 'no-bird/',
    filePath: '',
    scientificName: null,
    category,
  }));

  const { trials } = createConditions([...birds, ...noises]).find(({ name }) => name === 'ambient-noise')!;

  expect(trials.map(({ scientificName, isHeldOut }) => `${scientificName} ${isHeldOut}`)).toEqual([
    'A false',
    'B true',
    'C false',
    'A false',
    'B true',
    'C false',
  ]);
});

test('reports all trials, then the tuning half, then the held-out half', () => {
  const outcomes = [
    { expected: 'A', isHeldOut: false, stock: ['B'], app: ['A', 'B', 'C'] },
    { expected: 'A', isHeldOut: true, stock: [], app: ['B', 'A'] },
  ];
  expect(summarizeCondition('clean', outcomes)).toEqual([
    ['clean (2)', 'right bird first', '0 → 1', '0 → 1', '0 → 0'],
    ['clean (2)', 'right bird listed', '0 → 2', '0 → 1', '0 → 1'],
    ['clean (2)', 'wrong rows per clip', '0.50 → 1.50', '1.00 → 2.00', '0.00 → 1.00'],
  ]);
});
