/** Sample rate of the model's input, in hertz. */
export const SAMPLE_RATE = 48_000;
export const WINDOW_DURATION_SEC = 3;
export const WINDOW_SAMPLE_COUNT = SAMPLE_RATE * WINDOW_DURATION_SEC;

export interface Classifier {
  /**
   * Returns one logit per model class. `samples` holds `WINDOW_SAMPLE_COUNT` values and spans its whole
   * buffer, which the classifier may keep or transfer.
   */
  classifyWindow(samples: Float32Array): Promise<Float32Array>;
}

const lastInferences = new WeakMap<Classifier, Promise<unknown>>();

/**
 * Runs `task` after every earlier task for `classifier` has settled. An interpreter has no lock, and the
 * inference of a cancelled session can still be running when the next session starts.
 */
export function runExclusively<Result>(classifier: Classifier, task: () => Promise<Result>): Promise<Result> {
  const result = (lastInferences.get(classifier) ?? Promise.resolve()).then(task, task);
  lastInferences.set(classifier, result);
  return result;
}
