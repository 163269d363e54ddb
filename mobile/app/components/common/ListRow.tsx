import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Icon, type IconName } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { SPACING } from 'app/theme/metrics';

interface ListRowProps {
  readonly label: string;
  /** Small grey text under the label. */
  readonly description?: string;
  /** Grey text at the trailing edge. */
  readonly value?: string;
  readonly icon?: IconName;
  /** `text` is a row that opens a screen and shows a chevron; the others are rows that act at once. */
  readonly color?: 'text' | 'accent' | 'danger';
  /** Replaces the chevron. */
  readonly accessory?: ReactNode;
  readonly onPress?: () => void;
  readonly disabled?: boolean;
  readonly busy?: boolean;
  readonly expanded?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  color = 'text',
  accessory,
  onPress,
  disabled = false,
  busy = false,
  expanded,
}: ListRowProps): ReactElement {
  const opensScreen = onPress !== undefined && color === 'text';
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color === 'text' ? 'secondaryText' : color} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText color={color}>{label}</AppText>
          {description !== undefined && (
            <AppText size="footnote" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText size="subhead" color="secondaryText">
            {value}
          </AppText>
        )}
      </View>
      {busy && <ActivityIndicator aria-hidden />}
      {accessory ?? (opensScreen && <Icon name="chevron-right" size={20} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[label, description, value].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-expanded={expanded}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  labels: { flexShrink: 1 },
});
