import type { Point, Size } from 'app/components/drawing/plane';
import { createRandom, type Random } from 'app/components/drawing/random';
import { formatEllipse, formatPolygon, formatPolyline } from 'app/components/drawing/svgPath';
import type { Layer } from 'app/components/garden/painting/layer';

const GOLD_COLOR = '#d9b866';
const MOON_COLOR = '#fffbee';
const HILL_COLOR = '#6f8f8a';
const RIDGE_SAMPLE_COUNT = 60;

function outlineHills({ width }: Size, baseY: number, peakHeight: number, random: Random): string {
  const phases = [0, 1, 2].map(() => random.drawBetween(0, 2 * Math.PI));
  const ridge = Array.from({ length: RIDGE_SAMPLE_COUNT + 1 }, (_, index) => {
    const x = (width * index) / RIDGE_SAMPLE_COUNT;
    const angle = x / peakHeight;
    const elevation =
      0.72 +
      0.2 * Math.sin(phases[0] + 1.5 * angle) -
      0.2 * Math.abs(Math.sin(phases[1] + 2.3 * angle)) +
      0.025 * Math.sin(phases[2] + 15 * angle);
    return { x, y: baseY - peakHeight * elevation };
  });
  return formatPolygon([{ x: 0, y: baseY }, ...ridge, { x: width, y: baseY }]);
}

/** Traces the centre lines of stepped bands of mist that enter from alternate sides, as on a folding screen. */
function traceMist({ width, height }: Size, thickness: number, seed: number, random: Random): string {
  return [0.2, 0.5, 0.76]
    .flatMap((heightFraction, bandIndex) => {
      const y = height * (heightFraction + random.drawBetween(-0.04, 0.04));
      const reach = random.drawBetween(0.3, 0.46);
      const getX = (fraction: number): number =>
        width * ((bandIndex + seed) % 2 === 0 ? fraction : 1 - fraction);
      return [
        [0, 0.62 * reach],
        [0, reach],
        [0.7 * reach, 1.3 * reach],
      ].map((ends, stepIndex) =>
        formatPolyline(ends.map((end) => ({ x: getX(end), y: y + 0.9 * thickness * stepIndex }))),
      );
    })
    .join('');
}

export function paintBackdrop(size: Size, moon: Point & { readonly radius: number }, seed: number): Layer[] {
  const { width, height } = size;
  const random = createRandom(seed, 30);
  const extent = Math.min(width, height);
  const mistThickness = 0.04 * extent;

  return [
    { name: 'silk', path: `M0 0H${width}V${height}H0Z`, fill: GOLD_COLOR, opacity: 0.16 },
    { name: 'moon', path: formatEllipse(moon, moon.radius), fill: MOON_COLOR, opacity: 0.8 },
    {
      name: 'farHills',
      path: outlineHills(size, height - 0.05 * extent, 0.36 * extent, random),
      fill: HILL_COLOR,
      opacity: 0.26,
      fades: true,
    },
    {
      name: 'nearHills',
      path: outlineHills(size, height + 0.04 * extent, 0.27 * extent, random),
      fill: HILL_COLOR,
      opacity: 0.34,
      fades: true,
    },
    {
      name: 'mist',
      path: traceMist(size, mistThickness, seed, random),
      stroke: GOLD_COLOR,
      strokeWidth: mistThickness,
      opacity: 0.17,
    },
  ];
}
