import { type Classifier, WINDOW_SAMPLE_COUNT } from 'app/recognition/classifier';
import { computeSigmoid } from 'app/recognition/scoreTable';
import { obtainPinnedFile } from '../../assets/pinnedFiles';
import { readModelInput } from '../../audio/readModelInput';

/** Returns the consecutive windows of the makers' test recording. */
export async function readSoundscapeWindows() {
  const samples = await readModelInput(await obtainPinnedFile('samples/soundscape.flac'));
  return Array.from({ length: Math.floor(samples.length / WINDOW_SAMPLE_COUNT) }, (_, index) =>
    samples.slice(index * WINDOW_SAMPLE_COUNT, (index + 1) * WINDOW_SAMPLE_COUNT),
  );
}

export async function scoreWindow(classifier: Classifier, window: Float32Array) {
  const logits = await classifier.classifyWindow(window);
  return logits.map(computeSigmoid);
}
