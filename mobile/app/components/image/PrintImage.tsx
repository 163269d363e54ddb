import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import type { Rect } from 'app/components/drawing/plane';
import type { ImageListener } from 'app/components/image/useImageLoading';
import type { BundledImage } from 'app/domain/illustration';
import type { SpeciesId } from 'app/domain/species';

interface PrintImageProps {
  readonly speciesId: SpeciesId;
  readonly image: BundledImage;
  readonly frame: Rect;
  readonly scale: number;
  readonly imageListener: ImageListener;
}

export function PrintImage({ speciesId, image, frame, scale, imageListener }: PrintImageProps): ReactElement {
  return (
    <Image
      testID="print-image"
      alt=""
      source={image.source}
      contentFit="contain"
      style={getFrameStyle(frame, scale)}
      // `onLoad` fires before the view shows the bitmap.
      onDisplay={() => imageListener.onDisplay(speciesId)}
      onError={imageListener.onError}
    />
  );
}
