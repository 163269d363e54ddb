import type { ModelStatus } from 'app/listening/listeningState';
import type { Classifier } from 'app/recognition/classifier';

/** Returns a function that shares one load between its callers, and loads again after a failure. */
export function createClassifierLoader(
  loadClassifier: () => Promise<Classifier>,
  onStatusChange: (status: ModelStatus) => void,
): () => Promise<Classifier> {
  let sharedLoad: Promise<Classifier> | null = null;

  return () => {
    if (sharedLoad) return sharedLoad;

    onStatusChange('loading');
    sharedLoad = loadClassifier();
    sharedLoad.then(
      () => onStatusChange('ready'),
      () => {
        sharedLoad = null;
        onStatusChange('failed');
      },
    );
    return sharedLoad;
  };
}
