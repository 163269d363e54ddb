import { useMemo } from 'react';
import type { SceneBird } from 'app/components/garden/scene/sceneBird';
import { useServices } from 'app/services';
import { useGardenPage } from 'app/storage/useGarden';

/** Returns what a picture of `gardenPage` may show of its cards: no note and no date. */
export function useSceneBirds(gardenPage: number): readonly SceneBird[] {
  const { catalogue } = useServices();
  const cards = useGardenPage(gardenPage);
  return useMemo(
    () =>
      cards.map(({ speciesId, slot, unlocked }) => ({
        species: catalogue.getSpecies(speciesId),
        slot,
        restored: !unlocked,
      })),
    [cards, catalogue],
  );
}
