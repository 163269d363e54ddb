import { getAngle, movePoint } from 'app/components/drawing/plane';
import { createRandom, type Random } from 'app/components/drawing/random';
import { formatEllipse, formatPoint } from 'app/components/drawing/svgPath';
import { type Limb, type LimbPoint, subdivideLimb } from 'app/components/garden/geometry/limb';
import { RANDOM_STREAMS } from 'app/components/garden/geometry/randomStreams';
import type { Layer } from 'app/components/garden/painting/layer';

const INK_COLOR = '#3b2f27';
const TWIG_COLOR = '#54443a';
const WASH_COLOR = '#a3917a';
const HIGHLIGHT_COLOR = '#e2d5ba';
const LICHEN_COLOR = '#9dbfa4';

/** At a `unit` of 1. */
const SECTION_SPACING = 8;

interface Section extends LimbPoint {
  /** Angle of the line across the limb. */
  readonly normal: number;
}

type BarkPart = 'ink' | 'wash' | 'shade' | 'grain' | 'highlight' | 'lichen';

function getSections(limb: Limb): Section[] {
  return limb.map((point, index) => {
    const normal = getAngle(limb[index - 1] ?? point, limb[index + 1] ?? point) + Math.PI / 2;
    return { x: point.x, y: point.y, radius: point.radius, normal };
  });
}

/** Returns the formatted points at a signed distance from the centre line. */
function traceEdge(
  sections: readonly Section[],
  getOffset: (section: Section, index: number) => number,
): string[] {
  return sections.map((section, index) =>
    formatPoint(movePoint(section, section.normal, getOffset(section, index))),
  );
}

/** All ribbons wind the same way, so that overlapping ones merge under the non-zero fill rule. */
function outlineRibbon(minEdge: readonly string[], maxEdge: readonly string[]): string {
  return `M${minEdge.join('L')}L${maxEdge.slice().reverse().join('L')}Z`;
}

/** Returns a smooth, irregular function of an index, with values from -1 to 1. */
function createNoise(random: Random): (index: number) => number {
  const slowPhase = random.drawBetween(0, 2 * Math.PI);
  const fastPhase = random.drawBetween(0, 2 * Math.PI);
  return (index) => 0.6 * Math.sin(slowPhase + 0.43 * index) + 0.4 * Math.sin(fastPhase + 1.27 * index);
}

/** Outlines tapering brush strokes along the grain. */
function outlineStrokes(sections: readonly Section[], density: number, unit: number, random: Random): string {
  let path = '';
  sections.forEach((middle, index) => {
    if (middle.radius < 2 * unit || !random.drawChance((density * middle.radius) / unit)) return;
    // A long stroke would leave a thin limb at its joints.
    const reach = Math.ceil(random.drawBetween(0.1, middle.radius / (4 * unit)));
    if (index < reach || index + reach >= sections.length) return;

    const position = random.drawBetween(-0.65, 0.65);
    const drift = random.drawBetween(-0.12, 0.12);
    const [start, center, end] = [-1, 0, 1].map((step) => {
      const section = sections[index + step * reach];
      return movePoint(section, section.normal, (position + step * drift) * section.radius);
    });
    const control = { x: 2 * center.x - (start.x + end.x) / 2, y: 2 * center.y - (start.y + end.y) / 2 };
    const width = random.drawBetween(0.4, 1.1) * Math.sqrt(0.3 * middle.radius * unit);
    const formatControl = (side: number): string =>
      formatPoint(movePoint(control, middle.normal, side * width));
    const startText = formatPoint(start);
    path += `M${startText}Q${formatControl(-1)} ${formatPoint(end)}Q${formatControl(1)} ${startText}Z`;
  });
  return path;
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

/** Traces the outline, the limit of the wash and the limit of the shade along one side of a limb. */
function traceSide(
  sections: readonly Section[],
  side: 1 | -1,
  unit: number,
  random: Random,
): Record<'outer' | 'inner' | 'shade', string[]> {
  const [getRoughness, getPressure, getShadeDepth] = [0, 1, 2].map(() => createNoise(random));
  const radii = sections.map(({ radius }, index) => radius * (1 + 0.1 * getRoughness(index)));
  return {
    outer: traceEdge(sections, (_, index) => side * radii[index]),
    // The wash stops short of the outline by a varying width, which leaves a brush-like contour of ink.
    inner: traceEdge(
      sections,
      (_, index) => side * Math.max(0, radii[index] - (0.8 + 0.55 * getPressure(index)) * unit),
    ),
    shade: traceEdge(sections, ({ normal, radius }, index) => {
      // Light falls from the upper left.
      const darkness = side * Math.cos(normal - Math.PI / 4);
      return side * radius * Math.min(0.88, 0.5 - 0.45 * darkness + 0.28 * getShadeDepth(index));
    }),
  };
}

function paintLimb(limb: Limb, unit: number, random: Random): Record<BarkPart, string> {
  const sections = getSections(subdivideLimb(limb, SECTION_SPACING * unit));
  const min = traceSide(sections, -1, unit, random);
  const max = traceSide(sections, 1, unit, random);
  return {
    ink: outlineRibbon(min.outer, max.outer),
    wash: outlineRibbon(min.inner, max.inner),
    shade: outlineRibbon(min.outer, min.shade) + outlineRibbon(max.shade, max.outer),
    grain: outlineStrokes(sections, 0.1, unit, random),
    highlight: outlineStrokes(sections, 0.08, unit, random),
    lichen: outlineLichen(sections, unit, random),
  };
}

function outlineTwig(twig: Limb): string {
  const sections = getSections(twig);
  const [minEdge, maxEdge] = [-1, 1].map((side) => traceEdge(sections, ({ radius }) => side * radius));
  return outlineRibbon(minEdge, maxEdge);
}

/** Paints `limbs` with contour, wash and texture, and `twigs` as single strokes of ink. */
export function paintBark(
  limbs: readonly Limb[],
  twigs: readonly Limb[],
  seed: number,
  unit: number,
): Layer[] {
  const parts = limbs.map((limb, index) =>
    paintLimb(limb, unit, createRandom(seed, RANDOM_STREAMS.bark, index)),
  );
  const joinParts = (key: BarkPart): string => parts.map((part) => part[key]).join('');

  return [
    { name: 'twigs', path: twigs.map(outlineTwig).join(''), fill: TWIG_COLOR },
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
