import { createRandom } from 'app/components/drawing/random';
import type { Figure } from 'app/components/garden/geometry/placement';
import { layoutScene } from 'app/components/garden/geometry/sceneLayout';

const BIRD_NAMES = [
  '鹗',
  '麻雀',
  '红胁蓝尾鸲',
  'ハクセキレイ',
  'アカエリヒレアシシギ',
  'ミナミオオセグロアジサシモ',
  'Anthus novaeseelandiae',
];
const LABEL_NAMES = [
  '画眉',
  'メジロ',
  '栗耳短脚鹎',
  'センダイムシクイ',
  'ケープヨークオーストラリアムシクイ',
  'Otus madagascariensis',
];

/** In layout units: large text, small and regular phones, and a tablet in both orientations. */
const SIZES = [
  { width: 232, height: 290 },
  { width: 320, height: 400 },
  { width: 360, height: 600 },
  { width: 375, height: 500 },
  { width: 390, height: 622 },
  { width: 390, height: 720 },
  { width: 508, height: 620 },
  { width: 1120, height: 620 },
];

/** Returns figures of extreme shapes and name lengths, in about `occupancy` of the first `slotCount` slots. */
export function createSampleFigures(seed: number, slotCount: number, occupancy = 1): Figure[] {
  const random = createRandom(seed, slotCount);
  const pickName = (names: string[]) => names[Math.floor(random.drawBetween(0, names.length))];

  return Array.from({ length: slotCount }, (_, slot) => {
    if (random.drawChance(0.35)) return { slot, name: pickName(LABEL_NAMES), picture: null };
    const anchor = { x: random.drawBetween(0.1, 0.9), y: random.drawBetween(0.35, 1) };
    return {
      slot,
      name: pickName(BIRD_NAMES),
      picture: {
        pixelWidth: random.drawBetween(140, 400),
        aspectRatio: random.drawBetween(0.35, 2.6),
        anchor,
      },
    };
  }).filter(() => random.drawChance(occupancy));
}

export function createSampleScenes(seedCount: number) {
  return SIZES.flatMap((size) =>
    Array.from({ length: seedCount }, (_, seed) =>
      [
        createSampleFigures(seed, 30),
        createSampleFigures(seed, 30, 0.5),
        createSampleFigures(seed, 1 + ((2 * seed) % 30)),
      ].map((figures) => ({
        description: `${size.width} × ${size.height}, seed ${seed}, ${figures.length} figures`,
        figures,
        layout: layoutScene({ ...size, seed, figures }),
      })),
    ).flat(),
  );
}
