import { createFloats, createOperation, getValues, type GraphNode, type Operation } from './graph';
import { getShape } from './shapes';
import { PADDINGS } from './tflite/schema';

/**
 * Convolves `signal` (`[1, 1, length, channelCount]`) with `kernel` (`[filterCount, 1, tapCount,
 * channelCount]`), without padding or bias.
 */
export function createFilterBank(signal: GraphNode, kernel: GraphNode, stride: number): Operation {
  // The runtimes require a bias tensor.
  const bias = createFloats(new Float32Array(getShape(kernel)[0]));
  return createOperation('CONV_2D', [signal, kernel, bias], {
    padding: PADDINGS.valid,
    strideHeight: 1,
    strideWidth: stride,
  });
}

/** Tells whether `operation` has the form that `createFilterBank` gives it, with more than one tap. */
export function isFilterBank({ operator, inputs, options }: Operation): boolean {
  if (operator !== 'CONV_2D' || options.padding !== PADDINGS.valid || options.activation) return false;
  const [, kernelHeight, tapCount] = getShape(inputs[1]);
  return kernelHeight === 1 && tapCount > 1 && getValues(inputs[2]).every((bias) => bias === 0);
}
