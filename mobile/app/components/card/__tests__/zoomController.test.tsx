import { render } from '@testing-library/react-native';
import { Animated, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { createZoomController } from 'app/components/card/zoomController';

function renderController(isMotionReduced = false) {
  const controller = createZoomController({
    image: { width: 1000, height: 1000 },
    viewport: { width: 400, height: 400 },
    isMotionReduced,
  });
  render(
    <GestureDetector gesture={controller.gesture}>
      <View />
    </GestureDetector>,
  );
  const [pinch, pan, doubleTap] = controller.gesture.toGestureArray();
  return { ...controller, pinch, pan, doubleTap };
}

beforeEach(() => {
  jest
    .spyOn(Animated, 'timing')
    .mockClear()
    .mockReturnValue({ start: jest.fn(), stop: jest.fn(), reset: jest.fn() });
});

test('a pinch scales the image', () => {
  const { pinch, scale } = renderController();
  const setScale = jest.spyOn(scale, 'setValue');
  fireGestureHandler(pinch, [{ scale: 1 }, { scale: 1.5 }, { scale: 3 }]);
  expect(setScale).toHaveBeenLastCalledWith(3);
});

test('a pan moves a zoomed image', () => {
  const { pan, offset, scaleFromCenter } = renderController();
  const setOffset = jest.spyOn(offset, 'setValue');
  scaleFromCenter(2);
  fireGestureHandler(pan, [{ translationX: 0 }, { translationX: 20 }, { translationX: 50 }]);
  expect(setOffset).toHaveBeenLastCalledWith(expect.objectContaining({ x: 50 }));
});

test('a double tap resets a zoomed image', () => {
  const { doubleTap, scale, scaleFromCenter } = renderController();
  scaleFromCenter(2);
  fireGestureHandler(doubleTap);
  expect(Animated.timing).toHaveBeenCalledWith(scale, expect.objectContaining({ toValue: 1 }));
});

test('reduced motion zooms without an animation', () => {
  const { scale, scaleFromCenter } = renderController(true);
  scaleFromCenter(2);
  expect(Animated.timing).toHaveBeenCalledWith(scale, expect.objectContaining({ toValue: 2, duration: 0 }));
});
