import { createFakeAudioAdapters } from 'app/__tests__/support/fakeAudio';
import { fixtureCatalogue } from 'app/__tests__/support/fixtureAssets';
import { createListeningController } from 'app/listening/listeningController';

/** Runs pending promise callbacks and the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Creates a controller on fake adapters and the real recognizer. Requires fake timers. */
export function createTestController() {
  const audio = createFakeAudioAdapters();
  let sessionCount = 0;
  const controller = createListeningController({
    audio,
    catalogue: fixtureCatalogue,
    createUuid: () => `session-${++sessionCount}`,
  });

  /** Taps the record button and delivers `durationSec` of birdsong. */
  async function recordBirdsong(durationSec: number): Promise<void> {
    controller.toggleRecording();
    await advanceTime();
    audio.emitBirdsong(durationSec);
    await advanceTime();
  }

  async function tapRecordButton(): Promise<void> {
    controller.toggleRecording();
    await advanceTime();
  }

  return { audio, controller, getState: controller.store.getState, recordBirdsong, tapRecordButton };
}
