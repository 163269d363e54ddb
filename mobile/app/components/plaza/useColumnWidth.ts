import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from 'app/theme/metrics';

/** Returns the width of a `ContentColumn` before layout, so that a list row has its final height at once. */
export function useColumnWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, MAX_CONTENT_WIDTH);
}
