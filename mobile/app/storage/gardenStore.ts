import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackupCard } from 'app/domain/backup';
import { applyImport, planImport, type ImportSummary } from 'app/domain/backupMerge';
import { summarizeCard, type Card, type GardenPosition } from 'app/domain/card';
import type { Catalogue } from 'app/domain/catalogue';
import {
  applyConfirmation,
  assertConfirmable,
  getConfirmationState,
  type Confirmation,
} from 'app/domain/confirmation';
import { createPositionAllocator, isValidPosition } from 'app/domain/gardenPosition';
import type { IdentificationSession } from 'app/domain/identification';
import { countExcessCharacters, normalizeNote } from 'app/domain/note';
import { createSerialQueue } from 'app/domain/serialQueue';
import type { SpeciesId } from 'app/domain/species';
import { formatTimestamp } from 'app/domain/timestamp';
import {
  deleteCardRow,
  selectAllCards,
  selectCard,
  selectCardAtPosition,
  selectCardSummaries,
  updateNote,
  upsertCards,
} from 'app/storage/cardTable';
import type { Connection } from 'app/storage/connection';
import { indexCards, type GardenSnapshot } from 'app/storage/gardenSnapshot';

type UndoResult = 'undone' | 'wouldDeleteNote';

interface OpenDraft {
  readonly speciesId: SpeciesId;
  readonly hasUnsavedText: () => boolean;
}

/** Each write is one transaction. When it fails, the promise rejects and nothing has changed. */
export interface GardenStore extends Omit<StoreApi<GardenSnapshot>, 'setState'> {
  /** Counts once per species per session. Rejects unless the species is a candidate of a microphone session. */
  readonly confirmCandidate: (session: IdentificationSession, speciesId: SpeciesId) => Promise<void>;
  /** Without `deleteNote`, changes nothing and returns `wouldDeleteNote` when it would remove a card with a note. */
  readonly undoConfirmation: (
    session: IdentificationSession,
    speciesId: SpeciesId,
    options?: { readonly deleteNote: boolean },
  ) => Promise<UndoResult>;
  /** Swaps the two cards when `position` is occupied. */
  readonly moveCard: (speciesId: SpeciesId, position: GardenPosition) => Promise<void>;
  readonly deleteCard: (speciesId: SpeciesId) => Promise<void>;
  readonly readNote: (speciesId: SpeciesId) => Promise<string>;
  /** Rejects when `text` is over the length limit. */
  readonly saveNote: (speciesId: SpeciesId, text: string) => Promise<void>;
  /** Makes `undoConfirmation` count the unsaved text of `draft` as a note. Returns the unregister function. */
  readonly registerDraft: (draft: OpenDraft) => () => void;
  readonly importCards: (importedCards: readonly BackupCard[]) => Promise<ImportSummary>;
  /** Returns every card with its note, in garden order, after all pending writes. */
  readonly readAllCards: () => Promise<Card[]>;
  /** Empties `arrivedSpeciesIds`. */
  readonly acknowledgeArrivals: () => void;
}

export async function loadGardenStore(
  connection: Connection,
  catalogue: Catalogue,
  createUuid: () => string,
): Promise<GardenStore> {
  const summaries = await connection.runQuery(selectCardSummaries);
  const cards = new Map(summaries.map((card) => [card.speciesId, card]));
  const confirmations = new Map<SpeciesId, Confirmation>();
  const arrivedSpeciesIds = new Set<SpeciesId>();
  const openDrafts = new Set<OpenDraft>();
  let noteRevision = 0;
  const { setState, ...readonlyStore } = createStore(buildSnapshot);

  function buildSnapshot(): GardenSnapshot {
    return {
      ...indexCards(cards.values(), catalogue),
      confirmations: new Map(confirmations),
      arrivedSpeciesIds: [...arrivedSpeciesIds],
      noteRevision,
    };
  }

  function publishCards(committedCards: readonly Card[]): void {
    for (const card of committedCards) cards.set(card.speciesId, summarizeCard(card));
    setState(buildSnapshot());
  }

  function writeCards(changedCards: readonly Card[]): Promise<void> {
    return connection.runTransaction((database) => upsertCards(database, changedCards));
  }

  async function readCard(speciesId: SpeciesId): Promise<Card> {
    const card = await connection.runQuery((database) => selectCard(database, speciesId));
    if (!card) throw new Error(`speciesId "${speciesId}" has no card`);
    return card;
  }

  function hasNoteText({ speciesId, note }: Card): boolean {
    return (
      note !== '' || [...openDrafts].some((draft) => draft.speciesId === speciesId && draft.hasUnsavedText())
    );
  }

  async function confirmCandidate(session: IdentificationSession, speciesId: SpeciesId): Promise<void> {
    assertConfirmable(session, speciesId);
    if (confirmations.get(speciesId)?.sessionId === session.id) return;

    const previousCard = cards.has(speciesId) ? await readCard(speciesId) : null;
    const previousState = previousCard && getConfirmationState(previousCard);
    const record = previousCard ?? {
      id: createUuid(),
      speciesId,
      firstConfirmedAt: formatTimestamp(session.startedAt),
      note: '',
      ...createPositionAllocator(cards.values()).claimFirstFreePosition(),
    };
    const card = { ...record, ...applyConfirmation(previousState), updatedAt: formatTimestamp(new Date()) };
    await writeCards([card]);

    confirmations.set(speciesId, { sessionId: session.id, previousState });
    if (!previousState?.unlocked) arrivedSpeciesIds.add(speciesId);
    publishCards([card]);
  }

  async function undoConfirmation(
    sessionId: string,
    speciesId: SpeciesId,
    deleteNote: boolean,
  ): Promise<UndoResult> {
    const confirmation = confirmations.get(speciesId);
    if (confirmation?.sessionId !== sessionId) return 'undone';

    const confirmedCard = await readCard(speciesId);
    if (confirmation.previousState === null) {
      if (hasNoteText(confirmedCard) && !deleteNote) return 'wouldDeleteNote';
      await deleteCard(speciesId);
      return 'undone';
    }

    const card = { ...confirmedCard, ...confirmation.previousState, updatedAt: formatTimestamp(new Date()) };
    await writeCards([card]);

    confirmations.delete(speciesId);
    if (!card.unlocked) arrivedSpeciesIds.delete(speciesId);
    publishCards([card]);
    return 'undone';
  }

  async function moveCard(speciesId: SpeciesId, { gardenPage, slot }: GardenPosition): Promise<void> {
    if (!isValidPosition({ gardenPage, slot })) {
      throw new RangeError(`gardenPage ${gardenPage}, slot ${slot} is outside the garden`);
    }
    const card = await readCard(speciesId);
    const occupant = await connection.runQuery((database) =>
      selectCardAtPosition(database, { gardenPage, slot }),
    );
    if (occupant?.speciesId === speciesId) return;

    const updatedAt = formatTimestamp(new Date());
    const movedCards = [{ ...card, gardenPage, slot, updatedAt }];
    if (occupant) movedCards.push({ ...occupant, gardenPage: card.gardenPage, slot: card.slot, updatedAt });
    await connection.runTransaction(async (database) => {
      // SQLite checks UNIQUE (garden_page, slot) row by row, so the occupant is removed and inserted again.
      if (occupant) await deleteCardRow(database, occupant.speciesId);
      await upsertCards(database, movedCards);
    });
    publishCards(movedCards);
  }

  async function deleteCard(speciesId: SpeciesId): Promise<void> {
    await connection.runTransaction((database) => deleteCardRow(database, speciesId));

    cards.delete(speciesId);
    confirmations.delete(speciesId);
    arrivedSpeciesIds.delete(speciesId);
    setState(buildSnapshot());
  }

  async function readNote(speciesId: SpeciesId): Promise<string> {
    return (await readCard(speciesId)).note;
  }

  async function saveNote(speciesId: SpeciesId, text: string): Promise<void> {
    const note = normalizeNote(text);
    const excessCount = countExcessCharacters(note, await readNote(speciesId));
    if (excessCount > 0) throw new RangeError(`text exceeds the note length limit by ${excessCount}`);
    await connection.runTransaction((database) =>
      updateNote(database, speciesId, note, formatTimestamp(new Date())),
    );

    noteRevision += 1;
    setState({ noteRevision });
  }

  function registerDraft(draft: OpenDraft): () => void {
    openDrafts.add(draft);
    return () => {
      openDrafts.delete(draft);
    };
  }

  async function importCards(importedCards: readonly BackupCard[]): Promise<ImportSummary> {
    const localCards = await connection.runQuery(selectAllCards);
    const updatedAt = formatTimestamp(new Date());
    const plan = planImport(localCards, importedCards, { catalogue, createUuid, updatedAt });
    await writeCards(plan.changedCards);

    // Undoing an earlier confirmation must not undo the import too.
    for (const imported of importedCards) {
      const confirmation = confirmations.get(imported.speciesId);
      if (!confirmation) continue;
      const previousState = applyImport(confirmation.previousState, imported);
      confirmations.set(imported.speciesId, { ...confirmation, previousState });
    }
    noteRevision += 1;
    publishCards(plan.changedCards);
    return plan.summary;
  }

  function acknowledgeArrivals(): void {
    if (arrivedSpeciesIds.size === 0) return;
    arrivedSpeciesIds.clear();
    setState({ arrivedSpeciesIds: [] });
  }

  // An operation reads, writes and then updates the memory state, so operations must not interleave.
  const enqueueTask = createSerialQueue();

  return {
    ...readonlyStore,
    acknowledgeArrivals,
    registerDraft,
    confirmCandidate: (session, speciesId) => enqueueTask(() => confirmCandidate(session, speciesId)),
    undoConfirmation: (session, speciesId, options) =>
      enqueueTask(() => undoConfirmation(session.id, speciesId, options?.deleteNote ?? false)),
    moveCard: (speciesId, position) => enqueueTask(() => moveCard(speciesId, position)),
    deleteCard: (speciesId) => enqueueTask(() => deleteCard(speciesId)),
    readNote: (speciesId) => enqueueTask(() => readNote(speciesId)),
    saveNote: (speciesId, text) => enqueueTask(() => saveNote(speciesId, text)),
    importCards: (importedCards) => enqueueTask(() => importCards(importedCards)),
    readAllCards: () => enqueueTask(() => connection.runQuery(selectAllCards)),
  };
}
