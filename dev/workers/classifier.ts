import { loadLiteRt } from '@litertjs/core';
import { expose } from 'comlink';
import type { Classifier } from 'app/recognition/classifier';
import { compileClassifier, printRuntimeError } from '../../model/runtime/compileClassifier';
import { MODEL_URL, WASM_DIRECTORY_URL } from '../publicFiles';

let classifier: Classifier;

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
    classifier = await compileClassifier(MODEL_URL);
  },

  classifyWindow: (samples: Float32Array): Promise<Float32Array> => classifier.classifyWindow(samples),
};

export type ClassifierWorker = typeof classifierWorker;

expose(classifierWorker);
