import { type Constant, createOperation, type GraphNode, type Operation, replaceOperations } from '../graph';
import { measureMeanInputs } from '../quantization/measureMeanInputs';
import { roundToInt8 } from '../quantization/roundToInt8';
import { selectInt8Layers } from '../quantization/selectInt8Layers';

/**
 * Gives the large layers int8 weights, rounded to suit their inputs on `calibrationWindows`. The runtime
 * quantizes their float inputs on each run (dynamic-range quantization).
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
  const [rowCount] = weights.shape;
  const columnCount = weights.values.length / rowCount;
  const isPointwise = columnCount === weights.shape.at(-1);
  if (!isPointwise) return { ...layer, inputs: layer.inputs.with(1, weights) };

  // FULLY_CONNECTED gives each position its own input scale, where CONV_2D has one for the whole tensor.
  const matrix = { ...weights, shape: [rowCount, columnCount] };
  return createOperation('FULLY_CONNECTED', layer.inputs.with(1, matrix), {
    activation: layer.options.activation,
    keepDimensions: 1,
    // With symmetric inputs, the built-in Arm kernel ignores per-channel scales.
    asymmetricQuantizeInputs: 1,
  });
}
