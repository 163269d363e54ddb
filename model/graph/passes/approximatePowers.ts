import {
  createFloats,
  createOperation,
  getValues,
  type GraphNode,
  matchChain,
  replaceOperations,
} from '../graph';

const POLYNOMIAL_DEGREE = 4;
/** The polynomial is fitted between these mel amplitudes. No normalized window exceeds the upper one. */
const MIN_AMPLITUDE = 1e-5;
const MAX_AMPLITUDE = 2048;

/**
 * Replaces `(x · x) ^ p` with `|x| ^ (1/4) · polynomial(|x| ^ (1/16))`. The runtimes compute POW one value
 * at a time and XNNPACK lacks it, while square roots, products and sums are cheap.
 */
export function approximatePowers(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    const square = matchChain(operation, ['POW', 'MUL'])?.at(-1);
    if (!square || square.inputs[0] !== square.inputs[1]) return undefined;

    const amplitudeExponent = 2 * getValues(operation.inputs[1])[0];
    const coefficients = interpolatePower(
      16 * (amplitudeExponent - 1 / 4),
      MIN_AMPLITUDE ** (1 / 16),
      MAX_AMPLITUDE ** (1 / 16),
    );
    const fourthRoot = createFourthRoot(createOperation('ABS', [square.inputs[0]]));
    return createOperation('MUL', [fourthRoot, createPolynomial(createFourthRoot(fourthRoot), coefficients)]);
  });
}

function createFourthRoot(node: GraphNode): GraphNode {
  return createOperation('SQRT', [createOperation('SQRT', [node])]);
}

/** Horner's rule. `coefficients` start with the highest degree. */
function createPolynomial(variable: GraphNode, coefficients: readonly number[]): GraphNode {
  return coefficients
    .map((coefficient): GraphNode => createFloats([coefficient]))
    .reduce((sum, coefficient) =>
      createOperation('ADD', [createOperation('MUL', [variable, sum]), coefficient]),
    );
}

/** Returns the coefficients, highest degree first, that interpolate `x ^ exponent` at Chebyshev nodes. */
function interpolatePower(exponent: number, min: number, max: number): number[] {
  const nodeCount = POLYNOMIAL_DEGREE + 1;
  const nodes = Array.from(
    { length: nodeCount },
    (_, index) => (max + min) / 2 + ((max - min) / 2) * Math.cos((Math.PI * (index + 0.5)) / nodeCount),
  );
  const coefficients = nodes.map(() => 0);
  for (const node of nodes) {
    computeLagrangeBasis(node, nodes).forEach((coefficient, index) => {
      coefficients[index] += coefficient * node ** exponent;
    });
  }
  return coefficients;
}

/** Returns the coefficients of the polynomial that is 1 at `node` and 0 at the other `nodes`. */
function computeLagrangeBasis(node: number, nodes: readonly number[]): number[] {
  let coefficients = [1];
  for (const root of nodes.filter((other) => other !== node)) {
    const shifted = [0, ...coefficients];
    coefficients = [...coefficients, 0].map(
      (value, index) => (value - root * shifted[index]) / (node - root),
    );
  }
  return coefficients;
}
