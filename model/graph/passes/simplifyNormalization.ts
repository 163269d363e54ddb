import {
  createFloats,
  createOperation,
  getValues,
  type GraphNode,
  matchChain,
  replaceOperations,
} from '../graph';

/**
 * Rewrites `(samples / range − offset) · gain` as `samples · (gain / range) − offset · gain`, which divides
 * once instead of once per sample. The built-in kernel for a broadcast DIV is not vectorized.
 */
export function simplifyNormalization(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    const chain = matchChain(operation, ['MUL', 'SUB', 'DIV']);
    if (!chain) return undefined;

    const [multiplication, subtraction, division] = chain;
    const [samples, range] = division.inputs;
    const [gain] = getValues(multiplication.inputs[1]);
    const [offset] = getValues(subtraction.inputs[1]);
    const scale = createOperation('DIV', [createFloats([gain]), range]);
    return createOperation('SUB', [createOperation('MUL', [samples, scale]), createFloats([offset * gain])]);
  });
}
