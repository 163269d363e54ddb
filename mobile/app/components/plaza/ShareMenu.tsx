import type { FeedShare } from '@songbough/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { DeleteShareDialog } from 'app/components/account/DeleteShareDialog';
import { Menu, type MenuItem } from 'app/components/common/Menu';
import { BlockDialog } from 'app/components/plaza/BlockDialog';
import { ReportSheet } from 'app/components/plaza/ReportSheet';

interface ShareMenuProps {
  readonly share: FeedShare;
  readonly visible: boolean;
  readonly onClose: () => void;
}

/** Offers deletion for the member's own share, and report and block for anyone else's. */
export function ShareMenu({ share, ...menuProps }: ShareMenuProps): ReactElement {
  const { t } = useTranslation();
  const isOwnShare = share.member.id === useMemberSession().member.id;
  const [openDialog, setOpenDialog] = useState<'report' | 'block' | 'delete' | null>(null);
  const dismissDialog = (): void => setOpenDialog(null);

  const ownItems: MenuItem[] = [
    {
      label: t('account.deleteShare.action'),
      icon: 'trash-can-outline',
      destructive: true,
      onSelect: () => setOpenDialog('delete'),
    },
  ];
  const otherItems: MenuItem[] = [
    {
      label: t('plaza.report.action'),
      description: t('plaza.report.description'),
      icon: 'flag-outline',
      onSelect: () => setOpenDialog('report'),
    },
    {
      label: t('plaza.block.action'),
      description: t('plaza.block.description'),
      icon: 'account-cancel-outline',
      destructive: true,
      onSelect: () => setOpenDialog('block'),
    },
  ];

  return (
    <>
      <Menu title={t('plaza.feed.menuTitle')} items={isOwnShare ? ownItems : otherItems} {...menuProps} />
      {openDialog === 'report' && <ReportSheet shareId={share.id} onDismiss={dismissDialog} />}
      {openDialog === 'block' && <BlockDialog member={share.member} onDismiss={dismissDialog} />}
      {openDialog === 'delete' && <DeleteShareDialog share={share} onDismiss={dismissDialog} />}
    </>
  );
}
