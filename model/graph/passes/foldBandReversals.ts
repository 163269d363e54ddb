import { createFloats, getValues, type GraphNode, matchChain, replaceOperations } from '../graph';
import { getShape } from '../shapes';
import { splitIntoRows } from '../vectors';

/** Removes the REVERSE_V2 over a folded spectrogram's mel bands by reversing the order of its filters. */
export function foldBandReversals(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    const chain = matchChain(operation, ['REVERSE_V2', 'POW', 'MUL', 'RESHAPE', 'CONV_2D']);
    if (!chain) return undefined;

    const [, power, square, reshape, filterBank] = chain;
    const kernel = reverseFilters(filterBank.inputs[1]);
    const reversedFilterBank = { ...filterBank, inputs: filterBank.inputs.with(1, kernel) };
    const bands = { ...reshape, inputs: reshape.inputs.with(0, reversedFilterBank) };
    return { ...power, inputs: power.inputs.with(0, { ...square, inputs: [bands, bands] }) };
  });
}

function reverseFilters(kernel: GraphNode): GraphNode {
  const shape = getShape(kernel);
  const values = getValues(kernel);
  const filters = splitIntoRows(values, values.length / shape[0]);
  const reversedValues = filters.toReversed().flatMap((filter) => [...filter]);
  return createFloats(reversedValues, shape);
}
