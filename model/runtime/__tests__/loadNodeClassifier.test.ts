import { describe, expect, it } from 'vitest';
import { createOperation } from '../../graph/graph';
import { writeModel } from '../../graph/tflite/writeModel';
import { loadNodeClassifier } from '../loadNodeClassifier';

const ABSOLUTE_VALUE_MODEL = writeModel(createOperation('ABS', [{ kind: 'input', shape: [1, 2] }]));

describe('loadNodeClassifier', () => {
  it('returns outputs that a later run does not overwrite', async () => {
    const classifier = await loadNodeClassifier(ABSOLUTE_VALUE_MODEL);

    const firstOutput = await classifier.classifyWindow(Float32Array.of(-1, 2));
    await classifier.classifyWindow(Float32Array.of(-3, 4));

    expect(firstOutput).toEqual(Float32Array.of(1, 2));
  });

  it('rejects a window of the wrong length', async () => {
    const classifier = await loadNodeClassifier(ABSOLUTE_VALUE_MODEL);

    await expect(classifier.classifyWindow(new Float32Array(3))).rejects.toThrow();
  });
});
