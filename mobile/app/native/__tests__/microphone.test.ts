import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { createMicrophone } from 'app/native/microphone';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));

function mockAudioStream() {
  const calls: string[] = [];
  const stream = {
    addListener: jest.fn((_event, _listener) => ({ remove: () => calls.push('remove') })),
    start: jest.fn(async () => undefined),
    stop: () => calls.push('stop'),
    release: () => calls.push('release'),
  };
  jest.mocked(AudioModule).AudioStream.mockReturnValue(stream);
  const emitBuffer = (samples: number[], sampleRate: number, channels: number) =>
    stream.addListener.mock.calls[0][1]({ data: Float32Array.from(samples).buffer, sampleRate, channels });
  return { stream, calls, emitBuffer };
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expectedPermission) => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue(response);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue(response);
  expect(await createMicrophone().getPermission()).toBe(expectedPermission);
  expect(await createMicrophone().requestPermission()).toBe(expectedPermission);
});

test('the stream is requested as 48 kHz mono float samples', async () => {
  mockAudioStream();
  await createMicrophone().openStream(jest.fn());
  expect(jest.mocked(AudioModule).AudioStream).toHaveBeenLastCalledWith({
    sampleRate: 48_000,
    channels: 1,
    encoding: 'float32',
  });
});

test('a buffer carries its own sample rate, not the requested one', async () => {
  const { emitBuffer } = mockAudioStream();
  const onBuffer = jest.fn();
  await createMicrophone().openStream(onBuffer);
  emitBuffer([0.5, -0.5], 44_100, 1);
  expect(onBuffer).toHaveBeenCalledWith({ channels: [Float32Array.of(0.5, -0.5)], sampleRate: 44_100 });
});

test('a buffer in the planar hardware format is reduced to its first channel', async () => {
  const { emitBuffer } = mockAudioStream();
  const onBuffer = jest.fn();
  await createMicrophone().openStream(onBuffer);
  emitBuffer([0.5, 0.25, -1, -1], 48_000, 2);
  expect(onBuffer).toHaveBeenCalledWith({ channels: [Float32Array.of(0.5, 0.25)], sampleRate: 48_000 });
});

describe('zero samples', () => {
  /** Emits one buffer per sample, and returns the samples that the adapter delivers. */
  async function streamSamples(samples: number[]) {
    const { emitBuffer } = mockAudioStream();
    const deliveredSamples: number[] = [];
    await createMicrophone().openStream(({ channels }) => deliveredSamples.push(...channels[0]));
    samples.forEach((sample) => emitBuffer([sample], 48_000, 1));
    return deliveredSamples;
  }

  test('after a signal are dropped on Android only, where they mean that a call holds the microphone', async () => {
    const expectedSamples = Platform.OS === 'android' ? [0.5, 0.25] : [0.5, 0, 0, 0.25];
    expect(await streamSamples([0.5, 0, 0, 0.25])).toEqual(expectedSamples);
  });

  test('from the start of the stream are delivered', async () => {
    expect(await streamSamples([0, 0, 0.5])).toEqual([0, 0, 0.5]);
  });
});

test('closing unsubscribes and stops before it releases the shared object', async () => {
  const { calls } = mockAudioStream();
  const stream = await createMicrophone().openStream(jest.fn());
  stream.close();
  expect(calls).toEqual(['remove', 'stop', 'release']);
});

test('a stream that fails to start is released', async () => {
  const { stream, calls } = mockAudioStream();
  stream.start.mockRejectedValue(new Error('held by another app'));
  await expect(createMicrophone().openStream(jest.fn())).rejects.toThrow('held by another app');
  expect(calls).toContain('release');
});
