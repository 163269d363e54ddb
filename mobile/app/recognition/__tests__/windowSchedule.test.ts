import { createWindowSchedule } from 'app/recognition/windowSchedule';

const WINDOW = { startSec: 0, isLast: false, hasCentralActivity: true, isNoisy: false, isLowPassed: false };
const LOW_PASSED_COPY = { ...WINDOW, isNoisy: true, isLowPassed: true };

function createScheduleAfter(birdScore: number, otherSoundScore = 0, isNoisy = false) {
  const schedule = createWindowSchedule();
  schedule.addScores({ ...WINDOW, isNoisy }, { birdScore, otherSoundScore });
  return schedule;
}

test.each([
  { heard: 'nothing like a bird', birdScore: 0.01, otherSoundScore: 0, expected: [1, 2, 3] },
  { heard: 'a doubtful bird', birdScore: 0.08, otherSoundScore: 0, expected: [1, 2, 3] },
  { heard: 'a probable bird', birdScore: 0.6, otherSoundScore: 0.3, expected: [1, 2, 3] },
  { heard: 'a confident bird', birdScore: 0.95, otherSoundScore: 0, expected: [3] },
  { heard: 'a non-bird sound', birdScore: 0.08, otherSoundScore: 0.3, expected: [3] },
])('after $heard, scores the windows at $expected s', ({ birdScore, otherSoundScore, expected }) => {
  const schedule = createScheduleAfter(birdScore, otherSoundScore);
  const starts = [0.5, 1, 1.5, 2, 2.5, 3].filter((startSec) => schedule.shouldScore({ ...WINDOW, startSec }));
  expect(starts).toEqual(expected);
});

test.each([
  { heard: 'a probable bird', birdScore: 0.6, otherSoundScore: 0, expected: true },
  { heard: 'a non-bird sound', birdScore: 0.01, otherSoundScore: 0.6, expected: true },
  { heard: 'a confident bird', birdScore: 0.95, otherSoundScore: 0, expected: false },
])('after $heard in noise, the hop is 0.5 s: $expected', ({ birdScore, otherSoundScore, expected }) => {
  const schedule = createScheduleAfter(birdScore, otherSoundScore, true);
  expect(schedule.shouldScore({ ...WINDOW, startSec: 0.5 })).toBe(expected);
});

test('overlaps windows again once a non-bird sound has ended', () => {
  const schedule = createScheduleAfter(0, 0.9);
  schedule.addScores({ ...WINDOW, startSec: 3 }, { birdScore: 0.05, otherSoundScore: 0 });
  expect(schedule.shouldScore({ ...WINDOW, startSec: 4 })).toBe(true);
});

test('scores the last window although it is off the grid', () => {
  expect(createScheduleAfter(0.95).shouldScore({ ...WINDOW, startSec: 1.23, isLast: true })).toBe(true);
});

test('does not score the last window twice', () => {
  expect(createScheduleAfter(0.5).shouldScore({ ...WINDOW, isLast: true })).toBe(false);
});

test('leaves a sound at the edge of a window to an overlapping one', () => {
  expect(createScheduleAfter(0.5).shouldScore({ ...WINDOW, startSec: 3, hasCentralActivity: false })).toBe(
    false,
  );
});

test('scores a sound at the edge of a window when windows do not overlap', () => {
  expect(createScheduleAfter(0.95).shouldScore({ ...WINDOW, startSec: 3, hasCentralActivity: false })).toBe(
    true,
  );
});

describe('the low-passed copy', () => {
  test.each([
    [0.01, false],
    [0.08, true],
    [0.95, false],
  ])('of a window whose best bird scored %d is scored: %s', (birdScore, expected) => {
    expect(createScheduleAfter(birdScore).shouldScore(LOW_PASSED_COPY)).toBe(expected);
  });

  test('of a skipped window is skipped', () => {
    expect(createScheduleAfter(0.08).shouldScore({ ...LOW_PASSED_COPY, startSec: 0.5 })).toBe(false);
  });

  test('is skipped once an earlier window had a confident bird', () => {
    const schedule = createScheduleAfter(0.95);
    schedule.addScores({ ...WINDOW, startSec: 1 }, { birdScore: 0.08, otherSoundScore: 0 });
    expect(schedule.shouldScore({ ...LOW_PASSED_COPY, startSec: 1 })).toBe(false);
  });
});
