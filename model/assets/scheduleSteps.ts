import type { BuildStep } from './runStep';

/** Executes the steps in `stepNames` and their dependencies concurrently, each once and after its dependencies. */
export async function scheduleSteps(
  steps: readonly BuildStep[],
  stepNames: readonly string[],
  executeStep: (step: BuildStep) => Promise<void>,
): Promise<void> {
  const executions = new Map<BuildStep, Promise<void>>();

  function getStep(name: string): BuildStep {
    const step = steps.find((candidate) => candidate.name === name);
    if (step) return step;
    throw new Error(`Unknown step "${name}". The steps are: ${steps.map((known) => known.name).join(', ')}.`);
  }

  function startStep(step: BuildStep): Promise<void> {
    const execution =
      executions.get(step) ?? startSteps(step.dependencyNames ?? []).then(() => executeStep(step));
    executions.set(step, execution);
    return execution;
  }

  async function startSteps(names: readonly string[]): Promise<void> {
    await Promise.all(names.map(getStep).map(startStep));
  }

  await startSteps(stepNames);
}
