import { domToBlob } from 'modern-screenshot';
import { type ImageExporter, type ImageRequest, JPEG_QUALITY } from 'app/adapters/imageExporter';
import { downloadBlob } from './download';

/** The properties that a print uses. By default, several hundred are copied for each element. */
const COPIED_STYLE_PROPERTIES = `display position left top width height box-sizing overflow transform opacity
  flex-direction justify-content align-items margin padding
  background-color border-width border-style border-color border-radius object-fit
  color font-family font-size line-height text-align white-space`.split(/\s+/);

async function downloadImage({ view, fileName }: ImageRequest): Promise<void> {
  // A react-native-web view is its DOM element.
  const element = view as unknown as HTMLElement;
  const { width, height } = getComputedStyle(element);
  const blob = await domToBlob(element, {
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
    // The default size is the bounding rectangle, which includes the transform of the preview.
    width: parseFloat(width),
    height: parseFloat(height),
    scale: window.devicePixelRatio,
    includeStyleProperties: COPIED_STYLE_PROPERTIES,
  });
  downloadBlob(blob, fileName);
}

export function createImageExporter(): ImageExporter {
  return {
    saveToPhotos: async (request) => {
      await downloadImage(request);
      return 'saved';
    },
    shareImage: downloadImage,
  };
}
