/** The channels cancel when the energy of their sum is below this fraction of the strongest channel's. */
const CANCELLATION_ENERGY_RATIO = 0.1;
/** Energies are only compared with each other, so a subset of the samples is enough. */
const ENERGY_STRIDE = 7;

function estimateEnergy(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0, length = samples.length; index < length; index += ENERGY_STRIDE) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return energy;
}

export function averageChannels(channels: readonly Float32Array[]): Float32Array {
  const length = channels[0].length;
  const weight = 1 / channels.length;
  const mean = new Float32Array(length);
  for (const channel of channels) {
    for (let index = 0; index < length; index++) mean[index] += channel[index] * weight;
  }
  return mean;
}

/** Returns the mean of `channels` or, when they cancel (left = −right), the strongest one. */
export function downmixChannels(channels: readonly Float32Array[]): Float32Array {
  if (channels.length === 1) return channels[0];

  const mean = averageChannels(channels);
  const sumEnergy = estimateEnergy(mean) * channels.length ** 2;
  const energies = channels.map(estimateEnergy);
  const maxEnergy = Math.max(...energies);
  return sumEnergy < CANCELLATION_ENERGY_RATIO * maxEnergy ? channels[energies.indexOf(maxEnergy)] : mean;
}
