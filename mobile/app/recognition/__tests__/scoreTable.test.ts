import {
  BULBUL,
  ENGINE_CLASS_INDEX,
  fixtureCatalogue,
  GARDEN_WARBLER,
  HUMAN_VOICE_CLASS_INDEX,
  KINGFISHER,
  NUMBERED_SPECIES,
} from 'app/__tests__/support/fixtureAssets';
import { createLogits } from 'app/recognition/__tests__/support';
import { createScoreTable } from 'app/recognition/scoreTable';

function scoreWindows(...windows: Record<number, number>[]) {
  const table = createScoreTable(fixtureCatalogue);
  windows.forEach((scores, startSec) => table.addWindow(createLogits(scores), startSec));
  return table;
}

function listSpeciesIds(scores: Record<number, number>) {
  return scoreWindows(scores)
    .getCandidates()
    .map(({ speciesId }) => speciesId);
}

const SEVEN_BIRDS = NUMBERED_SPECIES.slice(0, 7);
const SEVEN_RISING_SCORES = Object.fromEntries(
  SEVEN_BIRDS.map(({ classIndex }, index) => [classIndex, 0.2 + index / 10]),
);
const BEST_FIVE_IDS = SEVEN_BIRDS.slice(2)
  .reverse()
  .map(({ id }) => id);

test('a score is the plain sigmoid of the logit', () => {
  const table = createScoreTable(fixtureCatalogue);
  const logits = createLogits({});
  logits[BULBUL.classIndex] = 1;
  table.addWindow(logits, 0);
  expect(table.getCandidates()[0].score).toBeCloseTo(0.731059, 6);
});

test('a species keeps its maximum over windows, with the start of that window', () => {
  const table = scoreWindows(...[0.3, 0.8, 0.5].map((score) => ({ [BULBUL.classIndex]: score })));
  expect(table.getCandidates()).toEqual([
    { speciesId: BULBUL.id, score: expect.closeTo(0.8), windowStartSec: 1 },
  ]);
});

test('lists scores of at least 0.10', () => {
  expect(listSpeciesIds({ [BULBUL.classIndex]: 0.0999, [KINGFISHER.classIndex]: 0.1001 })).toEqual([
    KINGFISHER.id,
  ]);
});

test('lists the best five, best first', () => {
  expect(listSpeciesIds(SEVEN_RISING_SCORES)).toEqual(BEST_FIVE_IDS);
});

test('removes non-bird classes before taking the best five', () => {
  const scores = { ...SEVEN_RISING_SCORES, [HUMAN_VOICE_CLASS_INDEX]: 0.99, [ENGINE_CLASS_INDEX]: 0.95 };
  expect(listSpeciesIds(scores)).toEqual(BEST_FIVE_IDS);
});

test('neither hides nor demotes a bird that is on no checklist', () => {
  const scores = { [GARDEN_WARBLER.classIndex]: 0.5, [BULBUL.classIndex]: 0.4 };
  expect(listSpeciesIds(scores)).toEqual([GARDEN_WARBLER.id, BULBUL.id]);
});

test('names the kind of the highest non-bird class', () => {
  const table = scoreWindows({ [HUMAN_VOICE_CLASS_INDEX]: 0.9 }, { [ENGINE_CLASS_INDEX]: 0.7 });
  expect(table.getDominantOtherSound()).toBe('human');
});

test('names no non-bird class that scored low', () => {
  expect(scoreWindows({ [HUMAN_VOICE_CLASS_INDEX]: 0.15 }).getDominantOtherSound()).toBeNull();
});

test('ignores NaN logits', () => {
  expect(listSpeciesIds({ [BULBUL.classIndex]: NaN })).toEqual([]);
});
