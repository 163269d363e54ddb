import type { PublicMember } from '@songbough/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { ActionDialog } from 'app/components/account/ActionDialog';
import { Consequences } from 'app/components/account/Consequences';
import { MemberName } from 'app/components/plaza/MemberName';

interface BlockDialogProps {
  readonly member: PublicMember;
  readonly onDismiss: () => void;
}

export function BlockDialog({ member, onDismiss }: BlockDialogProps): ReactElement {
  const { t } = useTranslation();
  const { actions } = useMemberSession();
  return (
    <ActionDialog
      destructive
      title={t('plaza.block.title')}
      confirmLabel={t('plaza.block.confirm')}
      successMessage={t('plaza.block.done')}
      unconfirmedMessage={t('plaza.block.unconfirmed')}
      onConfirm={() => actions.blockMember(member.id)}
      onDismiss={onDismiss}
    >
      <MemberName nickname={member.nickname} />
      <Consequences
        affected={[t('plaza.block.hidesShares'), t('plaza.block.isReversible')]}
        unaffected={[t('plaza.block.isSilent')]}
      />
    </ActionDialog>
  );
}
