import { useWindowDimensions } from 'react-native';
import { usePaletteName } from 'app/theme/useTheme';

/**
 * Returns a `key` for an input with a `defaultValue`. The native input reverts to that value when its text
 * attributes change, so it must be remounted with its current text instead.
 */
export function useTextInputKey(): string {
  const paletteName = usePaletteName();
  const { fontScale } = useWindowDimensions();
  return `${paletteName}-${fontScale}`;
}
