import { useStore } from 'zustand';
import type { CardSummary } from 'app/domain/card';
import type { IdentificationSession } from 'app/domain/identification';
import type { SpeciesId } from 'app/domain/species';
import type { GardenSummary } from 'app/storage/gardenSnapshot';
import type { GardenStore } from 'app/storage/gardenStore';
import { useStorage } from 'app/storage/StorageProvider';

const NO_CARDS: readonly CardSummary[] = [];

/** Returns the garden's operations. The object is stable, and a change to the garden causes no render. */
export function useGarden(): GardenStore {
  return useStorage().garden;
}

export function useCard(speciesId: SpeciesId): CardSummary | undefined {
  return useStore(useGarden(), (snapshot) => snapshot.cardsBySpeciesId.get(speciesId));
}

export function useCardsBySpeciesId(): ReadonlyMap<SpeciesId, CardSummary> {
  return useStore(useGarden(), (snapshot) => snapshot.cardsBySpeciesId);
}

/** Returns the cards of the zero-based `gardenPage`, in slot order. */
export function useGardenPage(gardenPage: number): readonly CardSummary[] {
  return useStore(useGarden(), (snapshot) => snapshot.cardsByPage.get(gardenPage) ?? NO_CARDS);
}

export function useGardenSummary(): GardenSummary {
  return useStore(useGarden(), (snapshot) => snapshot.summary);
}

export function useUnlockedSpeciesIds(): readonly SpeciesId[] {
  return useStore(useGarden(), (snapshot) => snapshot.unlockedSpeciesIds);
}

/** Returns the species added or unlocked since the last `acknowledgeArrivals()`, oldest first. */
export function useArrivedSpeciesIds(): readonly SpeciesId[] {
  return useStore(useGarden(), (snapshot) => snapshot.arrivedSpeciesIds);
}

/** Returns whether `speciesId` has a confirmation in `session`, which can then be undone. */
export function useIsConfirmed(session: IdentificationSession, speciesId: SpeciesId): boolean {
  return useStore(useGarden(), (snapshot) => snapshot.confirmations.get(speciesId)?.sessionId === session.id);
}
