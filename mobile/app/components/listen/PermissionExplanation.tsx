import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from 'app/components/common/Button';
import { EmptyState } from 'app/components/common/EmptyState';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { useIsShortWindow } from 'app/components/listen/useIsShortWindow';
import { useListeningController } from 'app/listening/ListeningProvider';
import { useServices } from 'app/services';

export function PermissionExplanation({ canRequest }: { readonly canRequest: boolean }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices().adapters;
  const controller = useListeningController();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(t('listen.permission.title'));

  const requestAction: ButtonProps = {
    label: t('listen.permission.request'),
    onPress: controller.startRecording,
  };
  const settingsAction: ButtonProps = {
    label: t('common.openSettings'),
    onPress: () => void device.openSystemSettings(),
  };

  return (
    <EmptyState
      icon={isShortWindow ? undefined : 'microphone-off'}
      title={t('listen.permission.title')}
      message={t(canRequest ? 'listen.permission.requestable' : 'listen.permission.blocked')}
      action={canRequest ? requestAction : settingsAction}
    >
      {canRequest && <Button variant="plain" {...settingsAction} />}
    </EmptyState>
  );
}
