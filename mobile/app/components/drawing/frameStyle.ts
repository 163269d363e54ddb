import type { ViewStyle } from 'react-native';
import type { Rect } from 'app/components/drawing/plane';

type FrameStyle = Pick<ViewStyle, 'position' | 'left' | 'top' | 'width' | 'height'>;

/** Returns the style that positions a view at `rect`, multiplied by `scale`, within its parent. */
export function getFrameStyle({ x, y, width, height }: Rect, scale: number): FrameStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}
