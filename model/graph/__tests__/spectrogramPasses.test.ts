import { describe, expect, it } from 'vitest';
import { createFilterBank } from '../filterBank';
import { createFloats, createIntegers, createOperation, createReshape, type GraphNode } from '../graph';
import { approximatePowers } from '../passes/approximatePowers';
import { convertToPolyphase } from '../passes/convertToPolyphase';
import { factorFilterBanks } from '../passes/factorFilterBanks';
import { foldBandReversals } from '../passes/foldBandReversals';
import { foldSpectrograms } from '../passes/foldSpectrograms';
import { foldSymmetricFilters } from '../passes/foldSymmetricFilters';
import { mergeTransposes } from '../passes/mergeTransposes';
import { simplifyNormalization } from '../passes/simplifyNormalization';
import type { Operator } from '../tflite/schema';
import {
  computeMaxDifference,
  createInput,
  createShapedInput,
  generateValues,
  generateWeights,
  listOperators,
  measureRelativeError,
  runGraph,
} from './support';

function applyOperators(input: GraphNode, operators: Operator[]) {
  return operators.reduce((node, operator) => createOperation(operator, [node]), input);
}

function createCompression(bands: GraphNode, exponent: number) {
  return createOperation('POW', [createOperation('MUL', [bands, bands]), createFloats([exponent])]);
}

describe('foldSpectrograms', () => {
  const window = generateValues(4, 'window');

  /** Frames of 4 samples with a hop of 6, gathered in blocks of 2. */
  function createFrames(input: GraphNode) {
    const frameStarts = createOperation('MUL', [createOperation('RANGE', []), createIntegers([3])]);
    const indices = createOperation('ADD', [
      applyOperators(frameStarts, ['RESHAPE']),
      createIntegers([0, 1]),
    ]);
    const blocks = applyOperators(input, ['STRIDED_SLICE', 'RESHAPE']);
    return applyOperators(createOperation('GATHER', [blocks, indices]), ['RESHAPE']);
  }

  /** The two bands are `bin 0 + 2 · bin 1` and `bin 2`. */
  function createSpectrogram(frames: GraphNode) {
    const windowed = createOperation('MUL', [frames, createFloats(window)]);
    const bins = applyOperators(windowed, ['EXPAND_DIMS', 'RFFT2D', 'SQUEEZE', 'CAST', 'RESHAPE']);
    const bands = createOperation('FULLY_CONNECTED', [bins, createFloats([1, 2, 0, 0, 0, 1], [2, 3])]);
    return applyOperators(bands, ['RESHAPE']);
  }

  it("computes the mel projection of the real part of each frame's FFT", async () => {
    const samples = generateValues(18);
    const expected = [0, 6, 12].flatMap((frameStart) => {
      const [a, b, c, d] = window.map((weight, index) => weight * samples[frameStart + index]);
      return [a + b + c + d + 2 * (a - c), a - b + c - d];
    });

    const graph = foldSpectrograms(createSpectrogram(createFrames(createInput(18))));

    expect(listOperators(graph)).toEqual(['RESHAPE', 'CONV_2D', 'RESHAPE']);
    expect(computeMaxDifference(await runGraph(graph, samples), expected)).toBeLessThan(1e-6);
  });

  it('rejects a spectrogram whose hop it cannot read', () => {
    expect(() => foldSpectrograms(createSpectrogram(createInput(4)))).toThrow('is not framed');
  });
});

describe('simplifyNormalization', () => {
  it('divides the gain instead of the samples', async () => {
    const samples = createInput(16);
    const range = createOperation('REDUCE_MAX', [samples, createIntegers([1])], { keepDimensions: 1 });
    const centered = createOperation('SUB', [createOperation('DIV', [samples, range]), createFloats([0.5])]);
    const original = createOperation('MUL', [centered, createFloats([3])]);

    const graph = simplifyNormalization(original);

    expect(listOperators(graph)).toEqual(['REDUCE_MAX', 'DIV', 'MUL', 'SUB']);
    expect(await measureRelativeError(graph, original)).toBeLessThan(1e-6);
  });
});

describe('foldBandReversals', () => {
  it('reverses the bands without REVERSE_V2', async () => {
    const filterBank = createFilterBank(createShapedInput([1, 1, 10, 1]), generateWeights([3, 1, 4, 1]), 2);
    const compressed = createCompression(createReshape(filterBank, [1, 4, 3]), 0.2);
    const original = createOperation('REVERSE_V2', [compressed, createIntegers([2])]);

    const graph = foldBandReversals(original);

    expect(listOperators(graph)).not.toContain('REVERSE_V2');
    expect(await measureRelativeError(graph, original)).toBe(0);
  });
});

describe('convertToPolyphase', () => {
  it.each([
    [27, 'PAD'],
    [30, 'SLICE'],
    [31, 'SLICE'],
  ])(
    'gives the same frames at stride 1 for %i samples, resized by %s',
    async (sampleCount, resizeOperator) => {
      const signal = createShapedInput([1, 1, sampleCount, 1]);
      const original = createFilterBank(signal, generateWeights([3, 1, 12, 1]), 5);

      const graph = convertToPolyphase(original);

      expect(listOperators(graph)).toContain(resizeOperator);
      expect(graph).toMatchObject({ options: { strideWidth: 1 } });
      expect(await measureRelativeError(graph, original)).toBeLessThan(1e-6);
    },
  );
});

describe('factorFilterBanks', () => {
  const signal = createShapedInput([1, 1, 6, 16]);
  const kernelShape = [8, 1, 3, 16];

  it('projects the signal onto the two dimensions that a sinusoidal kernel spans', async () => {
    const sinusoid = Array.from({ length: 8 * 3 * 16 }, (_, index) => Math.cos(0.3 * index));
    const original = createFilterBank(signal, createFloats(sinusoid, kernelShape), 1);

    const graph = factorFilterBanks(original);

    expect(graph).toMatchObject({ inputs: [{ operator: 'CONV_2D' }, { shape: [8, 1, 3, 2] }, {}] });
    expect(await measureRelativeError(graph, original)).toBeLessThan(1e-5);
  });

  it('keeps a full-rank bank, which factoring would slow down', () => {
    const original = createFilterBank(signal, generateWeights(kernelShape), 1);

    expect(factorFilterBanks(original)).toEqual(original);
  });
});

describe('foldSymmetricFilters', () => {
  const signal = createShapedInput([1, 1, 9, 5]);
  const kernelShape = [3, 1, 4, 5];

  /** Three filters of 20 coefficients, each symmetric about `mirrorIndex / 2`. */
  function createSymmetricKernel(mirrorIndex: number) {
    const values = [0.3, 0.5, 0.7].flatMap((frequency) =>
      Array.from({ length: 20 }, (_, index) =>
        index > 0 && index < mirrorIndex ? Math.cos(frequency * (index - mirrorIndex / 2)) : 0,
      ),
    );
    return createFloats(values, kernelShape);
  }

  it.each([16, 17, 19])('halves filters that are symmetric about %i / 2', async (mirrorIndex) => {
    const original = createFilterBank(signal, createSymmetricKernel(mirrorIndex), 1);

    const graph = foldSymmetricFilters(original);

    expect(graph).toMatchObject({ inputs: [{ inputs: [{}, { shape: [3, 10] }, {}] }, {}] });
    expect(await measureRelativeError(graph, original)).toBeLessThan(1e-6);
  });

  it('keeps a bank that is not symmetric', () => {
    const original = createFilterBank(signal, generateWeights(kernelShape), 1);

    expect(foldSymmetricFilters(original)).toEqual(original);
  });
});

describe.each([0.2295241, 0.1905273])('approximatePowers with the exponent %f', (exponent) => {
  it('is within 0.2% of POW for amplitudes of either sign from 0.00001 to 2000', async () => {
    const amplitudes = Float32Array.from(
      { length: 84 },
      (_, index) => (-1) ** index * 10 ** (index / 10 - 5),
    );

    const graph = approximatePowers(createCompression(createInput(amplitudes.length), exponent));

    const powers = await runGraph(graph, amplitudes);
    const errors = powers.map((power, index) => Math.abs(power / (amplitudes[index] ** 2) ** exponent - 1));
    expect(listOperators(graph)).not.toContain('POW');
    expect(Math.max(...errors)).toBeLessThan(0.002);
  });

  it('maps zero to zero', async () => {
    const graph = approximatePowers(createCompression(createInput(1), exponent));

    const [power] = await runGraph(graph, Float32Array.of(0));

    expect(Math.abs(power)).toBe(0);
  });
});

describe('mergeTransposes', () => {
  it('builds the same normalized image with one TRANSPOSE', async () => {
    const input = createShapedInput([1, 5, 3]);
    const channels = [input, createOperation('LOGISTIC', [input])].map((spectrogram) => {
      const transposed = createOperation('TRANSPOSE', [spectrogram, createIntegers([0, 2, 1])]);
      return createOperation('EXPAND_DIMS', [transposed, createIntegers([-1], [])]);
    });
    const image = createOperation('CONCATENATION', channels, { axis: 3 });
    const scaled = createOperation('MUL', [image, createFloats([0.2, 3])]);
    const original = createOperation('ADD', [scaled, createFloats([-0.6, -0.3])]);

    const graph = mergeTransposes(original);

    expect(listOperators(graph).filter((operator) => operator === 'TRANSPOSE')).toHaveLength(1);
    expect(await measureRelativeError(graph, original)).toBe(0);
  });
});
