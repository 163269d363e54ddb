import { BULBUL, KINGFISHER } from 'app/__tests__/support/fixtureAssets';
import { createCard } from 'app/__tests__/support/seedDatabase';
import { createSession, openGarden, readCard } from 'app/storage/__tests__/support';

describe('confirmCandidate', () => {
  test('creates an unlocked card', async () => {
    const garden = await openGarden();
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    expect(await garden.readAllCards()).toMatchObject([
      {
        speciesId: 'pycnonotus-sinensis',
        unlocked: true,
        source: 'mic',
        confirmCount: 1,
        gardenPage: 0,
        slot: 0,
      },
    ]);
  });

  test('dates the card with the start of the session at the local UTC offset', async () => {
    const garden = await openGarden();
    const startedAt = new Date('2026-12-31T15:30:00Z');
    jest.spyOn(startedAt, 'getTimezoneOffset').mockReturnValue(-540);
    await garden.confirmCandidate(createSession([BULBUL], { startedAt }), BULBUL.id);
    expect(await readCard(garden, BULBUL)).toMatchObject({ firstConfirmedAt: '2027-01-01T00:30:00+09:00' });
  });

  test('increments the count and keeps the date, note and slot of an existing card', async () => {
    const record = { firstConfirmedAt: '2025-04-01T07:00:00+08:00', note: '池塘边', slot: 7 };
    const garden = await openGarden([{ speciesId: BULBUL.id, confirmCount: 2, ...record }]);
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    expect(await readCard(garden, BULBUL)).toMatchObject({ confirmCount: 3, ...record });
  });

  test('unlocks a restored card', async () => {
    const garden = await openGarden([{ speciesId: BULBUL.id, unlocked: false }]);
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    expect(await readCard(garden, BULBUL)).toMatchObject({ unlocked: true, source: 'mic' });
  });

  test('counts a double tap once', async () => {
    const garden = await openGarden();
    const session = createSession([BULBUL]);
    await Promise.all([
      garden.confirmCandidate(session, BULBUL.id),
      garden.confirmCandidate(session, BULBUL.id),
    ]);
    expect(await readCard(garden, BULBUL)).toMatchObject({ confirmCount: 1 });
  });

  test('counts each session', async () => {
    const garden = await openGarden();
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    expect(await readCard(garden, BULBUL)).toMatchObject({ confirmCount: 2 });
  });

  test('gives concurrent confirmations of two species different slots', async () => {
    const garden = await openGarden();
    const session = createSession([BULBUL, KINGFISHER]);
    await Promise.all([
      garden.confirmCandidate(session, BULBUL.id),
      garden.confirmCandidate(session, KINGFISHER.id),
    ]);
    expect(await garden.readAllCards()).toMatchObject([{ slot: 0 }, { slot: 1 }]);
  });

  test('refuses an imported session', async () => {
    const garden = await openGarden();
    const session = createSession([BULBUL], { origin: 'import' });
    await expect(garden.confirmCandidate(session, BULBUL.id)).rejects.toThrow('session.origin is "import"');
    expect(await garden.readAllCards()).toEqual([]);
  });

  test('refuses a species that is not a candidate', async () => {
    const garden = await openGarden();
    await expect(garden.confirmCandidate(createSession([BULBUL]), KINGFISHER.id)).rejects.toThrow(
      'not a candidate',
    );
    expect(await garden.readAllCards()).toEqual([]);
  });
});

describe('undoConfirmation', () => {
  const session = createSession([BULBUL]);

  async function openConfirmedGarden(seeds: Parameters<typeof openGarden>[0] = []) {
    const garden = await openGarden(seeds);
    await garden.confirmCandidate(session, BULBUL.id);
    return garden;
  }

  test('removes the card that the confirmation created', async () => {
    const garden = await openConfirmedGarden();
    expect(await garden.undoConfirmation(session, BULBUL.id)).toBe('undone');
    expect(await garden.readAllCards()).toEqual([]);
  });

  test('restores the earlier count and lock', async () => {
    const garden = await openConfirmedGarden([{ speciesId: BULBUL.id, unlocked: false, confirmCount: 4 }]);
    await garden.undoConfirmation(session, BULBUL.id);
    expect(await readCard(garden, BULBUL)).toMatchObject({
      unlocked: false,
      source: 'backup',
      confirmCount: 4,
    });
  });

  test('keeps a note that was edited on an earlier card', async () => {
    const garden = await openConfirmedGarden([{ speciesId: BULBUL.id }]);
    await garden.saveNote(BULBUL.id, '今天又听到');
    await garden.undoConfirmation(session, BULBUL.id);
    expect(await garden.readNote(BULBUL.id)).toBe('今天又听到');
  });

  test('changes nothing when it would delete a note', async () => {
    const garden = await openConfirmedGarden();
    await garden.saveNote(BULBUL.id, '池塘边');
    expect(await garden.undoConfirmation(session, BULBUL.id)).toBe('wouldDeleteNote');
    expect(await readCard(garden, BULBUL)).toMatchObject({ unlocked: true, note: '池塘边' });
  });

  test.each([
    ['the card', BULBUL, 'wouldDeleteNote'],
    ['another card', KINGFISHER, 'undone'],
  ])('counts unsaved text as a note only for its own card: %s', async (_name, species, expected) => {
    const garden = await openConfirmedGarden();
    garden.registerDraft({ speciesId: species.id, hasUnsavedText: () => true });
    expect(await garden.undoConfirmation(session, BULBUL.id)).toBe(expected);
  });

  test('ignores the text of a draft that has been unregistered', async () => {
    const garden = await openConfirmedGarden();
    const unregisterDraft = garden.registerDraft({ speciesId: BULBUL.id, hasUnsavedText: () => true });
    unregisterDraft();
    expect(await garden.undoConfirmation(session, BULBUL.id)).toBe('undone');
  });

  test('deletes a card with a note when deleteNote is set', async () => {
    const garden = await openConfirmedGarden();
    await garden.saveNote(BULBUL.id, '池塘边');
    await garden.undoConfirmation(session, BULBUL.id, { deleteNote: true });
    expect(await garden.readAllCards()).toEqual([]);
  });

  test('applies a double tap once', async () => {
    const garden = await openConfirmedGarden([{ speciesId: BULBUL.id, confirmCount: 4 }]);
    await Promise.all([
      garden.undoConfirmation(session, BULBUL.id),
      garden.undoConfirmation(session, BULBUL.id),
    ]);
    expect(await readCard(garden, BULBUL)).toMatchObject({ confirmCount: 4 });
  });

  test('lets the session confirm the species again', async () => {
    const garden = await openConfirmedGarden();
    await garden.undoConfirmation(session, BULBUL.id);
    await garden.confirmCandidate(session, BULBUL.id);
    expect(await readCard(garden, BULBUL)).toMatchObject({ confirmCount: 1 });
  });

  test('has no effect once a later session has confirmed the species', async () => {
    const garden = await openConfirmedGarden();
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    await garden.undoConfirmation(session, BULBUL.id);
    expect(await readCard(garden, BULBUL)).toMatchObject({ confirmCount: 2 });
  });

  test('keeps a record that was imported after the confirmation', async () => {
    const garden = await openConfirmedGarden();
    await garden.importCards([createCard({ speciesId: BULBUL.id, confirmCount: 5 })]);
    await garden.undoConfirmation(session, BULBUL.id);
    expect(await readCard(garden, BULBUL)).toMatchObject({
      unlocked: false,
      source: 'backup',
      confirmCount: 5,
    });
  });
});

describe('arrivedSpeciesIds', () => {
  test.each([
    ['a new card', [], [BULBUL.id]],
    ['a restored card that is unlocked', [{ speciesId: BULBUL.id, unlocked: false }], [BULBUL.id]],
    ['no card that was already unlocked', [{ speciesId: BULBUL.id }], []],
  ])('lists %s', async (_name, seeds, expected) => {
    const garden = await openGarden(seeds);
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    expect(garden.getState().arrivedSpeciesIds).toEqual(expected);
  });

  test('is emptied by acknowledgeArrivals', async () => {
    const garden = await openGarden();
    await garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);
    garden.acknowledgeArrivals();
    expect(garden.getState().arrivedSpeciesIds).toEqual([]);
  });

  test('drops an undone confirmation', async () => {
    const garden = await openGarden();
    const session = createSession([BULBUL]);
    await garden.confirmCandidate(session, BULBUL.id);
    await garden.undoConfirmation(session, BULBUL.id);
    expect(garden.getState().arrivedSpeciesIds).toEqual([]);
  });
});
