import { memo, type ReactElement } from 'react';
import { paintBirdPlate } from 'app/components/garden/painting/paintPlate';
import { LabelPlate } from 'app/components/garden/scene/LabelPlate';
import { Painting } from 'app/components/garden/scene/Painting';
import type { PictureProps } from 'app/components/image/PrintEditor';
import { PrintImage } from 'app/components/image/PrintImage';
import { getPictureRect, PRINT_PALETTE } from 'app/components/image/printLayout';
import { findIllustration } from 'app/components/species/findIllustration';
import type { Species } from 'app/domain/species';
import { useServices } from 'app/services';

interface BirdPictureProps extends PictureProps {
  readonly species: Species;
}

export const BirdPicture = memo(function BirdPicture({
  species,
  format,
  scale,
  imageListener,
}: BirdPictureProps): ReactElement {
  const illustration = findIllustration(useServices().assets, species);
  const { width, height } = getPictureRect(format);
  if (!illustration) {
    return (
      <LabelPlate species={species} width={width * scale} height={height * scale} palette={PRINT_PALETTE} />
    );
  }

  const { layers, frame } = paintBirdPlate(illustration.detail, { seed: species.classIndex, width, height });
  return (
    <>
      <Painting layers={layers} width={width} height={height} scale={scale} />
      <PrintImage
        speciesId={species.id}
        image={illustration.detail}
        frame={frame}
        scale={scale}
        imageListener={imageListener}
      />
    </>
  );
});
