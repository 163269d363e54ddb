import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { WINDOW_SAMPLE_COUNT, type Classifier } from 'app/recognition/classifier';

/** Loads the TFLite file that Metro registered as `modelAssetId`. */
export async function loadClassifier(modelAssetId: number): Promise<Classifier> {
  // In an Android release build the library resolves an asset id to a resource name that it cannot open.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) throw new Error(`Model asset ${modelAssetId} has no localUri`);
  const model = await loadTensorflowModel({ url: localUri }, []);

  return {
    async classifyWindow(samples) {
      // The library ignores an input of the wrong size and would score the previous window again.
      const expectedByteCount = WINDOW_SAMPLE_COUNT * Float32Array.BYTES_PER_ELEMENT;
      const input = samples.buffer as ArrayBuffer;
      if (input.byteLength !== expectedByteCount) {
        throw new Error(`samples.buffer has ${input.byteLength} bytes, expected ${expectedByteCount}`);
      }
      const [output] = await model.run([input]);
      // The library overwrites `output` on the next run.
      return new Float32Array(output).slice();
    },
  };
}
