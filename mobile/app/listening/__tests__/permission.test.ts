import type { MicrophonePermission } from 'app/adapters/audio';
import { advanceTime, createDeferred, createTestController } from 'app/listening/__tests__/support';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createControllerWithPrompt(answer: MicrophonePermission | Promise<MicrophonePermission>) {
  const testController = createTestController();
  testController.audio.microphone.getPermission.mockResolvedValue('requestable');
  testController.audio.microphone.requestPermission.mockResolvedValue(answer);
  return testController;
}

test('a granted permission is not requested again', async () => {
  const { audio, tapRecordButton } = createTestController();
  await tapRecordButton();
  expect(audio.microphone.requestPermission).not.toHaveBeenCalled();
});

test('recording starts as soon as an undecided permission is granted', async () => {
  const { audio, tapRecordButton } = createControllerWithPrompt('granted');
  await tapRecordButton();
  expect(audio.isMicrophoneOpen()).toBe(true);
});

test.each([
  ['requestable', true],
  ['blocked', false],
] as const)('a denial that leaves the permission %s opens no microphone', async (answer, canRequest) => {
  const { audio, getState, tapRecordButton } = createControllerWithPrompt(answer);
  await tapRecordButton();
  expect(getState()).toMatchObject({ phase: 'idle', failure: { kind: 'permission', canRequest } });
  expect(audio.microphone.openStream).not.toHaveBeenCalled();
});

test('a grant in the system settings clears the failure without starting a recording', async () => {
  const { audio, controller, getState, tapRecordButton } = createControllerWithPrompt('blocked');
  await tapRecordButton();

  audio.microphone.getPermission.mockResolvedValue('granted');
  controller.handleAppStateChange('active');
  await advanceTime();

  expect(getState()).toMatchObject({ phase: 'idle', failure: null });
});

test('returning from the system settings without a grant keeps the failure', async () => {
  const { controller, getState, tapRecordButton } = createControllerWithPrompt('blocked');
  await tapRecordButton();

  controller.handleAppStateChange('active');
  await advanceTime();

  expect(getState().failure?.kind).toBe('permission');
});

test('the background state that Android reports during its prompt does not cancel the recording', async () => {
  const answer = createDeferred<MicrophonePermission>();
  const { controller, getState, tapRecordButton } = createControllerWithPrompt(answer.promise);
  await tapRecordButton();

  controller.handleAppStateChange('background');
  answer.resolve('granted');
  await advanceTime();

  expect(getState().phase).toBe('recording');
});

test('leaving the screen before the permission is known opens no microphone', async () => {
  const answer = createDeferred<MicrophonePermission>();
  const { audio, controller, tapRecordButton } = createControllerWithPrompt(answer.promise);
  await tapRecordButton();

  controller.handleScreenBlur();
  answer.resolve('granted');
  await advanceTime();

  expect(audio.microphone.openStream).not.toHaveBeenCalled();
});

test('an error from the permission check reports the microphone as unavailable', async () => {
  const { audio, getState, tapRecordButton } = createTestController();
  audio.microphone.getPermission.mockRejectedValue(new Error('no activity'));
  await tapRecordButton();
  expect(getState().failure).toEqual({ kind: 'recording', reason: 'unavailable' });
});
