import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { type ImageExporter, JPEG_QUALITY } from 'app/adapters/imageExporter';
import { shareFile } from 'app/native/shareSheet';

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
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly);
      if (!granted) return 'denied';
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
