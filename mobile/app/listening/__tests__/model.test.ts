import { BULBUL } from 'app/__tests__/support/fixtureAssets';
import { advanceTime, createDeferred, createTestController } from 'app/listening/__tests__/support';
import type { Classifier } from 'app/recognition/classifier';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const BULBUL_OUTCOME = {
  session: { durationSec: 5, candidates: [{ speciesId: BULBUL.id, windowStartSec: 0 }] },
};

test('the model is loaded once for the preload and every recording', async () => {
  const { audio, controller, recordBirdsong } = createTestController();
  controller.preloadModel();
  await recordBirdsong(4);
  controller.cancelAttempt();
  await recordBirdsong(4);
  expect(audio.loadClassifier).toHaveBeenCalledTimes(1);
});

test('a failed preload is published and can be repeated', async () => {
  const { audio, controller, getState } = createTestController();
  audio.loadClassifier.mockRejectedValueOnce(new Error('disk full'));

  controller.preloadModel();
  await advanceTime();
  expect(getState().modelStatus).toBe('failed');

  controller.preloadModel();
  await advanceTime();
  expect(getState().modelStatus).toBe('ready');
});

test('audio recorded before the model has loaded is analysed from its start', async () => {
  const { audio, getState, recordBirdsong, tapRecordButton } = createTestController();
  const loading = createDeferred<Classifier>();
  audio.loadClassifier.mockReturnValueOnce(loading.promise);
  await recordBirdsong(5);
  await tapRecordButton();
  expect(getState()).toMatchObject({ phase: 'analyzing', modelStatus: 'loading' });

  loading.resolve({ classifyWindow: audio.classifyWindow });
  await advanceTime();

  expect(getState().outcome).toMatchObject(BULBUL_OUTCOME);
});

test('inference slower than real time scores as many windows as fast inference', async () => {
  const fast = createTestController();
  await fast.recordBirdsong(12);
  const slow = createTestController();
  slow.audio.loadClassifier.mockResolvedValue({
    classifyWindow: async (samples) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return slow.audio.classifyWindow(samples);
    },
  });

  await slow.recordBirdsong(12);
  await jest.runAllTimersAsync();

  expect(slow.getState().phase).toBe('finished');
  expect(slow.audio.classifyWindow).toHaveBeenCalledTimes(fast.audio.classifyWindow.mock.calls.length);
});

test('a recording survives a failed model load and is analysed on retry', async () => {
  const { audio, controller, getState, recordBirdsong, tapRecordButton } = createTestController();
  audio.loadClassifier.mockRejectedValue(new Error('out of memory'));
  await recordBirdsong(5);
  await tapRecordButton();
  expect(getState().phase).toBe('analysisFailed');

  audio.loadClassifier.mockResolvedValue({ classifyWindow: audio.classifyWindow });
  controller.retryAnalysis();
  await advanceTime();

  expect(getState().outcome).toMatchObject(BULBUL_OUTCOME);
});

test('a failed inference does not keep the screen awake while it waits for a retry', async () => {
  const { audio, getState, recordBirdsong, tapRecordButton } = createTestController();
  audio.classifyWindow.mockRejectedValue(new Error('invoke failed'));
  await recordBirdsong(3);
  await tapRecordButton();
  expect(getState().phase).toBe('analysisFailed');
  expect(audio.setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('a cancelled analysis does not disturb the next recording when its model arrives', async () => {
  const { audio, controller, getState, recordBirdsong, tapRecordButton } = createTestController();
  const loading = createDeferred<Classifier>();
  audio.loadClassifier.mockReturnValueOnce(loading.promise);
  await recordBirdsong(4);
  await tapRecordButton();
  controller.cancelAttempt();
  await recordBirdsong(1);

  loading.resolve({ classifyWindow: audio.classifyWindow });
  await advanceTime();

  expect(getState()).toMatchObject({ phase: 'recording', interimCandidates: [], outcome: null });
});
