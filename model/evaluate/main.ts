// Scores a labelled set through the app's pipeline and model, and through stock BirdNET.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { obtainPinnedFile, STOCK_MODEL_FILE } from '../assets/pinnedFiles';
import { startProgressBar } from '../assets/progressBar';
import { createWorkerPool } from '../assets/workerPool';
import { resolveArgumentPath } from '../identify/resolveArgumentPath';
import { createConditions, type Condition } from './conditions';
import { readLabelledSet } from './labelledSet';
import { formatRow, REPORT_HEADER, summarizeCondition, type TrialOutcome } from './report';
import type { TrialTask } from './trialWorker';

function exitWithUsage(problem: string): never {
  console.error(`${problem}\nUsage: npm run evaluate -- DIRECTORY [CONDITION...]`);
  process.exit(2);
}

const [directoryArgument, ...selectedNames] = process.argv.slice(2);
if (!directoryArgument) exitWithUsage('DIRECTORY is missing.');
const directory = resolveArgumentPath(directoryArgument);
if (!existsSync(path.join(directory, 'clips.json'))) exitWithUsage(`${directory} has no clips.json.`);

const clips = await readLabelledSet(directory);
const conditions = createConditions(clips);
const knownNames = conditions.map(({ name }) => name);
const unknownName = selectedNames.find((name) => !knownNames.includes(name));
if (unknownName)
  exitWithUsage(`Unknown condition "${unknownName}". The conditions are: ${knownNames.join(', ')}.`);

// Obtained here, so that the workers do not all download it.
await obtainPinnedFile(STOCK_MODEL_FILE);
const pool = createWorkerPool<TrialTask, TrialOutcome>(new URL('trialWorker.ts', import.meta.url));

async function runCondition({ name, trials }: Condition, conditionIndex: number): Promise<TrialOutcome[]> {
  const progressBar = startProgressBar(name);
  let completedCount = 0;
  const outcomes = trials.map(async (_, trialIndex) => {
    const outcome = await pool.run({ clips, conditionIndex, trialIndex });
    progressBar.update(++completedCount, trials.length);
    return outcome;
  });
  return Promise.all(outcomes).finally(progressBar.stop);
}

try {
  console.log(formatRow(REPORT_HEADER));
  for (const [conditionIndex, condition] of conditions.entries()) {
    if (selectedNames.length > 0 && !selectedNames.includes(condition.name)) continue;
    const outcomes = await runCondition(condition, conditionIndex);
    for (const row of summarizeCondition(condition.name, outcomes)) console.log(formatRow(row));
  }
} finally {
  await pool.destroy();
}
