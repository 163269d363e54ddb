import type { View } from 'react-native';
import type { ShareAnchor } from 'app/adapters/shareSheet';

export const JPEG_QUALITY = 0.95;

export interface ImageRequest {
  /** Captured at its own size in device pixels, whatever transform its ancestors apply. */
  readonly view: View;
  /** Ends in `.jpg`. */
  readonly fileName: string;
}

/** Exports a view as a JPEG image. Both operations remove their temporary files, and reject on failure. */
export interface ImageExporter {
  /** Asks for add-only access to the photo library first. */
  readonly saveToPhotos: (request: ImageRequest) => Promise<'saved' | 'denied'>;
  /** Resolves when the system share sheet closes. */
  readonly shareImage: (request: ImageRequest, anchor?: ShareAnchor) => Promise<void>;
}
