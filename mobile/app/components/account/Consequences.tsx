import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Icon, type IconName } from 'app/components/common/Icon';
import { SPACING } from 'app/theme/metrics';
import type { ColorName } from 'app/theme/palette';

interface ConsequenceGroupProps {
  readonly title: string;
  readonly lines: readonly string[];
  readonly icon: IconName;
  readonly iconColor: ColorName;
}

function ConsequenceGroup({ title, lines, icon, iconColor }: ConsequenceGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText role="heading" size="footnote" font="bold" color="secondaryText">
        {title}
      </AppText>
      {lines.map((line) => (
        <View key={line} style={styles.line}>
          <View style={styles.icon}>
            <Icon name={icon} size={17} color={iconColor} />
          </View>
          <AppText size="subhead" style={styles.text}>
            {line}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface ConsequencesProps {
  readonly affected: readonly string[];
  readonly unaffected: readonly string[];
  readonly destructive?: boolean;
}

/** Lists what an action will and will not change. */
export function Consequences({ affected, unaffected, destructive = false }: ConsequencesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.groups}>
      <ConsequenceGroup
        title={t('account.consequences.affected')}
        lines={affected}
        icon={destructive ? 'minus-circle-outline' : 'arrow-right-circle-outline'}
        iconColor={destructive ? 'danger' : 'accent'}
      />
      <ConsequenceGroup
        title={t('account.consequences.unaffected')}
        lines={unaffected}
        icon="check-circle-outline"
        iconColor="success"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.lg, paddingVertical: SPACING.xs },
  group: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
