import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import type { Rect } from 'app/components/drawing/plane';
import { INSCRIPTION_WIDTH_EM } from 'app/components/garden/geometry/inscription';
import { Seal } from 'app/components/garden/scene/Seal';
import { VerticalText } from 'app/components/species/VerticalText';
import type { Palette } from 'app/theme/palette';

interface InscriptionProps {
  readonly rect: Rect;
  readonly scale: number;
  readonly palette: Palette;
}

/** A line of verse and a seal in a vacant corner of the painting. */
export function Inscription({ rect, scale, palette }: InscriptionProps): ReactElement {
  const { t } = useTranslation();
  const width = rect.width * scale;
  return (
    <View aria-hidden style={[getFrameStyle(rect, scale), styles.inscription]}>
      <VerticalText
        columns={[t('garden.inscription')]}
        centerX={width / 2}
        top={0}
        fontSize={width / INSCRIPTION_WIDTH_EM}
        color={palette.secondaryInk}
      />
      <Seal size={width} palette={palette} />
    </View>
  );
}

const styles = StyleSheet.create({ inscription: { justifyContent: 'flex-end', pointerEvents: 'none' } });
