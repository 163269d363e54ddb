import { createFilterBank, isFilterBank } from '../filterBank';
import {
  createFloats,
  createIntegers,
  createOperation,
  createReshape,
  getValues,
  type GraphNode,
  replaceOperations,
} from '../graph';
import { getShape } from '../shapes';
import { splitIntoRows } from '../vectors';

/**
 * Rewrites a strided one-channel filter bank in polyphase form: each hop of samples becomes the channels of
 * one position, and the stride becomes 1. The runtimes vectorize over channels, not over taps.
 */
export function convertToPolyphase(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    if (!isFilterBank(operation)) return undefined;
    const [signal, kernel] = operation.inputs;
    const [filterCount, , frameLength, channelCount] = getShape(kernel);
    if (channelCount !== 1) return undefined;

    const { strideWidth: hopLength = 1 } = operation.options;
    const tapCount = Math.ceil(frameLength / hopLength);
    const paddedKernel = new Float32Array(filterCount * tapCount * hopLength);
    splitIntoRows(getValues(kernel), frameLength).forEach((filter, filterIndex) => {
      paddedKernel.set(filter, filterIndex * tapCount * hopLength);
    });

    const hopCount = getShape(operation)[2] + tapCount - 1;
    const hops = createReshape(resizeSignal(signal, hopCount * hopLength), [1, 1, hopCount, hopLength]);
    return createFilterBank(hops, createFloats(paddedKernel, [filterCount, 1, tapCount, hopLength]), 1);
  });
}

/** Truncates or zero-pads `signal` to the shape `[1, targetLength]`. */
function resizeSignal(signal: GraphNode, targetLength: number): GraphNode {
  const length = getShape(signal)[2];
  const samples = createReshape(signal, [1, length]);
  return targetLength > length
    ? createOperation('PAD', [samples, createIntegers([0, 0, 0, targetLength - length], [2, 2])])
    : createOperation('SLICE', [samples, createIntegers([0, 0]), createIntegers([1, targetLength])]);
}
