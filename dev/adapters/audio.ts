import type { AudioAdapters } from 'app/adapters/audio';
import { setKeepAwake } from 'app/native/keepAwake';
import { createAudioDecoder } from './audioDecoder';
import { loadClassifier } from './classifier';
import { pickDocument } from './documentPicker';
import { createMicrophone } from './microphone';

export function createAudioAdapters(): AudioAdapters {
  return {
    microphone: createMicrophone(),
    loadClassifier,
    decoder: createAudioDecoder(),
    pickDocument,
    setKeepAwake,
  };
}
