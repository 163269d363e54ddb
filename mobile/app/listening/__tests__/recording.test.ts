import { BULBUL } from 'app/__tests__/support/fixtureAssets';
import { advanceTime, createTestController } from 'app/listening/__tests__/support';
import { DOUBLE_TAP_INTERVAL_MS } from 'app/listening/listeningController';
import { createChirps, wrapMono } from 'app/recognition/__tests__/signals';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a full recording', () => {
  test('ends after 12 s of samples with a microphone session', async () => {
    const { getState, recordBirdsong } = createTestController();
    await recordBirdsong(13);
    expect(getState().outcome).toMatchObject({
      wasInterrupted: false,
      session: { origin: 'mic', durationSec: 12, candidates: [{ speciesId: BULBUL.id }] },
    });
  });

  test('releases the microphone and the screen', async () => {
    const { audio, recordBirdsong } = createTestController();
    await recordBirdsong(12);
    expect(audio.isMicrophoneOpen()).toBe(false);
    expect(audio.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('progress', () => {
  test('follows the samples received, not the clock', async () => {
    const { getState, recordBirdsong } = createTestController();
    await recordBirdsong(2);
    await advanceTime(1000);
    expect(getState().recordedSec).toBeCloseTo(2);
  });

  test('counts each buffer at its own sample rate', async () => {
    const { audio, getState, recordBirdsong } = createTestController();
    await recordBirdsong(1);
    audio.emitAudio(wrapMono(createChirps(1, 16_000), 16_000));
    expect(getState().recordedSec).toBeCloseTo(2);
  });

  test('lists the birds heard so far while recording goes on', async () => {
    const { getState, recordBirdsong } = createTestController();
    await recordBirdsong(4);
    expect(getState()).toMatchObject({ phase: 'recording', interimCandidates: [{ speciesId: BULBUL.id }] });
  });
});

describe('a tap during a recording', () => {
  test('analyses exactly 3 s without calling it an interruption', async () => {
    const { getState, recordBirdsong, tapRecordButton } = createTestController();
    await recordBirdsong(3);
    await tapRecordButton();
    expect(getState().outcome).toMatchObject({ wasInterrupted: false, session: { durationSec: 3 } });
  });

  test('reports less than 3 s as too short', async () => {
    const { getState, recordBirdsong, tapRecordButton } = createTestController();
    await recordBirdsong(2.9);
    await tapRecordButton();
    expect(getState()).toMatchObject({ failure: { kind: 'recording', reason: 'tooShort' }, outcome: null });
  });

  test('does not prevent the next tap from recording', async () => {
    const { getState, recordBirdsong, tapRecordButton } = createTestController();
    await recordBirdsong(1);
    await tapRecordButton();

    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await tapRecordButton();

    expect(getState()).toMatchObject({ phase: 'recording', failure: null, recordedSec: 0 });
  });
});

describe('a double tap', () => {
  test('opens one stream', async () => {
    const { audio, controller, tapRecordButton } = createTestController();
    controller.toggleRecording();
    await tapRecordButton();
    expect(audio.microphone.openStream).toHaveBeenCalledTimes(1);
  });

  test('does not stop the recording that it started', async () => {
    const { getState, recordBirdsong, tapRecordButton } = createTestController();
    await recordBirdsong(0.2);
    await tapRecordButton();
    expect(getState().phase).toBe('recording');
  });

  test.each([1, 4])('does not restart the recording that it stopped at %d s', async (durationSec) => {
    const { audio, recordBirdsong, tapRecordButton } = createTestController();
    await recordBirdsong(durationSec);
    await tapRecordButton();
    await tapRecordButton();
    expect(audio.isMicrophoneOpen()).toBe(false);
  });
});

describe('cancelling', () => {
  test('gives neither an outcome nor a failure', async () => {
    const { controller, getState, recordBirdsong } = createTestController();
    await recordBirdsong(4);
    controller.cancelAttempt();
    await advanceTime();
    expect(getState()).toMatchObject({ phase: 'idle', failure: null, outcome: null, spectrogramRows: [] });
  });

  test('releases the microphone, the screen and every timer', async () => {
    const { audio, controller, recordBirdsong } = createTestController();
    await recordBirdsong(1);
    controller.cancelAttempt();
    expect(audio.isMicrophoneOpen()).toBe(false);
    expect(audio.setKeepAwake).toHaveBeenLastCalledWith(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps the previous outcome open', async () => {
    const { controller, getState, recordBirdsong, tapRecordButton } = createTestController();
    await recordBirdsong(3);
    await tapRecordButton();
    controller.acknowledgeOutcome();

    await recordBirdsong(4);
    controller.cancelAttempt();
    await advanceTime();

    expect(getState().outcome?.session.id).toBe('session-1');
  });
});
