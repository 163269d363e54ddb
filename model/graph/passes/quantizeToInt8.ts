import { type Constant, createOperation, type GraphNode, type Operation, replaceOperations } from '../graph';
import { measureMeanInputs } from '../quantization/measureMeanInputs';
import { roundToInt8 } from '../quantization/roundToInt8';
import { selectInt8Layers } from '../quantization/selectInt8Layers';
import { getChannelCount } from '../shapes';

/**
 * Gives the large layers, which must be pointwise or dense, int8 weights that are rounded to suit their
 * inputs on `calibrationWindows`. The runtime quantizes the inputs on each run (dynamic-range quantization).
 */
export async function quantizeToInt8(
  output: GraphNode,
  calibrationWindows: readonly Float32Array[],
): Promise<GraphNode> {
  const meanInputs = await measureMeanInputs(selectInt8Layers(output), calibrationWindows);
  return replaceOperations(output, (layer, original) => {
    const calibrationInputs = meanInputs.get(original);
    return calibrationInputs && createInt8Layer(layer, roundToInt8(layer.inputs[1], calibrationInputs));
  });
}

function createInt8Layer(layer: Operation, weights: Constant): Operation {
  // FULLY_CONNECTED gives each position its own input scale, where CONV_2D has one for the whole tensor.
  const matrix = { ...weights, shape: [weights.shape[0], getChannelCount(weights)] };
  return createOperation('FULLY_CONNECTED', layer.inputs.with(1, matrix), {
    activation: layer.options.activation,
    keepDimensions: 1,
    // With symmetric inputs, the built-in Arm kernel ignores per-channel scales.
    asymmetricQuantizeInputs: 1,
  });
}
