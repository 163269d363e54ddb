import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { ModalPanel } from 'app/components/common/ModalPanel';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderOpenPanel() {
  const handlers = { onClose: jest.fn(), onHidden: jest.fn() };
  const createPanel = (visible: boolean) => (
    <ModalPanel visible={visible} label="Title" position="center" {...handlers}>
      <Text>Content</Text>
    </ModalPanel>
  );
  render(createPanel(true));
  await finishAnimations();

  async function hidePanel() {
    screen.rerender(createPanel(false));
    await finishAnimations();
  }
  return { ...handlers, hidePanel };
}

test('onHidden is called once after the panel closes', async () => {
  const { hidePanel, onHidden } = await renderOpenPanel();
  await hidePanel();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

test('onHidden follows the native dismissal on iOS only', async () => {
  const { onHidden } = await renderOpenPanel();
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onHidden).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a tap on the backdrop asks to close', async () => {
  const { onClose } = await renderOpenPanel();
  fireEvent.press(screen.getByTestId('modal-backdrop', { includeHiddenElements: true }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('screen readers skip the backdrop', async () => {
  await renderOpenPanel();
  expect(screen.queryByTestId('modal-backdrop')).toBeNull();
});

test("Android's back button asks to close", async () => {
  const { onClose } = await renderOpenPanel();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});
