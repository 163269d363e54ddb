import { fireEvent, screen } from '@testing-library/react-native';

/** The test renderer has no layout, and a garden draws nothing until it knows its size. */
export async function layOutGarden(layout = { width: 390, height: 622 }) {
  fireEvent(await screen.findByTestId('garden-pager'), 'layout', { nativeEvent: { layout } });
}
