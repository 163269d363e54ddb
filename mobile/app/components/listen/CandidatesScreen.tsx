import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionStrip, StripButton } from 'app/components/common/ActionStrip';
import { Screen } from 'app/components/common/Screen';
import { CandidateList } from 'app/components/listen/CandidateList';
import { useListeningController, useListeningState } from 'app/listening/ListeningProvider';
import type { ScreenProps } from 'app/navigation/routes';

export function CandidatesScreen({ navigation }: ScreenProps<'Candidates'>): ReactElement {
  const { t } = useTranslation();
  const controller = useListeningController();
  const outcome = useListeningState((state) => state.outcome);

  // Listen keeps showing the finished recording until this screen has covered it, or is closed before that.
  useEffect(
    () => navigation.addListener('transitionEnd', controller.acknowledgeOutcome),
    [controller, navigation],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', controller.acknowledgeOutcome),
    [controller, navigation],
  );

  function importAnotherClip(): void {
    controller.acknowledgeOutcome();
    controller.importClip();
    navigation.popTo('Listen');
  }

  const actions = (
    <ActionStrip>
      {outcome?.session.origin === 'import' ? (
        <StripButton
          icon="file-music-outline"
          label={t('candidates.importAnother')}
          onPress={importAnotherClip}
        />
      ) : (
        <StripButton
          icon="microphone-outline"
          label={t('candidates.listenAgain')}
          onPress={() => navigation.popTo('Listen', { autoStart: true })}
        />
      )}
    </ActionStrip>
  );

  return (
    <Screen title={t('candidates.title')} help={t('candidates.help')} footer={actions}>
      {outcome && <CandidateList outcome={outcome} />}
    </Screen>
  );
}
