import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { BULBUL, GARDEN_WARBLER } from 'app/__tests__/support/fixtureAssets';
import { renderApp } from 'app/__tests__/support/renderApp';
import { openSeededDatabase, type CardSeed } from 'app/__tests__/support/seedDatabase';
import { identifyBirds, pressButton, zh } from 'app/components/listen/__tests__/support';
import { selectAllCards } from 'app/storage/cardTable';

const CONFIRM_BULBUL = '确认白头鹎';
const UNDO_BULBUL = '撤销确认白头鹎';

async function openCandidates(cards: CardSeed[] = []) {
  const database = createFaultyDatabase(await openSeededDatabase(cards));
  const { adapters } = await renderApp({ database });
  adapters.audio.setScores({ [BULBUL.classIndex]: 0.9, [GARDEN_WARBLER.classIndex]: 0.2 });
  await identifyBirds(adapters.audio);
  return { adapters, database };
}

async function confirmAndGoBack(buttonName: string, note?: string): Promise<void> {
  await pressButton(buttonName);
  const noteField = await screen.findByLabelText(zh.card.note.label);
  if (note !== undefined) fireEvent.changeText(noteField, note);
  await pressButton(zh.common.back);
}

describe('Confirm', () => {
  test('stores an unlocked card and opens it', async () => {
    const { database } = await openCandidates();
    await pressButton(CONFIRM_BULBUL);
    expect(await screen.findByRole('heading', { name: zh.card.title })).toBeVisible();
    expect(await selectAllCards(database)).toMatchObject([{ speciesId: BULBUL.id, unlocked: true }]);
  });

  test('counts a double tap once', async () => {
    const { adapters, database } = await openCandidates();
    const button = screen.getByRole('button', { name: CONFIRM_BULBUL });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(await selectAllCards(database)).toMatchObject([{ confirmCount: 1 }]);
    expect(adapters.device.playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  test('is available for a second bird after going back', async () => {
    const { database } = await openCandidates();
    await confirmAndGoBack(CONFIRM_BULBUL);
    await confirmAndGoBack('确认庭园林莺');
    expect(await selectAllCards(database)).toHaveLength(2);
  });

  test('counts again in the next session', async () => {
    const { adapters, database } = await openCandidates();
    await confirmAndGoBack(CONFIRM_BULBUL);
    await pressButton(zh.common.back);
    await identifyBirds(adapters.audio);
    await confirmAndGoBack(CONFIRM_BULBUL);
    expect(await selectAllCards(database)).toMatchObject([{ confirmCount: 2 }]);
  });

  test('shows a failed save and can be repeated', async () => {
    const { database } = await openCandidates();
    database.failWrites();
    await pressButton(CONFIRM_BULBUL);
    expect(screen.getByRole('alert')).toHaveTextContent(zh.candidates.confirmFailed);

    database.clearFaults();
    await confirmAndGoBack(CONFIRM_BULBUL);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await selectAllCards(database)).toMatchObject([{ confirmCount: 1 }]);
  });
});

describe('Undo', () => {
  test('removes a new card and offers Confirm again', async () => {
    const { database } = await openCandidates();
    await confirmAndGoBack(CONFIRM_BULBUL);
    await pressButton(UNDO_BULBUL);
    expect(await selectAllCards(database)).toEqual([]);
    expect(screen.getByRole('button', { name: CONFIRM_BULBUL })).toBeVisible();
  });

  test('restores the count and lock of a card from a backup', async () => {
    const restoredCard: CardSeed = {
      speciesId: BULBUL.id,
      confirmCount: 4,
      unlocked: false,
      source: 'backup',
    };
    const { database } = await openCandidates([restoredCard]);
    await confirmAndGoBack(CONFIRM_BULBUL);
    await pressButton(UNDO_BULBUL);
    expect(await selectAllCards(database)).toMatchObject([restoredCard]);
  });

  test('deletes a note only after asking', async () => {
    const { database } = await openCandidates();
    await confirmAndGoBack(CONFIRM_BULBUL, '在窗外的樟树上');
    await pressButton(UNDO_BULBUL);
    expect(await selectAllCards(database)).toMatchObject([{ note: '在窗外的樟树上' }]);

    await pressButton(zh.candidates.undoDialog.action);

    expect(await selectAllCards(database)).toEqual([]);
  });

  test('shows a failed write and stays available', async () => {
    const { database } = await openCandidates();
    await confirmAndGoBack(CONFIRM_BULBUL);
    database.failWrites();
    await pressButton(UNDO_BULBUL);
    expect(screen.getByRole('alert')).toHaveTextContent(zh.candidates.undoFailed);
    expect(screen.getByRole('button', { name: UNDO_BULBUL })).toBeVisible();
  });
});
