import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createImageExporter } from 'app/native/imageExporter';

jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const REQUEST = { view: {} as View, fileName: 'songbough-garden-1.jpg' };
const capturedFile = new File(Paths.cache, 'capture.jpg');
// react-native-view-shot returns a path on iOS and a URI on Android.
const captureResult = Platform.OS === 'ios' ? capturedFile.uri.replace('file://', '') : capturedFile.uri;
const { saveToPhotos, shareImage } = createImageExporter();

function setPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
}

function setPlatformVersion(version: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(async () => {
  jest.clearAllMocks();
  setPlatformVersion(29);
  setPermission(true);
  await capturedFile.write('jpeg bytes');
  jest.mocked(captureRef).mockResolvedValue(captureResult);
});

test('asks for add-only access to Photos', async () => {
  await saveToPhotos(REQUEST);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('asks for no access from Android API level 30', async () => {
  setPlatformVersion(30);

  await saveToPhotos(REQUEST);

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});

test('captures nothing when access is denied', async () => {
  setPermission(false);

  expect(await saveToPhotos(REQUEST)).toBe('denied');
  expect(captureRef).not.toHaveBeenCalled();
});

test('captures the view without resizing it', async () => {
  await saveToPhotos(REQUEST);

  expect(captureRef).toHaveBeenCalledWith(REQUEST.view, {
    format: 'jpg',
    quality: 0.95,
    useRenderInContext: true,
  });
});

test('creates the photo from a file URI', async () => {
  expect(await saveToPhotos(REQUEST)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(capturedFile.uri);
});

test('releases the capture after saving', async () => {
  await saveToPhotos(REQUEST);

  expect(releaseCapture).toHaveBeenCalledWith(captureResult);
});

test('releases the capture when saving fails', async () => {
  jest.mocked(Asset.create).mockRejectedValueOnce(new Error('No space left on device'));

  await expect(saveToPhotos(REQUEST)).rejects.toThrow('No space left on device');
  expect(releaseCapture).toHaveBeenCalledWith(captureResult);
});

test('shares the captured bytes under the requested name', async () => {
  let sharedFile;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedFile = { name: new File(uri).name, text: await new File(uri).text() };
  });

  await shareImage(REQUEST);

  expect(sharedFile).toEqual({ name: REQUEST.fileName, text: 'jpeg bytes' });
});

test("anchors an iPad's share sheet to the button", async () => {
  const anchor = { x: 410, y: 1060, width: 316, height: 44 };

  await shareImage(REQUEST, anchor);

  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'image/jpeg', anchor });
});

test('releases the capture after sharing', async () => {
  await shareImage(REQUEST);

  expect(releaseCapture).toHaveBeenCalledWith(captureResult);
});
