import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { loadClassifier } from 'app/native/classifier';
import { WINDOW_SAMPLE_COUNT } from 'app/recognition/classifier';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));

const MODEL_ASSET_ID = 7;
const LOCAL_URI = 'file:///cache/model.tflite';

/** Mocks a model that writes its first input sample into one reused output buffer, as the library does. */
function mockModel() {
  const output = new Float32Array(1);
  const run = jest.fn(async ([input]: ArrayBuffer[]) => {
    output[0] = new Float32Array(input)[0];
    return [output.buffer];
  });
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync: async () => ({ localUri: LOCAL_URI }) });
  jest.mocked(loadTensorflowModel).mockResolvedValue({ run });
  return { run };
}

function createWindow(value: number): Float32Array {
  return new Float32Array(WINDOW_SAMPLE_COUNT).fill(value);
}

test('the model is loaded from a file URI, without delegates', async () => {
  mockModel();
  await loadClassifier(MODEL_ASSET_ID);
  expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: LOCAL_URI }, []);
});

test('a result is not overwritten by the next run', async () => {
  mockModel();
  const classifier = await loadClassifier(MODEL_ASSET_ID);
  const firstLogits = await classifier.classifyWindow(createWindow(1));
  await classifier.classifyWindow(createWindow(2));
  expect(firstLogits).toEqual(Float32Array.of(1));
});

test.each([
  ['a short window', new Float32Array(WINDOW_SAMPLE_COUNT - 1)],
  ['a view of a longer buffer', new Float32Array(WINDOW_SAMPLE_COUNT + 1).subarray(1)],
])('%s is rejected before it reaches the interpreter', async (_, samples) => {
  const { run } = mockModel();
  const classifier = await loadClassifier(MODEL_ASSET_ID);
  await expect(classifier.classifyWindow(samples)).rejects.toThrow('expected 576000');
  expect(run).not.toHaveBeenCalled();
});
