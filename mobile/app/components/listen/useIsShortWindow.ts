import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the Listen screen must drop its secondary parts to fit without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
