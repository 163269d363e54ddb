import { createRandom } from '../../audio/synthesis';
import { loadNodeClassifier } from '../../runtime/loadNodeClassifier';
import {
  createFloats,
  createOperation,
  createReshape,
  type GraphNode,
  listNodes,
  type Options,
  type Shape,
} from '../graph';
import { countElements } from '../shapes';
import { PADDINGS } from '../tflite/schema';
import { writeModel } from '../tflite/writeModel';

/** Returns seeded values in [-1, 1). */
export function generateValues(valueCount: number, seed = 'input') {
  const random = createRandom(seed);
  return Float32Array.from({ length: valueCount }, () => 2 * random() - 1);
}

export function generateWeights(shape: Shape) {
  return createFloats(generateValues(countElements(shape), shape.join()), shape);
}

export function createInput(sampleCount: number): GraphNode {
  return { kind: 'input', shape: [1, sampleCount] };
}

export function createShapedInput(shape: Shape) {
  return createReshape(createInput(countElements(shape)), shape);
}

export function createConvolution(input: GraphNode, kernelShape: Shape, options: Options = {}) {
  return createOperation(
    'CONV_2D',
    [input, generateWeights(kernelShape), generateWeights([kernelShape[0]])],
    {
      padding: PADDINGS.valid,
      strideHeight: 1,
      strideWidth: 1,
      ...options,
    },
  );
}

export function listOperators(output: GraphNode) {
  return listNodes(output).flatMap((node) => (node.kind === 'operation' ? [node.operator] : []));
}

/** Runs the graph in LiteRT, by default on seeded values. */
export async function runGraph(output: GraphNode, samples?: Float32Array) {
  const [input] = listNodes(output).filter((node) => node.kind === 'input');
  const classifier = await loadNodeClassifier(writeModel(output));
  return classifier.classifyWindow(samples ?? generateValues(countElements(input.shape)));
}

export function computeMaxDifference(actual: ArrayLike<number>, expected: ArrayLike<number>) {
  if (actual.length !== expected.length) {
    throw new Error(`actual has ${actual.length} values and expected has ${expected.length}`);
  }
  return Array.from(actual).reduce(
    (max, value, index) => Math.max(max, Math.abs(value - expected[index])),
    0,
  );
}

/** Returns the largest difference between the outputs of two graphs, relative to the largest output. */
export async function measureRelativeError(rewritten: GraphNode, original: GraphNode) {
  const expected = await runGraph(original);
  return computeMaxDifference(await runGraph(rewritten), expected) / Math.max(...expected.map(Math.abs));
}
