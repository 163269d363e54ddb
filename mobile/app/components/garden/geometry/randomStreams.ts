/** The second seed of `createRandom` for each part of a page, which makes the parts independent. */
export const RANDOM_STREAMS = {
  trunk: 1,
  bough: 2,
  boughPhase: 3,
  boughShoot: 10,
  trunkShoot: 11,
  bark: 20,
  backdrop: 30,
} as const;
