import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getCommonName, type SpeciesId } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { useArrivedSpeciesIds, useCardsBySpeciesId, useGarden } from 'app/storage/useGarden';

const NO_SPECIES_IDS: readonly SpeciesId[] = [];

/**
 * When the screen gains focus with new cards, turns to the page of the newest and plays a haptic.
 * Returns the new cards' species until the screen loses focus.
 */
export function useArrivals(showPage: (gardenPage: number) => void): readonly SpeciesId[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { adapters, catalogue } = useServices();
  const garden = useGarden();
  const pendingSpeciesIds = useArrivedSpeciesIds();
  const newestCard = useCardsBySpeciesId().get(pendingSpeciesIds[pendingSpeciesIds.length - 1]);
  const [arrivingSpeciesIds, setArrivingSpeciesIds] = useState(NO_SPECIES_IDS);

  useFocusEffect(
    useCallback(() => {
      if (!newestCard) return;
      showPage(newestCard.gardenPage);
      setArrivingSpeciesIds(pendingSpeciesIds);
      garden.acknowledgeArrivals();
      adapters.device.playSuccessHaptic();
      const name = getCommonName(catalogue.getSpecies(newestCard.speciesId), language);
      AccessibilityInfo.announceForAccessibility(t('garden.arrived', { name }));
    }, [adapters, catalogue, garden, language, newestCard, pendingSpeciesIds, showPage, t]),
  );
  useFocusEffect(useCallback(() => () => setArrivingSpeciesIds(NO_SPECIES_IDS), []));

  return arrivingSpeciesIds;
}
