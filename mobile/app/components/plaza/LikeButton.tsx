import type { FeedShare } from '@songbough/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from 'app/community/CommunityProvider';
import { applyPendingLike } from 'app/community/likeController';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import { AppText } from 'app/components/common/AppText';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { SPACING } from 'app/theme/metrics';

interface LikeButtonProps {
  readonly share: FeedShare;
  /** Receives null when a like starts, and the error when it fails. */
  readonly onErrorChange: (error: unknown) => void;
}

export function LikeButton({ share, onErrorChange }: LikeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { likes } = useMemberSession();
  const isOnline = useIsOnline();
  const pendingLiked = useStore(likes.pendingLikes, (pendingLikes) => pendingLikes.get(share.id));
  const { liked, likeCount } = applyPendingLike(share, pendingLiked);
  const color = liked ? 'danger' : 'secondaryText';

  function toggleLike(): void {
    onErrorChange(null);
    likes.toggleLike(share).catch(onErrorChange);
  }

  return (
    <Touchable
      label={t(liked ? 'plaza.feed.unlike' : 'plaza.feed.like', { total: likeCount })}
      disabled={!isOnline}
      onPress={toggleLike}
      style={styles.button}
    >
      {likeCount > 0 && (
        <AppText size="subhead" color={color}>
          {likeCount}
        </AppText>
      )}
      <Icon name={liked ? 'heart' : 'heart-outline'} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 11 },
});
