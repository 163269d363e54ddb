import type { OwnShare } from '@songbough/contract';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from 'app/community/CommunityProvider';
import { MemberGate } from 'app/components/account/MemberGate';
import { EmptyState } from 'app/components/common/EmptyState';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { ShareForm } from 'app/components/plaza/compose/ShareForm';
import { SubmissionReceipt } from 'app/components/plaza/compose/SubmissionReceipt';
import type { ScreenProps } from 'app/navigation/routes';

function ComposeShareContent({ navigation, route }: ScreenProps<'ComposeShare'>): ReactElement {
  const { t } = useTranslation();
  const { shareableSpeciesIds } = useCommunity();
  const [submittedShare, setSubmittedShare] = useState<OwnShare | null>(null);
  const [formKey, setFormKey] = useState(0);
  const reloadForm = useCallback(() => setFormKey((key) => key + 1), []);
  const requestedSpeciesIds = route.params?.speciesIds;

  // The parameter applies once. A form that mounts later, as after a new sign-in, starts from the draft.
  useEffect(() => {
    if (requestedSpeciesIds) navigation.setParams({ speciesIds: undefined });
  }, [navigation, requestedSpeciesIds]);

  if (submittedShare) return <SubmissionReceipt share={submittedShare} />;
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
      requestedSpeciesIds={requestedSpeciesIds}
      onDraftReplaced={reloadForm}
      onSubmitted={setSubmittedShare}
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
