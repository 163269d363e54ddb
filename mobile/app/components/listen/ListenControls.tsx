import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Icon, type IconName } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { ListenStatus } from 'app/components/listen/ListenStatus';
import { RecordButton } from 'app/components/listen/RecordButton';
import { useIsShortWindow } from 'app/components/listen/useIsShortWindow';
import { useListeningController, useListeningState } from 'app/listening/ListeningProvider';
import { isCancellable } from 'app/listening/listeningState';
import { useStackNavigation } from 'app/navigation/routes';
import { BAR_MAX_FONT_SCALE, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface SideButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

function SideButton({ icon, label, onPress }: SideButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.sideButton}>
      <View style={styles.sideIcon}>
        <Icon name={icon} color="accent" />
      </View>
      <AppText size="caption1" color="accent" centered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The bar under the thumb: the status, the record button with an action on either side, and the reminder. */
export function ListenControls(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const controller = useListeningController();
  const isShortWindow = useIsShortWindow();
  const phase = useListeningState((state) => state.phase);
  const hasOutcome = useListeningState((state) => state.outcome !== null);
  const canCancel = isCancellable(phase);
  const canStart = !canCancel && phase !== 'finished';

  return (
    <View style={[styles.bar, isShortWindow && styles.shortBar]}>
      <View>
        <ListenStatus />
        {!isShortWindow && (
          <AppText size="footnote" color="secondaryText" centered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('listen.privacy')}
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>
        <View style={styles.side}>
          {canStart && (
            <SideButton
              icon="file-music-outline"
              label={t('listen.import')}
              onPress={controller.importClip}
            />
          )}
        </View>
        <RecordButton size={isShortWindow ? 88 : 116} />
        <View style={styles.side}>
          {canCancel && (
            <SideButton icon="close" label={t('common.cancel')} onPress={controller.cancelAttempt} />
          )}
          {canStart && !hasOutcome && (
            <SideButton
              icon="lightbulb-outline"
              label={t('listen.tips')}
              onPress={() => navigation.navigate('HelpArticle', { topic: 'recording' })}
            />
          )}
          {canStart && hasOutcome && (
            <SideButton
              icon="history"
              label={t('listen.lastOutcome')}
              onPress={() => navigation.navigate('Candidates')}
            />
          )}
        </View>
      </View>
      <View style={styles.reminder}>
        <Icon name="leaf" size={14} color="success" />
        <AppText
          size="caption1"
          color="secondaryText"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.reminderText}
        >
          {t('listen.reminder')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
    paddingHorizontal: SPACING.sm,
    backgroundColor: palette.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.separator,
  },
  shortBar: { gap: 6, paddingVertical: SPACING.sm },
  buttons: { width: '100%', maxWidth: 400, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  sideButton: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  sideIcon: { padding: SPACING.md, borderRadius: 24, backgroundColor: palette.accentFill },
  reminder: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  reminderText: { flexShrink: 1 },
}));
