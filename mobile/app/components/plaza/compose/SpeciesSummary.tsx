import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { SpeciesThumbnail } from 'app/components/species/SpeciesThumbnail';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';

/** A thumbnail beside the two names that a share sends. Its parents render on every tap and keystroke. */
export const SpeciesSummary = memo(function SpeciesSummary({
  species,
}: {
  readonly species: Species;
}): ReactElement {
  return (
    <View style={styles.row}>
      <SpeciesThumbnail species={species} size={52} />
      <View style={styles.names}>
        <AppText font="serif">{getCommonName(species, useLanguage())}</AppText>
        <AppText size="subhead" font="scientific" color="secondaryText">
          {species.scientificName}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flexShrink: 1 },
});
