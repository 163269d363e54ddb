import { WINDOW_DURATION_SEC } from 'app/recognition/classifier';
import type { WindowScores } from 'app/recognition/scoreTable';

/** Each hop divides the next, so the windows at multiples of `MAX_HOP_SEC` are on every grid. */
export const MIN_HOP_SEC = 0.5;
const DEFAULT_HOP_SEC = 1;
const MAX_HOP_SEC = WINDOW_DURATION_SEC;

const MIN_POSSIBLE_BIRD_SCORE = 0.02;
const MIN_CONFIDENT_BIRD_SCORE = 0.9;
const MIN_CONFIDENT_BIRD_SCORE_IN_NOISE = 0.95;
const MIN_OTHER_SOUND_SCORE = 0.05;

export interface WindowInfo {
  readonly startSec: number;
  /** True for the window that ends at the recording's last sample. */
  readonly isLast: boolean;
  /** False when the only sound is at an edge of the window, which holds only a fragment of it. */
  readonly hasCentralActivity: boolean;
  /** True when stationary noise holds most of the window's power. */
  readonly isNoisy: boolean;
  /** True for the low-passed copy that follows a noisy window. */
  readonly isLowPassed: boolean;
}

/**
 * Chooses windows from the scores so far. Overlapping windows and low-passed copies find faint and short
 * calls but add wrong candidates, so most are kept for noisy audio, and none is used after a confident bird.
 */
export interface WindowSchedule {
  shouldScore(window: WindowInfo): boolean;
  addScores(window: WindowInfo, scores: WindowScores): void;
}

function selectHopSec(window: WindowInfo, scores: WindowScores, bestBirdScore: number): number {
  // In a noisy window, a non-bird class describes the noise and not the sound that passed the gate.
  if (window.isNoisy) return bestBirdScore >= MIN_CONFIDENT_BIRD_SCORE_IN_NOISE ? MAX_HOP_SEC : MIN_HOP_SEC;
  if (bestBirdScore >= MIN_CONFIDENT_BIRD_SCORE) return MAX_HOP_SEC;
  const isOtherSound = scores.otherSoundScore > Math.max(scores.birdScore, MIN_OTHER_SOUND_SCORE);
  return isOtherSound ? MAX_HOP_SEC : DEFAULT_HOP_SEC;
}

export function createWindowSchedule(): WindowSchedule {
  let hopSec = MIN_HOP_SEC;
  let bestBirdScore = 0;
  let lastBirdScore = 0;
  let lastStartSec: number | null = null;

  return {
    shouldScore({ startSec, isLast, hasCentralActivity, isLowPassed }) {
      if (isLowPassed) {
        const isUncertain =
          lastBirdScore >= MIN_POSSIBLE_BIRD_SCORE && bestBirdScore < MIN_CONFIDENT_BIRD_SCORE_IN_NOISE;
        return startSec === lastStartSec && isUncertain;
      }
      if (startSec === lastStartSec) return false;
      // While windows overlap, a sound at the edge of this one is nearer to the centre of another.
      if (!hasCentralActivity && hopSec < MAX_HOP_SEC) return false;
      return isLast || startSec % hopSec === 0;
    },

    addScores(window, scores) {
      lastStartSec = window.startSec;
      lastBirdScore = scores.birdScore;
      bestBirdScore = Math.max(bestBirdScore, scores.birdScore);
      hopSec = selectHopSec(window, scores, bestBirdScore);
    },
  };
}
