import type { Candidate } from 'app/domain/identification';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { obtainPinnedFile, STOCK_MODEL_FILE } from '../assets/pinnedFiles';
import { loadModel } from '../identify/loadModel';
import { createConditions } from './conditions';
import type { LabelledClip } from './labelledSet';
import { runAppPipeline, runStockPipeline } from './pipelines';
import type { TrialOutcome } from './report';

export interface TrialTask {
  readonly clips: readonly LabelledClip[];
  readonly conditionIndex: number;
  readonly trialIndex: number;
}

const appModel = await loadModel();
const stockModel = await loadModel(await obtainPinnedFile(STOCK_MODEL_FILE));

function getScientificName({ speciesId }: Candidate): string {
  return appModel.catalogue.getSpecies(speciesId).scientificName;
}

/** The entry point of a worker process: scores one trial through both pipelines. */
export default async function runTrial({
  clips,
  conditionIndex,
  trialIndex,
}: TrialTask): Promise<TrialOutcome> {
  const trial = createConditions(clips)[conditionIndex].trials[trialIndex];
  const samples = await trial.createSamples();
  const stockCandidates = await runStockPipeline(samples, stockModel);
  const { candidates } = await runAppPipeline({ channels: [samples], sampleRate: SAMPLE_RATE }, appModel);
  return {
    expected: trial.scientificName,
    isHeldOut: trial.isHeldOut,
    stock: stockCandidates.map(getScientificName),
    app: candidates.map(getScientificName),
  };
}
