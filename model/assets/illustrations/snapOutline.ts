import type { Bitmap } from './bitmap';
import { clampValue, computeDistances, createMask } from './masks';

/** How far, in pixels, the bird's true edge may lie from its traced outline. */
export const SNAP_DISTANCE = 11;

const OUTLINE_WEIGHT = 0.42;
const COLOUR_WEIGHT = 0.2;
/** Colour difference between neighbours at which cutting between them costs about a third. */
const EDGE_CONTRAST = 26;
const MIN_CUT_COST = 0.12;
const ITERATION_COUNT = 45;
/** The primal-dual iteration converges for steps up to 1 / sqrt(8) on a 4-connected grid. */
const STEP_SIZE = 0.35;

/**
 * Separates the bird from the scenery that touches it. Returns the mask of the bird.
 *
 * `depths` is the signed distance to the traced outline. Pixels within SNAP_DISTANCE of it are labelled by a
 * minimum cut, which prefers to follow the outline, edges in the image, and the division between the bird's and
 * the scenery's colours. Cutting beside `paperMask` is free.
 */
export function snapOutline(bitmap: Bitmap, depths: Float32Array, paperMask: Uint8Array): Uint8Array {
  const { width, height } = bitmap;
  const sceneryDistances = computeDistances(
    createMask(bitmap, (index) => depths[index] <= -SNAP_DISTANCE && !paperMask[index]),
    bitmap,
  );
  const labels = new Float32Array(depths.length);
  const undecidedMask = new Uint8Array(depths.length);
  const undecidedIndices: number[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      if (paperMask[index] || depths[index] <= -SNAP_DISTANCE) continue;
      if (depths[index] >= SNAP_DISTANCE || sceneryDistances[index] > 2 * SNAP_DISTANCE) {
        labels[index] = 1;
      } else {
        labels[index] = depths[index] > 0 ? 1 : 0;
        undecidedMask[index] = 1;
        undecidedIndices.push(index);
      }
    }
  }

  const edges: Edge[] = [];
  for (const start of undecidedIndices) {
    for (const end of [start - width, start - 1, start + 1, start + width]) {
      if (paperMask[end] || (undecidedMask[end] && end < start)) continue;
      edges.push({ start, end, cutCost: computeCutCost(bitmap, start, end), flow: 0 });
    }
  }
  const colourAffinities = computeColourAffinities(bitmap, depths, paperMask);
  const affinities = new Float32Array(depths.length);
  for (const index of undecidedIndices) {
    affinities[index] =
      (OUTLINE_WEIGHT * depths[index]) / SNAP_DISTANCE +
      COLOUR_WEIGHT * colourAffinities[getColourBin(bitmap, index)];
  }
  solveMinimumCut(labels, undecidedIndices, affinities, edges);
  return createMask(bitmap, (index) => labels[index] > 0.5);
}

interface Edge {
  readonly start: number;
  readonly end: number;
  readonly cutCost: number;
  flow: number;
}

/** Minimises weighted total variation with the Chambolle-Pock iteration. Updates `labels` in place. */
function solveMinimumCut(
  labels: Float32Array,
  undecidedIndices: readonly number[],
  affinities: Float32Array,
  edges: readonly Edge[],
): void {
  const gradients = affinities.slice();
  const extrapolatedLabels = labels.slice();
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (const edge of edges) {
      const difference = extrapolatedLabels[edge.end] - extrapolatedLabels[edge.start];
      const flow = clampValue(edge.flow + STEP_SIZE * difference, -edge.cutCost, edge.cutCost);
      gradients[edge.start] += flow - edge.flow;
      gradients[edge.end] -= flow - edge.flow;
      edge.flow = flow;
    }
    for (const index of undecidedIndices) {
      const label = clampValue(labels[index] + STEP_SIZE * gradients[index], 0, 1);
      extrapolatedLabels[index] = 2 * label - labels[index];
      labels[index] = label;
    }
  }
}

const COLOUR_BIN_COUNT = 16 ** 3;
/** Additive smoothing, which keeps the affinity of a rare colour near 0. */
const COLOUR_PSEUDOCOUNT = 4;

function getColourBin({ pixels }: Bitmap, index: number): number {
  return ((pixels[index * 4] >> 4) << 8) | ((pixels[index * 4 + 1] >> 4) << 4) | (pixels[index * 4 + 2] >> 4);
}

/** Returns, for each colour bin, a value from -1 (seen only in the scenery) to 1 (seen only in the bird). */
function computeColourAffinities(bitmap: Bitmap, depths: Float32Array, paperMask: Uint8Array): Float32Array {
  const birdCounts = new Float32Array(COLOUR_BIN_COUNT);
  const sceneryCounts = new Float32Array(COLOUR_BIN_COUNT);
  for (let index = 0; index < depths.length; index++) {
    if (paperMask[index] || Math.abs(depths[index]) > 3 * SNAP_DISTANCE) continue;
    if (depths[index] > 1) birdCounts[getColourBin(bitmap, index)] += 1;
    if (depths[index] < -SNAP_DISTANCE / 2) sceneryCounts[getColourBin(bitmap, index)] += 1;
  }
  return birdCounts.map(
    (birdCount, bin) =>
      (birdCount - sceneryCounts[bin]) / (birdCount + sceneryCounts[bin] + COLOUR_PSEUDOCOUNT),
  );
}

function computeCutCost({ pixels }: Bitmap, firstIndex: number, secondIndex: number): number {
  let squaredDifference = 0;
  for (let channel = 0; channel < 3; channel++) {
    squaredDifference += (pixels[firstIndex * 4 + channel] - pixels[secondIndex * 4 + channel]) ** 2 / 3;
  }
  return MIN_CUT_COST + Math.exp(-squaredDifference / EDGE_CONTRAST ** 2);
}
