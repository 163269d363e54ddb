import {
  createFloats,
  createIntegers,
  createOperation,
  createReshape,
  getValues,
  type GraphNode,
  matchChain,
  replaceOperations,
} from '../graph';
import { getShape } from '../shapes';

/**
 * The stock graph transposes each spectrogram, interleaves them value by value and batch-normalizes rows of
 * two values. This normalizes whole spectrograms first and interleaves them with one 2-D transpose.
 */
export function mergeTransposes(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    const chain = matchChain(operation, ['ADD', 'MUL', 'CONCATENATION']);
    if (!chain) return undefined;
    const [addition, multiplication, concatenation] = chain;
    const spectrograms = concatenation.inputs.map(
      (channel) => matchChain(channel, ['EXPAND_DIMS', 'TRANSPOSE'])?.at(-1)?.inputs[0],
    );
    if (!spectrograms.every((spectrogram) => spectrogram !== undefined)) return undefined;

    const scales = getValues(multiplication.inputs[1]);
    const offsets = getValues(addition.inputs[1]);
    const channels = spectrograms.map((spectrogram, index) => {
      const scaled = createOperation('MUL', [spectrogram, createFloats([scales[index]])]);
      return createOperation('ADD', [scaled, createFloats([offsets[index]])]);
    });

    const [, frameCount, bandCount] = getShape(channels[0]);
    const frames = createOperation('CONCATENATION', channels, { axis: 2 });
    const matrix = createReshape(frames, [frameCount * channels.length, bandCount]);
    const image = createOperation('TRANSPOSE', [matrix, createIntegers([1, 0])]);
    return createReshape(image, [1, bandCount, frameCount, channels.length]);
  });
}
