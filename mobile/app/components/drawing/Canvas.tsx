import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import type { Size } from 'app/components/drawing/plane';

interface CanvasProps extends Size {
  /** Points per unit of `width`, `height` and the children's coordinates. */
  readonly scale: number;
  readonly children: ReactNode;
}

/** An SVG decoration at the top left of its parent. Screen readers and touches skip it. */
export function Canvas({ width, height, scale, children }: CanvasProps): ReactElement {
  // On a phone, `Svg` truncates its size to whole points, which would shrink the drawing.
  const svgWidth = Math.ceil(width * scale);
  const svgHeight = Math.ceil(height * scale);
  return (
    <View aria-hidden style={[getFrameStyle({ x: 0, y: 0, width, height }, scale), styles.canvas]}>
      <Svg width={svgWidth} height={svgHeight} viewBox={`0 0 ${svgWidth / scale} ${svgHeight / scale}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { overflow: 'hidden', pointerEvents: 'none' } });
