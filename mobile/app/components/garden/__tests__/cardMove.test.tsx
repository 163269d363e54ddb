import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { BULBUL, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { layOutGarden } from 'app/__tests__/support/layOutGarden';
import { renderApp } from 'app/__tests__/support/renderApp';
import { openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import type { Database } from 'app/adapters/database';
import { getBirdLabels, pressButton, renderGarden, zh } from 'app/components/garden/__tests__/renderGarden';
import { selectAllCards } from 'app/storage/cardTable';

const CARDS = [{ speciesId: BULBUL.id }, { speciesId: WHITE_EYE.id }];
const THIRD_SLOT_LABEL = '移到第 1 层左起第 2 个位置';

function startMove() {
  fireEvent(screen.getByLabelText('白头鹎'), 'longPress');
}

async function finishMove(destinationLabel: string) {
  pressButton(destinationLabel);
  await screen.findByText('已移动白头鹎');
}

async function readPositions(database: Database) {
  const cards = await selectAllCards(database);
  return Object.fromEntries(cards.map(({ speciesId, gardenPage, slot }) => [speciesId, [gardenPage, slot]]));
}

test('a long press offers all 30 slots', async () => {
  await renderGarden({ cards: CARDS });

  startMove();

  expect(getBirdLabels()).toHaveLength(30);
});

test('a screen reader action starts a move', async () => {
  await renderGarden({ cards: CARDS });
  const bird = screen.getByLabelText('白头鹎');

  fireEvent(bird, 'accessibilityAction', {
    nativeEvent: { actionName: bird.props.accessibilityActions[0].name },
  });

  expect(screen.getByLabelText(THIRD_SLOT_LABEL)).toBeVisible();
});

test('Card Detail starts a move on the page of its card', async () => {
  await renderApp({
    tab: 'Garden',
    cards: [{ speciesId: BULBUL.id, gardenPage: 2 }],
    routes: [{ name: 'CardDetail', params: { speciesId: BULBUL.id } }],
  });

  pressButton(/移动|位置/);
  await layOutGarden();

  expect(getBirdLabels()).toContain('让白头鹎留在原位');
});

test('moves a card to an empty slot', async () => {
  const { database } = await renderGarden({ cards: CARDS });

  startMove();
  await finishMove(THIRD_SLOT_LABEL);

  expect(await readPositions(database)).toEqual({ [BULBUL.id]: [0, 2], [WHITE_EYE.id]: [0, 1] });
});

test('swaps a card with another', async () => {
  const { database } = await renderGarden({ cards: CARDS });

  startMove();
  await finishMove('与日本绣眼鸟交换位置');

  expect(await readPositions(database)).toEqual({ [BULBUL.id]: [0, 1], [WHITE_EYE.id]: [0, 0] });
});

test('moves a card to a new page, and stays there', async () => {
  await renderGarden({ cards: CARDS });

  startMove();
  pressButton(zh.garden.pages.next);
  await finishMove(THIRD_SLOT_LABEL);

  expect(screen.getByText('2 / 2')).toBeVisible();
  expect(getBirdLabels()).toEqual(['白头鹎']);
});

test('shows a failed move, which can be repeated', async () => {
  const database = createFaultyDatabase(await openSeededDatabase(CARDS));
  await renderGarden({ database });
  database.failWrites();

  startMove();
  pressButton(THIRD_SLOT_LABEL);
  expect(await screen.findByRole('alert')).toHaveTextContent(zh.garden.move.failed);

  database.clearFaults();
  await finishMove(THIRD_SLOT_LABEL);
  expect(screen.queryByText(zh.garden.move.failed)).toBeNull();
});

test('Cancel ends a move', async () => {
  await renderGarden({ cards: CARDS });

  startMove();
  pressButton(zh.garden.pages.next);
  pressButton(zh.common.cancel);

  expect(getBirdLabels()).toEqual(['白头鹎', '日本绣眼鸟']);
});

test("Android's back button ends a move", async () => {
  await renderGarden({ cards: CARDS });
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  startMove();
  const [, handleBackPress] = addEventListener.mock.lastCall!;
  act(() => void handleBackPress({} as never));

  expect(getBirdLabels()).toEqual(['白头鹎', '日本绣眼鸟']);
});

test('leaving the screen ends a move', async () => {
  await renderGarden({ cards: CARDS });

  startMove();
  pressButton(zh.garden.openCollection);
  fireEvent.press(await screen.findByLabelText(zh.common.back));

  expect(getBirdLabels()).toEqual(['白头鹎', '日本绣眼鸟']);
});
