import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { AppText } from 'app/components/common/AppText';
import { Separator } from 'app/components/common/Separator';
import { SpeciesSummary } from 'app/components/plaza/compose/SpeciesSummary';
import { MemberName } from 'app/components/plaza/MemberName';
import type { Species } from 'app/domain/species';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface PayloadPreviewProps {
  readonly selectedSpecies: readonly Species[];
  readonly publicText: string;
}

/** Shows everything that submitting the share discloses. */
export function PayloadPreview({ selectedSpecies, publicText }: PayloadPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" size="subhead">
        {t('plaza.compose.previewTitle')}
      </AppText>
      <AppText size="footnote" color="success">
        {t('plaza.compose.neverSent')}
      </AppText>
      <View style={styles.panel}>
        <MemberName nickname={useMemberSession().member.nickname} />
        {publicText === '' ? (
          <AppText color="secondaryText">{t('plaza.compose.previewNoText')}</AppText>
        ) : (
          <AppText font="system">{publicText}</AppText>
        )}
        <Separator />
        {selectedSpecies.length === 0 && (
          <AppText color="danger">{t('account.issues.birds_required')}</AppText>
        )}
        {selectedSpecies.map((species) => (
          <SpeciesSummary key={species.id} species={species} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { gap: SPACING.xs },
  panel: {
    gap: 10,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
    backgroundColor: palette.surface,
  },
}));
