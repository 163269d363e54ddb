import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { scheduleSteps } from '../scheduleSteps';

const STEPS = [{ name: 'catalogue' }, { name: 'fonts', dependencyNames: ['catalogue'] }, { name: 'model' }];

async function recordEvents(...stepNames) {
  const events = [];
  await scheduleSteps(STEPS, stepNames, async ({ name }) => {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
  });
  return events;
}

describe('scheduleSteps', () => {
  it('overlaps independent steps', async () => {
    expect(await recordEvents('catalogue', 'model')).toEqual([
      'start catalogue',
      'start model',
      'end catalogue',
      'end model',
    ]);
  });

  it.each([[['fonts']], [['fonts', 'catalogue']]])(
    'finishes a dependency first, and once, for %j',
    async (stepNames) => {
      expect(await recordEvents(...stepNames)).toEqual([
        'start catalogue',
        'end catalogue',
        'start fonts',
        'end fonts',
      ]);
    },
  );

  it('lists the steps when a name is unknown', async () => {
    await expect(recordEvents('font')).rejects.toThrow(
      'Unknown step "font". The steps are: catalogue, fonts, model.',
    );
  });
});
