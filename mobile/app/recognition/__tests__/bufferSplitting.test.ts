import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { addSignals, createChirps, createNoise } from 'app/recognition/__tests__/signals';
import { createTestRecognizer } from 'app/recognition/__tests__/support';
import { getSampleCount, sliceAudio, type PcmAudio } from 'app/recognition/pcmAudio';

const NOISE = createNoise(9, 0.01);

/** The second channel cancels the first for half of the clip, so the downmix changes its choice on the way. */
function createClip(sampleRate: number, channelCount: number): PcmAudio {
  const chirps = createChirps(4.3, sampleRate);
  const left = addSignals(NOISE.subarray(0, chirps.length), chirps);
  const right = left.map((sample, index) => (index < left.length / 2 ? -sample : sample / 2));
  return { channels: [left, right].slice(0, channelCount), sampleRate };
}

async function recognizeInBuffers(clip: PcmAudio, bufferLengths: number[], maxDurationSec: number) {
  const { recognizer, classifyWindow } = createTestRecognizer({ maxDurationSec });
  for (let startIndex = 0, bufferIndex = 0; startIndex < getSampleCount(clip); bufferIndex++) {
    const endIndex = startIndex + bufferLengths[bufferIndex % bufferLengths.length];
    recognizer.appendAudio(sliceAudio(clip, startIndex, endIndex));
    startIndex = endIndex;
    await Promise.resolve();
  }
  const result = await recognizer.finish();
  const windowHashes = classifyWindow.mock.calls.map(([samples]) =>
    createHash('sha256').update(samples).digest('hex'),
  );
  return { result, windowHashes };
}

test("the model's input and the result do not depend on how audio is split into buffers", async () => {
  const scenarios = fc.record({
    sampleRate: fc.constantFrom(16_000, 22_050, 44_100, 48_000, 96_000),
    channelCount: fc.constantFrom(1, 2),
    maxDurationSec: fc.constantFrom(4, 12),
    bufferLengths: fc.tuple(fc.integer({ min: 100, max: 60_000 }), fc.nat(5000), fc.nat(3)),
  });
  const property = fc.asyncProperty(
    scenarios,
    async ({ sampleRate, channelCount, maxDurationSec, bufferLengths }) => {
      const clip = createClip(sampleRate, channelCount);
      const expected = await recognizeInBuffers(clip, [getSampleCount(clip)], maxDurationSec);
      expect(expected.windowHashes.length).toBeGreaterThan(1);
      expect(await recognizeInBuffers(clip, bufferLengths, maxDurationSec)).toEqual(expected);
    },
  );
  await fc.assert(property, { seed: 20_270_108, numRuns: 15 });
});
