// Seeded test signals at the model's sample rate.
import { createHash } from 'node:crypto';
import { randomLcg, randomNormal } from 'd3-random';
import FFT from 'fft.js';
import { SAMPLE_RATE } from 'app/recognition/classifier';

export const NOISE_EXPONENTS = { violet: -2, blue: -1, white: 0, pink: 1, brown: 2 } as const;

const HUM_HARMONIC_COUNT = 12;

/** Returns uniform numbers in [0, 1). */
export type Random = () => number;

export function createRandom(seed: string): Random {
  return randomLcg(createHash('sha256').update(seed).digest().readUInt32LE() / 2 ** 32);
}

export function computeRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function scaleToRms(samples: Float32Array, rms: number): Float32Array {
  const gain = rms / computeRms(samples);
  return samples.map((sample) => sample * gain);
}

/** Returns Gaussian noise with an RMS of 1 whose power is proportional to 1 / frequency^`exponent`. */
export function generateNoise(sampleCount: number, exponent: number, random: Random): Float32Array {
  const size = 2 ** Math.ceil(Math.log2(sampleCount));
  const nextNormal = randomNormal.source(random)();
  const spectrum = new Float64Array(2 * size);
  for (let binIndex = 1; binIndex < size / 2; binIndex++) {
    const amplitude = binIndex ** (-exponent / 2);
    spectrum[2 * binIndex] = amplitude * nextNormal();
    spectrum[2 * binIndex + 1] = amplitude * nextNormal();
  }
  const complexSamples = new Float64Array(2 * size);
  new FFT(size).inverseTransform(complexSamples, spectrum);
  return scaleToRms(
    new Float32Array(sampleCount).map((_, index) => complexSamples[2 * index]),
    1,
  );
}

/** Returns mains hum with an RMS of 1. */
export function generateHum(sampleCount: number, fundamentalHz: number): Float32Array {
  const samples = new Float32Array(sampleCount);
  for (let harmonic = 1; harmonic <= HUM_HARMONIC_COUNT; harmonic++) {
    const radiansPerSample = (2 * Math.PI * fundamentalHz * harmonic) / SAMPLE_RATE;
    for (let index = 0; index < sampleCount; index++)
      samples[index] += Math.sin(radiansPerSample * index) / harmonic;
  }
  return scaleToRms(samples, 1);
}

/** Returns silence as a 16-bit converter with triangular dither records it. */
export function generateDither(sampleCount: number, random: Random): Float32Array {
  return new Float32Array(sampleCount).map(() => Math.round(random() - random()) / 2 ** 15);
}

export function loopSamples(samples: Float32Array, sampleCount: number): Float32Array {
  return new Float32Array(sampleCount).map((_, index) => samples[index % samples.length]);
}

/** Returns `background`, scaled to `backgroundDb` relative to the RMS of `clip`, plus `clip` from `startIndex`. */
export function mixIntoBackground(
  clip: Float32Array,
  background: Float32Array,
  backgroundDb: number,
  startIndex = 0,
): Float32Array {
  const mix = scaleToRms(background, computeRms(clip) * 10 ** (backgroundDb / 20));
  clip.forEach((sample, index) => {
    mix[startIndex + index] += sample;
  });
  return mix;
}
