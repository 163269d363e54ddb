// Shared by Node and by the preview's worker, which each load LiteRT in their own way.
import { loadAndCompile, Tensor } from '@litertjs/core';
import type { Classifier } from 'app/recognition/classifier';

/** Emscripten's `printErr`, without LiteRT's start-up messages. */
export function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

/** Compiles a TFLite model with one `[1, sampleCount]` input and one float32 output, on one thread. */
export async function compileClassifier(modelUrlOrBytes: string | Uint8Array): Promise<Classifier> {
  const model = await loadAndCompile(modelUrlOrBytes, { accelerator: 'wasm' });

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
