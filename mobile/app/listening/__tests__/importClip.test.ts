import { BULBUL } from 'app/__tests__/support/fixtureAssets';
import { advanceTime, createDeferred, createTestController } from 'app/listening/__tests__/support';
import { createChirps, wrapMono } from 'app/recognition/__tests__/signals';
import type { PcmAudio } from 'app/recognition/pcmAudio';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createImportController() {
  const testController = createTestController();
  async function importClip(): Promise<void> {
    testController.controller.importClip();
    await jest.runAllTimersAsync();
  }
  return { ...testController, importClip };
}

test('a clip gives an import session', async () => {
  const { getState, importClip } = createImportController();
  await importClip();
  expect(getState().outcome?.session).toMatchObject({
    origin: 'import',
    candidates: [{ speciesId: BULBUL.id }],
  });
});

test('progress rises through partial values to 1', async () => {
  const { audio, controller, importClip } = createImportController();
  audio.decoder.decodeAudio.mockResolvedValue(wrapMono(createChirps(8)));
  const fractions: number[] = [];
  controller.store.subscribe((state) => fractions.push(state.analyzedFraction));

  await importClip();

  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(new Set(fractions).size).toBeGreaterThan(2);
  expect(fractions.at(-1)).toBe(1);
});

test('closing the picker is not a failure', async () => {
  const { audio, getState, importClip } = createImportController();
  audio.pickDocument.mockResolvedValue({ status: 'cancelled' });
  await importClip();
  expect(getState()).toMatchObject({ phase: 'idle', failure: null });
});

test('a double tap opens one picker', async () => {
  const { audio, controller, importClip } = createImportController();
  controller.importClip();
  await importClip();
  expect(audio.pickDocument).toHaveBeenCalledTimes(1);
});

test('the background state that Android reports during its picker does not cancel the import', async () => {
  const { controller, getState } = createImportController();
  controller.importClip();
  controller.handleAppStateChange('background');
  await jest.runAllTimersAsync();
  expect(getState().phase).toBe('finished');
});

test('a file that is slow to read does not block the record button', async () => {
  const { audio, getState, importClip, tapRecordButton } = createImportController();
  audio.pickDocument.mockReturnValue(new Promise(() => undefined));
  await importClip();
  await tapRecordButton();
  expect(getState().phase).toBe('recording');
});

test('an import that is cancelled while decoding is never analysed', async () => {
  const { audio, controller, getState } = createImportController();
  const decoding = createDeferred<PcmAudio>();
  audio.decoder.decodeAudio.mockReturnValue(decoding.promise);
  controller.importClip();
  await advanceTime();

  controller.cancelAttempt();
  decoding.resolve(wrapMono(createChirps(4)));
  await jest.runAllTimersAsync();

  expect(getState()).toMatchObject({ phase: 'idle', failure: null, outcome: null });
  expect(audio.classifyWindow).not.toHaveBeenCalled();
});

test('a clip is analysed again after a model failure without being picked again', async () => {
  const { audio, controller, getState, importClip } = createImportController();
  audio.loadClassifier.mockRejectedValue(new Error('out of memory'));
  await importClip();

  audio.loadClassifier.mockResolvedValue({ classifyWindow: audio.classifyWindow });
  controller.retryAnalysis();
  await jest.runAllTimersAsync();

  expect(getState().phase).toBe('finished');
  expect(audio.pickDocument).toHaveBeenCalledTimes(1);
});

describe.each<[string, (audio: ReturnType<typeof createTestController>['audio']) => unknown]>([
  ['tooLarge', (audio) => audio.pickDocument.mockResolvedValueOnce({ status: 'tooLarge' })],
  ['unreadable', (audio) => audio.pickDocument.mockRejectedValueOnce(new Error('provider is offline'))],
  ['unsupported', (audio) => audio.decoder.decodeAudio.mockRejectedValueOnce(new Error('not audio'))],
  ['tooShort', (audio) => audio.decoder.decodeAudio.mockResolvedValueOnce(wrapMono(createChirps(2)))],
  ['tooLong', (audio) => audio.decoder.probeDurationSec.mockResolvedValueOnce(3600)],
])('a file that is %s', (reason, injectFault) => {
  test('is refused with that reason', async () => {
    const { audio, getState, importClip } = createImportController();
    injectFault(audio);
    await importClip();
    expect(getState()).toMatchObject({ phase: 'idle', failure: { kind: 'clip', reason } });
  });

  test('does not affect the next import', async () => {
    const { audio, getState, importClip } = createImportController();
    injectFault(audio);
    await importClip();
    await importClip();
    expect(getState()).toMatchObject({ phase: 'finished', failure: null });
  });
});
