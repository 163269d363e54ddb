import { createFilterBank, isFilterBank } from '../filterBank';
import { createFloats, getValues, type GraphNode, replaceOperations } from '../graph';
import { getShape } from '../shapes';
import { addScaledVector, computeDotProduct, projectRows, splitIntoRows, type Vector } from '../vectors';

/** The largest part of a tap that the basis may miss, relative to the largest tap: −120 dB. */
const RELATIVE_TOLERANCE = 1e-6;

/**
 * Factors a polyphase filter bank into a projection onto the span of its taps and a convolution over that
 * projection, when this saves work. For a band-limited bank the projection acts as a decimator.
 */
export function factorFilterBanks(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    if (!isFilterBank(operation) || operation.options.strideWidth !== 1) return undefined;
    const [signal, kernel] = operation.inputs;
    const [filterCount, , tapCount, channelCount] = getShape(kernel);
    const taps = splitIntoRows(getValues(kernel), channelCount);
    const basis = findOrthonormalBasis(taps);
    const rank = basis.length;
    if (rank * (channelCount + taps.length) >= channelCount * taps.length) return undefined;

    const basisValues = basis.flatMap((direction) => [...direction]);
    const projection = createFilterBank(signal, createFloats(basisValues, [rank, 1, 1, channelCount]), 1);
    const projectedKernel = createFloats(projectRows(taps, basis), [filterCount, 1, tapCount, rank]);
    return createFilterBank(projection, projectedKernel, 1);
  });
}

/** Modified Gram–Schmidt with pivoting. */
function findOrthonormalBasis(vectors: readonly Vector[]): Vector[] {
  const residuals = vectors.map((vector) => vector.slice());
  const tolerance = RELATIVE_TOLERANCE * findLongestVector(residuals).norm;
  const basis: Vector[] = [];
  for (;;) {
    const { vector, norm } = findLongestVector(residuals);
    if (norm <= tolerance) return basis;
    const direction = vector.map((value) => value / norm);
    for (const residual of residuals) {
      addScaledVector(residual, direction, -computeDotProduct(residual, direction));
    }
    basis.push(direction);
  }
}

function findLongestVector(vectors: readonly Vector[]): { vector: Vector; norm: number } {
  const norms = vectors.map((vector) => Math.sqrt(computeDotProduct(vector, vector)));
  const norm = Math.max(...norms);
  return { vector: vectors[norms.indexOf(norm)], norm };
}
