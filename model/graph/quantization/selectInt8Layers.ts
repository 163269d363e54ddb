import { type GraphNode, isOperation, listNodes, type Operation } from '../graph';
import { countElements, getShape } from '../shapes';

const MIN_WEIGHT_COUNT = 1_000_000;
const MIN_RESIDUAL_WEIGHT_COUNT = 90_000;

/**
 * Returns the layers in which int8 saves the most bytes for the error that it adds. A layer that a shortcut
 * bypasses disturbs the scores less, so it qualifies at a smaller size.
 */
export function selectInt8Layers(output: GraphNode): Operation[] {
  const nodes = listNodes(output);
  const residualNodes = new Set(nodes.flatMap(listBypassedNodes));
  return nodes
    .filter((node) => isOperation(node, 'CONV_2D', 'FULLY_CONNECTED'))
    .filter((layer) => {
      const minWeightCount = residualNodes.has(layer) ? MIN_RESIDUAL_WEIGHT_COUNT : MIN_WEIGHT_COUNT;
      return countElements(getShape(layer.inputs[1])) >= minWeightCount;
    });
}

function listBypassedNodes(node: GraphNode): GraphNode[] {
  if (!isOperation(node, 'ADD')) return [];
  const [branch, shortcut] = node.inputs;
  if (shortcut.kind === 'constant') return [];
  const shortcutNodes = new Set(listNodes(shortcut));
  return listNodes(branch).filter((branchNode) => !shortcutNodes.has(branchNode));
}
