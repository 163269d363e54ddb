import { describe, expect, it } from 'vitest';
import { createFloats, createOperation } from '../graph';
import { readModel } from '../tflite/readModel';
import { ACTIVATIONS } from '../tflite/schema';
import { writeModel } from '../tflite/writeModel';
import { createConvolution, createInput, createShapedInput, runGraph } from './support';

describe('writeModel', () => {
  it('writes a file that LiteRT runs', async () => {
    const graph = createOperation('ADD', [createInput(3), createFloats([10, 20, -30])], {
      activation: ACTIVATIONS.relu,
    });

    expect(await runGraph(graph, Float32Array.of(1, 2, 3))).toEqual(Float32Array.of(11, 22, 0));
  });

  it('rejects a graph with a shape that is computed at run time', () => {
    const input = createInput(3);
    const graph = createOperation('RESHAPE', [input, createOperation('SHAPE', [input])]);

    expect(() => writeModel(graph)).toThrow('Cannot infer a static shape for operator SHAPE');
  });
});

describe('readModel', () => {
  it('reads back the graph that was written', () => {
    const graph = createConvolution(createShapedInput([1, 4, 6, 2]), [3, 2, 2, 2], {
      strideWidth: 2,
      activation: ACTIVATIONS.relu,
    });

    expect(readModel(writeModel(graph))).toEqual(graph);
  });

  it('rejects bytes that are not a TFLite file', () => {
    expect(() => readModel(Buffer.from('<html>Not Found</html>'))).toThrow('not a TFLite file');
  });
});
