import { z } from 'zod';
import type { KeyValueStorage } from 'app/adapters/community';
import { readStoredJson } from 'app/community/storedJson';

const draftSchema = z.object({ speciesIds: z.array(z.string()), publicText: z.string() });

export type ShareDraft = z.infer<typeof draftSchema>;

/** One member's unsent share. */
export interface DraftStore {
  readonly getDraft: () => ShareDraft;
  readonly saveDraft: (draft: ShareDraft) => Promise<void>;
  readonly clearDraft: () => Promise<void>;
}

const EMPTY_DRAFT: ShareDraft = { speciesIds: [], publicText: '' };

export async function openDraftStore(storage: KeyValueStorage, memberId: string): Promise<DraftStore> {
  const storageKey = `community.draft.${memberId}`;
  let currentDraft = (await readStoredJson(storage, storageKey, draftSchema)) ?? EMPTY_DRAFT;

  return {
    getDraft: () => currentDraft,
    saveDraft: (draft) => {
      currentDraft = draft;
      return storage.setItem(storageKey, JSON.stringify(draft));
    },
    clearDraft: () => {
      currentDraft = EMPTY_DRAFT;
      return storage.removeItem(storageKey);
    },
  };
}
