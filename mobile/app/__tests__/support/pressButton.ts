import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses it, and waits for promises but not for timers. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Presses twice before React can render, as a double tap does on a busy phone. */
export async function pressButtonTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
