import { createRandom, type Random } from 'app/components/drawing/random';
import { formatPolygon } from 'app/components/drawing/svgPath';
import type { LabelLayout } from 'app/components/species/labelLayout';

const CLOUD_SAMPLE_COUNT = 16;
const FLECK_COUNT = 14;

interface LabelOrnament {
  readonly bandPath: string;
  readonly washPath: string;
  readonly fleckPath: string;
}

/** Outlines the area between the edge at `edgeY` and a wavy line `depthEm` below it (above, if negative). */
function outlineCloud(
  { width, fontSize }: LabelLayout,
  edgeY: number,
  depthEm: number,
  random: Random,
): string {
  const phase = random.drawBetween(0, 2 * Math.PI);
  const wave = Array.from({ length: CLOUD_SAMPLE_COUNT + 1 }, (_, index) => {
    const x = (width * index) / CLOUD_SAMPLE_COUNT;
    const angle = phase + (2.3 * x) / fontSize;
    return { x, y: edgeY + (depthEm + 0.1 * Math.sin(angle) + 0.03 * Math.sin(2.1 * angle)) * fontSize };
  });
  return formatPolygon([{ x: 0, y: edgeY }, ...wave, { x: width, y: edgeY }]);
}

function outlineFleck({ width, height, fontSize }: LabelLayout, random: Random): string {
  const x = width * (0.5 + random.drawSign() * random.drawBetween(0.24, 0.46));
  const y = random.drawBetween(fontSize, height - 0.2 * fontSize);
  const radius = fontSize * random.drawBetween(0.025, 0.085);
  const startAngle = random.drawBetween(0, Math.PI);
  return formatPolygon(
    [0, 1.4, 3.2, 4.5].map((angle) => ({
      x: x + radius * Math.cos(startAngle + angle),
      y: y + radius * Math.sin(startAngle + angle),
    })),
  );
}

export function createLabelOrnament(layout: LabelLayout, seed: number): LabelOrnament {
  const random = createRandom(seed);
  return {
    bandPath: outlineCloud(layout, 0, 0.56, random),
    washPath: outlineCloud(layout, 0, 0.85, random) + outlineCloud(layout, layout.height, -0.3, random),
    fleckPath: Array.from({ length: FLECK_COUNT }, () => outlineFleck(layout, random)).join(''),
  };
}
