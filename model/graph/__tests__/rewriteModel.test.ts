import { readFile } from 'node:fs/promises';
import { ByteBuffer } from 'flatbuffers';
import { beforeAll, describe, expect, it } from 'vitest';
import { type Classifier, WINDOW_DURATION_SEC } from 'app/recognition/classifier';
import reference from '../../../data/soundscape-scores.json';
import { BUNDLED_MODEL_PATH } from '../../assets/paths';
import { obtainPinnedFile, STOCK_MODEL_FILE } from '../../assets/pinnedFiles';
import { loadNodeClassifier } from '../../runtime/loadNodeClassifier';
import { applyFloatPasses, rewriteModel } from '../rewriteModel';
import { readModel } from '../tflite/readModel';
import { OPERATOR_CODES, SLOTS } from '../tflite/schema';
import { TableReader } from '../tflite/TableReader';
import { writeModel } from '../tflite/writeModel';
import { readSoundscapeWindows, scoreWindow } from './soundscape';
import { computeMaxDifference } from './support';

const REFERENCE_SCORES = reference.scores as [startSec: number, scientificName: string, score: number][];

let stockModel: Buffer;
let bundledModel: Buffer;
let stockClassifier: Classifier;
let bundledClassifier: Classifier;
let classNames: string[];
let windows: Float32Array[];
let stockScores: Float32Array[];
let bundledScores: Float32Array[];

beforeAll(async () => {
  const labels = await readFile(await obtainPinnedFile('birdnet/BirdNET_GLOBAL_6K_V2.4_Labels.txt'), 'utf8');
  classNames = labels.split('\n').map((label) => label.split('_')[0]);
  stockModel = await readFile(await obtainPinnedFile(STOCK_MODEL_FILE));
  bundledModel = await readFile(BUNDLED_MODEL_PATH);
  stockClassifier = await loadNodeClassifier(stockModel);
  bundledClassifier = await loadNodeClassifier(bundledModel);
  windows = await readSoundscapeWindows();
  stockScores = await scoreSoundscape(stockClassifier);
  bundledScores = await scoreSoundscape(bundledClassifier);
});

async function scoreSoundscape(classifier: Classifier) {
  const scores: Float32Array[] = [];
  for (const window of windows) scores.push(await scoreWindow(classifier, window));
  return scores;
}

function measureChangeFromReference(scores: Float32Array[]) {
  const changes = REFERENCE_SCORES.map(([startSec, scientificName, expected]) =>
    Math.abs(scores[startSec / WINDOW_DURATION_SEC][classNames.indexOf(scientificName)] - expected),
  );
  return Math.max(...changes);
}

function measureChangeFromStock(scores: Float32Array[]) {
  return Math.max(
    ...scores.map((windowScores, index) => computeMaxDifference(windowScores, stockScores[index])),
  );
}

describe('the stock model', () => {
  it("reproduces the makers' soundscape scores to 0.0001", () => {
    expect(measureChangeFromReference(stockScores)).toBeLessThan(0.0001);
  });
});

describe('the float passes', () => {
  it('change no soundscape score by more than 0.0002', async () => {
    const classifier = await loadNodeClassifier(writeModel(applyFloatPasses(readModel(stockModel))));

    expect(measureChangeFromStock(await scoreSoundscape(classifier))).toBeLessThan(0.0002);
  });
});

describe('the bundled model', () => {
  it("reproduces the makers' soundscape scores to 0.05", () => {
    expect(measureChangeFromReference(bundledScores)).toBeLessThan(0.05);
  });

  it('is within 0.05 of the stock model for every class in every soundscape window', () => {
    expect(measureChangeFromStock(bundledScores)).toBeLessThan(0.05);
  });

  it.each<[string, (sample: number, index: number) => number]>([
    ['silent', () => 0],
    ['very quiet', (sample) => sample / 10_000],
    ['clipped', (sample) => Math.max(-1, Math.min(1, sample * 300))],
    ['zero-padded', (sample, index) => (index < 24_000 ? sample : 0)],
  ])('is within 0.05 of the stock model on a %s window', async (_, transformSample) => {
    const window = windows[0].map(transformSample);

    const expected = await scoreWindow(stockClassifier, window);

    expect(computeMaxDifference(await scoreWindow(bundledClassifier, window), expected)).toBeLessThan(0.05);
  });

  it('is at most 16 MB', () => {
    expect(bundledModel.length).toBeLessThanOrEqual(16_000_000);
  });

  it('is byte for byte what a second rewrite gives', { timeout: 300_000 }, async () => {
    expect(bundledModel.equals(await rewriteModel(stockModel))).toBe(true);
  });

  it('uses no operator version above those that TensorFlow Lite 2.17 registers', () => {
    const maxVersions = new Map<number, number>([
      [OPERATOR_CODES.DEQUANTIZE, 5],
      [OPERATOR_CODES.FULLY_CONNECTED, 12],
    ]);

    const operatorCodes = new TableReader(new ByteBuffer(bundledModel), 0).readTables(
      SLOTS.model.operatorCodes,
    );

    expect(operatorCodes).not.toHaveLength(0);
    for (const table of operatorCodes) {
      const code = table.readScalar(SLOTS.operatorCode.builtinCode, 'int32');
      const version = table.readScalar(SLOTS.operatorCode.version, 'int32');
      expect(version, `operator ${code}`).toBeLessThanOrEqual(maxVersions.get(code) ?? 1);
    }
  });
});
