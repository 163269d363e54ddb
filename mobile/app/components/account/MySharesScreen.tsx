import type { OwnShare } from '@songbough/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { usePagedShares } from 'app/community/useScreenQuery';
import { DeleteShareDialog } from 'app/components/account/DeleteShareDialog';
import { MemberGate } from 'app/components/account/MemberGate';
import { OwnShareCard } from 'app/components/account/OwnShareCard';
import { EmptyState } from 'app/components/common/EmptyState';
import { Screen } from 'app/components/common/Screen';
import { QueryList } from 'app/components/plaza/QueryList';
import { ShareSkeleton } from 'app/components/plaza/ShareSkeleton';
import { useStackNavigation } from 'app/navigation/routes';

function OwnShareList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = usePagedShares(useMemberSession().queries.ownShares);
  const [shareToDelete, setShareToDelete] = useState<OwnShare | null>(null);

  return (
    <>
      <QueryList
        query={query}
        renderItem={(share) => <OwnShareCard share={share} onDelete={setShareToDelete} />}
        loadingState={<ShareSkeleton />}
        emptyState={
          <EmptyState
            icon="feather"
            title={t('account.myShares.emptyTitle')}
            message={t('account.myShares.emptyMessage')}
            action={{ label: t('plaza.shareBirds'), onPress: () => navigation.navigate('ComposeShare') }}
          />
        }
      />
      {shareToDelete && <DeleteShareDialog share={shareToDelete} onDismiss={() => setShareToDelete(null)} />}
    </>
  );
}

export function MySharesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.myShares.title')}>
      <MemberGate>
        <OwnShareList />
      </MemberGate>
    </Screen>
  );
}
