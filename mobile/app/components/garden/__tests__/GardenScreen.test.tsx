import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  BULBUL,
  fixtureAssets,
  KINGFISHER,
  NUMBERED_SPECIES,
  WHITE_EYE,
} from 'app/__tests__/support/fixtureAssets';
import { getBirdLabels, pressButton, renderGarden, zh } from 'app/components/garden/__tests__/renderGarden';
import { getSceneScale } from 'app/components/garden/scene/composeScene';
import { ComposeShareScreen } from 'app/components/plaza/ComposeShareScreen';

const THREE_PAGES = NUMBERED_SPECIES.map(({ id }) => ({ speciesId: id }));

function scrollPagesTo(x: number) {
  fireEvent.scroll(screen.getByTestId('garden-pages'), {
    nativeEvent: { contentOffset: { x, y: 0 }, layoutMeasurement: { width: 390, height: 622 } },
  });
}

describe('an empty garden', () => {
  test('shows bare branches and the prompt', async () => {
    await renderGarden();

    expect(screen.getByRole('heading', { name: zh.garden.empty.title })).toBeVisible();
    expect(screen.getByTestId('layer-barkInk', { includeHiddenElements: true })).toBeTruthy();
    expect(screen.queryByTestId('layer-leaves', { includeHiddenElements: true })).toBeNull();
  });

  test('leads to Listen', async () => {
    await renderGarden();

    pressButton(zh.garden.empty.action);

    expect(await screen.findByRole('button', { name: zh.listen.start })).toBeVisible();
  });
});

describe('a page', () => {
  const cards = [
    { speciesId: BULBUL.id },
    { speciesId: WHITE_EYE.id },
    { speciesId: KINGFISHER.id, unlocked: false },
  ];

  test('reads each bird in visual order, and says which are restored', async () => {
    await renderGarden({ cards });

    expect(getBirdLabels()).toEqual(['白头鹎', '普通翠鸟，来自备份，未解锁', '日本绣眼鸟']);
  });

  test('hides its decoration from screen readers', async () => {
    await renderGarden({ cards });

    expect(screen.getAllByTestId(/^layer-/, { includeHiddenElements: true })).not.toHaveLength(0);
    expect(screen.queryAllByTestId(/^layer-/)).toHaveLength(0);
  });

  test('loads thumbnails only', async () => {
    await renderGarden({ cards });

    const images = within(screen.getByTestId('garden-pager')).UNSAFE_getAllByType(Image);
    expect(new Set(images.map((image) => image.props.source))).toEqual(
      new Set([fixtureAssets.illustrations[BULBUL.id].thumbnail.source]),
    );
  });

  test('opens the card of a pressed bird', async () => {
    await renderGarden({ cards });

    pressButton('白头鹎');

    expect(await screen.findByText(BULBUL.scientificName)).toBeVisible();
  });

  test('opens the Collection from the header', async () => {
    await renderGarden({ cards });

    pressButton(zh.garden.openCollection);

    expect(await screen.findByRole('heading', { name: zh.collection.title })).toBeVisible();
  });

  test('is shared as an image', async () => {
    await renderGarden({ cards });

    pressButton(zh.garden.share.title);
    pressButton(new RegExp(zh.garden.share.image));

    expect(await screen.findByRole('button', { name: zh.image.save })).toBeTruthy();
  });

  test('hands its unlocked species alone to the Plaza', async () => {
    await renderGarden({ cards: [...cards, { speciesId: NUMBERED_SPECIES[0].id, gardenPage: 1 }] });

    pressButton(zh.garden.share.title);
    pressButton(new RegExp(zh.garden.share.plaza));

    await waitFor(() =>
      expect(screen.UNSAFE_getByType(ComposeShareScreen).props.route.params).toEqual({
        speciesIds: [BULBUL.id, WHITE_EYE.id],
      }),
    );
  });

  test('cannot go to the Plaza when all its cards are restored', async () => {
    await renderGarden({ cards: [{ speciesId: BULBUL.id, unlocked: false }] });

    pressButton(zh.garden.share.title);

    expect(screen.getByRole('button', { name: new RegExp(zh.garden.share.plaza) })).toBeDisabled();
  });
});

describe('paging', () => {
  test('mounts the current page alone', async () => {
    await renderGarden({ cards: THREE_PAGES });

    expect(getBirdLabels()).toHaveLength(30);
  });

  test('turns pages with the arrows, up to the last', async () => {
    await renderGarden({ cards: THREE_PAGES });

    pressButton(zh.garden.pages.next);
    pressButton(zh.garden.pages.next);

    expect(getBirdLabels()).toHaveLength(10);
    expect(screen.getByRole('button', { name: zh.garden.pages.next })).toBeDisabled();
  });

  test('mounts the next page while a swipe uncovers it', async () => {
    await renderGarden({ cards: THREE_PAGES });

    scrollPagesTo(60);

    expect(getBirdLabels()).toHaveLength(60);
  });

  test('unmounts the previous page when a swipe ends', async () => {
    await renderGarden({ cards: THREE_PAGES });

    scrollPagesTo(60);
    scrollPagesTo(390);

    expect(screen.getByText('2 / 3')).toBeVisible();
    expect(getBirdLabels().sort()).toEqual(
      NUMBERED_SPECIES.slice(30, 60).map((species) => species.commonNameZh),
    );
  });
});

describe('the scale of a page', () => {
  test('never shrinks names on a small screen', () => {
    expect(getSceneScale({ width: 320, height: 400 }, 0.8)).toBe(1);
  });

  test('follows large text', () => {
    expect(getSceneScale({ width: 390, height: 622 }, 1.5)).toBe(1.5);
  });
});
