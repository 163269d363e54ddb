import { loadNodeClassifier } from '../../runtime/loadNodeClassifier';
import { createIntegers, createOperation, createReshape, type GraphNode, type Operation } from '../graph';
import { countElements, getChannelCount, getShape } from '../shapes';
import { writeModel } from '../tflite/writeModel';
import { splitIntoRows, type Vector } from '../vectors';

const TIME_AXIS = 2;

/**
 * Runs the graph on `windows` and returns the input vectors of each of `layers`, averaged over time: one
 * vector per window and frequency row.
 */
export async function measureMeanInputs(
  layers: readonly Operation[],
  windows: readonly Float32Array[],
): Promise<Map<Operation, Vector[]>> {
  const probes = layers.map(createProbe);
  const classifier = await loadNodeClassifier(
    writeModel(createOperation('CONCATENATION', probes, { axis: 1 })),
  );
  const outputs: Float32Array[] = [];
  for (const window of windows) outputs.push(await classifier.classifyWindow(window));

  const meanInputs = new Map<Operation, Vector[]>();
  let start = 0;
  for (const [index, layer] of layers.entries()) {
    const end = start + getChannelCount(probes[index]);
    const channelCount = getChannelCount(layer.inputs[0]);
    const vectors = outputs.flatMap((output) => splitIntoRows(output.subarray(start, end), channelCount));
    meanInputs.set(layer, vectors);
    start = end;
  }
  return meanInputs;
}

function createProbe({ inputs: [input] }: Operation): GraphNode {
  if (getShape(input).length === 2) return input;
  const means = createOperation('MEAN', [input, createIntegers([TIME_AXIS])]);
  return createReshape(means, [1, countElements(getShape(means))]);
}
