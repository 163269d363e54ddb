import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardSeal } from 'app/components/card/CardSeal';
import { SpeciesNames } from 'app/components/card/SpeciesNames';
import { ZoomableIllustration } from 'app/components/card/ZoomableIllustration';
import { AppText } from 'app/components/common/AppText';
import { LabelPlate } from 'app/components/garden/scene/LabelPlate';
import { findIllustration } from 'app/components/species/findIllustration';
import { IllustrationCredit } from 'app/components/species/IllustrationCredit';
import type { CardState } from 'app/domain/card';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { MAX_CONTENT_WIDTH, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const FRAME_MARGIN = 10;
const FRAME_BORDER_WIDTH = 1;

/** Height of the artwork as a fraction of the window's. A card leaves room for its record and note. */
const ARTWORK_HEIGHT_FRACTIONS: Readonly<Record<CardState, number>> = {
  unlocked: 0.36,
  restored: 0.33,
  uncollected: 0.46,
};

function getChecklistKey({ inChina, inJapan }: Species): 'both' | 'china' | 'japan' | 'neither' {
  if (inChina) return inJapan ? 'both' : 'china';
  return inJapan ? 'japan' : 'neither';
}

interface SpeciesPlateProps {
  readonly species: Species;
  readonly state: CardState;
}

/** A species as a framed plate: its illustration or hanging label, names, family and credit. */
export function SpeciesPlate({ species, state }: SpeciesPlateProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { assets, catalogue } = useServices();
  const windowSize = useWindowDimensions();

  const illustration = findIllustration(assets, species);
  const family = catalogue.findFamily(species);
  const artworkProps = {
    width: Math.min(windowSize.width, MAX_CONTENT_WIDTH) - 2 * (FRAME_MARGIN + FRAME_BORDER_WIDTH),
    height: Math.round(windowSize.height * ARTWORK_HEIGHT_FRACTIONS[state]),
    restored: state === 'restored',
  };
  const category = family ? getCommonName(family, language) : t('card.textOnly');

  return (
    <View style={styles.paper}>
      <View style={[styles.frame, state === 'restored' && styles.restoredFrame]}>
        {illustration ? (
          <ZoomableIllustration species={species} illustration={illustration} {...artworkProps} />
        ) : (
          <LabelPlate species={species} {...artworkProps} />
        )}
        <View style={[styles.caption, !illustration && styles.labelCaption]}>
          <SpeciesNames species={species} />
          <View style={styles.rule} />
          <AppText centered size="caption1" color="secondaryInk">
            {category} · {t(`card.checklists.${getChecklistKey(species)}`)}
          </AppText>
          <IllustrationCredit species={species} />
        </View>
        {state !== 'uncollected' && (
          <View style={styles.seal}>
            <CardSeal state={state} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  paper: {
    padding: FRAME_MARGIN,
    backgroundColor: palette.paper,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  frame: { overflow: 'hidden', borderWidth: FRAME_BORDER_WIDTH, borderColor: palette.paperRule },
  restoredFrame: { borderStyle: 'dashed', borderColor: palette.secondaryInk },
  caption: { alignItems: 'center', paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  labelCaption: { paddingTop: SPACING.md },
  rule: { width: 28, height: 1, marginVertical: SPACING.sm, backgroundColor: palette.paperRule },
  seal: { position: 'absolute', top: SPACING.md, right: SPACING.md, pointerEvents: 'none' },
}));
