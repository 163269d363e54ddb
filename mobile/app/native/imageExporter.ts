import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { type ImageExporter, JPEG_QUALITY } from 'app/adapters/imageExporter';
import { shareFile } from 'app/native/shareSheet';

/** Android 11, from which an app adds images without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestAddPermission(): Promise<boolean> {
  // On Android 11 and 12 the library would still request storage access, which covers all of the user's photos.
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

async function withCapture(view: View, consumeFile: (uri: string) => Promise<unknown>): Promise<void> {
  // `width` and `height` are omitted: they would stretch the captured bitmap instead of redrawing the view.
  // The default iOS method, drawViewHierarchyInRect, can return a blank image for a view larger than the screen.
  const location = await captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, useRenderInContext: true });
  try {
    // iOS returns a path and Android a URI. `releaseCapture` recognises only the form that was returned.
    await consumeFile(location.startsWith('file://') ? location : `file://${location}`);
  } finally {
    releaseCapture(location);
  }
}

export function createImageExporter(): ImageExporter {
  return {
    saveToPhotos: async ({ view }) => {
      if (!(await requestAddPermission())) return 'denied';
      await withCapture(view, (uri) => Asset.create(uri));
      return 'saved';
    },
    shareImage: ({ view, fileName }, anchor) =>
      shareFile({
        fileName,
        mimeType: 'image/jpeg',
        anchor,
        writeFile: (file) => withCapture(view, (uri) => new File(uri).copy(file)),
      }),
  };
}
