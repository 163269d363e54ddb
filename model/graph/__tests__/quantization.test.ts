import { describe, expect, it } from 'vitest';
import { type Constant, createFloats, createOperation } from '../graph';
import { measureMeanInputs } from '../quantization/measureMeanInputs';
import { roundToInt8 } from '../quantization/roundToInt8';
import { selectInt8Layers } from '../quantization/selectInt8Layers';
import { projectRows, splitIntoRows } from '../vectors';
import {
  computeMaxDifference,
  createConvolution,
  createShapedInput,
  generateValues,
  generateWeights,
} from './support';

describe('selectInt8Layers', () => {
  it('selects a mid-sized layer only when a shortcut bypasses it', () => {
    const trunk = createConvolution(createShapedInput([1, 1, 1, 320]), [320, 1, 1, 320]);
    const branch = createConvolution(trunk, [320, 1, 1, 320]);

    const layers = selectInt8Layers(createOperation('ADD', [branch, trunk]));

    expect(layers).toHaveLength(1);
    expect(layers[0]).toBe(branch);
  });
});

describe('measureMeanInputs', () => {
  it("averages each frequency row of a layer's input over time", async () => {
    const layer = createConvolution(createShapedInput([1, 2, 2, 2]), [1, 1, 1, 2]);

    const meanInputs = await measureMeanInputs([layer], [Float32Array.of(1, 10, 3, 30, 5, 50, 7, 70)]);

    expect(meanInputs.get(layer)).toEqual([Float64Array.of(2, 20), Float64Array.of(6, 60)]);
  });
});

describe('roundToInt8', () => {
  it('scales each row by its largest magnitude', () => {
    const weights = createFloats([127, -3, 0.5, -63.5], [2, 2]);

    expect(roundToInt8(weights, [Float64Array.of(1, 1)])).toMatchObject({
      values: Int8Array.of(127, -3, 1, -127),
      scales: Float32Array.of(1, 0.5),
    });
  });

  it('has less than half the error of nearest rounding on the calibration inputs', () => {
    const columnCount = 512;
    const weights = generateWeights([16, columnCount]);
    const inputs = splitIntoRows(generateValues(4 * columnCount), columnCount);
    const computeOutputs = (values: ArrayLike<number>) =>
      projectRows(splitIntoRows(values, columnCount), inputs);
    const measureError = (values: number[]) =>
      computeMaxDifference(computeOutputs(values), computeOutputs(weights.values));

    const { values, scales } = roundToInt8(weights, inputs) as Required<Constant>;

    const steps = Array.from(values, (_, index) => scales[Math.floor(index / columnCount)]);
    const compensated = steps.map((step, index) => step * values[index]);
    const nearest = steps.map((step, index) => step * Math.round(weights.values[index] / step));
    expect(measureError(compensated)).toBeLessThan(measureError(nearest) / 2);
  });
});
