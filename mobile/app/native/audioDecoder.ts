import { AudioManager, decodeAudioData, getAudioDuration } from 'react-native-audio-api';
import type { AudioDecoder } from 'app/recognition/importClip';

// The library decodes on another thread through a raw pointer, without retaining the buffer.
// Membership of this set protects a buffer from garbage collection until decoding ends.
const buffersInUse = new Set<ArrayBuffer>();

export function createAudioDecoder(): AudioDecoder {
  // expo-audio owns the iOS audio session, which this library would otherwise also configure.
  AudioManager.disableSessionManagement();

  return {
    probeDurationSec: (bytes) => getAudioDuration(bytes),

    async decodeAudio(bytes) {
      buffersInUse.add(bytes);
      try {
        // No target rate is passed, because the library's resampler is linear and aliases.
        const audio = await decodeAudioData(bytes);
        const channels = Array.from({ length: audio.numberOfChannels }, (_, index) =>
          audio.getChannelData(index),
        );
        return { channels, sampleRate: audio.sampleRate };
      } finally {
        buffersInUse.delete(bytes);
      }
    },
  };
}
