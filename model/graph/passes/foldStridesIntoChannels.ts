import {
  createFloats,
  createIntegers,
  createOperation,
  createReshape,
  getValues,
  type GraphNode,
  isOperation,
  replaceOperations,
} from '../graph';
import { getShape } from '../shapes';
import { PADDINGS } from '../tflite/schema';

/**
 * Lets the network's first convolution, which has two input channels and a stride of 2, read each pair of
 * columns as one column of four channels. This halves its taps, for each of which XNNPACK keeps a pointer per
 * output position.
 */
export function foldStridesIntoChannels(output: GraphNode): GraphNode {
  return replaceOperations(output, (layer) => {
    const { padding, strideHeight = 1, strideWidth = 1 } = layer.options;
    if (!isOperation(layer, 'CONV_2D') || padding !== PADDINGS.same || strideWidth === 1) return undefined;
    const [input, weights, bias] = layer.inputs;
    const [filterCount, kernelHeight, kernelWidth, channelCount] = getShape(weights);
    if (kernelWidth % strideWidth !== 0) return undefined;

    const [, height, width] = getShape(input);
    const paddings = [
      [0, 0],
      computeSamePadding(height, kernelHeight, strideHeight),
      computeSamePadding(width, kernelWidth, strideWidth),
      [0, 0],
    ];
    const paddedInput = createOperation('PAD', [input, createIntegers(paddings.flat(), [4, 2])]);
    const [, paddedHeight, paddedWidth] = getShape(paddedInput);
    const foldedChannelCount = channelCount * strideWidth;
    const foldedInput = createReshape(paddedInput, [
      1,
      paddedHeight,
      paddedWidth / strideWidth,
      foldedChannelCount,
    ]);
    const foldedKernelShape = [filterCount, kernelHeight, kernelWidth / strideWidth, foldedChannelCount];
    return createOperation(
      'CONV_2D',
      [foldedInput, createFloats(getValues(weights), foldedKernelShape), bias],
      {
        ...layer.options,
        padding: PADDINGS.valid,
        strideWidth: 1,
      },
    );
  });
}

function computeSamePadding(
  size: number,
  kernelSize: number,
  stride: number,
): [before: number, after: number] {
  const total = Math.max(0, (Math.ceil(size / stride) - 1) * stride + kernelSize - size);
  return [Math.floor(total / 2), Math.ceil(total / 2)];
}
