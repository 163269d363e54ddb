import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { SpeciesId } from 'app/domain/species';
import { createNoteDraft, type NoteDraft } from 'app/storage/noteDraft';
import { useGarden } from 'app/storage/useGarden';

/**
 * Returns a draft that is loaded whenever the screen gains focus, and saved when the screen loses it or the
 * app leaves the foreground. `speciesId` must not change while the caller is mounted.
 */
export function useNoteDraft(speciesId: SpeciesId): NoteDraft {
  const garden = useGarden();
  const [draft] = useState(() => createNoteDraft(garden, speciesId));

  useFocusEffect(
    useCallback(() => {
      void draft.loadNote();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') void draft.saveText();
      });
      return () => {
        subscription.remove();
        void draft.saveText();
      };
    }, [draft]),
  );

  return draft;
}
