// Usage: npm run assets [-- STEP...]
import path from 'node:path';
import { CACHE_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';
import { runStep, type BuildStep } from './runStep';
import { BUILD_STEPS } from './steps';

function selectSteps(stepNames: readonly string[]): readonly BuildStep[] {
  if (stepNames.length === 0) return BUILD_STEPS;
  const knownNames = BUILD_STEPS.map((step) => step.name);
  const unknownName = stepNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown step "${unknownName}". The steps are: ${knownNames.join(', ')}.`);
  }
  // The fonts are subset to the catalogue's names.
  const requiredNames = stepNames.includes('fonts') ? ['catalogue', ...stepNames] : stepNames;
  return BUILD_STEPS.filter((step) => requiredNames.includes(step.name));
}

try {
  for (const step of selectSteps(process.argv.slice(2))) {
    const startTime = performance.now();
    const outcome = await runStep(step, {
      rootDirectory: REPOSITORY_DIRECTORY,
      stampDirectory: path.join(CACHE_DIRECTORY, 'stamps'),
    });
    const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
    // Standard error, so that a command which builds the assets first keeps standard output for its result.
    console.error(`assets: ${step.name} ${outcome === 'built' ? `built in ${seconds} s` : outcome}`);
  }
} catch (error) {
  console.error(`assets: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
