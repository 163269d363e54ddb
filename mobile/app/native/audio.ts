import type { AudioAdapters } from 'app/adapters/audio';
import modelAssetId from 'app/assets/generated/model.tflite';
import { createAudioDecoder } from 'app/native/audioDecoder';
import { loadClassifier } from 'app/native/classifier';
import { pickDocument } from 'app/native/documentPicker';
import { setKeepAwake } from 'app/native/keepAwake';
import { createMicrophone } from 'app/native/microphone';

export function createAudioAdapters(): AudioAdapters {
  return {
    microphone: createMicrophone(),
    loadClassifier: () => loadClassifier(modelAssetId),
    decoder: createAudioDecoder(),
    pickDocument,
    setKeepAwake,
  };
}
