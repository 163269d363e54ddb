import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

const ARRIVAL_DELAY_MS = 200;
const ARRIVAL_DURATION_MS = 650;

/** Fades its children in while it translates them from the upper right to their position. */
export function Arrival({ children }: { readonly children: ReactNode }): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      delay: ARRIVAL_DELAY_MS,
      duration: ARRIVAL_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const mapProgress = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 0.4, 0.85, 1], outputRange });

  return (
    <Animated.View
      testID="arrival"
      style={[
        StyleSheet.absoluteFill,
        {
          opacity: mapProgress([0, 1, 1, 1]),
          transform: [
            { translateX: mapProgress([40, 14, 0, 0]) },
            { translateY: mapProgress([-56, -36, 4, 0]) },
            { scale: mapProgress([1.35, 1.2, 1, 1]) },
          ],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
