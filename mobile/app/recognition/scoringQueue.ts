import { runExclusively, type Classifier } from 'app/recognition/classifier';
import { ClassifierError } from 'app/recognition/errors';
import type { AudioWindow } from 'app/recognition/recording';

interface ScoredWindow {
  readonly window: AudioWindow;
  /** Valid during the `onScored` call only: an interpreter reuses its output buffer. */
  readonly logits: Float32Array;
  readonly spectrogramUri: string;
}

/** Scores windows in order. A window stays queued until it is scored, so a slow or failed model loses none. */
export interface ScoringQueue {
  enqueueWindow(window: AudioWindow): void;
  /** Resolves when the queue is empty. Retries after an earlier failure; rejects with `ClassifierError`. */
  drainWindows(): Promise<void>;
  clearWindows(): void;
}

interface ScoringQueueOptions {
  readonly loadClassifier: () => Promise<Classifier>;
  /** Called once every earlier window is scored, so the choice does not depend on the model's speed. */
  readonly shouldScore: (window: AudioWindow) => boolean;
  readonly onScored: (scoredWindow: ScoredWindow) => void;
}

export function createScoringQueue({
  loadClassifier,
  shouldScore,
  onScored,
}: ScoringQueueOptions): ScoringQueue {
  let windows: AudioWindow[] = [];
  let classifier: Classifier | null = null;
  let failure: ClassifierError | null = null;
  let lastRun = scoreWindows();

  async function scoreFirstWindow(loadedClassifier: Classifier): Promise<void> {
    while (windows.length > 0 && !shouldScore(windows[0])) windows.shift();
    const [window] = windows;
    if (!window) return;
    // Inference runs on another thread, so the spectrogram is drawn while it runs.
    const inference = loadedClassifier.classifyWindow(window.copySamples());
    const spectrogramUri = window.renderSpectrogram();
    const logits = await inference;
    if (windows.shift() === window) onScored({ window, logits, spectrogramUri });
  }

  async function scoreWindows(): Promise<void> {
    if (failure) return;
    try {
      const loadedClassifier = (classifier ??= await loadClassifier());
      while (windows.length > 0) {
        await runExclusively(loadedClassifier, () => scoreFirstWindow(loadedClassifier));
      }
    } catch (error) {
      classifier = null;
      failure = new ClassifierError(error);
    }
  }

  return {
    enqueueWindow(window) {
      windows.push(window);
      lastRun = lastRun.then(scoreWindows);
    },

    async drainWindows() {
      if (windows.length === 0) return;
      failure = null;
      lastRun = lastRun.then(scoreWindows);
      await lastRun;
      if (failure) throw failure;
    },

    clearWindows() {
      windows = [];
    },
  };
}
