import { WINDOW_DURATION_SEC } from 'app/recognition/classifier';
import { FRAMES_PER_SEC, FRAMES_PER_WINDOW } from 'app/recognition/signal/spectrum';
import type { Spectrogram } from 'app/recognition/spectrogram/spectrogram';

const REFRESHES_PER_SEC = 8;
const FRAMES_PER_REFRESH = FRAMES_PER_SEC / REFRESHES_PER_SEC;

/** Three seconds of the live spectrogram. */
export interface SpectrogramRow {
  readonly startSec: number;
  /** Data URI of a bitmap that spans the whole row. */
  readonly uri: string;
  /** The part of the row, from 0 to 1, for which audio has arrived. */
  readonly filledFraction: number;
}

/**
 * Returns a function that wraps `spectrogram` into rows. It encodes a complete row once and the current row
 * `REFRESHES_PER_SEC` times per second of audio; between refreshes it returns the same array.
 */
export function createRowRenderer(spectrogram: Spectrogram): () => readonly SpectrogramRow[] {
  let rows: readonly SpectrogramRow[] = [];
  let renderedRefreshIndex = 0;

  return () => {
    const frameCount = spectrogram.getFrameCount();
    const refreshIndex = Math.floor(frameCount / FRAMES_PER_REFRESH);
    if (refreshIndex === renderedRefreshIndex) return rows;

    renderedRefreshIndex = refreshIndex;
    rows = Array.from({ length: Math.ceil(frameCount / FRAMES_PER_WINDOW) }, (_, rowIndex) => {
      if (rows[rowIndex]?.filledFraction === 1) return rows[rowIndex];
      return {
        startSec: rowIndex * WINDOW_DURATION_SEC,
        uri: spectrogram.renderWindow(rowIndex * FRAMES_PER_WINDOW),
        filledFraction: Math.min(1, frameCount / FRAMES_PER_WINDOW - rowIndex),
      };
    });
    return rows;
  };
}
