import type { View } from 'react-native';
import type { ShareAnchor } from 'app/adapters/shareSheet';

export const JPEG_QUALITY = 0.95;

export interface ImageRequest {
  /** Captured at its own size in device pixels, whatever transform its ancestors apply. */
  readonly view: View;
  /** Ends in `.jpg`. */
  readonly fileName: string;
}

/** Exports a view as a JPEG image. Both operations reject on failure. */
export interface ImageExporter {
  /** Asks for add-only access to the photo library first, where the system requires it. */
  readonly saveToPhotos: (request: ImageRequest) => Promise<'saved' | 'denied'>;
  /** Opens the system share sheet, which on iOS can still be open when this resolves. */
  readonly shareImage: (request: ImageRequest, anchor?: ShareAnchor) => Promise<void>;
}
