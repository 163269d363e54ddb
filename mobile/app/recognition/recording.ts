import { SAMPLE_RATE, WINDOW_SAMPLE_COUNT } from 'app/recognition/classifier';
import { getSampleCount, sliceAudio, type PcmAudio } from 'app/recognition/pcmAudio';
import { createActivityGate } from 'app/recognition/signal/activityGate';
import { createHighPassFilter } from 'app/recognition/signal/highPass';
import { createMonoStream, type MonoStream } from 'app/recognition/signal/monoStream';
import { createSpectrumAnalyzer, FRAME_HOP, FRAME_LENGTH } from 'app/recognition/signal/spectrum';
import { createRowRenderer, type SpectrogramRow } from 'app/recognition/spectrogram/rows';
import { createSpectrogram } from 'app/recognition/spectrogram/spectrogram';

const HIGH_PASS_CUTOFF_HZ = 150;
const MAX_LOW_SAMPLE_RATE = 16_000;

/** A window that is to be scored. */
export interface AudioWindow {
  readonly startSec: number;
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

export function createRecording(maxDurationSec: number, onWindow: (window: AudioWindow) => void): Recording {
  const samples = new Float32Array(Math.round(maxDurationSec * SAMPLE_RATE));
  const maxFrameCount = Math.ceil(samples.length / FRAME_HOP);
  const filterBlock = createHighPassFilter(HIGH_PASS_CUTOFF_HZ);
  const analyzeFrame = createSpectrumAnalyzer();
  const gate = createActivityGate(maxFrameCount);
  const spectrogram = createSpectrogram(maxFrameCount);
  let stream: MonoStream | null = null;
  let sampleCount = 0;
  let frameStart = 0;
  let windowStart = 0;
  let durationSec = 0;
  let hasEnded = false;
  let hasSignal = false;
  let hasLowSampleRate = false;

  function emitWindow(startIndex: number): void {
    const frameIndex = Math.round(startIndex / FRAME_HOP);
    if (!(hasSignal || stream?.hasSignal()) || !gate.hasActivity(frameIndex)) return;
    onWindow({
      startSec: startIndex / SAMPLE_RATE,
      copySamples() {
        const copy = new Float32Array(WINDOW_SAMPLE_COUNT);
        copy.set(samples.subarray(startIndex, startIndex + WINDOW_SAMPLE_COUNT));
        return copy;
      },
      renderSpectrogram: () => spectrogram.renderWindow(frameIndex),
    });
  }

  function appendSamples(block: Float32Array): void {
    const target = samples.subarray(sampleCount, sampleCount + block.length);
    target.set(block.subarray(0, target.length));
    filterBlock(target);
    sampleCount += target.length;
    for (; frameStart + FRAME_LENGTH <= sampleCount; frameStart += FRAME_HOP) {
      const powers = analyzeFrame(samples.subarray(frameStart, frameStart + FRAME_LENGTH));
      gate.appendFrame(powers);
      spectrogram.appendFrame(powers);
    }
    for (; windowStart + WINDOW_SAMPLE_COUNT <= sampleCount; windowStart += SAMPLE_RATE)
      emitWindow(windowStart);
  }

  function flushStream(): void {
    stream?.flushOutput();
    hasSignal ||= stream?.hasSignal() ?? false;
  }

  function endInput(): void {
    if (hasEnded) return;
    hasEnded = true;
    flushStream();
    const lastStart = Math.max(0, sampleCount - WINDOW_SAMPLE_COUNT);
    if (lastStart !== windowStart - SAMPLE_RATE) emitWindow(lastStart);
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
    getDurationSec: () => Math.round(durationSec * SAMPLE_RATE) / SAMPLE_RATE,
    hasSignal: () => hasSignal,
    hasLowSampleRate: () => hasLowSampleRate,
    getSpectrogramRows: createRowRenderer(spectrogram),
  };
}
