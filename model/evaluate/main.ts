// Scores a labelled set through the app's pipeline and model, and through stock BirdNET.
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Candidate } from 'app/domain/identification';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { obtainPinnedFile, STOCK_MODEL_FILE } from '../assets/pinnedFiles';
import { loadModel } from '../identify/loadModel';
import { resolveArgumentPath } from '../identify/resolveArgumentPath';
import { createConditions, type Trial } from './conditions';
import { readLabelledSet } from './labelledSet';
import { runAppPipeline, runStockPipeline } from './pipelines';
import { formatRow, REPORT_HEADER, summarizeCondition, type TrialOutcome } from './report';

function exitWithUsage(problem: string): never {
  console.error(`${problem}\nUsage: npm run evaluate -- DIRECTORY [CONDITION...]`);
  process.exit(2);
}

const [directoryArgument, ...selectedNames] = process.argv.slice(2);
if (!directoryArgument) exitWithUsage('DIRECTORY is missing.');
const directory = resolveArgumentPath(directoryArgument);
if (!existsSync(path.join(directory, 'clips.json'))) exitWithUsage(`${directory} has no clips.json.`);

const conditions = createConditions(await readLabelledSet(directory));
const knownNames = conditions.map(({ name }) => name);
const unknownName = selectedNames.find((name) => !knownNames.includes(name));
if (unknownName)
  exitWithUsage(`Unknown condition "${unknownName}". The conditions are: ${knownNames.join(', ')}.`);

const appModel = await loadModel();
const stockModel = await loadModel(await obtainPinnedFile(STOCK_MODEL_FILE));

function getScientificName({ speciesId }: Candidate): string {
  return appModel.catalogue.getSpecies(speciesId).scientificName;
}

async function runTrial(trial: Trial): Promise<TrialOutcome> {
  const samples = await trial.createSamples();
  const stockCandidates = await runStockPipeline(samples, stockModel);
  const { candidates } = await runAppPipeline({ channels: [samples], sampleRate: SAMPLE_RATE }, appModel);
  return {
    expected: trial.scientificName,
    stock: stockCandidates.map(getScientificName),
    app: candidates.map(getScientificName),
  };
}

console.log(formatRow(REPORT_HEADER));
for (const { name, trials } of conditions) {
  if (selectedNames.length > 0 && !selectedNames.includes(name)) continue;
  const outcomes: TrialOutcome[] = [];
  for (const trial of trials) {
    if (process.stderr.isTTY) process.stderr.write(`${name}: ${outcomes.length} of ${trials.length}\r`);
    outcomes.push(await runTrial(trial));
  }
  for (const row of summarizeCondition(name, outcomes)) console.log(formatRow(row));
}
