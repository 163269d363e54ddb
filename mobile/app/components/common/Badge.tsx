import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { type Tone, TONE_COLORS } from 'app/components/common/tone';
import { RADIUS } from 'app/theme/metrics';
import { usePalette } from 'app/theme/useTheme';

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { content, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      <AppText size="caption1" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 1, borderRadius: RADIUS.sm },
});
