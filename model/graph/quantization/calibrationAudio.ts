import { randomUniform } from 'd3-random';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { createRandom, generateNoise, type Random, scaleToRms } from '../../audio/synthesis';

const MAX_PHRASE_COUNT = 3;
const HARMONIC_COUNT = 4;

/**
 * Returns seeded, bird-like audio: phrases of frequency-modulated notes over coloured noise. Calibrating on
 * it keeps the build independent of any recording, and every recording valid as a test.
 */
export function generateCalibrationWindow(sampleCount: number, windowIndex: number): Float32Array {
  const random = createRandom(`calibration ${windowIndex}`);
  const noise = generateNoise(sampleCount, drawUniform(random, 0, 1.5), random);
  const samples = scaleToRms(noise, drawLogUniform(random, 0.003, 1));
  const phraseCount = 1 + (windowIndex % MAX_PHRASE_COUNT);
  for (let phraseIndex = 0; phraseIndex < phraseCount; phraseIndex++) addPhrase(samples, random);
  return samples;
}

function addPhrase(samples: Float32Array, random: Random): void {
  const note = generateNote(random);
  const period = Math.round(note.length * drawLogUniform(random, 1.1, 5));
  const phraseStart = Math.round(samples.length * drawUniform(random, 0, 0.5));
  const phraseEnd = Math.min(
    phraseStart + samples.length * drawUniform(random, 0.15, 1),
    samples.length - note.length,
  );
  for (let noteStart = phraseStart; noteStart < phraseEnd; noteStart += period) {
    const gain = drawUniform(random, 0.3, 1);
    for (let index = 0; index < note.length; index++) samples[noteStart + index] += gain * note[index];
  }
}

function generateNote(random: Random): Float32Array {
  const note = new Float32Array(Math.round(SAMPLE_RATE * drawLogUniform(random, 0.02, 0.6)));
  const centerHz = drawLogUniform(random, 400, 8000);
  const sweepOctaves = drawUniform(random, -1, 1);
  const archOctaves = drawUniform(random, -0.7, 0.7);
  const vibratoOctaves = drawLogUniform(random, 0.003, 0.3);
  const vibratoHz = drawLogUniform(random, 7, 250);
  const harmonicDecay = drawLogUniform(random, 0.03, 1);

  let phase = 0;
  for (let index = 0; index < note.length; index++) {
    const progress = index / note.length;
    const envelope = Math.sin(Math.PI * progress);
    const vibrato = Math.sin((2 * Math.PI * vibratoHz * index) / SAMPLE_RATE);
    const frequencyHz =
      centerHz * 2 ** (sweepOctaves * (progress - 0.5) + archOctaves * envelope + vibratoOctaves * vibrato);
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const harmonicCount = Math.min(HARMONIC_COUNT, SAMPLE_RATE / 2 / frequencyHz);
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
      note[index] += envelope * harmonicDecay ** (harmonic - 1) * Math.sin(harmonic * phase);
    }
  }
  return note;
}

function drawUniform(random: Random, min: number, max: number): number {
  return randomUniform.source(random)(min, max)();
}

function drawLogUniform(random: Random, min: number, max: number): number {
  return Math.exp(drawUniform(random, Math.log(min), Math.log(max)));
}
