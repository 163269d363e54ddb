import { createEventDetector } from 'app/recognition/signal/eventDetector';
import { FRAMES_PER_SEC, FRAMES_PER_WINDOW } from 'app/recognition/signal/spectrum';
import { createTrillDetector } from 'app/recognition/signal/trillDetector';

/** The first frames of a recording hold the filters' start-up transient. */
const SETTLING_FRAME_COUNT = 4;
const MARGIN_FRAME_COUNT = FRAMES_PER_SEC / 2;

/** `marginal` means only within half a second of an end of the window that another window overlaps. */
type Activity = 'none' | 'marginal' | 'central';

interface WindowAnalysis {
  readonly activity: Activity;
  /** True when stationary noise holds most of the window's power. */
  readonly isNoisy: boolean;
}

/** Tells windows that hold a sound from windows of stationary noise, in which the model names birds too. */
export interface ActivityGate {
  appendFrame(powers: Float32Array): void;
  analyzeWindow(startFrameIndex: number, isLastWindow: boolean): WindowAnalysis;
}

export function createActivityGate(maxFrameCount: number): ActivityGate {
  const eventDetector = createEventDetector(maxFrameCount);
  const trillDetector = createTrillDetector(maxFrameCount);
  let frameCount = 0;

  return {
    appendFrame(powers) {
      eventDetector.appendFrame(powers);
      trillDetector.appendFrame(powers);
      frameCount++;
    },

    analyzeWindow(startFrameIndex, isLastWindow) {
      const endFrameIndex = startFrameIndex + FRAMES_PER_WINDOW;
      const range = {
        startIndex: Math.max(startFrameIndex, SETTLING_FRAME_COUNT),
        endIndex: Math.min(endFrameIndex, frameCount),
      };
      const centralStart = startFrameIndex === 0 ? 0 : startFrameIndex + MARGIN_FRAME_COUNT;
      const centralEnd = isLastWindow ? endFrameIndex : endFrameIndex - MARGIN_FRAME_COUNT;

      const { eventFrames, isNoisy } = eventDetector.analyzeRange(range);
      const hasCentralEvent = eventFrames.some((index) => index >= centralStart && index < centralEnd);
      if (hasCentralEvent || trillDetector.hasTrill(range)) return { activity: 'central', isNoisy };
      return { activity: eventFrames.length > 0 ? 'marginal' : 'none', isNoisy };
    },
  };
}
