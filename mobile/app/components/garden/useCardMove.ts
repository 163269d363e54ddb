import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useToast } from 'app/components/common/Toast';
import { useAction } from 'app/components/common/useAction';
import type { GardenPosition } from 'app/domain/card';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import type { ScreenProps } from 'app/navigation/routes';
import { useServices } from 'app/services';
import { useCardsBySpeciesId, useGarden } from 'app/storage/useGarden';

interface CardMove {
  /** The species whose card is waiting for a destination. */
  readonly movingSpecies: Species | null;
  readonly hasFailed: boolean;
  readonly startMove: (species: Species) => void;
  readonly endMove: () => void;
  readonly moveCard: (position: GardenPosition) => Promise<void>;
}

/** While a card of `sourcePage` is being moved, starts on that page and lets the back button cancel. */
function useMoveMode(
  sourcePage: number | undefined,
  showPage: (gardenPage: number) => void,
  endMove: () => void,
): void {
  useFocusEffect(
    useCallback(() => {
      if (sourcePage === undefined) return undefined;
      showPage(sourcePage);
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endMove();
        return true;
      });
      return () => backSubscription.remove();
    }, [endMove, showPage, sourcePage]),
  );
}

/** The move of a card to another slot. The route's `movingSpeciesId` parameter is its state. */
export function useCardMove(
  { navigation, route }: ScreenProps<'Garden'>,
  showPage: (gardenPage: number) => void,
): CardMove {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const { catalogue } = useServices();
  const garden = useGarden();
  const cards = useCardsBySpeciesId();
  const [hasFailed, setHasFailed] = useState(false);
  const { runAction } = useAction();

  const movingSpeciesId = route.params?.movingSpeciesId;
  const card = movingSpeciesId === undefined ? undefined : cards.get(movingSpeciesId);

  const endMove = useCallback(() => {
    setHasFailed(false);
    navigation.setParams({ movingSpeciesId: undefined });
  }, [navigation]);

  useEffect(() => navigation.addListener('blur', endMove), [endMove, navigation]);

  useMoveMode(card?.gardenPage, showPage, endMove);

  async function moveCard(position: GardenPosition): Promise<void> {
    if (!card) return;
    if (position.gardenPage === card.gardenPage && position.slot === card.slot) {
      endMove();
      return;
    }

    try {
      await garden.moveCard(card.speciesId, position);
      endMove();
      showToast(
        t('garden.move.done', { name: getCommonName(catalogue.getSpecies(card.speciesId), language) }),
      );
    } catch {
      setHasFailed(true);
    }
  }

  return {
    movingSpecies: card ? catalogue.getSpecies(card.speciesId) : null,
    hasFailed,
    startMove: (species) => navigation.setParams({ movingSpeciesId: species.id }),
    endMove,
    moveCard: (position) => runAction(() => moveCard(position)),
  };
}
