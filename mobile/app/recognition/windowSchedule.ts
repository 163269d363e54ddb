import { WINDOW_DURATION_SEC } from 'app/recognition/classifier';
import type { WindowScores } from 'app/recognition/scoreTable';

/** Each hop divides the next, so the windows at multiples of `MAX_HOP_SEC` are on every grid. */
export const MIN_HOP_SEC = 0.5;
const DEFAULT_HOP_SEC = 1;
const MAX_HOP_SEC = WINDOW_DURATION_SEC;

const MIN_POSSIBLE_BIRD_SCORE = 0.03;
const MIN_PROBABLE_BIRD_SCORE = 0.4;
const MIN_CONFIDENT_BIRD_SCORE = 0.9;
const MIN_OTHER_SOUND_SCORE = 0.05;

export interface WindowPosition {
  readonly startSec: number;
  /** True for the window that ends at the recording's last sample. */
  readonly isLast: boolean;
  /** False when the only sound is at an edge of the window, which holds only a fragment of it. */
  readonly hasCentralActivity: boolean;
}

/**
 * Chooses the hop from the scores so far. Overlapping windows find faint and short calls but add wrong
 * candidates, so they are used after a low bird score, not after a high one or a non-bird sound.
 */
export interface WindowSchedule {
  shouldScore(window: WindowPosition): boolean;
  addScores(startSec: number, scores: WindowScores): void;
}

function selectHopSec({ birdScore, otherSoundScore }: WindowScores, bestBirdScore: number): number {
  if (bestBirdScore >= MIN_CONFIDENT_BIRD_SCORE) return MAX_HOP_SEC;
  if (otherSoundScore > Math.max(birdScore, MIN_OTHER_SOUND_SCORE)) return MAX_HOP_SEC;
  const isUncertain = birdScore >= MIN_POSSIBLE_BIRD_SCORE && bestBirdScore < MIN_PROBABLE_BIRD_SCORE;
  return isUncertain ? MIN_HOP_SEC : DEFAULT_HOP_SEC;
}

export function createWindowSchedule(): WindowSchedule {
  let hopSec = DEFAULT_HOP_SEC;
  let bestBirdScore = 0;
  let lastStartSec: number | null = null;

  return {
    shouldScore({ startSec, isLast, hasCentralActivity }) {
      if (startSec === lastStartSec) return false;
      // While windows overlap, a sound at the edge of this one is nearer to the centre of another.
      if (!hasCentralActivity && hopSec < MAX_HOP_SEC) return false;
      return isLast || startSec % hopSec === 0;
    },

    addScores(startSec, scores) {
      lastStartSec = startSec;
      bestBirdScore = Math.max(bestBirdScore, scores.birdScore);
      hopSec = selectHopSec(scores, bestBirdScore);
    },
  };
}
