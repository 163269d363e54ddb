import type { FeedShare } from '@songbough/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useIsOnline } from 'app/community/CommunityProvider';
import { AppText } from 'app/components/common/AppText';
import { Icon } from 'app/components/common/Icon';
import { IconButton } from 'app/components/common/IconButton';
import { Touchable } from 'app/components/common/Touchable';
import { LikeButton } from 'app/components/plaza/LikeButton';
import { MemberName } from 'app/components/plaza/MemberName';
import { ShareCard } from 'app/components/plaza/ShareCard';
import { useRelativeTime } from 'app/components/plaza/useRelativeTime';
import { useStackNavigation } from 'app/navigation/routes';

interface FeedCardProps {
  readonly share: FeedShare;
  readonly onOpenMenu: (share: FeedShare) => void;
  readonly onLikeErrorChange: (error: unknown) => void;
}

export const FeedCard = memo(function FeedCard({
  share,
  onOpenMenu,
  onLikeErrorChange,
}: FeedCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const relativeTime = useRelativeTime(share.approvedAt);
  const { id: memberId, nickname } = share.member;
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => onOpenMenu(share));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View>
        <ShareCard
          share={share}
          header={
            <>
              <Touchable
                label={t('plaza.feed.openGarden', { nickname })}
                onPress={() => navigation.navigate('PublicGarden', { memberId, nickname })}
                style={styles.author}
              >
                <MemberName nickname={nickname} greyed={!isOnline} />
                <Icon name="chevron-right" size={18} />
              </Touchable>
              <IconButton
                icon="dots-horizontal"
                color="secondaryText"
                label={t('plaza.feed.moreActions', { nickname })}
                onPress={() => onOpenMenu(share)}
              />
            </>
          }
          footer={
            <>
              <AppText size="footnote" color="secondaryText">
                {relativeTime}
              </AppText>
              <LikeButton share={share} onErrorChange={onLikeErrorChange} />
            </>
          }
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ author: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' } });
