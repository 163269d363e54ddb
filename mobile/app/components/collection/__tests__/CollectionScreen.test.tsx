import { fireEvent, screen } from '@testing-library/react-native';
import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { ALPINE_LEAF_WARBLER, BULBUL } from 'app/__tests__/support/fixtureAssets';
import { renderApp, type RenderOptions } from 'app/__tests__/support/renderApp';
import { openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import { RESOURCES } from 'app/locales/resources';
import { selectAllCards } from 'app/storage/cardTable';

const { zh } = RESOURCES;
const CARDS = [
  { speciesId: BULBUL.id, note: '清晨在池塘边' },
  { speciesId: ALPINE_LEAF_WARBLER.id, unlocked: false },
];

function renderCollection(options: RenderOptions = {}) {
  return renderApp({ tab: 'Garden', routes: [{ name: 'Collection' }], cards: CARDS, ...options });
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function toggleFilter(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText(zh.collection.search.label), query);
}

describe('browsing', () => {
  test('shows the progress over illustrated species', async () => {
    await renderCollection();
    expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 2 });
  });

  test('tells unlocked, restored and uncollected species apart', async () => {
    await renderCollection();
    expect(await findButton('白头鹎, 已解锁')).toBeOnTheScreen();
    expect(await findButton('华西柳莺, 从备份恢复，尚未解锁')).toBeOnTheScreen();
    expect(await findButton('普通翠鸟, 尚未收录')).toBeOnTheScreen();
  });

  test('opens an uncollected species without unlocking it', async () => {
    const { database } = await renderCollection({ cards: [] });
    fireEvent.press(await findButton('普通翠鸟, 尚未收录'));
    expect(await screen.findByRole('heading', { name: '普通翠鸟' })).toBeOnTheScreen();
    expect(await selectAllCards(database)).toEqual([]);
  });

  test.each([
    [zh.collection.filter.collected, /^普通翠鸟/],
    [zh.collection.filter.japan, /^华西柳莺/],
  ])('the filter %s hides %s', async (filterName, hiddenName) => {
    await renderCollection();
    toggleFilter(filterName);
    await findButton('白头鹎, 已解锁');
    expect(screen.queryByRole('button', { name: hiddenName })).toBeNull();
  });

  test('an empty collection says how to fill it', async () => {
    await renderCollection({ cards: [] });
    toggleFilter(zh.collection.filter.collected);
    expect(await screen.findByText(zh.collection.empty.message)).toBeOnTheScreen();
  });

  test('date order shows the day of each card', async () => {
    await renderCollection();
    fireEvent.press(await findButton(zh.collection.orderLabels.family));
    expect(await findButton('白头鹎, 已解锁, 2026年5月3日')).toBeOnTheScreen();
  });

  test('a section header opens the index', async () => {
    await renderCollection();
    fireEvent.press(await findButton('鹎科, 1 / 1'));
    expect(await screen.findByRole('heading', { name: zh.collection.index })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('finds a species that has neither illustration nor card', async () => {
    await renderCollection();
    typeQuery('めじろ');
    expect(await findButton('日本绣眼鸟, 尚未收录')).toBeOnTheScreen();
  });

  test('shows the matching part of a note', async () => {
    await renderCollection();
    typeQuery('池塘');
    expect(await screen.findByText('清晨在池塘边')).toBeOnTheScreen();
  });

  test('says what to try when nothing matches', async () => {
    await renderCollection();
    typeQuery('朱鹮');
    expect(await screen.findByText(zh.collection.search.emptyMessage)).toBeOnTheScreen();
  });

  test('offers to clear a filter that hides every match', async () => {
    await renderCollection();
    toggleFilter(zh.collection.filter.collected);
    typeQuery('めじろ');
    fireEvent.press(await findButton(zh.collection.filter.clear));
    expect(await findButton('日本绣眼鸟, 尚未收录')).toBeOnTheScreen();
  });

  test('returns to the collection when it is cleared', async () => {
    await renderCollection();
    typeQuery('めじろ');
    fireEvent.press(await findButton(zh.collection.search.clear));
    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('can be retried after a database error', async () => {
    const database = createFaultyDatabase(await openSeededDatabase(CARDS));
    await renderCollection({ database });
    database.failReads();
    typeQuery('めじろ');
    await screen.findByText(zh.collection.search.failedTitle);
    database.clearFaults();
    fireEvent.press(await findButton(zh.common.retry));
    expect(await findButton('日本绣眼鸟, 尚未收录')).toBeOnTheScreen();
  });
});
