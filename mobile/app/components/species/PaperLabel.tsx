import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layoutLabel } from 'app/components/species/labelLayout';
import { LabelSheet } from 'app/components/species/LabelSheet';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { TEXT_SIZES } from 'app/theme/typography';
import { usePalette } from 'app/theme/useTheme';

const MIN_LABEL_HEIGHT_EM = 6;

interface PaperLabelProps {
  readonly species: Species;
  readonly maxWidth: number;
  readonly maxHeight: number;
  readonly restored?: boolean;
}

/** A species' name written vertically on a slip of paper, as large as the limits allow. */
export function PaperLabel({ species, maxWidth, maxHeight, restored }: PaperLabelProps): ReactElement {
  const palette = usePalette();
  const name = getCommonName(species, useLanguage());
  const layout = layoutLabel(name, {
    maxWidth,
    maxHeight,
    maxFontSize: maxHeight / MIN_LABEL_HEIGHT_EM,
    minFontSize: TEXT_SIZES.caption2.fontSize,
  });

  return (
    <View accessible role="img" aria-label={name}>
      <LabelSheet species={species} layout={layout} palette={palette} restored={restored} />
    </View>
  );
}
