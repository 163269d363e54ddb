import type { Point, Size } from 'app/components/drawing/plane';
import { createRandom, type Random } from 'app/components/drawing/random';
import { formatEllipse, formatPolygon } from 'app/components/drawing/svgPath';
import { RANDOM_STREAMS } from 'app/components/garden/geometry/randomStreams';
import type { Layer } from 'app/components/garden/painting/layer';

const GOLD_COLOR = '#d6b25c';
const MOON_COLOR = '#fffbee';
const HILL_COLOR = '#6f8f8a';
const RIDGE_SAMPLE_COUNT = 80;
const FLECKS_PER_CLOUD = 110;

export interface Moon extends Point {
  readonly radius: number;
}

/** Outlines a range of hills that is highest at `peakX` and sinks into the mist on both sides. */
function outlineHills(
  { width }: Size,
  peakX: number,
  baseY: number,
  peakHeight: number,
  random: Random,
): string {
  const phases = [0, 1, 2].map(() => random.drawBetween(0, 2 * Math.PI));
  const ridge = Array.from({ length: RIDGE_SAMPLE_COUNT + 1 }, (_, index) => {
    const x = (width * index) / RIDGE_SAMPLE_COUNT;
    const angle = x / peakHeight;
    const envelope = Math.exp(-(((x - peakX) / (0.62 * width)) ** 2));
    const relief =
      0.76 +
      0.2 * Math.abs(Math.sin(phases[0] + 3.6 * angle)) +
      0.07 * Math.sin(phases[1] + 11 * angle) +
      0.018 * Math.sin(phases[2] + 31 * angle);
    return { x, y: baseY - peakHeight * envelope * relief };
  });
  return formatPolygon([{ x: 0, y: baseY }, ...ridge, { x: width, y: baseY }]);
}

/** Outlines drifts of sprinkled gold leaf that enter from alternate sides, as on a folding screen. */
function outlineGoldClouds({ width, height }: Size, seed: number, random: Random): string {
  const extent = Math.min(width, height);
  return [0.13, 0.46, 0.74]
    .flatMap((heightFraction, cloudIndex) =>
      Array.from({ length: FLECKS_PER_CLOUD }, () => {
        const reach = Math.abs(random.drawBetween(-0.3, 0.3) + random.drawBetween(-0.3, 0.3));
        const spread = (random.drawBetween(-1, 1) + random.drawBetween(-1, 1)) * (0.07 - 0.09 * reach);
        const x = Math.round(width * ((cloudIndex + seed) % 2 === 0 ? reach : 1 - reach));
        const y = Math.round(height * heightFraction + extent * spread);
        const side = (0.7 + 2.6 * random.drawBetween(0, 1) ** 7).toFixed(1);
        return `M${x} ${y}l${side} .4l-.4 ${side}l-${side} -.4Z`;
      }),
    )
    .join('');
}

/** Paints the silk ground, the moon, distant hills and gold clouds. Odd seeds mirror the composition. */
export function paintBackdrop(size: Size, moon: Moon, seed: number): Layer[] {
  const { width, height } = size;
  const random = createRandom(seed, RANDOM_STREAMS.backdrop);
  const extent = Math.min(width, height);
  const getX = (fraction: number): number => width * (seed % 2 === 0 ? fraction : 1 - fraction);
  const hillStyle = { fill: HILL_COLOR, fades: true };

  return [
    { name: 'silk', path: `M0 0H${width}V${height}H0Z`, fill: GOLD_COLOR, opacity: 0.15 },
    { name: 'moon', path: formatEllipse(moon, moon.radius), fill: MOON_COLOR, opacity: 0.75 },
    {
      name: 'farHills',
      path: outlineHills(size, getX(0.95), height - 0.06 * extent, 0.3 * extent, random),
      opacity: 0.24,
      ...hillStyle,
    },
    {
      name: 'nearHills',
      path: outlineHills(size, getX(0.45), height + 0.02 * extent, 0.2 * extent, random),
      opacity: 0.34,
      ...hillStyle,
    },
    { name: 'goldClouds', path: outlineGoldClouds(size, seed, random), fill: GOLD_COLOR, opacity: 0.65 },
  ];
}
