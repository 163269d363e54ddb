import { randomLcg, randomNormal } from 'd3-random';
import { SAMPLE_RATE } from 'app/recognition/classifier';

export function createSignal(
  durationSec: number,
  sampleRate: number,
  getSample: (timeSec: number) => number,
) {
  const samples = new Float32Array(Math.round(durationSec * sampleRate));
  for (let index = 0; index < samples.length; index++) samples[index] = getSample(index / sampleRate);
  return samples;
}

// Jest's sandbox makes each lookup of a global slow.
const { PI, sin } = Math;

export function createTone(frequencyHz: number, durationSec: number, sampleRate = SAMPLE_RATE) {
  return createSignal(durationSec, sampleRate, (timeSec) => 0.5 * sin(2 * PI * frequencyHz * timeSec));
}

/** A 0.1 s sweep from 2 to 3 kHz every 0.5 s: a bird-like sound that passes the activity gate. */
export function createChirps(durationSec: number, sampleRate = SAMPLE_RATE) {
  return createSignal(durationSec, sampleRate, (timeSec) => {
    const chirpSec = (timeSec % 0.5) - 0.2;
    if (chirpSec < 0 || chirpSec > 0.1) return 0;
    return 0.5 * sin(10 * PI * chirpSec) * sin(2 * PI * (2000 + 5000 * chirpSec) * chirpSec);
  });
}

export function createNoise(durationSec: number, rms: number, seed = 1) {
  return createSignal(durationSec, SAMPLE_RATE, randomNormal.source(randomLcg(seed))(0, rms));
}

export function addSignals(background: Float32Array, event: Float32Array, startSec = 0) {
  const startIndex = Math.round(startSec * SAMPLE_RATE);
  const sum = background.slice();
  for (let index = 0; index < event.length; index++) sum[startIndex + index] += event[index];
  return sum;
}

export function scaleSignal(samples: Float32Array, gain: number) {
  return samples.map((sample) => sample * gain);
}

export function computeRms(samples: Float32Array) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function wrapMono(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  return { channels: [samples], sampleRate };
}
