import type { ReactElement } from 'react';
import { centerRect } from 'app/components/drawing/plane';
import { paintBackdrop } from 'app/components/garden/painting/backdrop';
import { LabelPlate } from 'app/components/garden/scene/LabelPlate';
import { Painting } from 'app/components/garden/scene/Painting';
import type { PictureProps } from 'app/components/image/PrintEditor';
import { PrintImage } from 'app/components/image/PrintImage';
import { getPictureRect, PRINT_PALETTE } from 'app/components/image/printLayout';
import { findIllustration } from 'app/components/species/findIllustration';
import type { Species } from 'app/domain/species';
import { useServices } from 'app/services';

const IMAGE_FRACTION = 0.8;

export function BirdPicture({
  species,
  format,
  scale,
  imageListener,
}: PictureProps & { readonly species: Species }): ReactElement {
  const illustration = findIllustration(useServices().assets, species);
  const { width, height } = getPictureRect(format);
  if (!illustration) {
    return (
      <LabelPlate species={species} width={width * scale} height={height * scale} palette={PRINT_PALETTE} />
    );
  }

  const center = { x: width / 2, y: height / 2 };
  const frame = centerRect({ width: IMAGE_FRACTION * width, height: IMAGE_FRACTION * height }, center);
  const moon = { x: center.x, y: 0.46 * height, radius: 0.38 * Math.min(width, height) };
  return (
    <>
      <Painting
        layers={paintBackdrop({ width, height }, moon, species.classIndex)}
        width={width}
        height={height}
        scale={scale}
      />
      <PrintImage
        speciesId={species.id}
        illustration={illustration}
        frame={frame}
        scale={scale}
        imageListener={imageListener}
      />
    </>
  );
}
