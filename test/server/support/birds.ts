import type { Bird, BirdName } from '@songbough/contract';

export const KINGFISHER = { commonName: '普通翠鸟', scientificName: 'Alcedo atthis' };
export const BULBUL = { commonName: '白头鹎', scientificName: 'Pycnonotus sinensis' };
export const NUMBERED_BIRDS: Bird[] = Array.from({ length: 31 }, (_, index) => ({
  commonName: `鸟${index}`,
  scientificName: `Avis n${index}`,
}));

/** A small catalogue. The numbered birds have no Japanese name. */
export const BIRD_NAMES: BirdName[] = [
  {
    scientificName: KINGFISHER.scientificName,
    commonNameZh: KINGFISHER.commonName,
    commonNameJa: 'カワセミ',
  },
  { scientificName: BULBUL.scientificName, commonNameZh: BULBUL.commonName, commonNameJa: 'シロガシラ' },
  ...NUMBERED_BIRDS.map((bird) => ({
    scientificName: bird.scientificName,
    commonNameZh: bird.commonName,
    commonNameJa: null,
  })),
];
