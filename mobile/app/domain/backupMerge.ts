import type { BackupCard } from 'app/domain/backup';
import type { Card } from 'app/domain/card';
import type { Catalogue } from 'app/domain/catalogue';
import type { ConfirmationState } from 'app/domain/confirmation';
import { createPositionAllocator } from 'app/domain/gardenPosition';
import { joinNotes } from 'app/domain/note';
import type { SpeciesId } from 'app/domain/species';

export interface ImportSummary {
  readonly addedCount: number;
  /** Local cards that gained an earlier date, a larger count or note text. */
  readonly mergedCount: number;
  /** Local cards that already held everything in the file. */
  readonly unchangedCount: number;
  /** Skipped, because the catalogue lacks them. */
  readonly unknownSpeciesIds: readonly string[];
}

interface ImportPlan {
  readonly changedCards: readonly Card[];
  readonly summary: ImportSummary;
}

interface ImportContext {
  readonly catalogue: Catalogue;
  readonly createUuid: () => string;
  readonly updatedAt: string;
}

function mergeRecords<Target extends BackupCard>(target: Target, imported: BackupCard): Target {
  const isEarlier = Date.parse(imported.firstConfirmedAt) < Date.parse(target.firstConfirmedAt);
  return {
    ...target,
    firstConfirmedAt: isEarlier ? imported.firstConfirmedAt : target.firstConfirmedAt,
    confirmCount: Math.max(target.confirmCount, imported.confirmCount),
    note: joinNotes(target.note, imported.note),
  };
}

function hasSameRecords(first: BackupCard, second: BackupCard): boolean {
  return (
    first.firstConfirmedAt === second.firstConfirmedAt &&
    first.confirmCount === second.confirmCount &&
    first.note === second.note
  );
}

function mergeDuplicateSpecies(cards: readonly BackupCard[]): BackupCard[] {
  const cardsBySpeciesId = new Map<SpeciesId, BackupCard>();
  for (const card of cards) {
    const earlierCard = cardsBySpeciesId.get(card.speciesId);
    cardsBySpeciesId.set(card.speciesId, earlierCard ? mergeRecords(earlierCard, card) : card);
  }
  return [...cardsBySpeciesId.values()];
}

/** Returns the state of a card (null: no card) after `imported` is merged into it. An import never unlocks. */
export function applyImport(state: ConfirmationState | null, imported: BackupCard): ConfirmationState {
  return state
    ? { ...state, confirmCount: Math.max(state.confirmCount, imported.confirmCount) }
    : { unlocked: false, source: 'backup', confirmCount: imported.confirmCount };
}

/** Computes the cards to write so that the garden holds `localCards` merged with `importedCards`. */
export function planImport(
  localCards: readonly Card[],
  importedCards: readonly BackupCard[],
  { catalogue, createUuid, updatedAt }: ImportContext,
): ImportPlan {
  const localCardsBySpeciesId = new Map(localCards.map((card) => [card.speciesId, card]));
  const newCards: Card[] = [];
  const mergedCards: Card[] = [];
  const unknownSpeciesIds: string[] = [];
  let unchangedCount = 0;

  for (const imported of mergeDuplicateSpecies(importedCards)) {
    const localCard = localCardsBySpeciesId.get(imported.speciesId);
    if (!catalogue.findSpecies(imported.speciesId)) {
      unknownSpeciesIds.push(imported.speciesId);
    } else if (!localCard) {
      newCards.push({ ...imported, ...applyImport(null, imported), id: createUuid(), updatedAt });
    } else {
      const mergedCard = mergeRecords(localCard, imported);
      if (hasSameRecords(mergedCard, localCard)) unchangedCount += 1;
      else mergedCards.push({ ...mergedCard, updatedAt });
    }
  }

  // Every card claims its own position first, so that a relocated card displaces no later one.
  const allocator = createPositionAllocator(localCards);
  const displacedCards = new Set(newCards.filter((card) => !allocator.claimPosition(card)));
  const addedCards = newCards.map((card) =>
    displacedCards.has(card) ? { ...card, ...allocator.claimFirstFreePosition() } : card,
  );

  return {
    changedCards: [...mergedCards, ...addedCards],
    summary: {
      addedCount: addedCards.length,
      mergedCount: mergedCards.length,
      unchangedCount,
      unknownSpeciesIds,
    },
  };
}
