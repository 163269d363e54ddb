import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { SpeciesId } from 'app/domain/species';
import { createNoteDraft, hasUnsavedText, type NoteDraft } from 'app/storage/noteDraft';
import { useGarden } from 'app/storage/useGarden';

/**
 * Returns a draft that tracks the stored note while the screen has focus, and is saved when the screen loses
 * it or the app leaves the foreground. `speciesId` must not change while the caller is mounted.
 */
export function useNoteDraft(speciesId: SpeciesId): NoteDraft {
  const garden = useGarden();
  const [draft] = useState(() => createNoteDraft(garden, speciesId));

  useEffect(
    () => garden.registerDraft({ speciesId, hasUnsavedText: () => hasUnsavedText(draft.getState()) }),
    [draft, garden, speciesId],
  );

  useFocusEffect(
    useCallback(() => {
      void draft.loadNote();
      const stopWatching = draft.watchStoredNote();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') void draft.saveText();
      });
      return () => {
        stopWatching();
        subscription.remove();
        void draft.saveText();
      };
    }, [draft]),
  );

  return draft;
}
