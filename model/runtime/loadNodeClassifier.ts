import { loadAndCompile, Tensor } from '@litertjs/core';
import type { Classifier } from 'app/recognition/classifier';
import { initializeLiteRt } from './initializeLiteRt';

/** Compiles a TFLite model with one `[1, sampleCount]` input and one float32 output, on one thread. */
export async function loadNodeClassifier(modelBytes: Uint8Array): Promise<Classifier> {
  await initializeLiteRt();
  const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });

  return {
    async classifyWindow(samples) {
      const input = new Tensor(samples, [1, samples.length]);
      try {
        const [output] = await model.run([input]);
        const logits = output.toTypedArray() as Float32Array;
        output.delete();
        return logits;
      } finally {
        input.delete();
      }
    },
  };
}
