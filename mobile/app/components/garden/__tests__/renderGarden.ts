import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { layOutGarden } from 'app/__tests__/support/layOutGarden';
import { renderApp, type RenderOptions } from 'app/__tests__/support/renderApp';
import { RESOURCES } from 'app/locales/resources';

export const { zh } = RESOURCES;

export async function renderGarden(options: RenderOptions = {}) {
  // The default of the test environment is a font scale of 2, which has fewer columns.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  const app = await renderApp({ tab: 'Garden', ...options });
  await layOutGarden();
  return app;
}

export function pressButton(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
}

/** Returns the accessible names of the controls on the mounted pages, in reading order. */
export function getBirdLabels(): string[] {
  return within(screen.getByTestId('garden-pager'))
    .queryAllByRole('button')
    .map((button) => button.props.accessibilityLabel);
}
