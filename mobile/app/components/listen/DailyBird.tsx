import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { Touchable } from 'app/components/common/Touchable';
import { FittedPlate } from 'app/components/listen/FittedPlate';
import { IllustrationCredit } from 'app/components/species/IllustrationCredit';
import { LANGUAGE_TAGS } from 'app/domain/language';
import { getCommonName } from 'app/domain/species';
import { selectDailyBird } from 'app/listening/dailyBird';
import { useLanguage } from 'app/locales/useLanguage';
import { useStackNavigation } from 'app/navigation/routes';
import { useServices } from 'app/services';
import { useSettings } from 'app/storage/useSettings';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

/** Returns the current date, refreshed when the app returns to the foreground. */
function useToday(): Date {
  const [today, setToday] = useState(() => new Date());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setToday(new Date());
    });
    return () => subscription.remove();
  }, []);
  return today;
}

/** The idle screen: one plate of the collection per day. */
export function DailyBird(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { catalogue } = useServices();
  const { checklist } = useSettings();
  const today = useToday();

  const species = useMemo(
    () => selectDailyBird(catalogue.species, checklist, today),
    [catalogue, checklist, today],
  );
  const name = getCommonName(species, language);
  const date = new Intl.DateTimeFormat(LANGUAGE_TAGS[language], { month: 'long', day: 'numeric' }).format(
    today,
  );

  return (
    <View style={styles.paper}>
      <ContentColumn style={styles.column}>
        <Touchable
          label={t('listen.dailyBird.label', { name })}
          onPress={() => navigation.navigate('CardDetail', { speciesId: species.id })}
          style={styles.plate}
        >
          <View style={styles.heading}>
            <AppText size="footnote" font="bold" color="vermilion" style={styles.title}>
              {t('listen.dailyBird.title')}
            </AppText>
            <View style={styles.rule} />
            <AppText size="footnote" color="secondaryInk">
              {date}
            </AppText>
          </View>
          <FittedPlate species={species} style={styles.picture} />
          <View style={styles.names}>
            <AppText size="title2" font="serif" color="ink" centered>
              {name}
            </AppText>
            <AppText size="body" font="scientific" color="secondaryInk" centered>
              {species.scientificName}
            </AppText>
          </View>
        </Touchable>
        <IllustrationCredit species={species} />
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  paper: { flexGrow: 1, backgroundColor: palette.paper },
  column: { flexGrow: 1, paddingHorizontal: 20, paddingVertical: SPACING.md },
  plate: { flexGrow: 1, gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { letterSpacing: 2 },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: palette.paperRule },
  picture: { flexGrow: 1, minHeight: 110 },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
}));
