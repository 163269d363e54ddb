import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { BULBUL } from 'app/__tests__/support/fixtureAssets';
import { createCard, openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import { openTestStorage } from 'app/storage/__tests__/support';
import { AUTOSAVE_DELAY_MS, createNoteDraft, getNoteStatus } from 'app/storage/noteDraft';

jest.useFakeTimers();

async function openDraft(note: string) {
  const database = createFaultyDatabase(await openSeededDatabase([{ speciesId: BULBUL.id, note }]));
  const { garden } = await openTestStorage(database);
  const draft = createNoteDraft(garden, BULBUL.id);
  await draft.loadNote();
  return { database, garden, draft };
}

test('each edit restarts the autosave delay', async () => {
  const { garden, draft } = await openDraft('');
  draft.editText('qing');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  draft.editText('清晨');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  expect(await garden.readNote(BULBUL.id)).toBe('');
  await jest.advanceTimersByTimeAsync(1);
  expect(await garden.readNote(BULBUL.id)).toBe('清晨');
});

test('saving and reloading do not remount the input', async () => {
  const { draft } = await openDraft('');
  const { revision } = draft.getState();
  draft.editText('清晨\r\nqing chen');
  await draft.saveText();
  await draft.loadNote();
  expect(draft.getState().revision).toBe(revision);
});

test('text typed during a save is saved by the next one', async () => {
  const { garden, draft } = await openDraft('');
  const { saveNote } = garden;
  jest.spyOn(garden, 'saveNote').mockImplementationOnce((speciesId, text) => {
    draft.editText('甲乙');
    return saveNote(speciesId, text);
  });
  draft.editText('甲');
  await draft.saveText();
  expect(getNoteStatus(draft.getState())).toBe('pending');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(await garden.readNote(BULBUL.id)).toBe('甲乙');
});

test('an unedited draft writes nothing', async () => {
  const { database, draft } = await openDraft('甲');
  const expectedWriteCount = database.getWriteCount();
  await draft.saveText();
  expect(database.getWriteCount()).toBe(expectedWriteCount);
});

test('a save keeps text that was imported after the draft was loaded', async () => {
  const { garden, draft } = await openDraft('甲');
  draft.editText('甲\n乙');
  await garden.importCards([createCard({ speciesId: BULBUL.id, note: '丙' })]);
  await draft.saveText();
  expect(await garden.readNote(BULBUL.id)).toBe('甲\n乙\n\n丙');
});

test('a draft that could not be loaded never overwrites the note', async () => {
  const { database, garden } = await openDraft('甲');
  const draft = createNoteDraft(garden, BULBUL.id);
  database.failReads();
  await draft.loadNote();
  database.clearFaults();
  await draft.saveText();
  expect(await garden.readNote(BULBUL.id)).toBe('甲');
});

test('a merge does not restore a paragraph that the unsaved text has rewritten', async () => {
  const { garden, draft } = await openDraft('甲');
  draft.editText('甲乙');
  await garden.importCards([createCard({ speciesId: BULBUL.id, note: '丙' })]);
  await draft.saveText();
  expect(await garden.readNote(BULBUL.id)).toBe('甲乙\n\n丙');
});

describe('a draft that watches the stored note', () => {
  test('shows text that another draft was still saving when it loaded', async () => {
    const { garden, draft: otherDraft } = await openDraft('甲');
    const draft = createNoteDraft(garden, BULBUL.id);
    draft.watchStoredNote();
    otherDraft.editText('甲乙');
    await Promise.all([otherDraft.saveText(), draft.loadNote()]);
    await jest.runAllTimersAsync();
    expect(draft.getState().text).toBe('甲乙');
  });

  test('shows text that an import adds', async () => {
    const { garden, draft } = await openDraft('甲');
    draft.watchStoredNote();
    await garden.importCards([createCard({ speciesId: BULBUL.id, note: '丙' })]);
    await jest.runAllTimersAsync();
    expect(draft.getState().text).toBe('甲\n\n丙');
  });
});
