import {
  createFloats,
  createIntegers,
  createOperation,
  getValues,
  type GraphNode,
  isOperation,
  replaceOperations,
} from '../graph';
import { selectInt8Layers } from '../quantization/selectInt8Layers';
import { getShape } from '../shapes';

/**
 * Turns each int8 convolution with a spatial kernel into a pointwise one over its patches (im2col). Every
 * patch is then quantized with a scale of its own, so the rounding errors of overlapping patches average out.
 */
export function unfoldConvolutions(output: GraphNode): GraphNode {
  const int8Layers = selectInt8Layers(output);
  return replaceOperations(output, (layer, original) => {
    if (!int8Layers.includes(original) || !isOperation(layer, 'CONV_2D')) return undefined;
    const [input, weights, bias] = layer.inputs;
    const [filterCount, kernelHeight, kernelWidth, channelCount] = getShape(weights);
    if (kernelHeight * kernelWidth === 1) return undefined;

    const [, inputHeight, inputWidth] = getShape(input);
    const [, height, width] = getShape(layer);
    if (height !== inputHeight - kernelHeight + 1 || width !== inputWidth - kernelWidth + 1) {
      throw new Error('Cannot unfold a convolution that has padding or a stride above 1');
    }

    const size = createIntegers([1, height, width, channelCount]);
    const patches = concatenateChannels(kernelHeight, (top) =>
      concatenateChannels(kernelWidth, (left) =>
        createOperation('SLICE', [input, createIntegers([0, top, left, 0]), size]),
      ),
    );
    const pointwiseShape = [filterCount, 1, 1, kernelHeight * kernelWidth * channelCount];
    return { ...layer, inputs: [patches, createFloats(getValues(weights), pointwiseShape), bias] };
  });
}

function concatenateChannels(partCount: number, createPart: (index: number) => GraphNode): GraphNode {
  const parts = Array.from({ length: partCount }, (_, index) => createPart(index));
  return createOperation('CONCATENATION', parts, { axis: 3 });
}
