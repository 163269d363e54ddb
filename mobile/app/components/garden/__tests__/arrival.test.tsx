import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { BULBUL, NUMBERED_SPECIES } from 'app/__tests__/support/fixtureAssets';
import { layOutGarden } from 'app/__tests__/support/layOutGarden';
import { renderApp } from 'app/__tests__/support/renderApp';
import { getBirdLabels, pressButton, renderGarden, zh } from 'app/components/garden/__tests__/renderGarden';

const FULL_PAGE = NUMBERED_SPECIES.slice(0, 30).map(({ id }) => ({ speciesId: id }));

async function confirmBirdAndOpenGarden({ cards = [] as typeof FULL_PAGE, isMotionReduced = false } = {}) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  const { adapters } = await renderApp({ cards });
  pressButton(zh.listen.start);
  await screen.findByLabelText(zh.listen.stop);
  await act(async () => adapters.audio.emitBirdsong(12));
  fireEvent.press(await screen.findByLabelText(`${zh.candidates.confirm}白头鹎`));
  await screen.findByRole('heading', { name: zh.card.title });

  adapters.device.playSuccessHaptic.mockClear();
  pressButton(/^鸟园，/);
  await layOutGarden();
  return adapters;
}

test('a new card arrives with an animation and one haptic', async () => {
  const { device } = await confirmBirdAndOpenGarden();

  expect(screen.getByLabelText('白头鹎')).toContainElement(screen.getByTestId('arrival'));
  expect(device.playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test('a new card appears without animation under reduced motion', async () => {
  await confirmBirdAndOpenGarden({ isMotionReduced: true });

  expect(getBirdLabels()).toEqual(['白头鹎']);
  expect(screen.queryByTestId('arrival')).toBeNull();
});

test('the garden opens on the page of a new card', async () => {
  await confirmBirdAndOpenGarden({ cards: FULL_PAGE });

  expect(getBirdLabels()).toEqual(['白头鹎']);
});

test('returning to the page does not repeat the arrival', async () => {
  await confirmBirdAndOpenGarden({ cards: FULL_PAGE });

  pressButton(zh.garden.pages.previous);
  pressButton(zh.garden.pages.next);

  expect(screen.queryByTestId('arrival')).toBeNull();
});

test('a card from an earlier launch does not arrive again', async () => {
  const { adapters } = await renderGarden({ cards: [{ speciesId: BULBUL.id }] });

  expect(adapters.device.playSuccessHaptic).not.toHaveBeenCalled();
});
