import { type GraphNode, matchChain, replaceOperations } from '../graph';

/**
 * Each squeeze-and-excitation block restores the axes that its MEAN removed, with a shape computed at run
 * time. Keeping the axes in the MEAN instead makes every later shape static.
 */
export function removeDynamicReshapes(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    const mean = matchChain(operation, ['RESHAPE', 'MEAN'])?.at(-1);
    if (!mean || !matchChain(operation.inputs[1], ['PACK', 'STRIDED_SLICE', 'SHAPE'])) return undefined;
    return { ...mean, options: { keepDimensions: 1 } };
  });
}
