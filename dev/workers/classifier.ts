import { loadAndCompile, loadLiteRt, Tensor, type CompiledModel } from '@litertjs/core';
import { expose } from 'comlink';
import { MODEL_URL, WASM_DIRECTORY_URL } from '../publicFiles';

let model: CompiledModel;

function printRuntimeError(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

const classifierWorker = {
  async loadModel(): Promise<void> {
    // Emscripten reads its options from the global `Module`, and by default looks beside the worker script.
    Object.assign(self, {
      Module: {
        locateFile: (fileName: string) => WASM_DIRECTORY_URL + fileName,
        printErr: printRuntimeError,
      },
    });
    await loadLiteRt(WASM_DIRECTORY_URL);
    model = await loadAndCompile(MODEL_URL, { accelerator: 'wasm' });
  },

  async classifyWindow(samples: Float32Array): Promise<Float32Array> {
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

export type ClassifierWorker = typeof classifierWorker;

expose(classifierWorker);
