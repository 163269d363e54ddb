import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'app/components/common/useReducedMotion';
import { getCommonName, type SpeciesId } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { useArrivedSpeciesIds, useCardsBySpeciesId, useGarden } from 'app/storage/useGarden';

const NO_SPECIES_IDS: readonly SpeciesId[] = [];

interface Arrivals {
  /** The species of the new cards, until `endArrivals` is called or the screen loses focus. */
  readonly speciesIds: readonly SpeciesId[];
  readonly isAnimated: boolean;
  readonly endArrivals: () => void;
}

/** When the screen gains focus with new cards, turns to the page of the newest and plays a haptic. */
export function useArrivals(showPage: (gardenPage: number) => void): Arrivals {
  const { t } = useTranslation();
  const language = useLanguage();
  const { adapters, catalogue } = useServices();
  const isMotionReduced = useReducedMotion();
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

  const endArrivals = useCallback(() => setArrivingSpeciesIds(NO_SPECIES_IDS), []);
  useFocusEffect(useCallback(() => endArrivals, [endArrivals]));

  return { speciesIds: arrivingSpeciesIds, isAnimated: !isMotionReduced, endArrivals };
}
