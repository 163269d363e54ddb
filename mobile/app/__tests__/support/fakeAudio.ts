import { BULBUL, fixtureCatalogue } from 'app/__tests__/support/fixtureAssets';
import type { AudioAdapters, MicrophonePermission } from 'app/adapters/audio';
import type { DocumentPickResult } from 'app/adapters/documentPicker';
import { createChirps, wrapMono } from 'app/recognition/__tests__/signals';
import type { Classifier } from 'app/recognition/classifier';
import type { PcmAudio } from 'app/recognition/pcmAudio';

const BUFFERS_PER_SEC = 10;
const CLASS_COUNT = fixtureCatalogue.species.length + fixtureCatalogue.otherSounds.length;

/** By default the permission is granted, the model hears a bulbul and the picker returns a 4 s clip. */
export function createFakeAudioAdapters() {
  const listeners = new Set<(buffer: PcmAudio) => void>();
  let scoresByClassIndex: Record<number, number> = { [BULBUL.classIndex]: 0.91 };

  const classifyWindow = jest.fn(async (_samples: Float32Array): Promise<Float32Array> =>
    new Float32Array(CLASS_COUNT).map((_, classIndex) => {
      const score = scoresByClassIndex[classIndex] ?? 0.001;
      return Math.log(score / (1 - score));
    }),
  );

  const adapters = {
    microphone: {
      getPermission: jest.fn(async (): Promise<MicrophonePermission> => 'granted'),
      requestPermission: jest.fn(async (): Promise<MicrophonePermission> => 'granted'),
      openStream: jest.fn(async (onBuffer: (buffer: PcmAudio) => void) => {
        listeners.add(onBuffer);
        return { close: (): void => void listeners.delete(onBuffer) };
      }),
    },
    loadClassifier: jest.fn(async (): Promise<Classifier> => ({ classifyWindow })),
    decoder: {
      probeDurationSec: jest.fn(async (): Promise<number | null> => null),
      decodeAudio: jest.fn(async (): Promise<PcmAudio> => wrapMono(createChirps(4))),
    },
    pickDocument: jest.fn(async (): Promise<DocumentPickResult> => ({
      status: 'picked',
      name: 'clip.wav',
      bytes: new Uint8Array(8),
    })),
    setKeepAwake: jest.fn(),
  } satisfies AudioAdapters;

  /** Delivers `audio` to the open stream in buffers of 100 ms, synchronously. */
  function emitAudio({ channels: [samples], sampleRate }: PcmAudio): void {
    const bufferLength = sampleRate / BUFFERS_PER_SEC;
    for (let offset = 0; offset < samples.length; offset += bufferLength) {
      const buffer = { channels: [samples.slice(offset, offset + bufferLength)], sampleRate };
      listeners.forEach((listener) => listener(buffer));
    }
  }

  return {
    ...adapters,
    classifyWindow,
    emitAudio,
    emitBirdsong: (durationSec: number) => emitAudio(wrapMono(createChirps(durationSec))),
    isMicrophoneOpen: () => listeners.size > 0,
    setScores(scores: Record<number, number>) {
      scoresByClassIndex = scores;
    },
  };
}

export type FakeAudioAdapters = ReturnType<typeof createFakeAudioAdapters>;
