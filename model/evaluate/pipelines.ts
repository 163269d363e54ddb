import type { Candidate } from 'app/domain/identification';
import { SAMPLE_RATE, WINDOW_SAMPLE_COUNT } from 'app/recognition/classifier';
import { getDurationSec, type PcmAudio } from 'app/recognition/pcmAudio';
import { createRecognizer } from 'app/recognition/recognizer';
import type { RecognitionResult } from 'app/recognition/result';
import { createScoreTable } from 'app/recognition/scoreTable';
import type { LoadedModel } from '../identify/loadModel';

/** BirdNET's makers drop a last window that holds less than one second. */
const MIN_STOCK_WINDOW_SAMPLE_COUNT = SAMPLE_RATE;

export function runAppPipeline(
  audio: PcmAudio,
  { catalogue, classifier }: LoadedModel,
): Promise<RecognitionResult> {
  const recognizer = createRecognizer({
    catalogue,
    loadClassifier: () => Promise.resolve(classifier),
    maxDurationSec: getDurationSec(audio),
  });
  recognizer.appendAudio(audio);
  return recognizer.finish();
}

/** The pipeline of BirdNET's makers: no filter, no gate, no overlap. Candidates are ranked as in the app. */
export async function runStockPipeline(
  samples: Float32Array,
  { catalogue, classifier }: LoadedModel,
): Promise<Candidate[]> {
  const scores = createScoreTable(catalogue);
  const lastStartIndex = samples.length - MIN_STOCK_WINDOW_SAMPLE_COUNT;
  for (let startIndex = 0; startIndex <= lastStartIndex; startIndex += WINDOW_SAMPLE_COUNT) {
    const window = new Float32Array(WINDOW_SAMPLE_COUNT);
    window.set(samples.subarray(startIndex, startIndex + WINDOW_SAMPLE_COUNT));
    scores.addWindow(await classifier.classifyWindow(window), startIndex / SAMPLE_RATE);
  }
  return scores.getCandidates();
}
