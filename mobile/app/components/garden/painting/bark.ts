import { clampValue, getAngle, movePoint, type Point } from 'app/components/drawing/plane';
import { createRandom, type Random } from 'app/components/drawing/random';
import { formatEllipse, formatPolygon } from 'app/components/drawing/svgPath';
import { type Limb, type LimbPoint, subdivideLimb } from 'app/components/garden/geometry/limb';
import type { Layer } from 'app/components/garden/painting/layer';

const INK_COLOR = '#3b2f27';
const WASH_COLOR = '#93806a';
const HIGHLIGHT_COLOR = '#e2d5ba';
const LICHEN_COLOR = '#9dbfa4';

interface Section extends LimbPoint {
  /** Angle of the line across the limb. */
  readonly normal: number;
}

/** Returns a signed distance from the centre line of a limb. */
type GetOffset = (section: Section, index: number) => number;

function getSections(limb: Limb): Section[] {
  return limb.map((point, index) => ({
    ...point,
    normal: getAngle(limb[index - 1] ?? point, limb[index + 1] ?? point) + Math.PI / 2,
  }));
}

/** All ribbons wind the same way, so that overlapping ones merge under the non-zero fill rule. */
function outlineRibbon(
  sections: readonly Section[],
  getMinOffset: GetOffset,
  getMaxOffset: GetOffset,
): string {
  const traceEdge = (getOffset: GetOffset): Point[] =>
    sections.map((section, index) => movePoint(section, section.normal, getOffset(section, index)));
  return formatPolygon([...traceEdge(getMinOffset), ...traceEdge(getMaxOffset).reverse()]);
}

/** Returns a smooth, irregular function of an index, with values from -1 to 1. */
function createNoise(random: Random): (index: number) => number {
  const slowPhase = random.drawBetween(0, 2 * Math.PI);
  const fastPhase = random.drawBetween(0, 2 * Math.PI);
  return (index) => 0.6 * Math.sin(slowPhase + 0.43 * index) + 0.4 * Math.sin(fastPhase + 1.27 * index);
}

/** Outlines tapering brush strokes along the grain. */
function outlineStrokes(sections: readonly Section[], density: number, unit: number, random: Random): string {
  return sections
    .map((start, startIndex) => {
      const strokeSections = sections.slice(startIndex, startIndex + Math.round(random.drawBetween(4, 10)));
      if (start.radius < 2 * unit || strokeSections.length < 4) return '';
      if (!random.drawChance((density * start.radius) / unit)) return '';

      const position = random.drawBetween(-0.7, 0.7);
      const drift = random.drawBetween(-0.06, 0.06);
      const halfWidth = random.drawBetween(0.2, 0.55) * Math.sqrt(0.3 * start.radius * unit);
      const getEdge =
        (side: number): GetOffset =>
        ({ radius }, index) =>
          clampValue(position + drift * index, -0.75, 0.75) * radius +
          side * halfWidth * Math.sin((Math.PI * index) / (strokeSections.length - 1));
      return outlineRibbon(strokeSections, getEdge(-1), getEdge(1));
    })
    .join('');
}

/** Outlines the clusters of dots with which painters of the Kano school mark lichen. */
function outlineLichen(sections: readonly Section[], unit: number, random: Random): string {
  return sections
    .filter(({ radius }) => radius > 2.2 * unit && random.drawChance(0.05 + (0.012 * radius) / unit))
    .flatMap((section) => {
      const edge = movePoint(section, section.normal, random.drawSign() * 0.85 * section.radius);
      return [1.5, 1.05, 0.8].slice(0, Math.ceil(random.drawBetween(0.5, 3))).map((radius, index) => {
        const center = movePoint(
          edge,
          section.normal + Math.PI / 2 + random.drawBetween(-0.5, 0.5),
          3.1 * index * unit,
        );
        return formatEllipse(center, radius * unit, 0.82 * radius * unit);
      });
    })
    .join('');
}

function paintLimb(
  limb: Limb,
  unit: number,
  random: Random,
): Record<'ink' | 'wash' | 'shade' | 'grain' | 'highlight' | 'lichen', string> {
  const sections = getSections(subdivideLimb(limb, 6 * unit));
  const createEdges = (side: number): { outer: GetOffset; inner: GetOffset; shade: GetOffset } => {
    const [getRoughness, getPressure, getShadeDepth] = [0, 1, 2].map(() => createNoise(random));
    const getRadius: GetOffset = ({ radius }, index) => radius * (1 + 0.09 * getRoughness(index));
    return {
      outer: (section, index) => side * getRadius(section, index),
      // The wash stops short of the edge by a varying width, which leaves a brush-like contour of ink.
      inner: (section, index) =>
        side * Math.max(0, getRadius(section, index) - (0.8 + 0.55 * getPressure(index)) * unit),
      shade: (section, index) => {
        // Light falls from the upper left.
        const exposure = side * Math.cos(section.normal - Math.PI / 4);
        return side * section.radius * Math.min(0.9, 0.5 - 0.45 * exposure + 0.28 * getShadeDepth(index));
      },
    };
  };
  const [min, max] = [createEdges(-1), createEdges(1)];

  return {
    ink: outlineRibbon(sections, min.outer, max.outer),
    wash: outlineRibbon(sections, min.inner, max.inner),
    shade: outlineRibbon(sections, min.outer, min.shade) + outlineRibbon(sections, max.shade, max.outer),
    grain: outlineStrokes(sections, 0.08, unit, random),
    highlight: outlineStrokes(sections, 0.06, unit, random),
    lichen: outlineLichen(sections, unit, random),
  };
}

/** Paints `limbs` with contour, wash and texture, and `twigs` as single strokes of ink. */
export function paintBark(
  limbs: readonly Limb[],
  twigs: readonly Limb[],
  seed: number,
  unit: number,
): Layer[] {
  const parts = limbs.map((limb, index) => paintLimb(limb, unit, createRandom(seed, 20, index)));
  const joinParts = (key: keyof (typeof parts)[number]): string => parts.map((part) => part[key]).join('');
  const twigPath = twigs
    .map((twig) =>
      outlineRibbon(
        getSections(twig),
        ({ radius }) => -radius,
        ({ radius }) => radius,
      ),
    )
    .join('');

  return [
    { name: 'twigs', path: twigPath, fill: '#54443a' },
    { name: 'barkInk', path: joinParts('ink'), fill: INK_COLOR },
    { name: 'barkWash', path: joinParts('wash'), fill: WASH_COLOR },
    { name: 'barkHighlight', path: joinParts('highlight'), fill: HIGHLIGHT_COLOR, opacity: 0.5 },
    { name: 'barkShade', path: joinParts('shade'), fill: INK_COLOR, opacity: 0.33 },
    { name: 'barkGrain', path: joinParts('grain'), fill: INK_COLOR, opacity: 0.6 },
    {
      name: 'lichen',
      path: joinParts('lichen'),
      fill: LICHEN_COLOR,
      stroke: INK_COLOR,
      strokeWidth: 0.55 * unit,
    },
  ];
}
