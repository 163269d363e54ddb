import { REPORT_REASONS, type ReportReason } from '@songbough/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { useModalAction } from 'app/components/account/useModalAction';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { Icon } from 'app/components/common/Icon';
import { ListRow } from 'app/components/common/ListRow';
import { Sheet } from 'app/components/common/Sheet';
import { useToast } from 'app/components/common/Toast';
import { Touchable } from 'app/components/common/Touchable';

interface ReportSheetProps {
  readonly shareId: string;
  readonly onDismiss: () => void;
}

export function ReportSheet({ shareId, onDismiss }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { actions } = useMemberSession();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const { isVisible, isPending, error, runAction, closeModal } = useModalAction();
  const errorMessage = useErrorMessage(error);

  async function submitReport(): Promise<void> {
    if (selectedReason === null) return;
    await actions.reportShare(shareId, selectedReason);
    showToast(t('plaza.report.done'));
  }

  function renderReason(reason: ReportReason): ReactElement {
    const isSelected = reason === selectedReason;
    const label = t(`plaza.report.reasons.${reason}.label`);
    const description = t(`plaza.report.reasons.${reason}.description`);
    return (
      <Touchable
        key={reason}
        role="radio"
        label={label}
        accessibilityHint={description}
        aria-checked={isSelected}
        onPress={() => setSelectedReason(reason)}
      >
        <ListRow
          label={label}
          description={description}
          accessory={
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'accent' : 'secondaryText'}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      visible={isVisible}
      title={t('plaza.report.title')}
      onClose={closeModal}
      onHidden={onDismiss}
      footer={
        <>
          {errorMessage === null ? (
            <AppText centered size="footnote" color="secondaryText">
              {t('plaza.report.note')}
            </AppText>
          ) : (
            <Banner rounded tone="danger" message={errorMessage} />
          )}
          <Button
            label={t('plaza.report.submit')}
            disabled={selectedReason === null}
            busy={isPending}
            onPress={() => void runAction(submitReport)}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={t('plaza.report.title')}>
        {REPORT_REASONS.map(renderReason)}
      </View>
    </Sheet>
  );
}
