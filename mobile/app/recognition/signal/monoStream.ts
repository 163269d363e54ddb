import { getSampleCount, type PcmAudio } from 'app/recognition/pcmAudio';
import { downmixChannels } from 'app/recognition/signal/downmix';
import { createResampler } from 'app/recognition/signal/resampler';

/** Input is regrouped into blocks of this duration, so the output does not depend on buffer sizes. */
const BLOCK_DURATION_SEC = 0.05;

/** Converts buffers of one sample rate and channel count to mono at the model's rate. */
export interface MonoStream {
  acceptsFormat(audio: PcmAudio): boolean;
  appendAudio(audio: PcmAudio): void;
  /** Ends the stream and emits its remaining samples. */
  flushOutput(): void;
  /** Returns false while every finite input sample emitted has had the same value. */
  hasSignal(): boolean;
}

/** The array passed to `onSamples` is valid during that call only. */
export function createMonoStream(format: PcmAudio, onSamples: (samples: Float32Array) => void): MonoStream {
  const { sampleRate } = format;
  if (!(sampleRate >= 1)) throw new RangeError(`sampleRate is ${sampleRate}; expected at least 1`);
  const blockLength = Math.ceil(sampleRate * BLOCK_DURATION_SEC);
  const block = format.channels.map(() => new Float32Array(blockLength));
  const resampler = createResampler(Math.round(sampleRate));
  let bufferedCount = 0;
  let firstSample: number | undefined;
  let hasSignal = false;

  function emitBlock(): void {
    const mono = downmixChannels(block.map((channel) => channel.subarray(0, bufferedCount)));
    bufferedCount = 0;
    firstSample ??= mono.find(Number.isFinite);
    hasSignal ||= mono.some((sample) => sample !== firstSample && Number.isFinite(sample));
    onSamples(resampler.resampleBlock(mono));
  }

  return {
    acceptsFormat: (audio) => audio.sampleRate === sampleRate && audio.channels.length === block.length,

    appendAudio(audio) {
      const sampleCount = getSampleCount(audio);
      let startIndex = 0;
      while (startIndex < sampleCount) {
        const endIndex = Math.min(sampleCount, startIndex + blockLength - bufferedCount);
        audio.channels.forEach((channel, channelIndex) => {
          block[channelIndex].set(channel.subarray(startIndex, endIndex), bufferedCount);
        });
        bufferedCount += endIndex - startIndex;
        startIndex = endIndex;
        if (bufferedCount === blockLength) emitBlock();
      }
    },

    flushOutput() {
      emitBlock();
      onSamples(resampler.flushOutput());
    },

    hasSignal: () => hasSignal,
  };
}
