import { clampValue, type Point, type Rect, type Span } from 'app/components/drawing/plane';
import {
  findLimbPoint,
  getLowerEdge,
  type Limb,
  type LimbPoint,
  roundCorners,
  sliceLimb,
  taperLimb,
} from 'app/components/garden/geometry/limb';
import type { Perch } from 'app/components/garden/geometry/skeleton';
import { getMinLabelHeight, type LabelLayout, layoutLabel } from 'app/components/species/labelLayout';
import { breakName, measureLongestLine } from 'app/components/species/nameLines';

export const MIN_FONT_SIZE = 11;
export const CAPTION_LINE_HEIGHT_EM = 1.16;

/** Clear space around each bird, label and name. */
const GAP = 2;

/** Fractions of `figureSize`. */
const MAX_BIRD_WIDTH = 1.25;
const MAX_BIRD_HEIGHT = 1.2;
const MAX_DEPTH_BELOW_FEET = 0.3;
const LONG_TAILED_BIRD_HEIGHT = 0.9;
const MAX_LABEL_HEIGHT = 1.5;
const MAX_LABEL_FONT_SIZE = 0.17;
export const CAPTION_DEPTH = 0.42;

/** Lengths at a `unit` of 1. */
const MAX_LABEL_WIDTH = 50;
const THREAD_LENGTH = 6;

/** A row is made taller when it would shrink a bird below this fraction of its preferred size. */
const MIN_BIRD_SCALE = 0.62;

export interface Figure {
  readonly slot: number;
  readonly name: string;
  /** Null for a text-only species. `anchor` is the position of the feet, as fractions of the picture. */
  readonly picture: {
    readonly pixelWidth: number;
    readonly aspectRatio: number;
    readonly anchor: Point;
  } | null;
}

interface BasePlacement {
  readonly slot: number;
  readonly frame: Rect;
  /** How much taller the row must be for the figure to reach its minimum size. Zero or less when it fits. */
  readonly missingHeight: number;
}

export interface CaptionLayout extends Rect {
  readonly lines: readonly string[];
  readonly fontSize: number;
  /** Whether the trunk bends into the caption, and must stay upright further down. */
  readonly touchesTrunk: boolean;
}

interface BirdPlacement extends BasePlacement {
  readonly kind: 'bird';
  readonly caption: CaptionLayout;
}

interface LabelPlacement extends BasePlacement {
  readonly kind: 'label';
  readonly label: LabelLayout;
  /** The twig that the label hangs from. Empty when it hangs from the bough itself. */
  readonly twigs: readonly Limb[];
  /** Where the label's thread is tied. */
  readonly knot: LimbPoint;
}

export type Placement = BirdPlacement | LabelPlacement;

interface PlacementContext {
  readonly perch: Perch;
  readonly trunk: Limb;
  readonly figureSize: number;
  readonly fontSize: number;
  readonly unit: number;
  readonly pixelsPerUnit: number;
  /** Returns the lowest y that the rows above occupy within `span`. */
  readonly getMinY: (span: Span) => number;
  /** The y down to which the space under the bough is vacant. Null when another row follows. */
  readonly maxY: number | null;
}

export function getOccupiedRects(placement: Placement): Rect[] {
  return placement.kind === 'bird' ? [placement.frame, placement.caption] : [placement.frame];
}

/** Returns the part of the perch that the trunk leaves free from `top` to `bottom`. */
function getSpanBesideTrunk({ perch, trunk }: PlacementContext, top: number, bottom: number): Span {
  const edges = sliceLimb(trunk, 'y', top, bottom).map(({ x, radius }) => x + perch.direction * 1.2 * radius);
  return perch.direction === 1
    ? { left: Math.max(perch.left, ...edges) + GAP, right: perch.right - GAP }
    : { left: perch.left + GAP, right: Math.min(perch.right, ...edges) - GAP };
}

/** Positions a figure of `width` on its perch, as far from a leaning trunk as the perch allows. */
function positionSpan(width: number, context: PlacementContext): Span {
  const { perch, figureSize } = context;
  const { y } = findLimbPoint(perch.bough, 'x', (perch.left + perch.right) / 2);
  const vacant = getSpanBesideTrunk(context, y - 0.8 * figureSize, y);
  const left = clampValue(
    (vacant.left + vacant.right - width) / 2,
    perch.left + GAP / 2,
    perch.right - GAP / 2 - width,
  );
  return { left, right: left + width };
}

function placeCaption(name: string, frame: Rect, context: PlacementContext): CaptionLayout {
  const { perch, trunk, fontSize } = context;
  // A sloping limb reaches a caption from beside it, by up to its radius.
  const boughRadius = perch.bough[1].radius;
  const trunkRadius = findLimbPoint(trunk, 'y', perch.uprightBottom).radius;
  const getTop = ({ left, right }: Span): number =>
    Math.max(
      getLowerEdge(perch.bough, { left: left - boughRadius, right: right + boughRadius }) + GAP / 2,
      frame.y + frame.height,
    );
  const lineHeight = fontSize * CAPTION_LINE_HEIGHT_EM;

  // Each added line reaches further down the trunk, which can narrow the span again.
  for (let lineCount = 1; ; lineCount += 1) {
    const top = frame.y + frame.height;
    const bottom = getTop(perch) + lineCount * lineHeight + trunkRadius;
    const uprightSpan = getSpanBesideTrunk(
      context,
      Math.min(top, perch.uprightBottom),
      Math.min(bottom, perch.uprightBottom),
    );
    const lines = breakName(name, (uprightSpan.right - uprightSpan.left) / fontSize);
    if (lines.length > lineCount) continue;

    const span = getSpanBesideTrunk(context, top, bottom);
    const width = measureLongestLine(lines) * fontSize;
    const touchesTrunk = bottom > perch.uprightBottom && width > span.right - span.left;
    const { left, right } = touchesTrunk ? uprightSpan : span;
    const x = clampValue(frame.x + (frame.width - width) / 2, left, right - width);
    const y = getTop({ left: x, right: x + width });
    return { x, y, width, height: lines.length * lineHeight, lines, fontSize, touchesTrunk };
  }
}

function placeBird(
  { slot, name }: Figure,
  { pixelWidth, aspectRatio, anchor }: NonNullable<Figure['picture']>,
  context: PlacementContext,
): BirdPlacement {
  const { perch, figureSize, pixelsPerUnit, getMinY } = context;
  const maxHeight =
    figureSize * clampValue(MAX_DEPTH_BELOW_FEET / (1 - anchor.y), LONG_TAILED_BIRD_HEIGHT, MAX_BIRD_HEIGHT);
  const preferredWidth = Math.min(
    perch.right - perch.left - GAP,
    figureSize * Math.sqrt(aspectRatio),
    figureSize * MAX_BIRD_WIDTH,
    pixelWidth / pixelsPerUnit,
    maxHeight * aspectRatio,
  );
  const span = positionSpan(preferredWidth, context);
  const support = findLimbPoint(perch.bough, 'x', span.left + anchor.x * preferredWidth);
  const feet = { x: support.x, y: support.y - support.radius / 3 };

  // Scaling about the feet keeps the bird on the bough and within its preferred frame.
  const availableHeight = feet.y - getMinY(span) - GAP;
  const preferredHeightAboveFeet = (anchor.y * preferredWidth) / aspectRatio;
  const width = preferredWidth * clampValue(availableHeight / preferredHeightAboveFeet, MIN_BIRD_SCALE, 1);
  const height = width / aspectRatio;
  const frame = { x: feet.x - anchor.x * width, y: feet.y - anchor.y * height, width, height };

  return {
    kind: 'bird',
    slot,
    frame,
    caption: placeCaption(name, frame, context),
    missingHeight: MIN_BIRD_SCALE * preferredHeightAboveFeet - availableHeight,
  };
}

/** Returns a shoot that forks from the bough beside the label and arches over it through `knot`. */
function createLabelTwig(knot: Point, labelWidth: number, { perch, unit }: PlacementContext): Limb {
  const getX = (offset: number): number => knot.x + perch.direction * offset;
  const clearance = labelWidth / 2 + 7 * unit;
  const root = findLimbPoint(perch.bough, 'x', getX(-clearance - 17 * unit));
  const rise = root.y - knot.y;
  const tipRise = perch.slot % 2 === 0 ? 3 : -5;
  const points = [
    root,
    { x: getX(-clearance - 5 * unit), y: root.y - 0.34 * rise },
    { x: getX(-clearance), y: knot.y + Math.min(0.24 * rise, 13 * unit) },
    { x: getX(-4 * unit), y: knot.y },
    { x: getX(11 * unit), y: knot.y },
    { x: getX((MAX_LABEL_WIDTH / 2 + 3) * unit), y: knot.y - tipRise * unit },
  ];
  return roundCorners(taperLimb(points, Math.min(root.radius, 1.8 * unit), 0.4 * unit));
}

function placeLabel({ slot, name }: Figure, context: PlacementContext): LabelPlacement {
  const { perch, figureSize, unit, maxY, getMinY } = context;
  const maxWidth = Math.min(perch.right - perch.left - GAP, MAX_LABEL_WIDTH * unit);
  const span = positionSpan(maxWidth, context);
  const support = findLimbPoint(perch.bough, 'x', (span.left + span.right) / 2);
  const threadLength = THREAD_LENGTH * unit;
  const minHeight = getMinLabelHeight(name, MIN_FONT_SIZE);

  const fitLabel = (availableHeight: number): LabelLayout =>
    layoutLabel(name, {
      maxWidth,
      maxHeight: Math.max(minHeight, Math.min(availableHeight, MAX_LABEL_HEIGHT * figureSize)),
      maxFontSize: Math.max(MIN_FONT_SIZE, MAX_LABEL_FONT_SIZE * figureSize),
      minFontSize: MIN_FONT_SIZE,
    });
  const positionLabel = (
    label: LabelLayout,
    y: number,
  ): Omit<LabelPlacement, 'knot' | 'twigs' | 'missingHeight'> => {
    const { width, height } = label;
    return { kind: 'label', slot, label, frame: { x: support.x - width / 2, y, width, height } };
  };

  const topUnderBough = getLowerEdge(perch.bough, span) + threadLength;
  if (maxY !== null && maxY - topUnderBough >= Math.max(minHeight, 0.8 * figureSize)) {
    return {
      ...positionLabel(fitLabel(maxY - topUnderBough), topUnderBough),
      knot: support,
      twigs: [],
      missingHeight: 0,
    };
  }

  const twigSpan = { left: span.left - 10 * unit, right: span.right + 10 * unit };
  const minTop = getMinY(twigSpan) + GAP + 3 * unit + threadLength;
  // A label has no caption, so a long one hangs past its bough, into the space where the caption would be.
  const maxHeight = support.y + CAPTION_DEPTH * figureSize - minTop;
  const label = fitLabel(maxHeight);

  // A label that ended on the bough would seem to stand on it, so it clears the bough or overlaps it.
  const topAboveBough = support.y - 9 * unit - label.height;
  const top =
    topAboveBough >= minTop ? topAboveBough : Math.max(minTop, support.y + 12 * unit - label.height);
  const knot = { x: support.x, y: top - threadLength, radius: unit };
  const twigs = [createLabelTwig(knot, label.width, context)];
  return { ...positionLabel(label, top), knot, twigs, missingHeight: minHeight - maxHeight };
}

export function placeFigure(figure: Figure, context: PlacementContext): Placement {
  return figure.picture ? placeBird(figure, figure.picture, context) : placeLabel(figure, context);
}
