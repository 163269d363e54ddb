import {
  addSignals,
  createChirps,
  createNoise,
  createSignal,
  createTone,
  scaleSignal,
  wrapMono,
} from 'app/recognition/__tests__/signals';
import { collectWindows } from 'app/recognition/__tests__/support';
import { SAMPLE_RATE } from 'app/recognition/classifier';

const { PI, sin } = Math;

function collectWindowsInNoise(samples: Float32Array) {
  return collectWindows(wrapMono(addSignals(createNoise(3, 0.02), samples)));
}

test.each([0.3, 0.003, 0.00003])('stops white noise with an RMS of %d', (rms) => {
  expect(collectWindows(wrapMono(createNoise(6, rms)))).toEqual([]);
});

test('stops a steady tone', () => {
  expect(collectWindowsInNoise(createTone(3000, 3))).toEqual([]);
});

test.each([50, 60])('stops the buzz of %i Hz mains', (frequencyHz) => {
  const sawtooth = createSignal(3, SAMPLE_RATE, (timeSec) => (timeSec * frequencyHz) % 1);
  expect(collectWindowsInNoise(sawtooth)).toEqual([]);
});

test('stops noise from a microphone that starts with zeros', () => {
  expect(collectWindows(wrapMono(createNoise(4, 0.01).fill(0, 0, 0.3 * SAMPLE_RATE)))).toEqual([]);
});

test('stops a gust that raises every band of loud noise', () => {
  const gust = createNoise(3, 0.1).map((sample, index) => (index < 0.4 * SAMPLE_RATE ? 2 * sample : sample));
  expect(collectWindows(wrapMono(gust))).toEqual([]);
});

test('passes broadband drumming that is louder than the noise', () => {
  const drumming = createNoise(1, 0.2, 2).map((sample, index) => (index % 2400 < 480 ? sample : 0));
  expect(collectWindowsInNoise(drumming)).not.toEqual([]);
});

test('passes a call whose peak is below the peaks of the noise', () => {
  expect(collectWindowsInNoise(scaleSignal(createChirps(0.5), 0.06))).not.toEqual([]);
});

test('passes a 130 Hz boom', () => {
  const boom = createSignal(
    0.8,
    SAMPLE_RATE,
    (timeSec) => 0.04 * sin((PI * timeSec) / 0.8) * sin(2 * PI * 130 * timeSec),
  );
  expect(collectWindowsInNoise(boom)).not.toEqual([]);
});

test.each([
  { bird: 'grasshopper warbler', carrierHz: 5800, pulsesPerSec: 26 },
  { bird: "Savi's warbler", carrierHz: 4200, pulsesPerSec: 50 },
  { bird: 'nightjar', carrierHz: 1400, pulsesPerSec: 33 },
])('passes an unbroken trill like that of a $bird', ({ carrierHz, pulsesPerSec }) => {
  const trill = createSignal(
    3,
    SAMPLE_RATE,
    (timeSec) => 0.08 * sin(PI * pulsesPerSec * timeSec) ** 4 * sin(2 * PI * carrierHz * timeSec),
  );
  expect(collectWindowsInNoise(trill)).not.toEqual([]);
});

test('passes the windows that hold a short call, and marks those that hold it away from their edges', () => {
  const windows = collectWindows(wrapMono(addSignals(createNoise(9, 0.01), createChirps(0.5), 4)));
  expect(windows.map(({ startSec, hasCentralActivity }) => [startSec, hasCentralActivity])).toEqual([
    [1.5, false],
    [2, true],
    [2.5, true],
    [3, true],
    [3.5, true],
    [4, false],
  ]);
});

test.each([0, 4.5])(
  'does not take a call at %d s of 5 s for marginal, since no other window holds it',
  (callSec) => {
    const windows = collectWindows(wrapMono(addSignals(createNoise(5, 0.01), createChirps(0.5), callSec)));
    expect(windows.filter(({ hasCentralActivity }) => hasCentralActivity)).toHaveLength(1);
  },
);

test.each([
  [0.3, true],
  [0.01, false],
])('with calls over noise at an RMS of %d, isNoisy is %s', (rms, isNoisy) => {
  const [window] = collectWindows(wrapMono(addSignals(createNoise(3, rms), createChirps(3))));
  expect(window.isNoisy).toBe(isNoisy);
});
