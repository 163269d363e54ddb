/** Planar audio: one array per channel, all of the same length, with full scale at ±1. */
export interface PcmAudio {
  readonly channels: readonly Float32Array[];
  readonly sampleRate: number;
}

/** Returns the number of samples in each channel. */
export function getSampleCount(audio: PcmAudio): number {
  return audio.channels[0]?.length ?? 0;
}

export function getDurationSec(audio: PcmAudio): number {
  return getSampleCount(audio) / audio.sampleRate;
}

/** Returns a view of the samples from `startIndex` up to `endIndex`, without copying them. */
export function sliceAudio(audio: PcmAudio, startIndex: number, endIndex: number): PcmAudio {
  return {
    channels: audio.channels.map((channel) => channel.subarray(startIndex, endIndex)),
    sampleRate: audio.sampleRate,
  };
}
