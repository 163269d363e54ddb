import { createTone, scaleSignal } from 'app/recognition/__tests__/signals';
import { downmixChannels } from 'app/recognition/signal/downmix';

const TONE = createTone(1000, 0.01).subarray(1);

test('takes the mean of the channels', () => {
  expect(downmixChannels([Float32Array.of(1, 0.5), Float32Array.of(0.5, 0)])).toEqual(
    Float32Array.of(0.75, 0.25),
  );
});

test('does not take one live channel among many silent ones for cancellation', () => {
  const silentChannels = Array.from({ length: 7 }, () => new Float32Array(TONE.length));
  expect(downmixChannels([...silentChannels, TONE])).toEqual(scaleSignal(TONE, 1 / 8));
});

test('takes one channel where left = −right', () => {
  expect(downmixChannels([TONE, scaleSignal(TONE, -1)])).toBe(TONE);
});

test('takes the stronger channel where they almost cancel', () => {
  expect(downmixChannels([scaleSignal(TONE, -0.9), TONE])).toBe(TONE);
});
