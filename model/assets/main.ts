// Usage: npm run assets [-- STEP...]
import path from 'node:path';
import { CACHE_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';
import { printStatus } from './progressBar';
import { runStep, type BuildStep } from './runStep';
import { scheduleSteps } from './scheduleSteps';
import { BUILD_STEPS } from './steps';

async function runAndReportStep(step: BuildStep): Promise<void> {
  const startTime = performance.now();
  const outcome = await runStep(step, {
    rootDirectory: REPOSITORY_DIRECTORY,
    stampDirectory: path.join(CACHE_DIRECTORY, 'stamps'),
  });
  const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
  printStatus(`assets: ${step.name} ${outcome === 'built' ? `built in ${seconds} s` : outcome}`);
}

const requestedNames = process.argv.slice(2);
const stepNames = requestedNames.length > 0 ? requestedNames : BUILD_STEPS.map((step) => step.name);
try {
  await scheduleSteps(BUILD_STEPS, stepNames, runAndReportStep);
} catch (error) {
  printStatus(`assets: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
