import { Float16Array } from '@petamoriken/float16';
import { isFilterBank } from '../filterBank';
import { createOperation, getValues, type GraphNode, isOperation, replaceOperations } from '../graph';
import { getShape } from '../shapes';

const MIN_WEIGHT_COUNT = 20_000;

/**
 * Stores the larger float32 convolutions as float16, which the runtime expands once. Filter banks stay
 * float32, because rounding their taps would leak loud bands into quiet ones.
 */
export function storeAsFloat16(output: GraphNode): GraphNode {
  return replaceOperations(output, (layer) => {
    if (!isOperation(layer, 'CONV_2D') || isFilterBank(layer)) return undefined;
    const [input, weights, bias] = layer.inputs;
    const values = getValues(weights);
    if (!(values instanceof Float32Array) || values.length < MIN_WEIGHT_COUNT) return undefined;

    // LiteRT 1.4.0 keeps a convolution out of XNNPACK unless its weights and bias have the same type.
    return { ...layer, inputs: [input, createFloat16Constant(weights), createFloat16Constant(bias)] };
  });
}

function createFloat16Constant(constant: GraphNode): GraphNode {
  const values = new Uint16Array(new Float16Array(getValues(constant)).buffer);
  return createOperation('DEQUANTIZE', [{ kind: 'constant', shape: getShape(constant), values }]);
}
