import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from 'app/components/common/Screen';
import { ClipProgress } from 'app/components/listen/ClipProgress';
import { DailyBird } from 'app/components/listen/DailyBird';
import { FailureBanner } from 'app/components/listen/FailureBanner';
import { ListenControls } from 'app/components/listen/ListenControls';
import { LiveRecording } from 'app/components/listen/LiveRecording';
import { PermissionExplanation } from 'app/components/listen/PermissionExplanation';
import { useListenNavigation } from 'app/components/listen/useListenNavigation';
import { useListeningState } from 'app/listening/ListeningProvider';
import type { ScreenProps } from 'app/navigation/routes';

function ListenContent(): ReactElement {
  const phase = useListeningState((state) => state.phase);
  const failure = useListeningState((state) => state.failure);
  const clipName = useListeningState((state) => state.clipName);

  switch (phase) {
    case 'idle':
    case 'requestingPermission':
    case 'pickingFile':
      return failure?.kind === 'permission' ? (
        <PermissionExplanation canRequest={failure.canRequest} />
      ) : (
        <DailyBird />
      );
    case 'recording':
    case 'analyzing':
    case 'analysisFailed':
    case 'finished':
      return clipName === null ? <LiveRecording /> : <ClipProgress clipName={clipName} />;
  }
}

export function ListenScreen(props: ScreenProps<'Listen'>): ReactElement {
  const { t } = useTranslation();
  const phase = useListeningState((state) => state.phase);
  const scrollView = useRef<ScrollView>(null);
  useListenNavigation(props);

  // Under large text the content scrolls, and a banner would appear above the visible part.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [phase]);

  return (
    <Screen title={t('listen.title')} help={t('listen.help')} footer={<ListenControls />}>
      <ScrollView ref={scrollView} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <FailureBanner />
        <ListenContent />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
