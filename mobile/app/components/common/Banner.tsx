import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Button, type ButtonProps } from 'app/components/common/Button';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { Icon, type IconName } from 'app/components/common/Icon';
import { type Tone, TONE_COLORS } from 'app/components/common/tone';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { usePalette } from 'app/theme/useTheme';

interface BannerProps {
  readonly message: string;
  /** A `danger` banner is an alert, which the screen reader announces. */
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly action?: ButtonProps;
  /** Set inside padded content. By default the banner runs edge to edge. */
  readonly rounded?: boolean;
}

export function Banner({
  message,
  tone = 'neutral',
  icon,
  action,
  rounded = false,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const { content, background } = TONE_COLORS[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <View style={[{ backgroundColor: palette[background] }, rounded && styles.rounded]}>
      <ContentColumn style={styles.row}>
        <Icon
          name={icon ?? (isAlert ? 'alert-circle-outline' : 'information-outline')}
          size={18}
          color={content}
        />
        <AppText role={isAlert ? 'alert' : undefined} size="footnote" color={content} style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="plain" style={styles.action} {...action} />}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '45%', paddingHorizontal: 0 },
});
