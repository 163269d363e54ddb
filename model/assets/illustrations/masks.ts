// Operations on row-major single-channel images. A mask holds 0 or 1 for each pixel.
import type { Size } from './geometry';

// Math.min and Math.max handle NaN and -0, which makes them several times slower in a pixel loop.
function takeMin(first: number, second: number): number {
  return first < second ? first : second;
}

export function clampValue(value: number, min: number, max: number): number {
  return value < min ? min : takeMin(value, max);
}

/** Rises smoothly from 0 at `start` to 1 at `end`. `start` may be the greater. */
export function computeRamp(start: number, end: number, value: number): number {
  const fraction = clampValue((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function createMask({ width, height }: Size, includes: (index: number) => boolean): Uint8Array {
  const mask = new Uint8Array(width * height);
  for (let index = 0; index < mask.length; index++) mask[index] = includes(index) ? 1 : 0;
  return mask;
}

/** Returns each pixel's chamfer distance to the nearest pixel of `mask`. */
export function computeDistances(mask: Uint8Array, { width, height }: Size): Float32Array {
  const distances = new Float32Array(mask.length);
  for (let index = 0; index < mask.length; index++) distances[index] = mask[index] ? 0 : width + height;

  // Reversing the array rotates the image by 180 degrees, so one scan serves both directions.
  for (let pass = 0; pass < 2; pass++) {
    for (let y = 1; y < height; y++) {
      for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
        if (distances[index] === 0) continue;
        const straight = takeMin(distances[index - 1], distances[index - width]) + 1;
        const diagonal = takeMin(distances[index - width - 1], distances[index - width + 1]) + Math.SQRT2;
        distances[index] = takeMin(distances[index], takeMin(straight, diagonal));
      }
    }
    distances.reverse();
  }
  return distances;
}

/** Returns each pixel's distance to the boundary of `mask`: positive inside, negative outside. */
export function computeSignedDistances(mask: Uint8Array, size: Size): Float32Array {
  const outsideDistances = computeDistances(mask, size);
  const distances = computeDistances(
    createMask(size, (index) => !mask[index]),
    size,
  );
  for (let index = 0; index < mask.length; index++) {
    distances[index] = mask[index] ? distances[index] - 0.5 : 0.5 - outsideDistances[index];
  }
  return distances;
}

/** Returns the mask of the 4-connected regions of `mask` whose pixels' `scores` add up to at least `minScore`. */
export function selectRegions(
  mask: Uint8Array,
  scores: Int8Array | Uint8Array,
  minScore: number,
  { width }: Size,
): Uint8Array {
  const remaining = mask.slice();
  const selected = new Uint8Array(mask.length);
  for (let index = remaining.indexOf(1); index >= 0; index = remaining.indexOf(1, index)) {
    const runs = removeRegion(remaining, index, width);
    let score = 0;
    for (const { start, end } of runs) {
      for (let runIndex = start; runIndex < end; runIndex++) score += scores[runIndex];
    }
    if (score >= minScore) runs.forEach(({ start, end }) => selected.fill(1, start, end));
  }
  return selected;
}

/** Consecutive pixels of one row. `end` is exclusive. */
interface Run {
  readonly start: number;
  readonly end: number;
}

/** Clears the region of `mask` that holds `firstIndex` with a scanline fill, and returns its runs. */
function removeRegion(mask: Uint8Array, firstIndex: number, width: number): Run[] {
  const runs: Run[] = [];
  const stack: number[] = [];
  for (let index: number | undefined = firstIndex; index !== undefined; index = stack.pop()) {
    if (!mask[index]) continue;
    const rowStart = index - (index % width);
    let start = index;
    let end = index + 1;
    while (start > rowStart && mask[start - 1]) start -= 1;
    while (end < rowStart + width && mask[end]) end += 1;
    mask.fill(0, start, end);
    runs.push({ start, end });

    for (const rowOffset of [-width, width]) {
      if (start + rowOffset < 0 || end + rowOffset > mask.length) continue;
      for (let neighbour = start + rowOffset; neighbour < end + rowOffset; neighbour++) {
        if (mask[neighbour] && (neighbour === start + rowOffset || !mask[neighbour - 1]))
          stack.push(neighbour);
      }
    }
  }
  return runs;
}
