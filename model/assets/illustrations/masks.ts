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

/** Returns `seeds` and every pixel that a 4-connected path through `passable` joins to them. */
export function floodFill(seeds: Uint8Array, passable: Uint8Array, { width }: Size): Uint8Array {
  const filled = new Uint8Array(seeds.length);
  const stack: number[] = [];
  for (let seedIndex = 0; seedIndex < seeds.length; seedIndex++) {
    if (!seeds[seedIndex] || filled[seedIndex]) continue;
    for (let index: number | undefined = seedIndex; index !== undefined; index = stack.pop()) {
      if (filled[index]) continue;
      // Fill the whole horizontal run, then queue one pixel of each run that touches it above or below.
      const rowStart = index - (index % width);
      let start = index;
      let end = index + 1;
      while (start > rowStart && passable[start - 1]) start -= 1;
      while (end < rowStart + width && passable[end]) end += 1;
      filled.fill(1, start, end);
      for (const rowOffset of [-width, width]) {
        if (start + rowOffset < 0 || end + rowOffset > seeds.length) continue;
        for (let neighbour = start + rowOffset; neighbour < end + rowOffset; neighbour++) {
          if (filled[neighbour] || !passable[neighbour]) continue;
          if (neighbour === start + rowOffset || !passable[neighbour - 1]) stack.push(neighbour);
        }
      }
    }
  }
  return filled;
}
