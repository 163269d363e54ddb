import { transfer, wrap } from 'comlink';
import type { Classifier } from 'app/recognition/classifier';
import { MODEL_LOADED_MARK } from '../performanceMarks';
import { WORKER_DIRECTORY_URL } from '../publicFiles';
import type { ClassifierWorker } from '../workers/classifier';

/** Loads the bundled model in a worker, so that inference is off the UI thread as it is on a phone. */
export async function loadClassifier(): Promise<Classifier> {
  const worker = new Worker(`${WORKER_DIRECTORY_URL}classifier.js`);
  const remote = wrap<ClassifierWorker>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error('The classifier worker failed to start'));
      remote.loadModel().then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  performance.mark(MODEL_LOADED_MARK);

  return { classifyWindow: (samples) => remote.classifyWindow(transfer(samples, [samples.buffer])) };
}
