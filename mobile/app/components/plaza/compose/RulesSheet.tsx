import { Checkbox } from 'expo-checkbox';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from 'app/community/useAction';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { Sheet } from 'app/components/common/Sheet';
import { Touchable } from 'app/components/common/Touchable';
import { CommunityRules } from 'app/components/plaza/CommunityRules';
import { SPACING } from 'app/theme/metrics';
import { PALETTES } from 'app/theme/palette';

interface RulesSheetProps {
  readonly onSubmit: () => Promise<void>;
  /** Called once the sheet is off screen, for the parent to unmount it. */
  readonly onDismiss: (isSubmitted: boolean) => void;
}

/** The last step of every share. It opens on mount, with the checkbox cleared. */
export function RulesSheet({ onSubmit, onDismiss }: RulesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const [isAccepted, setIsAccepted] = useState(false);
  const isSubmitted = useRef(false);
  const { isPending, error, runAction } = useAction();
  const errorMessage = useErrorMessage(error, t('plaza.compose.unconfirmed'));

  async function submitShare(): Promise<void> {
    await onSubmit();
    isSubmitted.current = true;
    setIsVisible(false);
  }

  function closeSheet(): void {
    if (!isPending) setIsVisible(false);
  }

  return (
    <Sheet
      visible={isVisible}
      title={t('plaza.rules.title')}
      onClose={closeSheet}
      onHidden={() => onDismiss(isSubmitted.current)}
      footer={
        <>
          {errorMessage !== null && (
            <Banner
              rounded
              tone="danger"
              message={t('plaza.compose.submitFailed', { reason: errorMessage })}
            />
          )}
          {/* The whole row is the control, because the checkbox alone is under the minimum target size. */}
          <Touchable
            role="checkbox"
            label={t('plaza.compose.acceptRules')}
            aria-checked={isAccepted}
            onPress={() => setIsAccepted(!isAccepted)}
            style={styles.acceptance}
          >
            <View aria-hidden style={styles.checkboxFrame}>
              <Checkbox
                value={isAccepted}
                color={isAccepted ? PALETTES.light.accent : undefined}
                style={styles.checkbox}
              />
            </View>
            <AppText size="subhead" style={styles.label}>
              {t('plaza.compose.acceptRules')}
            </AppText>
          </Touchable>
          <Button
            label={errorMessage === null ? t('plaza.compose.submit') : t('common.retry')}
            disabled={!isAccepted || !isVisible}
            busy={isPending}
            onPress={() => void runAction(submitShare)}
          />
        </>
      }
    >
      <View style={styles.rules}>
        <CommunityRules />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rules: { padding: SPACING.lg },
  acceptance: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  checkboxFrame: { pointerEvents: 'none' },
  checkbox: { width: 22, height: 22 },
  label: { flex: 1 },
});
