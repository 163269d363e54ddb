import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { FeedShare } from '@songbough/contract';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutcomeUnknown } from 'app/community/communityError';
import { useIsOnline } from 'app/community/CommunityProvider';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { usePagedShares } from 'app/community/useScreenQuery';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { ActionStrip, StripButton } from 'app/components/common/ActionStrip';
import { Banner } from 'app/components/common/Banner';
import { EmptyState } from 'app/components/common/EmptyState';
import { useAction } from 'app/components/common/useAction';
import { FeedCard } from 'app/components/plaza/FeedCard';
import { QueryList } from 'app/components/plaza/QueryList';
import { ShareMenu } from 'app/components/plaza/ShareMenu';
import { ShareSkeleton } from 'app/components/plaza/ShareSkeleton';
import { useStackNavigation } from 'app/navigation/routes';

export function Feed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const query = usePagedShares(useMemberSession().queries.feed);
  const { isPending: isRefreshing, runAction } = useAction();
  const listRef = useRef<FlashListRef<FeedShare>>(null);
  // The share outlives the menu's visibility, because the menu's dialogs open after it has closed.
  const [menu, setMenu] = useState<{ share: FeedShare; visible: boolean } | null>(null);
  const openMenu = useCallback((share: FeedShare) => setMenu({ share, visible: true }), []);
  const [likeError, setLikeError] = useState<unknown>(null);
  const likeErrorMessage = useErrorMessage(likeError);

  useScrollToTop(listRef);

  function refreshFeed(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void runAction(query.refresh);
  }

  return (
    <>
      <QueryList
        listRef={listRef}
        query={query}
        renderItem={(share) => (
          <FeedCard share={share} onOpenMenu={openMenu} onLikeErrorChange={setLikeError} />
        )}
        loadingState={<ShareSkeleton />}
        emptyState={
          <EmptyState icon="bird" title={t('plaza.feed.emptyTitle')} message={t('plaza.feed.emptyMessage')} />
        }
        endMessage={t('plaza.feed.end')}
      />
      {likeErrorMessage !== null && (
        <Banner
          tone="danger"
          message={
            isOutcomeUnknown(likeError)
              ? t('plaza.feed.likeUnconfirmed')
              : t('plaza.feed.likeFailed', { reason: likeErrorMessage })
          }
          action={{ label: t('common.close'), onPress: () => setLikeError(null) }}
        />
      )}
      <ActionStrip>
        <StripButton
          icon="refresh"
          label={t('plaza.refresh')}
          disabled={!isOnline}
          busy={isRefreshing}
          onPress={refreshFeed}
        />
        <StripButton
          icon="feather"
          label={t('plaza.shareBirds')}
          onPress={() => navigation.navigate('ComposeShare')}
        />
      </ActionStrip>
      {menu && <ShareMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </>
  );
}
