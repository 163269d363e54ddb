import type { CatalogueData, OtherSoundKind } from 'app/domain/catalogue';
import type { Candidate } from 'app/domain/identification';

const MIN_CANDIDATE_SCORE = 0.1;
const MAX_CANDIDATE_COUNT = 5;
const MIN_DOMINANT_SCORE = 0.5;
/** A score of about 0.01. Almost every class is below it and costs one comparison. */
const MIN_RELEVANT_LOGIT = -4.6;

/** The best scores of one window. */
export interface WindowScores {
  readonly birdScore: number;
  readonly otherSoundScore: number;
}

/** The maximum score of each model class over the windows added so far. */
export interface ScoreTable {
  addWindow(logits: Float32Array, windowStartSec: number): WindowScores;
  getCandidates(): Candidate[];
  getDominantOtherSound(): OtherSoundKind | null;
}

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function createScoreTable(catalogue: CatalogueData): ScoreTable {
  const otherSoundKinds = new Map(catalogue.otherSounds.map((sound) => [sound.classIndex, sound.kind]));
  const candidatesByClassIndex = new Map<number, Candidate>();
  let dominantKind: OtherSoundKind | null = null;
  let dominantScore = MIN_DOMINANT_SCORE;

  function addBirdScore(classIndex: number, score: number, windowStartSec: number): void {
    const best = candidatesByClassIndex.get(classIndex);
    if (score < MIN_CANDIDATE_SCORE || (best && best.score >= score)) return;
    const speciesId =
      best?.speciesId ?? catalogue.species.find((species) => species.classIndex === classIndex)?.id;
    if (speciesId) candidatesByClassIndex.set(classIndex, { speciesId, score, windowStartSec });
  }

  function addOtherSoundScore(kind: OtherSoundKind, score: number): void {
    if (score < dominantScore) return;
    dominantKind = kind;
    dominantScore = score;
  }

  return {
    addWindow(logits, windowStartSec) {
      let birdScore = 0;
      let otherSoundScore = 0;
      for (let classIndex = 0, classCount = logits.length; classIndex < classCount; classIndex++) {
        // Negated, so that NaN is skipped too.
        if (!(logits[classIndex] >= MIN_RELEVANT_LOGIT)) continue;
        const score = computeSigmoid(logits[classIndex]);
        const kind = otherSoundKinds.get(classIndex);
        if (kind) {
          otherSoundScore = Math.max(otherSoundScore, score);
          addOtherSoundScore(kind, score);
        } else {
          birdScore = Math.max(birdScore, score);
          addBirdScore(classIndex, score, windowStartSec);
        }
      }
      return { birdScore, otherSoundScore };
    },

    getCandidates: () =>
      [...candidatesByClassIndex.values()]
        .sort((left, right) => right.score - left.score)
        .slice(0, MAX_CANDIDATE_COUNT),

    getDominantOtherSound: () => dominantKind,
  };
}
