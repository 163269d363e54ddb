// The app's pipeline with the bundled model.
import { describe, expect, test } from 'vitest';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { readSampleClip } from '../../audio/__tests__/samples';
import { decodeAudio } from '../../audio/decodeAudio';
import { encodeWav } from '../../audio/encodeWav';
import {
  createRandom,
  generateDither,
  generateHum,
  generateNoise,
  mixIntoBackground,
  NOISE_EXPONENTS,
  scaleToRms,
} from '../../audio/synthesis';
import { loadModel } from '../../identify/loadModel';
import { runAppPipeline, runStockPipeline } from '../pipelines';

const SAMPLE_COUNT = 5 * SAMPLE_RATE;
const BULBUL = 'Pycnonotus sinensis';

const model = await loadModel();
const bulbulSong = await readSampleClip('light-vented-bulbul', 5);

async function listBirds(channels: readonly Float32Array[], sampleRate = SAMPLE_RATE) {
  const { candidates } = await runAppPipeline({ channels, sampleRate }, model);
  return candidates.map(({ speciesId }) => model.catalogue.getSpecies(speciesId).scientificName);
}

/** Linear interpolation, which shares no code with the app's resampler. */
function convertSampleRate(samples: Float32Array, sampleRate: number) {
  const step = SAMPLE_RATE / sampleRate;
  return new Float32Array(Math.floor((samples.length - 1) / step)).map((_, outputIndex) => {
    const index = Math.floor(outputIndex * step);
    return samples[index] + (outputIndex * step - index) * (samples[index + 1] - samples[index]);
  });
}

function generateHarmonics(
  getPitchHz: (timeSec: number) => number,
  getGain: (frequencyHz: number, timeSec: number) => number,
) {
  let phase = 0;
  return new Float32Array(SAMPLE_COUNT).map((_, index) => {
    const timeSec = index / SAMPLE_RATE;
    const pitchHz = getPitchHz(timeSec);
    phase += (2 * Math.PI * pitchHz) / SAMPLE_RATE;
    let sample = 0;
    for (let harmonic = 1; harmonic <= 16; harmonic++) {
      sample += getGain(harmonic * pitchHz, timeSec) * Math.sin(harmonic * phase);
    }
    return sample;
  });
}

function generateSiren() {
  return generateHarmonics(
    (timeSec) => 1000 + 350 * Math.sin(1.5 * timeSec),
    (frequencyHz) => frequencyHz ** -2,
  );
}

/** Four syllables a second, with a moving pitch and two moving formants. */
function generateVoice() {
  return generateHarmonics(
    (timeSec) => 170 + 30 * Math.sin(5 * timeSec),
    (frequencyHz, timeSec) => {
      const firstOffset = (frequencyHz - 550 - 200 * Math.sin(9 * timeSec)) / 120;
      const secondOffset = (frequencyHz - 1600 - 500 * Math.sin(7 * timeSec)) / 200;
      return (
        Math.sin(4 * Math.PI * timeSec) ** 2 * (1 / (1 + firstOffset ** 2) + 0.3 / (1 + secondOffset ** 2))
      );
    },
  );
}

describe('lists no bird in', () => {
  test('silence', async () => {
    expect(await listBirds([new Float32Array(SAMPLE_COUNT)])).toEqual([]);
  });

  test('dither', async () => {
    expect(await listBirds([generateDither(SAMPLE_COUNT, createRandom('dither'))])).toEqual([]);
  });

  test.each([50, 60, 100, 120])('%i Hz hum', async (fundamentalHz) => {
    expect(await listBirds([scaleToRms(generateHum(SAMPLE_COUNT, fundamentalHz), 0.1)])).toEqual([]);
  });

  describe.each(Object.entries(NOISE_EXPONENTS))('%s noise', (colour, exponent) => {
    const noise = generateNoise(SAMPLE_COUNT, exponent, createRandom(colour));

    test.each([0.2, 0.01, 0.0001])('with an RMS of %d, saved in 16 bits', async (rms) => {
      const saved = await decodeAudio(
        encodeWav({ channels: [scaleToRms(noise, rms)], sampleRate: SAMPLE_RATE }),
      );
      expect(await listBirds(saved.channels)).toEqual([]);
    });

    test.each([16_000, 44_100])('at %i Hz', async (sampleRate) => {
      expect(await listBirds([scaleToRms(noise, 0.1)], sampleRate)).toEqual([]);
    });
  });
});

test('without the gate, the model names a bird in white noise', async () => {
  const noise = generateNoise(4 * SAMPLE_COUNT, NOISE_EXPONENTS.white, createRandom('white'));
  expect(await runStockPipeline(noise, model)).not.toEqual([]);
});

describe('lists the right bird first', () => {
  test.each([
    ['black-drongo', 'Dicrurus macrocercus'],
    ['common-kingfisher', 'Alcedo atthis'],
    ['red-crowned-crane', 'Grus japonensis'],
    ['swinhoe-white-eye', 'Zosterops simplex'],
    ['white-breasted-waterhen', 'Amaurornis phoenicurus'],
    ['white-wagtail', 'Motacilla alba'],
    ['yellow-bellied-tit', 'Periparus venustulus'],
  ])('for %s', async (name, scientificName) => {
    expect((await listBirds([await readSampleClip(name, 12)]))[0]).toBe(scientificName);
  });

  describe.each([44_100, 48_000, 96_000])('at %i Hz', (sampleRate) => {
    const samples = convertSampleRate(bulbulSong, sampleRate);

    test.each([
      { layout: 'mono', gains: [1] },
      { layout: 'stereo', gains: [1, 0.5] },
      { layout: 'stereo with one silent channel', gains: [0, 1] },
      { layout: 'stereo with left = −right', gains: [1, -1] },
    ])('in $layout', async ({ gains }) => {
      const channels = gains.map((gain) => samples.map((sample) => sample * gain));
      expect((await listBirds(channels, sampleRate))[0]).toBe(BULBUL);
    });
  });

  test('at −80 dBFS', async () => {
    expect((await listBirds([scaleToRms(bulbulSong, 0.0001)]))[0]).toBe(BULBUL);
  });

  test.each([
    ['siren', generateSiren],
    ['voice', generateVoice],
  ])('behind a synthetic %s that is 6 dB louder', async (_name, generateSound) => {
    expect((await listBirds([mixIntoBackground(bulbulSong, generateSound(), 6)]))[0]).toBe(BULBUL);
  });
});
