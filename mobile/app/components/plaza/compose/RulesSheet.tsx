import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { useModalAction } from 'app/components/account/useModalAction';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { Sheet } from 'app/components/common/Sheet';
import { CommunityRules } from 'app/components/plaza/CommunityRules';
import { CheckboxRow } from 'app/components/plaza/compose/CheckboxRow';
import { SPACING } from 'app/theme/metrics';

interface RulesSheetProps {
  readonly onSubmit: () => Promise<void>;
  /** Called once the sheet is off screen, for the parent to unmount it. */
  readonly onDismiss: () => void;
}

/** The last step of every share. It opens on mount, with the checkbox cleared. */
export function RulesSheet({ onSubmit, onDismiss }: RulesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isAccepted, setIsAccepted] = useState(false);
  const { isVisible, isPending, error, runAction, closeModal } = useModalAction();
  const errorMessage = useErrorMessage(error, t('plaza.compose.unconfirmed'));

  return (
    <Sheet
      visible={isVisible}
      title={t('plaza.rules.title')}
      onClose={closeModal}
      onHidden={onDismiss}
      footer={
        <>
          {errorMessage !== null && (
            <Banner
              rounded
              tone="danger"
              message={t('plaza.compose.submitFailed', { reason: errorMessage })}
            />
          )}
          <CheckboxRow label={t('plaza.compose.acceptRules')} checked={isAccepted} onChange={setIsAccepted} />
          <Button
            label={errorMessage === null ? t('plaza.compose.submit') : t('common.retry')}
            disabled={!isAccepted}
            busy={isPending}
            onPress={() => void runAction(onSubmit)}
          />
        </>
      }
    >
      {/* Focusable, so that a hardware keyboard can scroll the rules. */}
      <View tabIndex={0} style={styles.rules}>
        <CommunityRules />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rules: { padding: SPACING.lg } });
