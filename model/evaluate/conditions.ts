import { SAMPLE_RATE } from 'app/recognition/classifier';
import { readModelInput } from '../audio/readModelInput';
import {
  createRandom,
  generateDither,
  generateHum,
  generateNoise,
  loopSamples,
  mixIntoBackground,
  NOISE_EXPONENTS,
  scaleToRms,
  type Random,
} from '../audio/synthesis';
import type { LabelledClip } from './labelledSet';

const RECORDING_SAMPLE_COUNT = 12 * SAMPLE_RATE;
const LOUD_NOISE_DB = 10;
const QUIET_NOISE_DB = -6;
const AMBIENT_CATEGORIES = ['wind', 'rain', 'engine', 'train'];
const GAUSSIAN_CLIP_COUNT = 40;
const HUM_CLIP_COUNT = 12;
const DITHER_CLIP_COUNT = 4;
const HUM_RMS = 0.1;
const RMS_LEVELS = [0.2, 0.02, 0.002, 0.0002];

export interface Trial {
  /** The bird to be found, or null when any candidate is wrong. */
  readonly scientificName: string | null;
  /** True for the clips at odd indexes, on which no threshold is tuned. */
  readonly isHeldOut: boolean;
  readonly createSamples: () => Promise<Float32Array>;
}

export interface Condition {
  readonly name: string;
  readonly trials: readonly Trial[];
}

type ClipTransform = (samples: Float32Array, random: Random) => Float32Array | Promise<Float32Array>;

function createClipCondition(
  name: string,
  clips: readonly LabelledClip[],
  transform: ClipTransform,
): Condition {
  const trials = clips.map(({ file, filePath, scientificName }, clipIndex) => ({
    scientificName,
    isHeldOut: clipIndex % 2 === 1,
    createSamples: async () => transform(await readModelInput(filePath), createRandom(`${name}/${file}`)),
  }));
  return { name, trials };
}

/** Pairs every bird with every noise clip: the noises differ so much that a random pairing is imprecise. */
function createAmbientCondition(
  name: string,
  birds: readonly LabelledClip[],
  noises: readonly LabelledClip[],
): Condition {
  const conditions = noises.map(({ filePath }) =>
    createClipCondition(name, birds, async (samples) => {
      const noise = loopSamples(await readModelInput(filePath), samples.length);
      return mixIntoBackground(samples, noise, LOUD_NOISE_DB);
    }),
  );
  return { name, trials: conditions.flatMap(({ trials }) => trials) };
}

function createSyntheticCondition(
  name: string,
  trialCount: number,
  generateSamples: (trialIndex: number, random: Random) => Float32Array,
): Condition {
  const trials = Array.from({ length: trialCount }, (_, trialIndex) => ({
    scientificName: null,
    isHeldOut: trialIndex % 2 === 1,
    createSamples: () => Promise.resolve(generateSamples(trialIndex, createRandom(`${name}/${trialIndex}`))),
  }));
  return { name, trials };
}

function addLoudPinkNoise(samples: Float32Array, random: Random): Float32Array {
  return mixIntoBackground(
    samples,
    generateNoise(samples.length, NOISE_EXPONENTS.pink, random),
    LOUD_NOISE_DB,
  );
}

function embedInQuietPinkNoise(samples: Float32Array, random: Random): Float32Array {
  const noise = generateNoise(Math.max(RECORDING_SAMPLE_COUNT, samples.length), NOISE_EXPONENTS.pink, random);
  const startIndex = Math.floor(random() * (noise.length - samples.length));
  return mixIntoBackground(samples, noise, QUIET_NOISE_DB, startIndex);
}

/** Colours run evenly from white to brown; both halves of the trials get every level. */
function generateGaussianTrial(trialIndex: number, random: Random): Float32Array {
  const exponent = (NOISE_EXPONENTS.brown * trialIndex) / (GAUSSIAN_CLIP_COUNT - 1);
  const rms = RMS_LEVELS[Math.floor(trialIndex / 2) % RMS_LEVELS.length];
  return scaleToRms(generateNoise(RECORDING_SAMPLE_COUNT, exponent, random), rms);
}

/** Hum at 50 or 60 Hz over white noise that is 10 dB quieter in each pair of trials. */
function generateHumTrial(trialIndex: number, random: Random): Float32Array {
  const hum = scaleToRms(generateHum(RECORDING_SAMPLE_COUNT, trialIndex % 2 === 0 ? 50 : 60), HUM_RMS);
  const noise = generateNoise(RECORDING_SAMPLE_COUNT, NOISE_EXPONENTS.white, random);
  return mixIntoBackground(hum, noise, -10 * Math.floor(trialIndex / 2));
}

/** Returns the conditions for which `clips` has material. */
export function createConditions(clips: readonly LabelledClip[]): Condition[] {
  const birds = clips.filter(({ file }) => file.startsWith('birds/'));
  const calls = clips.filter(({ file }) => file.startsWith('calls/'));
  const nonBirds = clips.filter(({ file }) => file.startsWith('no-bird/'));
  const ambientClips = nonBirds.filter(({ category }) => AMBIENT_CATEGORIES.includes(category ?? ''));

  return [
    createClipCondition('clean', birds, (samples) => samples),
    createClipCondition('pink-noise', birds, addLoudPinkNoise),
    createAmbientCondition('ambient-noise', birds, ambientClips),
    createClipCondition('short-calls', calls, embedInQuietPinkNoise),
    createClipCondition('no-bird', nonBirds, (samples) => samples),
    createSyntheticCondition('gaussian-noise', GAUSSIAN_CLIP_COUNT, generateGaussianTrial),
    createSyntheticCondition('hum', HUM_CLIP_COUNT, generateHumTrial),
    createSyntheticCondition('dither', DITHER_CLIP_COUNT, (_, random) =>
      generateDither(RECORDING_SAMPLE_COUNT, random),
    ),
  ].filter(({ trials }) => trials.length > 0);
}
