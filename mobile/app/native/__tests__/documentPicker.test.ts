import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickDocument } from 'app/native/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const REQUEST = { mimeTypes: ['audio/*'], maxByteCount: 3 };
const BYTES = Uint8Array.of(1, 2, 3);

function mockPickedFile(reportedSize: number | null, actualSize = reportedSize) {
  const file = { exists: true, size: actualSize, bytes: jest.fn(async () => BYTES), delete: jest.fn() };
  jest.mocked(File).mockReturnValue(file);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'picked-uri', name: 'clip.wav', size: reportedSize }],
  });
  return file;
}

test('the picker is asked for no copy in the cache directory', async () => {
  mockPickedFile(3);
  await pickDocument(REQUEST);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: ['audio/*'], copyToCacheDirectory: false });
});

test('a file of exactly maxByteCount is read', async () => {
  mockPickedFile(3);
  expect(await pickDocument(REQUEST)).toEqual({ status: 'picked', name: 'clip.wav', bytes: BYTES });
});

test.each([4, null])('a larger file whose reported size is %p is not read', async (reportedSize) => {
  const file = mockPickedFile(reportedSize, 4);
  expect(await pickDocument(REQUEST)).toEqual({ status: 'tooLarge' });
  expect(file.bytes).not.toHaveBeenCalled();
});

test('a closed picker is reported as cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument(REQUEST)).toEqual({ status: 'cancelled' });
});

describe('the copy on iOS is deleted, and the original on Android is not,', () => {
  const expectedDeleteCount = Platform.OS === 'ios' ? 1 : 0;

  test.each([
    ['after a read', 3],
    ['after a refusal', 4],
  ])('%s', async (_, size) => {
    const file = mockPickedFile(size);
    await pickDocument(REQUEST);
    expect(file.delete).toHaveBeenCalledTimes(expectedDeleteCount);
  });

  test('after a read error', async () => {
    const file = mockPickedFile(3);
    file.bytes.mockRejectedValue(new Error('read failed'));
    await expect(pickDocument(REQUEST)).rejects.toThrow('read failed');
    expect(file.delete).toHaveBeenCalledTimes(expectedDeleteCount);
  });
});
