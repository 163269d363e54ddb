import { createWindowSchedule } from 'app/recognition/windowSchedule';

const WINDOW = { isLast: false, hasCentralActivity: true };

function createScheduleAfter(birdScore: number, otherSoundScore = 0) {
  const schedule = createWindowSchedule();
  schedule.addScores(0, { birdScore, otherSoundScore });
  return schedule;
}

test.each([
  { heard: 'nothing like a bird', birdScore: 0.01, otherSoundScore: 0, expected: [1, 2, 3] },
  { heard: 'a doubtful bird', birdScore: 0.08, otherSoundScore: 0, expected: [0.5, 1, 1.5, 2, 2.5, 3] },
  { heard: 'a probable bird', birdScore: 0.6, otherSoundScore: 0.3, expected: [1, 2, 3] },
  { heard: 'a confident bird', birdScore: 0.95, otherSoundScore: 0, expected: [3] },
  { heard: 'a non-bird sound', birdScore: 0.08, otherSoundScore: 0.3, expected: [3] },
])('after $heard, scores the windows at $expected s', ({ birdScore, otherSoundScore, expected }) => {
  const schedule = createScheduleAfter(birdScore, otherSoundScore);
  const starts = [0.5, 1, 1.5, 2, 2.5, 3].filter((startSec) => schedule.shouldScore({ ...WINDOW, startSec }));
  expect(starts).toEqual(expected);
});

test('overlaps windows again once a non-bird sound has ended', () => {
  const schedule = createScheduleAfter(0, 0.9);
  schedule.addScores(3, { birdScore: 0.05, otherSoundScore: 0 });
  expect(schedule.shouldScore({ ...WINDOW, startSec: 3.5 })).toBe(true);
});

test('scores the last window although it is off the grid', () => {
  expect(createScheduleAfter(0.95).shouldScore({ ...WINDOW, startSec: 1.23, isLast: true })).toBe(true);
});

test('does not score the last window twice', () => {
  expect(createScheduleAfter(0.5).shouldScore({ ...WINDOW, startSec: 0, isLast: true })).toBe(false);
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
