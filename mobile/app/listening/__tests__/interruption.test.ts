import type { MicrophoneStream } from 'app/adapters/audio';
import { advanceTime, createDeferred, createTestController } from 'app/listening/__tests__/support';
import { FIRST_BUFFER_TIMEOUT_MS, NEXT_BUFFER_TIMEOUT_MS } from 'app/listening/capture';
import type { ListeningController } from 'app/listening/listeningController';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each<[string, (controller: ListeningController) => unknown]>([
  ['buffers stop, as in a call', () => advanceTime(NEXT_BUFFER_TIMEOUT_MS)],
  ['the app goes to the background', (controller) => controller.handleAppStateChange('background')],
  ['the user leaves the screen', (controller) => controller.handleScreenBlur()],
])('when %s', (_, interruptCapture) => {
  async function interruptAfter(durationSec: number) {
    const testController = createTestController();
    await testController.recordBirdsong(durationSec);
    await interruptCapture(testController.controller);
    await advanceTime();
    return testController;
  }

  test('the microphone and the screen are released', async () => {
    const { audio } = await interruptAfter(1);
    expect(audio.isMicrophoneOpen()).toBe(false);
    expect(audio.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test('3 s or more is analysed and marked as interrupted', async () => {
    const { getState } = await interruptAfter(3);
    expect(getState().outcome).toMatchObject({ wasInterrupted: true, session: { durationSec: 3 } });
  });

  test('less than 3 s is reported as a failure', async () => {
    const { getState } = await interruptAfter(2);
    expect(getState().failure).toEqual({ kind: 'recording', reason: 'interrupted' });
  });

  test('the next tap records', async () => {
    const { audio, tapRecordButton } = await interruptAfter(1);
    await tapRecordButton();
    expect(audio.isMicrophoneOpen()).toBe(true);
  });
});

test('a brief inactive state does not stop the recording', async () => {
  const { controller, getState, recordBirdsong } = createTestController();
  await recordBirdsong(1);

  controller.handleAppStateChange('inactive');
  controller.handleAppStateChange('active');
  await advanceTime();

  expect(getState().phase).toBe('recording');
});

test('buffers that arrive slowly do not add up to a timeout', async () => {
  const { audio, getState, recordBirdsong } = createTestController();
  await recordBirdsong(0.1);

  for (let index = 0; index < 10; index++) {
    await advanceTime(NEXT_BUFFER_TIMEOUT_MS / 2);
    audio.emitBirdsong(0.1);
  }

  expect(getState().phase).toBe('recording');
});

test('a microphone that fails to open is reported as unavailable', async () => {
  const { audio, getState, tapRecordButton } = createTestController();
  audio.microphone.openStream.mockRejectedValueOnce(new Error('held by another app'));
  await tapRecordButton();
  expect(getState().failure).toEqual({ kind: 'recording', reason: 'unavailable' });
});

test('a microphone that delivers no buffer is reported as unavailable', async () => {
  const { getState, tapRecordButton } = createTestController();
  await tapRecordButton();
  await advanceTime(FIRST_BUFFER_TIMEOUT_MS);
  expect(getState().failure).toEqual({ kind: 'recording', reason: 'unavailable' });
});

test('a stream that opens after the capture has ended is closed', async () => {
  const { audio, controller, tapRecordButton } = createTestController();
  const opening = createDeferred<MicrophoneStream>();
  const stream = { close: jest.fn() };
  audio.microphone.openStream.mockReturnValueOnce(opening.promise);
  await tapRecordButton();

  controller.handleAppStateChange('background');
  opening.resolve(stream);
  await advanceTime();

  expect(stream.close).toHaveBeenCalledTimes(1);
});
