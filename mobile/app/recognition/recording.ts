import { SAMPLE_RATE, WINDOW_SAMPLE_COUNT } from 'app/recognition/classifier';
import { getSampleCount, sliceAudio, type PcmAudio } from 'app/recognition/pcmAudio';
import { createActivityGate } from 'app/recognition/signal/activityGate';
import { createHighPassFilter } from 'app/recognition/signal/highPass';
import { applyLowPassFilter } from 'app/recognition/signal/lowPass';
import { createMonoStream, type MonoStream } from 'app/recognition/signal/monoStream';
import { createSpectrumAnalyzer, FRAMES_PER_SEC } from 'app/recognition/signal/spectrum';
import { createRowRenderer, type SpectrogramRow } from 'app/recognition/spectrogram/rows';
import { createSpectrogram } from 'app/recognition/spectrogram/spectrogram';
import { MIN_HOP_SEC, type WindowInfo } from 'app/recognition/windowSchedule';

/** Removes DC and infrasound only. With a cutoff of 150 Hz, the model lists the right bird less often. */
const HIGH_PASS_CUTOFF_HZ = 40;
/** Below almost every song, so the filter tilts the spectrum by 6 dB per octave and removes no band. */
const LOW_PASS_CUTOFF_HZ = 500;
const MAX_LOW_SAMPLE_RATE = 16_000;
const HOP_SAMPLE_COUNT = MIN_HOP_SEC * SAMPLE_RATE;

/** A window that passed the activity gate. */
export interface AudioWindow extends WindowInfo {
  copySamples(): Float32Array;
  renderSpectrogram(): string;
}

/** The audio of one session, in memory, and the signal processing on it. */
export interface Recording {
  appendAudio(audio: PcmAudio): void;
  endInput(): void;
  getDurationSec(): number;
  hasSignal(): boolean;
  hasLowSampleRate(): boolean;
  getSpectrogramRows(): readonly SpectrogramRow[];
}

/**
 * Calls `onWindow` every `MIN_HOP_SEC` of audio, and once more for the window that ends at the last sample.
 * Each noisy window but that one is followed by a low-passed copy.
 */
export function createRecording(maxDurationSec: number, onWindow: (window: AudioWindow) => void): Recording {
  const samples = new Float32Array(Math.round(maxDurationSec * SAMPLE_RATE));
  const maxFrameCount = Math.ceil(maxDurationSec * FRAMES_PER_SEC);
  const filterBlock = createHighPassFilter(HIGH_PASS_CUTOFF_HZ);
  const gate = createActivityGate(maxFrameCount);
  const spectrogram = createSpectrogram(maxFrameCount);
  const analyzeFrames = createSpectrumAnalyzer(samples, (powers) => {
    gate.appendFrame(powers);
    spectrogram.appendFrame(powers);
  });
  let stream: MonoStream | null = null;
  let sampleCount = 0;
  let windowStart = 0;
  let durationSec = 0;
  let hasEnded = false;
  let hadEarlierSignal = false;
  let hasLowSampleRate = false;

  function hasSignal(): boolean {
    return hadEarlierSignal || (stream?.hasSignal() ?? false);
  }

  function copyWindow(startIndex: number, isLowPassed: boolean): Float32Array {
    const copy = new Float32Array(WINDOW_SAMPLE_COUNT);
    copy.set(samples.subarray(startIndex, startIndex + WINDOW_SAMPLE_COUNT));
    if (isLowPassed) applyLowPassFilter(copy, LOW_PASS_CUTOFF_HZ);
    return copy;
  }

  function emitWindow(startIndex: number, isLast: boolean): void {
    const frameIndex = Math.round((startIndex / SAMPLE_RATE) * FRAMES_PER_SEC);
    const { activity, isNoisy } = gate.analyzeWindow(frameIndex, isLast);
    if (activity === 'none' || !hasSignal()) return;

    let spectrogramUri: string | undefined;
    const window = {
      startSec: startIndex / SAMPLE_RATE,
      isLast,
      isNoisy,
      hasCentralActivity: activity === 'central',
      renderSpectrogram: () => (spectrogramUri ??= spectrogram.renderWindow(frameIndex)),
    };
    onWindow({ ...window, isLowPassed: false, copySamples: () => copyWindow(startIndex, false) });
    // A copy of the last window would delay the result by one more inference.
    if (isNoisy && !isLast) {
      onWindow({ ...window, isLowPassed: true, copySamples: () => copyWindow(startIndex, true) });
    }
  }

  function appendSamples(block: Float32Array): void {
    const target = samples.subarray(sampleCount, sampleCount + block.length);
    target.set(block.subarray(0, target.length));
    filterBlock(target);
    sampleCount += target.length;
    analyzeFrames(sampleCount);
    // The window that ends at the last possible sample is left to endInput.
    const maxEndIndex = Math.min(sampleCount, samples.length - 1);
    for (; windowStart + WINDOW_SAMPLE_COUNT <= maxEndIndex; windowStart += HOP_SAMPLE_COUNT) {
      emitWindow(windowStart, false);
    }
  }

  function flushStream(): void {
    stream?.flushOutput();
    hadEarlierSignal = hasSignal();
  }

  function endInput(): void {
    if (hasEnded) return;
    hasEnded = true;
    flushStream();
    emitWindow(Math.max(0, sampleCount - WINDOW_SAMPLE_COUNT), true);
  }

  return {
    appendAudio(audio) {
      if (hasEnded || getSampleCount(audio) === 0) return;
      if (!stream?.acceptsFormat(audio)) {
        flushStream();
        stream = createMonoStream(audio, appendSamples);
        hasLowSampleRate ||= audio.sampleRate <= MAX_LOW_SAMPLE_RATE;
      }
      const remainingCount = Math.round((maxDurationSec - durationSec) * audio.sampleRate);
      stream.appendAudio(sliceAudio(audio, 0, remainingCount));
      durationSec += getSampleCount(audio) / audio.sampleRate;
      if (getSampleCount(audio) >= remainingCount) {
        durationSec = maxDurationSec;
        endInput();
      }
    },
    endInput,
    // Rounded to a sample, so that thirty buffers of 0.1 s make exactly 3 s.
    getDurationSec: () => Math.round(durationSec * SAMPLE_RATE) / SAMPLE_RATE,
    hasSignal,
    hasLowSampleRate: () => hasLowSampleRate,
    getSpectrogramRows: createRowRenderer(spectrogram),
  };
}
