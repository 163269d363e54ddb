import { describe, expect, it } from 'vitest';
import { createFilterBank } from '../filterBank';
import { createIntegers, createOperation } from '../graph';
import { foldStridesIntoChannels } from '../passes/foldStridesIntoChannels';
import { quantizeToInt8 } from '../passes/quantizeToInt8';
import { removeDynamicReshapes } from '../passes/removeDynamicReshapes';
import { rotateProjectionInputs } from '../passes/rotateProjectionInputs';
import { storeAsFloat16 } from '../passes/storeAsFloat16';
import { unfoldConvolutions } from '../passes/unfoldConvolutions';
import { selectInt8Layers } from '../quantization/selectInt8Layers';
import { getShape } from '../shapes';
import { ACTIVATIONS, PADDINGS } from '../tflite/schema';
import { writeModel } from '../tflite/writeModel';
import {
  createConvolution,
  createShapedInput,
  generateValues,
  generateWeights,
  measureRelativeError,
  runGraph,
} from './support';

describe('removeDynamicReshapes', () => {
  it('gives the channel means a static shape', async () => {
    const mean = createOperation('MEAN', [createShapedInput([1, 1, 2, 2]), createIntegers([1, 2])]);
    const batchSize = createOperation('STRIDED_SLICE', [createOperation('SHAPE', [mean])]);

    const graph = removeDynamicReshapes(
      createOperation('RESHAPE', [mean, createOperation('PACK', [batchSize])]),
    );

    expect(getShape(graph)).toEqual([1, 1, 1, 2]);
    expect(await runGraph(graph, Float32Array.of(1, 10, 3, 30))).toEqual(Float32Array.of(2, 20));
  });
});

describe('foldStridesIntoChannels', () => {
  it.each([10, 11])('halves the taps and keeps the result for an input of width %i', async (width) => {
    const original = createConvolution(createShapedInput([1, 6, width, 2]), [3, 4, 8, 2], {
      padding: PADDINGS.same,
      strideHeight: 2,
      strideWidth: 2,
      activation: ACTIVATIONS.relu,
    });

    const graph = foldStridesIntoChannels(original);

    expect(graph).toMatchObject({ inputs: [{}, { shape: [3, 4, 4, 4] }, {}] });
    expect(await measureRelativeError(graph, original)).toBeLessThan(1e-6);
  });
});

describe('rotateProjectionInputs', () => {
  const original = createConvolution(createShapedInput([1, 1, 1, 2048]), [512, 1, 1, 2048]);

  it('keeps the float result', async () => {
    expect(await measureRelativeError(rotateProjectionInputs(original), original)).toBeLessThan(1e-5);
  });

  it('spreads an outlier over 32 channels', async () => {
    const [projection] = selectInt8Layers(rotateProjectionInputs(original));

    const rotatedInput = await runGraph(projection.inputs[0], new Float32Array(2048).with(100, 1));

    expect(Math.max(...rotatedInput.map(Math.abs))).toBeCloseTo(1 / Math.sqrt(32), 6);
  });
});

describe('unfoldConvolutions', () => {
  const input = createShapedInput([1, 4, 5, 128]);
  const kernelShape = [1400, 3, 2, 128];

  it('gives the same result with a pointwise kernel', async () => {
    const original = createConvolution(input, kernelShape);

    const graph = unfoldConvolutions(original);

    expect(getShape(selectInt8Layers(graph)[0].inputs[1])).toEqual([1400, 1, 1, 768]);
    expect(await measureRelativeError(graph, original)).toBeLessThan(1e-5);
  });

  it('rejects a padded convolution', () => {
    const original = createConvolution(input, kernelShape, { padding: PADDINGS.same });

    expect(() => unfoldConvolutions(original)).toThrow('has padding');
  });
});

describe('quantizeToInt8', () => {
  it('keeps the result within 2% in about a quarter of the bytes', async () => {
    const input = createShapedInput([1, 2, 3, 320]);
    const branch = createConvolution(input, [320, 1, 1, 320], { activation: ACTIVATIONS.relu });
    const original = createOperation('ADD', [branch, input]);

    const graph = await quantizeToInt8(original, [generateValues(2 * 3 * 320, 'calibration')]);

    expect(writeModel(graph).length / writeModel(original).length).toBeLessThan(0.27);
    expect(await measureRelativeError(graph, original)).toBeLessThan(0.02);
  });
});

describe('storeAsFloat16', () => {
  const original = createConvolution(createShapedInput([1, 2, 2, 160]), [160, 1, 1, 160]);

  it('keeps the result within 0.1% in about half the bytes', async () => {
    const graph = storeAsFloat16(original);

    expect(writeModel(graph).length / writeModel(original).length).toBeLessThan(0.51);
    expect(await measureRelativeError(graph, original)).toBeLessThan(0.001);
  });

  it('converts the bias with the weights, as XNNPACK in LiteRT 1.4.0 requires', () => {
    expect(storeAsFloat16(original)).toMatchObject({
      inputs: [{}, { operator: 'DEQUANTIZE' }, { operator: 'DEQUANTIZE' }],
    });
  });

  it('keeps a filter bank in float32', () => {
    const filterBank = createFilterBank(
      createShapedInput([1, 1, 4, 100]),
      generateWeights([96, 1, 4, 100]),
      1,
    );

    expect(storeAsFloat16(filterBank)).toEqual(filterBank);
  });
});
