import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions, StyleSheet, Text, useColorScheme } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { BULBUL, fixtureAssets, KINGFISHER, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { pressButtonTwice } from 'app/__tests__/support/pressButton';
import { renderApp, type RenderOptions } from 'app/__tests__/support/renderApp';
import { RESOURCES } from 'app/locales/resources';
import type { StackParams } from 'app/navigation/routes';

const { zh } = RESOURCES;
const BIRD = { speciesId: BULBUL.id };
const TEXT_ONLY_BIRD = { speciesId: WHITE_EYE.id };
const GARDEN_PAGE = { gardenPage: 0 };
const CARDS = [BULBUL, KINGFISHER, WHITE_EYE].map(({ id }) => ({
  speciesId: id,
  note: '巢在后院',
  firstConfirmedAt: '2026-05-03T06:30:00+08:00',
}));
const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => {
  Dimensions.set({ window: DEFAULT_WINDOW });
  jest.mocked(useColorScheme).mockReturnValue('light');
});

async function openImageMaker(params: StackParams['ImageMaker'], options: RenderOptions = {}) {
  const app = await renderApp({
    tab: 'Garden',
    cards: CARDS,
    routes: [{ name: 'ImageMaker', params }],
    ...options,
  });
  fireEvent(screen.getByTestId('print-preview'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 300 } },
  });
  return app;
}

const getPrint = () => screen.getByTestId('print', { includeHiddenElements: true });
const getImages = () => within(getPrint()).UNSAFE_queryAllByType(Image);
const getSaveButton = () => screen.getByLabelText(zh.image.save);

function displayImages(images = getImages()) {
  act(() => images.forEach((image) => image.props.onDisplay()));
}

async function pressControl(label: string) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

describe('a print', () => {
  test.each([1.5, 2, 2.625, 3])('is 1200 × 1600 pixels at a pixel ratio of %d', async (scale) => {
    Dimensions.set({ window: { ...DEFAULT_WINDOW, scale } });
    await openImageMaker(BIRD);

    const { width, height } = getPrint().props.style;
    expect([Math.round(width * scale), Math.round(height * scale)]).toEqual([1200, 1600]);
  });

  test('can be square', async () => {
    await openImageMaker(BIRD);

    await pressControl(zh.image.format.square);

    expect(getPrint().props.style.height).toBe(getPrint().props.style.width);
  });

  test('of one bird uses its full-size illustration', async () => {
    await openImageMaker(BIRD);

    expect(new Set(getImages().map((image) => image.props.source))).toEqual(
      new Set([fixtureAssets.illustrations[BULBUL.id].detail.source]),
    );
  });

  test.each([BIRD, GARDEN_PAGE])('of %j credits the artwork', async (params) => {
    await openImageMaker(params);

    expect(getPrint()).toHaveTextContent(/Gould · Fugleramme · CC BY-SA 4\.0/);
  });

  test.each([BIRD, TEXT_ONLY_BIRD, GARDEN_PAGE])('of %j shows no note and no date', async (params) => {
    await openImageMaker(params);

    expect(getPrint()).not.toHaveTextContent(/巢在后院|2026|5月/);
  });

  test.each([BIRD, TEXT_ONLY_BIRD, GARDEN_PAGE])('of %j ignores the font scale', async (params) => {
    await openImageMaker(params);

    const texts = within(getPrint()).UNSAFE_getAllByType(Text);
    expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
  });

  test.each([BIRD, TEXT_ONLY_BIRD, GARDEN_PAGE])('of %j is the same in dark mode', async (params) => {
    const readAppearance = () =>
      getPrint()
        .findAll(({ type }) => typeof type === 'string')
        .map(({ props }) => [StyleSheet.flatten(props.style), props.fill?.payload, props.stroke?.payload]);
    const { unmount } = await openImageMaker(params);
    const lightAppearance = readAppearance();
    unmount();

    jest.mocked(useColorScheme).mockReturnValue('dark');
    await openImageMaker(params);

    expect(readAppearance()).toEqual(lightAppearance);
  });

  test('is in the interface language', async () => {
    await openImageMaker(BIRD, { settings: { language: 'ja' } });

    expect(getPrint()).toHaveTextContent(/さえずりの枝.*シロガシラ/);
  });
});

describe('the QR code', () => {
  test('holds the configured URL when the setting is on', async () => {
    await openImageMaker(BIRD, {
      settings: { qrDefault: true },
      config: { qrUrl: 'https://example.org/app' },
    });

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('https://example.org/app');
  });

  test('is absent until switched on when the setting is off', async () => {
    await openImageMaker(BIRD, { settings: { qrDefault: false } });
    expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();

    await pressControl(zh.image.qrCode);

    expect(screen.UNSAFE_queryByType(QRCode)).not.toBeNull();
  });
});

describe('an export', () => {
  test('waits until every illustration is displayed', async () => {
    await openImageMaker(GARDEN_PAGE);

    displayImages(getImages().slice(0, 1));
    expect(getSaveButton()).toBeDisabled();

    displayImages();
    expect(getSaveButton()).toBeEnabled();
  });

  test('waits again after a change of format', async () => {
    await openImageMaker(BIRD);
    displayImages();

    await pressControl(zh.image.format.square);

    expect(getSaveButton()).toBeDisabled();
  });

  test('is blocked by an illustration that fails to load, until a retry succeeds', async () => {
    await openImageMaker(BIRD);

    act(() => getImages()[0].props.onError());
    expect(getSaveButton()).toBeDisabled();

    await pressControl(zh.common.retry);
    displayImages();
    expect(getSaveButton()).toBeEnabled();
  });

  test('saves a restored card to Photos and says so', async () => {
    await openImageMaker(TEXT_ONLY_BIRD, { cards: [{ speciesId: WHITE_EYE.id, unlocked: false }] });

    await pressControl(zh.image.save);

    expect(screen.getByText(zh.image.saved)).toBeTruthy();
  });

  test('runs once for a double tap', async () => {
    const { adapters } = await openImageMaker(TEXT_ONLY_BIRD);

    await pressButtonTwice(zh.image.save);

    expect(adapters.imageExporter.saveToPhotos).toHaveBeenCalledTimes(1);
  });

  test('explains a denied permission and links to the system settings', async () => {
    const { adapters } = await openImageMaker(TEXT_ONLY_BIRD);
    adapters.imageExporter.saveToPhotos.mockResolvedValue('denied');

    await pressControl(zh.image.save);
    await pressControl(zh.common.openSettings);

    expect(screen.getByRole('alert')).toHaveTextContent(zh.image.denied);
    expect(adapters.device.openSystemSettings).toHaveBeenCalled();
  });

  test('shares a file whose name holds no date', async () => {
    const { adapters } = await openImageMaker(TEXT_ONLY_BIRD);

    await pressControl(zh.image.share);

    expect(adapters.imageExporter.shareImage.mock.calls[0][0].fileName).toBe(
      'songbough-zosterops-japonicus.jpg',
    );
  });

  test('shows a failure and allows another attempt', async () => {
    const { adapters } = await openImageMaker(TEXT_ONLY_BIRD);
    adapters.imageExporter.shareImage.mockRejectedValue(new Error('No space left on device'));

    await pressControl(zh.image.share);

    expect(screen.getByRole('alert')).toHaveTextContent(zh.image.exportFailed);
    expect(screen.getByLabelText(zh.image.share)).toBeEnabled();
  });
});
