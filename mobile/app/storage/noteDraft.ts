import { createStore, type StoreApi } from 'zustand/vanilla';
import { countExcessCharacters, extractNewParagraphs, joinNotes, normalizeNote } from 'app/domain/note';
import { createSerialQueue } from 'app/domain/serialQueue';
import type { SpeciesId } from 'app/domain/species';
import type { GardenStore } from 'app/storage/gardenStore';

export const AUTOSAVE_DELAY_MS = 600;

interface NoteDraftState {
  /** The content of the input. */
  readonly text: string;
  /** The note in the database, or null until it has been read. */
  readonly savedNote: string | null;
  /** Increments when `text` changes other than by typing, so that an uncontrolled input can be remounted. */
  readonly revision: number;
  readonly failure: 'load' | 'save' | null;
}

type NoteStatus = 'loading' | 'loadFailed' | 'saved' | 'pending' | 'tooLong' | 'saveFailed';

export interface NoteDraft extends Omit<StoreApi<NoteDraftState>, 'setState'> {
  /** Reads the stored note, which an import or another screen may have changed. Unsaved text is kept. */
  readonly loadNote: () => Promise<void>;
  /** Calls `loadNote` after each write that may have changed the note. Returns the unsubscribe function. */
  readonly watchStoredNote: () => () => void;
  /** Records the input's content, and saves it after a pause. */
  readonly editText: (text: string) => void;
  /** Saves at once. Resolves to whether the text is stored; never rejects. */
  readonly saveText: () => Promise<boolean>;
}

export function hasUnsavedText({ text, savedNote }: NoteDraftState): boolean {
  return savedNote !== null && normalizeNote(text) !== savedNote;
}

export function getNoteStatus(state: NoteDraftState): NoteStatus {
  if (state.failure === 'load') return 'loadFailed';
  if (state.savedNote === null) return 'loading';
  if (!hasUnsavedText(state)) return 'saved';
  if (countExcessCharacters(normalizeNote(state.text), state.savedNote) > 0) return 'tooLong';
  return state.failure === 'save' ? 'saveFailed' : 'pending';
}

/** Creates the autosaving state of one note editor. */
export function createNoteDraft(garden: GardenStore, speciesId: SpeciesId): NoteDraft {
  const { setState, ...readonlyStore } = createStore<NoteDraftState>(() => ({
    text: '',
    savedNote: null,
    revision: 0,
    failure: null,
  }));
  const { getState } = readonlyStore;
  const enqueueTask = createSerialQueue();
  let autosaveTimeout: ReturnType<typeof setTimeout> | undefined;

  async function mergeStoredNote(): Promise<void> {
    const storedNote = await garden.readNote(speciesId);
    const state = getState();
    if (storedNote === state.savedNote) return;
    const text = hasUnsavedText(state)
      ? joinNotes(normalizeNote(state.text), extractNewParagraphs(storedNote, state.savedNote ?? ''))
      : storedNote;
    setState({ text, savedNote: storedNote, revision: state.revision + 1 });
  }

  function loadNote(): Promise<void> {
    return enqueueTask(async () => {
      try {
        await mergeStoredNote();
        if (getState().failure === 'load') setState({ failure: null });
      } catch {
        setState({ failure: hasUnsavedText(getState()) ? 'save' : 'load' });
      }
    });
  }

  function watchStoredNote(): () => void {
    return garden.subscribe((snapshot, previousSnapshot) => {
      if (snapshot.noteRevision !== previousSnapshot.noteRevision) void loadNote();
    });
  }

  async function writeText(): Promise<boolean> {
    if (!hasUnsavedText(getState())) return true;
    try {
      // A save never overwrites text that this editor has not shown.
      await mergeStoredNote();
      if (getNoteStatus(getState()) === 'tooLong') return false;
      const note = normalizeNote(getState().text);
      await garden.saveNote(speciesId, note);
      setState({ savedNote: note, failure: null });
      return true;
    } catch {
      setState({ failure: 'save' });
      return false;
    }
  }

  function saveText(): Promise<boolean> {
    clearTimeout(autosaveTimeout);
    return enqueueTask(writeText);
  }

  function editText(text: string): void {
    setState({ text });
    clearTimeout(autosaveTimeout);
    autosaveTimeout = setTimeout(() => void saveText(), AUTOSAVE_DELAY_MS);
  }

  return { ...readonlyStore, loadNote, watchStoredNote, editText, saveText };
}
