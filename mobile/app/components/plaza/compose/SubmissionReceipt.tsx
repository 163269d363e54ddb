import type { OwnShare } from '@songbough/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from 'app/components/common/Button';
import { EmptyState } from 'app/components/common/EmptyState';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { BirdGallery } from 'app/components/plaza/BirdGallery';
import { useStackNavigation } from 'app/navigation/routes';
import { SPACING } from 'app/theme/metrics';

/** One row, which keeps the title on screen on a small phone. */
const MAX_PICTURE_COUNT = 3;

/** Confirms a submission. The server answers a repeated one with the existing share, which may be approved. */
export function SubmissionReceipt({ share }: { readonly share: OwnShare }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isApproved = share.status === 'approved';
  const title = t(isApproved ? 'plaza.compose.approvedTitle' : 'plaza.compose.pendingTitle');
  useAnnouncement(title);

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScrollContent>
      <EmptyState
        artwork={
          <View style={styles.gallery}>
            <BirdGallery birds={share.birds.slice(0, MAX_PICTURE_COUNT)} />
          </View>
        }
        title={title}
        message={t(isApproved ? 'plaza.compose.approvedMessage' : 'plaza.compose.pendingMessage')}
        action={{ label: t('plaza.compose.openMyShares'), onPress: () => navigation.popTo('MyShares') }}
      >
        <Button variant="plain" label={t('common.done')} onPress={closeScreen} />
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  gallery: { alignSelf: 'stretch', marginHorizontal: -SPACING.xl, marginBottom: SPACING.md },
});
