import { isFilterBank } from '../filterBank';
import {
  createFloats,
  createIntegers,
  createOperation,
  createReshape,
  getValues,
  type GraphNode,
  replaceOperations,
} from '../graph';
import { countElements, getChannelCount, getShape } from '../shapes';
import { splitIntoRows, type Vector } from '../vectors';

/** The largest difference between mirrored coefficients, relative to the largest coefficient: −120 dB. */
const RELATIVE_TOLERANCE = 1e-6;

/**
 * Halves the multiply-adds of a polyphase bank of symmetric filters: the two samples that share a
 * coefficient are added first.
 */
export function foldSymmetricFilters(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    if (!isFilterBank(operation) || operation.options.strideWidth !== 1) return undefined;
    const [signal, kernel, bias] = operation.inputs;
    const [filterCount, , tapCount, hopLength] = getShape(kernel);
    const filters = splitIntoRows(getValues(kernel), tapCount * hopLength);
    const mirrorIndex = findMirrorIndex(filters);
    if (mirrorIndex === undefined) return undefined;

    const frameCount = getShape(operation)[2];
    const foldedLength = hopLength * Math.ceil((mirrorIndex + 1) / 2 / hopLength);
    const firstHalves = createFrames(signal, 0, frameCount, foldedLength);
    const secondHalves = createFrames(signal, mirrorIndex + 1 - foldedLength, frameCount, foldedLength);
    const foldedFrames = createOperation('ADD', [
      firstHalves,
      createOperation('REVERSE_V2', [secondHalves, createIntegers([1])]),
    ]);
    const weights = filters.flatMap((filter) => foldFilter(filter, mirrorIndex, foldedLength));
    const bands = createOperation('FULLY_CONNECTED', [
      foldedFrames,
      createFloats(weights, [filterCount, foldedLength]),
      bias,
    ]);
    return createReshape(bands, getShape(operation));
  });
}

/** Returns the index for which every `filter[n]` equals `filter[index − n]`, if there is one. */
function findMirrorIndex(filters: readonly Vector[]): number | undefined {
  const magnitudes = filters[0].map((_, index) =>
    Math.max(...filters.map((filter) => Math.abs(filter[index]))),
  );
  const mirrorIndex = magnitudes.findIndex(Boolean) + magnitudes.findLastIndex(Boolean);
  const tolerance = RELATIVE_TOLERANCE * Math.max(...magnitudes);
  const isSymmetric = filters.every((filter) =>
    filter.every((value, index) => Math.abs(value - (filter[mirrorIndex - index] ?? 0)) <= tolerance),
  );
  return isSymmetric && mirrorIndex < magnitudes.length ? mirrorIndex : undefined;
}

/** Returns the first half of `filter`, zero-padded. The centre is halved, because its sample is added to itself. */
function foldFilter(filter: Vector, mirrorIndex: number, foldedLength: number): number[] {
  return Array.from({ length: foldedLength }, (_, index) => {
    if (2 * index > mirrorIndex) return 0;
    return 2 * index === mirrorIndex ? filter[index] / 2 : filter[index];
  });
}

/** Returns `[frameCount, frameLength]` samples of a polyphase `signal`, one frame per hop from `startIndex`. */
function createFrames(
  signal: GraphNode,
  startIndex: number,
  frameCount: number,
  frameLength: number,
): GraphNode {
  const hopLength = getChannelCount(signal);
  const samples = createReshape(signal, [countElements(getShape(signal))]);
  const hops = Array.from({ length: frameLength / hopLength }, (_, hopIndex) => {
    const start = createIntegers([startIndex + hopIndex * hopLength]);
    const slice = createOperation('SLICE', [samples, start, createIntegers([frameCount * hopLength])]);
    return createReshape(slice, [frameCount, hopLength]);
  });
  return createOperation('CONCATENATION', hops, { axis: 1 });
}
