import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { ALPINE_LEAF_WARBLER, BULBUL, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { pressButton } from 'app/__tests__/support/pressButton';
import { renderApp, type RenderOptions } from 'app/__tests__/support/renderApp';
import { openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import type { Species } from 'app/domain/species';
import { RESOURCES } from 'app/locales/resources';
import { selectAllCards } from 'app/storage/cardTable';

const { zh } = RESOURCES;

function renderSpecies(species: Species, options: RenderOptions = {}) {
  return renderApp({
    tab: 'Garden',
    routes: [{ name: 'CardDetail', params: { speciesId: species.id } }],
    cards: [{ speciesId: species.id }],
    ...options,
  });
}

describe('an unlocked card', () => {
  test('shows both names, pinyin and the scientific name', async () => {
    await renderSpecies(BULBUL);
    expect(screen.getByRole('heading', { name: '白头鹎' })).toHaveTextContent('bái白tóu头bēi鹎');
    expect(screen.getByText('シロガシラ')).toBeOnTheScreen();
    expect(screen.getByText('Pycnonotus sinensis')).toBeOnTheScreen();
  });

  test('shows the family and the artwork credit', async () => {
    await renderSpecies(BULBUL);
    expect(screen.getByText(/^鹎科/)).toBeOnTheScreen();
    expect(screen.getByText(/Gould/)).toBeOnTheScreen();
  });

  test('shows the day where the bird was heard, and the count', async () => {
    await renderSpecies(BULBUL, {
      cards: [{ speciesId: BULBUL.id, firstConfirmedAt: '2027-01-01T00:30:00+09:00', confirmCount: 2 }],
    });
    expect(screen.getByText('2027年1月1日')).toBeOnTheScreen();
    expect(screen.getByText('2 次')).toBeOnTheScreen();
  });

  test('states that unlocking is no proof of an encounter', async () => {
    await renderSpecies(BULBUL);
    expect(screen.getByText(zh.card.disclaimer)).toBeOnTheScreen();
  });

  test('can be shared to the Plaza', async () => {
    await renderSpecies(BULBUL);
    expect(screen.getByRole('button', { name: zh.card.shareToPlaza })).toBeEnabled();
  });

  test('Move opens the Garden tab, ready to move the card', async () => {
    await renderSpecies(BULBUL, { tab: 'Listen' });
    await pressButton('移动位置, 鸟园第 1 页');
    expect(
      await screen.findByText(zh.garden.move.instruction.replace('{{name}}', '白头鹎')),
    ).toBeOnTheScreen();
  });
});

describe('a text-only card', () => {
  test('is labelled as a text record', async () => {
    await renderSpecies(WHITE_EYE);
    expect(screen.getByText(/^文字记录/)).toBeOnTheScreen();
  });

  test('is titled with its scientific name when it has no Japanese name', async () => {
    await renderSpecies(ALPINE_LEAF_WARBLER, { settings: { language: 'ja' } });
    expect(screen.getByRole('heading', { name: 'Phylloscopus occisinensis' })).toBeOnTheScreen();
  });
});

describe('a restored card', () => {
  const cards = [{ speciesId: BULBUL.id, unlocked: false }];

  test('has its own seal and says how to unlock it', async () => {
    await renderSpecies(BULBUL, { cards });
    expect(screen.getByLabelText(zh.card.state.restored)).toBeOnTheScreen();
    expect(screen.getByText(zh.card.restoredNotice)).toBeOnTheScreen();
  });

  test('cannot be shared to the Plaza', async () => {
    await renderSpecies(BULBUL, { cards });
    expect(screen.getByRole('button', { name: zh.card.shareToPlaza })).toBeDisabled();
  });

  test('opens the Image Maker', async () => {
    await renderSpecies(BULBUL, { cards });
    await pressButton(zh.card.makeImage);
    expect(await screen.findByRole('heading', { name: zh.image.title })).toBeOnTheScreen();
  });
});

describe('a species without a card', () => {
  test('has no note and no card actions', async () => {
    await renderSpecies(BULBUL, { cards: [] });
    expect(screen.getByText(zh.card.uncollectedNotice)).toBeOnTheScreen();
    expect(screen.queryByLabelText(zh.card.note.label)).toBeNull();
    expect(screen.queryByRole('button', { name: zh.card.shareToPlaza })).toBeNull();
  });

  test('is not unlocked by viewing its illustration', async () => {
    const { database } = await renderSpecies(BULBUL, { cards: [] });
    await pressButton('放大查看白头鹎的插画');
    expect(await selectAllCards(database)).toEqual([]);
  });
});

describe('the illustration viewer', () => {
  async function openViewer() {
    await renderSpecies(BULBUL);
    await pressButton('放大查看白头鹎的插画');
  }

  test('names the artist and the source work', async () => {
    await openViewer();
    expect(screen.getByText('John Gould The Birds of Europe')).toBeOnTheScreen();
  });

  test('closes', async () => {
    await openViewer();
    await pressButton(zh.common.close);
    expect(screen.queryByRole('button', { name: zh.card.zoom.zoomIn })).toBeNull();
  });
});

describe('Delete', () => {
  test('keeps the card when the dialog is cancelled', async () => {
    const { database } = await renderSpecies(BULBUL);
    await pressButton(zh.common.delete);
    await pressButton(zh.common.cancel);
    expect(await selectAllCards(database)).toHaveLength(1);
  });

  test('removes the card and closes the screen, even with an unsaved note', async () => {
    const { database } = await renderSpecies(BULBUL);
    fireEvent.changeText(await screen.findByPlaceholderText(zh.card.note.placeholder), '鸟'.repeat(2001));
    await pressButton(zh.common.delete);
    await pressButton(zh.card.deletion.confirm);
    await waitFor(() => expect(screen.getByRole('heading', { name: zh.garden.title })).toBeOnTheScreen());
    expect(await selectAllCards(database)).toEqual([]);
  });

  test('reports a failed write', async () => {
    const database = createFaultyDatabase(await openSeededDatabase([{ speciesId: BULBUL.id }]));
    await renderSpecies(BULBUL, { database });
    database.failWrites();
    await pressButton(zh.common.delete);
    await pressButton(zh.card.deletion.confirm);
    expect(await screen.findByText(zh.card.deletion.failed)).toBeOnTheScreen();
  });
});
