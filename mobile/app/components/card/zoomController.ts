import { Animated } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  constrainTransform,
  IDENTITY_TRANSFORM,
  scaleTransform,
  type ZoomTransform,
} from 'app/components/card/zoomTransform';
import type { Point, Size } from 'app/components/drawing/plane';

const DOUBLE_TAP_FACTOR = 2.5;
const ANIMATION_DURATION_MS = 180;

interface ZoomOptions {
  readonly image: Size;
  readonly viewport: Size;
  readonly isMotionReduced: boolean;
}

interface ZoomController {
  /** Pinch, pan and double tap. Attach it to the viewport, which is not transformed. */
  readonly gesture: ComposedGesture;
  readonly scale: Animated.Value;
  readonly offset: Animated.ValueXY;
  readonly scaleFromCenter: (factor: number) => void;
}

export function createZoomController({ image, viewport, isMotionReduced }: ZoomOptions): ZoomController {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY({ x: 0, y: 0 });
  let transform = IDENTITY_TRANSFORM;

  function setTransform(target: ZoomTransform): void {
    transform = constrainTransform(target, image, viewport);
    scale.setValue(transform.scale);
    offset.setValue(transform);
  }

  function animateTransform(target: ZoomTransform): void {
    transform = constrainTransform(target, image, viewport);
    const timing = { duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS, useNativeDriver: true };
    Animated.timing(scale, { ...timing, toValue: transform.scale }).start();
    Animated.timing(offset, { ...timing, toValue: { x: transform.x, y: transform.y } }).start();
  }

  function getCenterOffset(x: number, y: number): Point {
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      setTransform(scaleTransform(transform, scaleChange, getCenterOffset(focalX, focalY)));
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setTransform({ ...transform, x: transform.x + changeX, y: transform.y + changeY });
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const isZoomed = transform.scale > 1;
      animateTransform(
        isZoomed ? IDENTITY_TRANSFORM : scaleTransform(transform, DOUBLE_TAP_FACTOR, getCenterOffset(x, y)),
      );
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap),
    scale,
    offset,
    scaleFromCenter: (factor) => animateTransform(scaleTransform(transform, factor, { x: 0, y: 0 })),
  };
}
