import { createRandom } from '../../audio/synthesis';
import {
  createFloats,
  createOperation,
  createReshape,
  getValues,
  type GraphNode,
  replaceOperations,
} from '../graph';
import { selectInt8Layers } from '../quantization/selectInt8Layers';
import { countElements, getChannelCount, getShape } from '../shapes';
import { projectRows, splitIntoRows } from '../vectors';

const BLOCK_SIZE = 32;

/**
 * Rotates the input channels of each int8 projection in blocks, and its weights with them, which leaves the
 * float result unchanged. These inputs have a few large values; spread out, they need a smaller int8 step.
 */
export function rotateProjectionInputs(output: GraphNode): GraphNode {
  const int8Layers = selectInt8Layers(output);
  const rotation = createFloats(createRandomizedHadamardMatrix().flat(), [BLOCK_SIZE, BLOCK_SIZE]);
  const zeroBias = createFloats(new Float32Array(BLOCK_SIZE));

  return replaceOperations(output, (layer, original) => {
    if (!int8Layers.includes(original)) return undefined;
    const [input, weights, bias] = layer.inputs;
    const channelCount = getChannelCount(input);
    if (channelCount <= getChannelCount(layer) || channelCount % BLOCK_SIZE !== 0) return undefined;

    const blocks = createReshape(input, [countElements(getShape(input)) / BLOCK_SIZE, BLOCK_SIZE]);
    const rotatedBlocks = createOperation('FULLY_CONNECTED', [blocks, rotation, zeroBias]);
    const rotatedWeights = projectRows(
      splitIntoRows(getValues(weights), BLOCK_SIZE),
      splitIntoRows(rotation.values, BLOCK_SIZE),
    );
    const rotatedInput = createReshape(rotatedBlocks, getShape(input));
    return { ...layer, inputs: [rotatedInput, createFloats(rotatedWeights, getShape(weights)), bias] };
  });
}

/** Sylvester's construction, normalized. Random column signs keep the channels' mean out of any one row. */
function createRandomizedHadamardMatrix(): number[][] {
  let rows = [[1 / Math.sqrt(BLOCK_SIZE)]];
  while (rows.length < BLOCK_SIZE) {
    rows = rows.flatMap((row) => [
      [...row, ...row],
      [...row, ...row.map((value) => -value)],
    ]);
  }
  const random = createRandom('rotation');
  const signs = rows.map(() => (random() < 0.5 ? -1 : 1));
  return rows.map((row) => row.map((value, columnIndex) => value * signs[columnIndex]));
}
