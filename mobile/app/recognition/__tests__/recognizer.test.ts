import { BULBUL, HUMAN_VOICE_CLASS_INDEX, KINGFISHER } from 'app/__tests__/support/fixtureAssets';
import {
  addSignals,
  computeRms,
  createChirps,
  createNoise,
  scaleSignal,
  wrapMono,
} from 'app/recognition/__tests__/signals';
import {
  collectWindows,
  createDeferred,
  createFakeClassifier,
  createLogits,
  createTestRecognizer,
  flushPromises,
  recognizeBuffers,
} from 'app/recognition/__tests__/support';
import { SAMPLE_RATE, WINDOW_SAMPLE_COUNT, type Classifier } from 'app/recognition/classifier';
import { CancelledError, ClassifierError } from 'app/recognition/errors';

const SONG = wrapMono(createChirps(5));

describe('windows', () => {
  test('are scored while audio arrives, and report the birds heard so far', async () => {
    const onProgress = jest.fn();
    createTestRecognizer({ onProgress }).recognizer.appendAudio(SONG);
    await flushPromises();
    expect(onProgress.mock.calls.map(([progress]) => progress)).toMatchObject(
      [3, 4, 5].map((analyzedSec) => ({ analyzedSec, candidates: [{ speciesId: BULBUL.id }] })),
    );
  });

  test.each([48_000, 44_100])('leave one inference after the last buffer at %i Hz', async (sampleRate) => {
    const { recognizer, classifyWindow } = createTestRecognizer();
    recognizer.appendAudio(wrapMono(createChirps(11.9, sampleRate), sampleRate));
    await flushPromises();
    classifyWindow.mockClear();
    recognizer.appendAudio(wrapMono(createChirps(0.1, sampleRate), sampleRate));
    await recognizer.finish();
    expect(classifyWindow).toHaveBeenCalledTimes(1);
  });

  test('end at the last sample', async () => {
    const onProgress = jest.fn();
    const { recognizer } = createTestRecognizer({ onProgress });
    recognizer.appendAudio(wrapMono(createChirps(4.321)));
    await recognizer.finish();
    expect(onProgress.mock.lastCall[0].analyzedSec).toBeCloseTo(4.321, 6);
  });

  test('are zero-padded for a clip just short of 3 s', async () => {
    const { recognizer, classifyWindow } = createTestRecognizer();
    recognizer.appendAudio(wrapMono(createChirps(2.9)));
    await recognizer.finish();
    const [[samples]] = classifyWindow.mock.calls;
    expect(samples.buffer.byteLength).toBe(4 * WINDOW_SAMPLE_COUNT);
    expect(computeRms(samples.subarray(2.9 * SAMPLE_RATE))).toBe(0);
  });

  test('of stationary noise are not scored', async () => {
    const { recognizer, classifyWindow } = createTestRecognizer();
    recognizer.appendAudio(wrapMono(createNoise(5, 0.01)));
    expect(await recognizer.finish()).toMatchObject({ candidates: [], hasSignal: true });
    expect(classifyWindow).not.toHaveBeenCalled();
  });
});

describe('a doubtful bird in loud noise', () => {
  const noisySong = wrapMono(addSignals(createNoise(3.5, 0.3), createChirps(3.5)));

  function createDoubtfulRecognizer() {
    return createTestRecognizer({ maxDurationSec: 3.5 }, createFakeClassifier({ [BULBUL.classIndex]: 0.05 }));
  }

  test('is scored again with less hiss', async () => {
    const { recognizer, classifyWindow } = createDoubtfulRecognizer();
    recognizer.appendAudio(noisySong);
    await recognizer.finish();
    const [[firstSamples], [secondSamples]] = classifyWindow.mock.calls;
    expect(computeRms(secondSamples)).toBeLessThan(computeRms(firstSamples) / 2);
  });

  test('is listed with the score of the low-passed copy when that is higher', async () => {
    const { recognizer, classifyWindow } = createDoubtfulRecognizer();
    classifyWindow
      .mockResolvedValueOnce(createLogits({ [BULBUL.classIndex]: 0.05 }))
      .mockResolvedValueOnce(createLogits({ [BULBUL.classIndex]: 0.2 }));
    recognizer.appendAudio(noisySong);
    expect((await recognizer.finish()).candidates).toEqual([
      { speciesId: BULBUL.id, score: expect.closeTo(0.2), windowStartSec: 0 },
    ]);
  });

  test('is scored twice in the first window and once in the last', async () => {
    const { recognizer, classifyWindow } = createDoubtfulRecognizer();
    recognizer.appendAudio(noisySong);
    await recognizer.finish();
    expect(classifyWindow).toHaveBeenCalledTimes(3);
  });
});

describe('input', () => {
  test('beyond the maximum duration is ignored', async () => {
    const { recognizer } = createTestRecognizer({ maxDurationSec: 4 });
    recognizer.appendAudio(SONG);
    expect(recognizer.isFull()).toBe(true);
    expect((await recognizer.finish()).durationSec).toBe(4);
  });

  test('of thirty 0.1 s buffers lasts exactly 3 s', async () => {
    const buffers = Array.from({ length: 30 }, () => wrapMono(new Float32Array(4410), 44_100));
    expect((await recognizeBuffers(...buffers)).durationSec).toBe(3);
  });

  test("follows each buffer's own sample rate", () => {
    const buffers = [44_100, 16_000, 96_000].map((sampleRate) =>
      wrapMono(createChirps(1, sampleRate), sampleRate),
    );
    const actual = collectWindows(...buffers)[0].copySamples();
    const expected = collectWindows(wrapMono(createChirps(3)))[0].copySamples();
    expect(computeRms(actual.map((sample, index) => sample - expected[index]))).toBeLessThan(0.001);
  });

  test('with a sample rate of zero is refused', () => {
    expect(() => recognizeBuffers(wrapMono(createChirps(1), 0))).toThrow('sampleRate is 0');
  });

  test('in stereo with left = −right is still heard', async () => {
    const [left] = SONG.channels;
    const result = await recognizeBuffers({
      channels: [left, scaleSignal(left, -1)],
      sampleRate: SAMPLE_RATE,
    });
    expect(result).toEqual(await recognizeBuffers(SONG));
  });

  test('is not modified', async () => {
    const samples = new Float32Array(4800).fill(0.5);
    await recognizeBuffers(wrapMono(samples));
    expect(new Set(samples)).toEqual(new Set([0.5]));
  });
});

describe('result', () => {
  test.each([
    [8000, true],
    [16_000, true],
    [22_050, false],
    [96_000, false],
  ])('at %i Hz has hasLowSampleRate %s', async (sampleRate, hasLowSampleRate) => {
    const result = await recognizeBuffers(wrapMono(createChirps(3, sampleRate), sampleRate));
    expect(result).toMatchObject({ hasLowSampleRate, candidates: [{ speciesId: BULBUL.id }] });
  });

  test.each([
    [0, 48_000],
    [0.25, 48_000],
    [-1, 44_100],
    [NaN, 48_000],
  ])('of the constant %d at %i Hz has no signal and no candidates', async (value, sampleRate) => {
    const result = await recognizeBuffers(wrapMono(new Float32Array(4 * sampleRate).fill(value), sampleRate));
    expect(result).toMatchObject({ hasSignal: false, candidates: [] });
  });

  test('without any input is empty', async () => {
    expect(await recognizeBuffers()).toMatchObject({ durationSec: 0, hasSignal: false, candidates: [] });
  });

  test('names a dominant voice beside the bird behind it', async () => {
    const classifier = createFakeClassifier({ [HUMAN_VOICE_CLASS_INDEX]: 0.95, [BULBUL.classIndex]: 0.2 });
    const { recognizer } = createTestRecognizer({}, classifier);
    recognizer.appendAudio(SONG);
    expect(await recognizer.finish()).toMatchObject({
      dominantOtherSound: 'human',
      candidates: [{ speciesId: BULBUL.id }],
    });
  });

  test("holds the spectrogram of each candidate's best window, and no other", async () => {
    const { recognizer, classifyWindow } = createTestRecognizer();
    classifyWindow.mockResolvedValueOnce(createLogits({ [KINGFISHER.classIndex]: 0.5 }));
    recognizer.appendAudio(SONG);
    const { candidates, spectrogramUris } = await recognizer.finish();
    expect(candidates.map(({ windowStartSec }) => windowStartSec)).toEqual([1, 0]);
    expect([...spectrogramUris.keys()]).toEqual([0, 1]);
  });
});

describe('model', () => {
  test('that loads after the recording ends loses no audio', async () => {
    const load = createDeferred<Classifier>();
    const { recognizer } = createTestRecognizer({ loadClassifier: () => load.promise });
    recognizer.appendAudio(SONG);
    const result = recognizer.finish();
    await flushPromises();
    load.resolve(createFakeClassifier());
    expect(await result).toEqual(await recognizeBuffers(SONG));
  });

  test('that fails to load can be retried on the same audio', async () => {
    const loadClassifier = jest.fn().mockRejectedValue(new Error('out of memory'));
    const { recognizer } = createTestRecognizer({ loadClassifier });
    recognizer.appendAudio(SONG);
    await expect(recognizer.finish()).rejects.toThrow(ClassifierError);
    loadClassifier.mockResolvedValue(createFakeClassifier());
    expect(await recognizer.finish()).toEqual(await recognizeBuffers(SONG));
  });

  test('that fails on one window scores it again when the recording ends', async () => {
    const { recognizer, classifyWindow } = createTestRecognizer();
    classifyWindow.mockRejectedValueOnce(new Error('interpreter error'));
    recognizer.appendAudio(SONG);
    await flushPromises();
    expect(await recognizer.finish()).toEqual(await recognizeBuffers(SONG));
  });

  test("is not called while a cancelled session's inference is still running", async () => {
    const classifier = createFakeClassifier();
    const inference = createDeferred<ReturnType<typeof createLogits>>();
    classifier.classifyWindow.mockReturnValueOnce(inference.promise);
    const cancelled = createTestRecognizer({}, classifier).recognizer;
    cancelled.appendAudio(SONG);
    await flushPromises();
    cancelled.cancel();

    const { recognizer } = createTestRecognizer({}, classifier);
    recognizer.appendAudio(SONG);
    await flushPromises();
    expect(classifier.classifyWindow).toHaveBeenCalledTimes(1);
    inference.resolve(createLogits({ [KINGFISHER.classIndex]: 0.9 }));
    expect(await recognizer.finish()).toEqual(await recognizeBuffers(SONG));
  });
});

describe('cancel', () => {
  test('rejects a finish that is waiting for the model', async () => {
    const { recognizer } = createTestRecognizer({
      loadClassifier: () => createDeferred<Classifier>().promise,
    });
    recognizer.appendAudio(SONG);
    const result = recognizer.finish();
    recognizer.cancel();
    await expect(result).rejects.toThrow(CancelledError);
  });

  test('rejects a later finish', async () => {
    const { recognizer } = createTestRecognizer();
    recognizer.cancel();
    await expect(recognizer.finish()).rejects.toThrow(CancelledError);
  });

  test('stops scoring and progress reports', async () => {
    const onProgress = jest.fn();
    const { recognizer, classifyWindow } = createTestRecognizer({ onProgress });
    classifyWindow.mockImplementationOnce(async () => {
      recognizer.cancel();
      return createLogits({});
    });
    recognizer.appendAudio(SONG);
    await flushPromises();
    expect(classifyWindow).toHaveBeenCalledTimes(1);
    expect(onProgress).not.toHaveBeenCalled();
  });
});
