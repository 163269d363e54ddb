import { randomLcg } from 'd3-random';

export interface Random {
  readonly drawBetween: (min: number, max: number) => number;
  readonly drawChance: (probability: number) => boolean;
  readonly drawSign: () => 1 | -1;
}

/** Neighbouring seeds give a linear congruential generator similar sequences, so they are hashed first. */
function hashSeeds(seeds: readonly number[]): number {
  return seeds.reduce((hash, seed) => {
    const mixed = Math.imul(hash ^ (seed + 1), 0x9e3779b1);
    return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 1;
  }, 0);
}

/** Returns a generator whose sequence depends on the integers in `seeds` alone. */
export function createRandom(...seeds: number[]): Random {
  const drawFraction = randomLcg(hashSeeds(seeds));
  return {
    drawBetween: (min, max) => min + drawFraction() * (max - min),
    drawChance: (probability) => drawFraction() < probability,
    drawSign: () => (drawFraction() < 0.5 ? -1 : 1),
  };
}
