// An immutable dataflow graph. A node is a tensor, and a graph is its output node.
import type { Operator, OptionName } from './tflite/schema';

export type Shape = readonly number[];
export type Options = Readonly<Partial<Record<OptionName, number>>>;

export interface Input {
  readonly kind: 'input';
  readonly shape: Shape;
}

export interface Constant {
  readonly kind: 'constant';
  readonly shape: Shape;
  /** A `Uint16Array` holds float16 bit patterns. */
  readonly values: Float32Array | Uint16Array | Int32Array | Int8Array;
  /** For int8 `values`, the scale of each index of the first axis. */
  readonly scales?: Float32Array;
}

export interface Operation {
  readonly kind: 'operation';
  readonly operator: Operator;
  readonly inputs: readonly GraphNode[];
  readonly options: Options;
}

export type GraphNode = Input | Constant | Operation;

export function createOperation(
  operator: Operator,
  inputs: readonly GraphNode[],
  options: Options = {},
): Operation {
  return { kind: 'operation', operator, inputs, options };
}

export function createFloats(values: ArrayLike<number>, shape: Shape = [values.length]): Constant {
  return { kind: 'constant', shape, values: new Float32Array(values) };
}

export function createIntegers(values: readonly number[], shape: Shape = [values.length]): Constant {
  return { kind: 'constant', shape, values: new Int32Array(values) };
}

/** Reshapes `node`, bypassing any reshape that produces it. */
export function createReshape(node: GraphNode, shape: Shape): Operation {
  return isOperation(node, 'RESHAPE')
    ? createReshape(node.inputs[0], shape)
    : createOperation('RESHAPE', [node, createIntegers(shape)]);
}

export function isOperation<Name extends Operator>(
  node: GraphNode,
  ...operators: Name[]
): node is Operation & { readonly operator: Name } {
  return node.kind === 'operation' && operators.some((operator) => operator === node.operator);
}

export function getValues(node: GraphNode): Constant['values'] {
  if (node.kind !== 'constant') throw new Error(`Expected a constant node, received an ${node.kind} node`);
  return node.values;
}

/**
 * Follows first inputs upstream from `node` and returns one operation per entry of `operators`, starting
 * with `node` itself, or undefined when an operator differs.
 */
export function matchChain(node: GraphNode, operators: readonly Operator[]): Operation[] | undefined {
  const chain: Operation[] = [];
  let current = node;
  for (const operator of operators) {
    if (!isOperation(current, operator)) return undefined;
    chain.push(current);
    current = current.inputs[0];
  }
  return chain;
}

/** Returns `output` and every node that it depends on, in topological order. */
export function listNodes(output: GraphNode): GraphNode[] {
  const nodes = new Set<GraphNode>();
  function visitNode(node: GraphNode): void {
    if (nodes.has(node)) return;
    if (node.kind === 'operation') node.inputs.forEach(visitNode);
    nodes.add(node);
  }
  visitNode(output);
  return [...nodes];
}

/**
 * Rebuilds the graph in topological order. `getReplacement` receives each operation with its inputs already
 * replaced, and the original; it returns undefined to keep the operation. Unused nodes drop out.
 */
export function replaceOperations(
  output: GraphNode,
  getReplacement: (operation: Operation, original: Operation) => GraphNode | undefined,
): GraphNode {
  const replacements = new Map<GraphNode, GraphNode>();
  for (const node of listNodes(output)) {
    if (node.kind !== 'operation') continue;
    const operation = { ...node, inputs: node.inputs.map((input) => replacements.get(input) ?? input) };
    replacements.set(node, getReplacement(operation, node) ?? operation);
  }
  return replacements.get(output) ?? output;
}
