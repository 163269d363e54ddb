import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from 'app/community/CommunityProvider';
import { MemberGate } from 'app/components/account/MemberGate';
import { Button } from 'app/components/common/Button';
import { EmptyState } from 'app/components/common/EmptyState';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { ShareForm } from 'app/components/plaza/compose/ShareForm';
import type { ScreenProps } from 'app/navigation/routes';

function ComposeShareContent({ navigation, route }: ScreenProps<'ComposeShare'>): ReactElement {
  const { t } = useTranslation();
  const { shareableSpeciesIds } = useCommunity();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [formKey, setFormKey] = useState(0);
  const reloadForm = useCallback(() => setFormKey((key) => key + 1), []);
  useAnnouncement(isSubmitted ? t('plaza.compose.pendingTitle') : null);

  // The parameter applies once. A form that mounts later, as after a new sign-in, starts from the draft.
  useEffect(() => navigation.setParams({ speciesIds: undefined }), [navigation]);

  if (isSubmitted) {
    return (
      <ScrollContent>
        <EmptyState
          icon="clock-check-outline"
          title={t('plaza.compose.pendingTitle')}
          message={t('plaza.compose.pendingMessage')}
          action={{ label: t('plaza.compose.openMyShares'), onPress: () => navigation.popTo('MyShares') }}
        >
          <Button
            variant="plain"
            label={t('common.done')}
            onPress={() => navigation.isFocused() && navigation.goBack()}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  if (shareableSpeciesIds.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="bird"
          title={t('plaza.compose.noCardsTitle')}
          message={t('plaza.compose.noCardsMessage')}
          action={{
            label: t('plaza.compose.goListen'),
            onPress: () => navigation.navigate('ListenTab', { screen: 'Listen', pop: true }),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <ShareForm
      key={formKey}
      requestedSpeciesIds={route.params?.speciesIds}
      onDraftReplaced={reloadForm}
      onSubmitted={() => setIsSubmitted(true)}
    />
  );
}

export function ComposeShareScreen(screenProps: ScreenProps<'ComposeShare'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('plaza.compose.title')}>
      <MemberGate redirectsGuests>
        <ComposeShareContent {...screenProps} />
      </MemberGate>
    </Screen>
  );
}
