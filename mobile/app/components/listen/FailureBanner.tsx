import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from 'app/components/common/Banner';
import { useListeningController, useListeningState } from 'app/listening/ListeningProvider';

/** Says why the last attempt or the model load failed, and offers the matching retry. */
export function FailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const controller = useListeningController();
  const phase = useListeningState((state) => state.phase);
  const failure = useListeningState((state) => state.failure);
  const hasModelFailed = useListeningState((state) => state.modelStatus === 'failed');

  function renderBanner(
    message: string,
    onPress: () => void,
    label: string = t('common.retry'),
  ): ReactElement {
    return <Banner tone="danger" message={message} action={{ label, onPress }} />;
  }

  if (phase === 'analysisFailed') return renderBanner(t('listen.analysisFailed'), controller.retryAnalysis);
  if (failure?.kind === 'recording') {
    return renderBanner(t(`listen.recordingFailure.${failure.reason}`), controller.startRecording);
  }
  if (failure?.kind === 'clip') {
    return renderBanner(
      t(`listen.clip.failure.${failure.reason}`),
      controller.importClip,
      t('listen.clip.chooseAnother'),
    );
  }
  if (phase === 'idle' && hasModelFailed)
    return renderBanner(t('listen.modelFailed'), controller.preloadModel);
  return null;
}
