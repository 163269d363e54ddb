import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import { Caption } from 'app/components/garden/scene/Caption';
import { composeScene } from 'app/components/garden/scene/composeScene';
import { Inscription } from 'app/components/garden/scene/Inscription';
import { Painting } from 'app/components/garden/scene/Painting';
import { createFigure, type SceneBird } from 'app/components/garden/scene/sceneBird';
import type { PictureProps } from 'app/components/image/PrintEditor';
import { PrintImage } from 'app/components/image/PrintImage';
import { getPictureRect, layoutGardenPicture, PRINT_PALETTE } from 'app/components/image/printLayout';
import { findIllustration } from 'app/components/species/findIllustration';
import { LabelSheet } from 'app/components/species/LabelSheet';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';

interface GardenPictureProps extends PictureProps {
  readonly birds: readonly SceneBird[];
  readonly gardenPage: number;
}

/** Draws each `thumbnail`, never enlarged, because a `detail` image has scenery and no anchor for a bough. */
export const GardenPicture = memo(function GardenPicture({
  birds,
  gardenPage,
  format,
  scale: printScale,
  imageListener,
}: GardenPictureProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { assets } = useServices();
  const picture = getPictureRect(format);
  const figures = birds.map((bird) => createFigure(bird, assets, language));
  const { layout, layers, inscriptionRect } = composeScene(
    layoutGardenPicture(figures, gardenPage, picture),
    t('garden.inscription'),
  );
  const scale = (printScale * picture.width) / layout.width;

  function renderBird({ species, slot }: SceneBird): ReactElement | null {
    const placement = layout.placements.find((candidate) => candidate.slot === slot);
    const illustration = findIllustration(assets, species);
    if (placement?.kind === 'label') {
      return (
        <View key={slot} style={getFrameStyle(placement.frame, scale)}>
          <LabelSheet species={species} layout={placement.label} scale={scale} palette={PRINT_PALETTE} />
        </View>
      );
    }
    if (!placement || !illustration) return null;
    return (
      <Fragment key={slot}>
        <PrintImage
          speciesId={species.id}
          image={illustration.thumbnail}
          frame={placement.frame}
          scale={scale}
          imageListener={imageListener}
        />
        <Caption caption={placement.caption} scale={scale} color={PRINT_PALETTE.ink} />
      </Fragment>
    );
  }

  return (
    <>
      <Painting layers={layers} width={layout.width} height={layout.height} scale={scale} />
      {inscriptionRect && <Inscription rect={inscriptionRect} scale={scale} palette={PRINT_PALETTE} />}
      {birds.map(renderBird)}
    </>
  );
});
