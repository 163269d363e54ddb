import { BULBUL, fixtureCatalogue } from 'app/__tests__/support/fixtureAssets';
import { createChirps, wrapMono } from 'app/recognition/__tests__/signals';
import { createDeferred, createFakeClassifier, recognizeBuffers } from 'app/recognition/__tests__/support';
import type { Classifier } from 'app/recognition/classifier';
import { CancelledError, ClassifierError } from 'app/recognition/errors';
import { recognizeClip } from 'app/recognition/importClip';

const TWENTY_MEBIBYTES = 20 * 1024 * 1024;
const HEARD_BULBUL = { candidates: [{ speciesId: BULBUL.id }] };

function createOptions(durationSec = 4) {
  return {
    file: { byteCount: 8, readBytes: jest.fn(async () => new ArrayBuffer(8)) },
    decoder: {
      probeDurationSec: jest.fn(async (): Promise<number | null> => durationSec),
      decodeAudio: jest.fn(async () => wrapMono(createChirps(durationSec))),
    },
    catalogue: fixtureCatalogue,
    loadClassifier: async (): Promise<Classifier> => createFakeClassifier(),
  };
}

test('gives the result that the microphone path gives', async () => {
  expect(await recognizeClip(createOptions(4))).toEqual(await recognizeBuffers(wrapMono(createChirps(4))));
});

describe('size', () => {
  test('of exactly 20 × 1024² bytes is accepted', async () => {
    const options = createOptions();
    options.file.byteCount = TWENTY_MEBIBYTES;
    expect(await recognizeClip(options)).toMatchObject(HEARD_BULBUL);
  });

  test('of one byte more is refused before the file is read', async () => {
    const options = createOptions();
    options.file.byteCount = TWENTY_MEBIBYTES + 1;
    await expect(recognizeClip(options)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(options.file.readBytes).not.toHaveBeenCalled();
  });

  test('is checked again on the bytes that were read', async () => {
    const options = createOptions();
    options.file.readBytes.mockResolvedValue(new ArrayBuffer(TWENTY_MEBIBYTES + 1));
    await expect(recognizeClip(options)).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});

describe('duration', () => {
  test.each([2.9, 3, 30.1])('of %d s is accepted', async (durationSec) => {
    expect(await recognizeClip(createOptions(durationSec))).toMatchObject({ ...HEARD_BULBUL, durationSec });
  });

  test.each([
    [2.89, 'tooShort'],
    [30.11, 'tooLong'],
  ])('of %d s is %s', async (durationSec, reason) => {
    await expect(recognizeClip(createOptions(durationSec))).rejects.toMatchObject({ reason });
  });

  test('of hours is refused without decoding', async () => {
    const options = createOptions(7200);
    await expect(recognizeClip(options)).rejects.toMatchObject({ reason: 'tooLong' });
    expect(options.decoder.decodeAudio).not.toHaveBeenCalled();
  });

  test.each([1, 90, Infinity, null])(
    'of %s s in the header gives way to the decoded 4 s',
    async (probedSec) => {
      const options = createOptions(4);
      options.decoder.probeDurationSec.mockResolvedValue(probedSec);
      expect((await recognizeClip(options)).durationSec).toBe(4);
    },
  );

  test('within limits in the header does not excuse a decoded 40 s', async () => {
    const options = createOptions(40);
    options.decoder.probeDurationSec.mockResolvedValue(14);
    await expect(recognizeClip(options)).rejects.toMatchObject({ reason: 'tooLong' });
  });

  test('is taken from the decoder when the probe fails', async () => {
    const options = createOptions(4);
    options.decoder.probeDurationSec.mockRejectedValue(new Error('unknown duration'));
    expect((await recognizeClip(options)).durationSec).toBe(4);
  });
});

describe('failure', () => {
  test('an empty file is unsupported', async () => {
    const options = createOptions();
    options.file.readBytes.mockResolvedValue(new ArrayBuffer(0));
    await expect(recognizeClip(options)).rejects.toMatchObject({ reason: 'unsupported' });
  });

  test('a file that the decoder rejects is unsupported', async () => {
    const options = createOptions();
    options.decoder.decodeAudio.mockRejectedValue(new Error('invalid data'));
    await expect(recognizeClip(options)).rejects.toMatchObject({ reason: 'unsupported' });
  });

  test('a file that decodes to nothing is unsupported', async () => {
    await expect(recognizeClip(createOptions(0))).rejects.toMatchObject({ reason: 'unsupported' });
  });

  test('a file that cannot be read is unreadable', async () => {
    const options = createOptions();
    options.file.readBytes.mockRejectedValue(new Error('permission denied'));
    await expect(recognizeClip(options)).rejects.toMatchObject({ reason: 'unreadable' });
  });

  test('a model that fails to load is not blamed on the file', async () => {
    const loadClassifier = () => Promise.reject(new Error('out of memory'));
    await expect(recognizeClip({ ...createOptions(), loadClassifier })).rejects.toThrow(ClassifierError);
  });
});

test('reports rising progress that ends at 1', async () => {
  const fractions: number[] = [];
  await recognizeClip({ ...createOptions(5), onProgress: (fraction) => fractions.push(fraction) });
  expect([...new Set(fractions)]).toEqual([0.6, 0.8, 1]);
});

test('yields to other tasks whenever a time slice is used up', async () => {
  let nowMs = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 5));
  const timer = jest.spyOn(globalThis, 'setTimeout');
  await recognizeClip(createOptions(4));
  const yieldCount = timer.mock.calls.length;
  clock.mockRestore();
  timer.mockRestore();
  expect(nowMs / yieldCount).toBeLessThan(50);
});

describe('abort', () => {
  test('before decoding skips the decoder', async () => {
    const options = createOptions();
    const controller = new AbortController();
    const result = recognizeClip({ ...options, signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toThrow(CancelledError);
    expect(options.decoder.decodeAudio).not.toHaveBeenCalled();
  });

  test('during scoring scores no further window', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    await expect(
      recognizeClip({ ...createOptions(10), onProgress, signal: controller.signal }),
    ).rejects.toThrow(CancelledError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('does not wait for a model that is still loading', async () => {
    const controller = new AbortController();
    function loadClassifier() {
      setTimeout(() => controller.abort(), 0);
      return createDeferred<Classifier>().promise;
    }
    await expect(
      recognizeClip({ ...createOptions(), loadClassifier, signal: controller.signal }),
    ).rejects.toThrow(CancelledError);
  });
});
