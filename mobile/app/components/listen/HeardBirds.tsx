import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { useIsShortWindow } from 'app/components/listen/useIsShortWindow';
import { BirdImage } from 'app/components/species/BirdImage';
import { findIllustration } from 'app/components/species/findIllustration';
import { getCommonName, type SpeciesId } from 'app/domain/species';
import { useListeningState } from 'app/listening/ListeningProvider';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const PLACEHOLDER_KEYS = {
  ready: 'listen.heard.none',
  loading: 'listen.heard.loadingModel',
  failed: 'listen.heard.modelFailed',
} as const;

function HeardBird({
  speciesId,
  height,
}: {
  readonly speciesId: SpeciesId;
  readonly height: number;
}): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const { assets, catalogue } = useServices();
  const species = catalogue.getSpecies(speciesId);
  const illustration = findIllustration(assets, species);
  const imageSize = height - SPACING.sm;

  return (
    <View style={styles.bird}>
      {illustration && <BirdImage image={illustration.thumbnail} width={imageSize} height={imageSize} />}
      <AppText size="body" font="serif" color="ink">
        {getCommonName(species, language)}
      </AppText>
    </View>
  );
}

/**
 * The birds heard so far, best first, in one line of constant height so that the spectrogram does not move.
 * They are not announced, because the microphone would record the screen reader.
 */
export function HeardBirds(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const candidates = useListeningState((state) => state.interimCandidates);
  const modelStatus = useListeningState((state) => state.modelStatus);
  const height = useIsShortWindow() ? 44 : 64;

  return (
    <View style={styles.section}>
      <AppText role="heading" size="footnote" font="bold" color="secondaryText" style={styles.inset}>
        {t('listen.heard.title')}
      </AppText>
      {candidates.length === 0 ? (
        <View style={[styles.placeholder, { minHeight: height }]}>
          <AppText size="footnote" color="secondaryText" centered>
            {t(PLACEHOLDER_KEYS[modelStatus])}
          </AppText>
        </View>
      ) : (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.birds, styles.inset, { minHeight: height }]}
        >
          {candidates.map(({ speciesId }) => (
            <HeardBird key={speciesId} speciesId={speciesId} height={height} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { gap: 6, paddingTop: 10, paddingBottom: SPACING.md },
  inset: { paddingHorizontal: SPACING.lg },
  birds: { gap: SPACING.sm },
  bird: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.paperRule,
    backgroundColor: palette.paper,
  },
  placeholder: {
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.separator,
  },
}));
