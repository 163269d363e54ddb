import { BULBUL, fixtureCatalogue } from 'app/__tests__/support/fixtureAssets';
import type { PcmAudio } from 'app/recognition/pcmAudio';
import { createRecognizer, type RecognizerOptions } from 'app/recognition/recognizer';
import { createRecording, type AudioWindow } from 'app/recognition/recording';

const CLASS_COUNT = fixtureCatalogue.species.length + fixtureCatalogue.otherSounds.length;

export function createLogits(scoresByClassIndex: Record<number, number>) {
  return new Float32Array(CLASS_COUNT).map((_, classIndex) => {
    const score = scoresByClassIndex[classIndex] ?? 0.001;
    return Math.log(score / (1 - score));
  });
}

export function createFakeClassifier(
  scoresByClassIndex: Record<number, number> = { [BULBUL.classIndex]: 0.6 },
) {
  return { classifyWindow: jest.fn(async (_samples: Float32Array) => createLogits(scoresByClassIndex)) };
}

export function createTestRecognizer(
  options: Partial<RecognizerOptions> = {},
  classifier = createFakeClassifier(),
) {
  const recognizer = createRecognizer({
    catalogue: fixtureCatalogue,
    loadClassifier: async () => classifier,
    maxDurationSec: 12,
    ...options,
  });
  return { recognizer, classifyWindow: classifier.classifyWindow };
}

export function recognizeBuffers(...buffers: PcmAudio[]) {
  const { recognizer } = createTestRecognizer();
  buffers.forEach(recognizer.appendAudio);
  return recognizer.finish();
}

/** Returns the windows of `buffers` that pass the activity gate, without their low-passed copies. */
export function collectWindows(...buffers: PcmAudio[]) {
  const windows: AudioWindow[] = [];
  const recording = createRecording(12, (window) => windows.push(window));
  buffers.forEach(recording.appendAudio);
  recording.endInput();
  return windows.filter(({ isLowPassed }) => !isLowPassed);
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
