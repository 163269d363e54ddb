import type { CardSummary } from 'app/domain/card';
import type { Catalogue } from 'app/domain/catalogue';
import type { Confirmation } from 'app/domain/confirmation';
import { groupItems } from 'app/domain/groups';
import type { SpeciesId } from 'app/domain/species';

export interface GardenSummary {
  readonly cardCount: number;
  /** Pages up to the last one that holds a card; at least 1. */
  readonly pageCount: number;
}

interface CardIndex {
  readonly cardsBySpeciesId: ReadonlyMap<SpeciesId, CardSummary>;
  /** The cards of each non-empty page, in slot order. */
  readonly cardsByPage: ReadonlyMap<number, readonly CardSummary[]>;
  /** In garden order. */
  readonly unlockedSpeciesIds: readonly SpeciesId[];
  readonly summary: GardenSummary;
}

/** The committed state of the garden, without notes. */
export interface GardenSnapshot extends CardIndex {
  readonly confirmations: ReadonlyMap<SpeciesId, Confirmation>;
  /** Species whose card was added or unlocked, and that the garden has yet to show; oldest first. */
  readonly arrivedSpeciesIds: readonly SpeciesId[];
  /** Increments after each write that may have changed a note. */
  readonly noteRevision: number;
}

/** Omits cards of species that `catalogue` lacks. They stay in the database and in backups. */
export function indexCards(allCards: Iterable<CardSummary>, catalogue: Catalogue): CardIndex {
  const cards = [...allCards]
    .filter((card) => catalogue.findSpecies(card.speciesId))
    .sort((first, second) => first.gardenPage - second.gardenPage || first.slot - second.slot);

  return {
    cardsBySpeciesId: new Map(cards.map((card) => [card.speciesId, card])),
    cardsByPage: groupItems(cards, (card) => card.gardenPage),
    unlockedSpeciesIds: cards.filter((card) => card.unlocked).map((card) => card.speciesId),
    summary: {
      cardCount: cards.length,
      pageCount: (cards.at(-1)?.gardenPage ?? 0) + 1,
    },
  };
}
