import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import { paintLabelPlate } from 'app/components/garden/painting/paintPlate';
import { Painting } from 'app/components/garden/scene/Painting';
import { LabelSheet } from 'app/components/species/LabelSheet';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import type { Palette } from 'app/theme/palette';
import { usePalette } from 'app/theme/useTheme';

const LAYOUT_HEIGHT = 400;

interface LabelPlateProps {
  readonly species: Species;
  readonly width: number;
  readonly height: number;
  readonly restored?: boolean;
  /** Replaces the palette of the device's colour scheme. */
  readonly palette?: Palette;
}

/** The picture of a text-only species: its name on a poem slip that hangs from a flowering bough. */
export function LabelPlate({
  species,
  width,
  height,
  restored = false,
  palette,
}: LabelPlateProps): ReactElement {
  const devicePalette = usePalette();
  const name = getCommonName(species, useLanguage());
  const scale = height / LAYOUT_HEIGHT;
  const layoutWidth = Math.round(width / scale);

  const { layers, label, frame } = useMemo(
    () =>
      paintLabelPlate(name, {
        seed: species.classIndex,
        width: layoutWidth,
        height: LAYOUT_HEIGHT,
        isFlowering: !restored,
      }),
    [layoutWidth, name, restored, species.classIndex],
  );

  return (
    <View accessible role="img" aria-label={name} style={{ width, height, overflow: 'hidden' }}>
      <Painting layers={layers} width={layoutWidth} height={LAYOUT_HEIGHT} scale={scale} />
      <View style={getFrameStyle(frame, scale)}>
        <LabelSheet
          species={species}
          layout={label}
          scale={scale}
          palette={palette ?? devicePalette}
          restored={restored}
        />
      </View>
    </View>
  );
}
