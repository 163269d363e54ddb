import type { CatalogueData, OtherSoundKind } from 'app/domain/catalogue';
import type { Candidate } from 'app/domain/identification';

export const MIN_CANDIDATE_SCORE = 0.1;
export const MAX_CANDIDATE_COUNT = 5;
const MIN_DOMINANT_SCORE = 0.5;
const MIN_CANDIDATE_LOGIT = Math.fround(Math.log(MIN_CANDIDATE_SCORE / (1 - MIN_CANDIDATE_SCORE)));

/** The maximum score of each model class over the windows added so far. */
export interface ScoreTable {
  addWindow(logits: Float32Array, windowStartSec: number): void;
  getCandidates(): Candidate[];
  getDominantOtherSound(): OtherSoundKind | null;
}

type ClassScore = Omit<Candidate, 'speciesId'>;

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

export function createScoreTable(catalogue: CatalogueData): ScoreTable {
  const speciesIds = new Map(catalogue.species.map((species) => [species.classIndex, species.id]));
  const otherSoundKinds = new Map(catalogue.otherSounds.map((sound) => [sound.classIndex, sound.kind]));
  const bestScores = new Map<number, ClassScore>();

  function rankClasses(): [classIndex: number, best: ClassScore][] {
    return [...bestScores].sort(([, left], [, right]) => right.score - left.score);
  }

  return {
    addWindow(logits, windowStartSec) {
      for (let classIndex = 0, classCount = logits.length; classIndex < classCount; classIndex++) {
        if (logits[classIndex] >= MIN_CANDIDATE_LOGIT) {
          const score = computeSigmoid(logits[classIndex]);
          const bestScore = bestScores.get(classIndex)?.score ?? 0;
          if (score >= MIN_CANDIDATE_SCORE && score > bestScore) {
            bestScores.set(classIndex, { score, windowStartSec });
          }
        }
      }
    },

    getCandidates() {
      return rankClasses()
        .flatMap(([classIndex, best]) => {
          const speciesId = speciesIds.get(classIndex);
          return speciesId === undefined ? [] : [{ speciesId, ...best }];
        })
        .slice(0, MAX_CANDIDATE_COUNT);
    },

    getDominantOtherSound() {
      for (const [classIndex, { score }] of rankClasses()) {
        const kind = otherSoundKinds.get(classIndex);
        if (kind && score >= MIN_DOMINANT_SCORE) return kind;
      }
      return null;
    },
  };
}
