import { AudioManager, decodeAudioData, getAudioDuration } from 'react-native-audio-api';
import { createAudioDecoder } from 'app/native/audioDecoder';

jest.mock('react-native-audio-api', () => ({
  AudioManager: { disableSessionManagement: jest.fn() },
  getAudioDuration: jest.fn(async () => 12.5),
  decodeAudioData: jest.fn(async () => ({
    numberOfChannels: 2,
    sampleRate: 44_100,
    getChannelData: (channelIndex: number) => Float32Array.of(channelIndex),
  })),
}));

const BYTES = new ArrayBuffer(16);

beforeEach(() => jest.clearAllMocks());

test('the audio session is left to expo-audio', () => {
  createAudioDecoder();
  expect(AudioManager.disableSessionManagement).toHaveBeenCalled();
});

test('the duration is probed without decoding', async () => {
  expect(await createAudioDecoder().probeDurationSec(BYTES)).toBe(12.5);
  expect(getAudioDuration).toHaveBeenCalledWith(BYTES);
  expect(decodeAudioData).not.toHaveBeenCalled();
});

test('the library receives bytes, not a URI, and no rate to resample to', async () => {
  await createAudioDecoder().decodeAudio(BYTES);
  expect(jest.mocked(decodeAudioData).mock.calls).toEqual([[BYTES]]);
});

test('every channel is returned at the rate of the file', async () => {
  expect(await createAudioDecoder().decodeAudio(BYTES)).toEqual({
    channels: [Float32Array.of(0), Float32Array.of(1)],
    sampleRate: 44_100,
  });
});
