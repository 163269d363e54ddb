import { loadNodeClassifier } from '../../runtime/loadNodeClassifier';
import { createOperation, createReshape, type GraphNode, type Operation } from '../graph';
import { countElements, getChannelCount, getShape } from '../shapes';
import { PADDINGS } from '../tflite/schema';
import { writeModel } from '../tflite/writeModel';

/**
 * Runs the graph on `windows`. For each of `layers`, returns one vector per window: the mean, over output
 * positions, of the inputs that a row of the layer's weights multiplies.
 */
export async function measureMeanInputs(
  layers: readonly Operation[],
  windows: readonly Float32Array[],
): Promise<Map<Operation, Float32Array[]>> {
  const probes = layers.map(createProbe);
  const classifier = await loadNodeClassifier(
    writeModel(createOperation('CONCATENATION', probes, { axis: 1 })),
  );
  const outputs: Float32Array[] = [];
  for (const window of windows) outputs.push(await classifier.classifyWindow(window));

  const meanInputs = new Map<Operation, Float32Array[]>();
  let start = 0;
  for (const [index, layer] of layers.entries()) {
    const end = start + getChannelCount(probes[index]);
    meanInputs.set(
      layer,
      outputs.map((output) => output.slice(start, end)),
    );
    start = end;
  }
  return meanInputs;
}

function createProbe(layer: Operation): GraphNode {
  const [input] = layer.inputs;
  if (getShape(input).length === 2) return input;

  // For an unpadded layer with stride 1, pooling over the output's size leaves one mean per kernel position.
  const [, filterHeight, filterWidth] = getShape(layer);
  const means = createOperation('AVERAGE_POOL_2D', [input], {
    padding: PADDINGS.valid,
    strideHeight: 1,
    strideWidth: 1,
    filterHeight,
    filterWidth,
  });
  return createReshape(means, [1, countElements(getShape(means))]);
}
