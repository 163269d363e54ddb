import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import { useListeningState } from 'app/listening/ListeningProvider';
import { RECORDING_DURATION_SEC, type ListeningState } from 'app/listening/listeningState';
import { BAR_MAX_FONT_SCALE } from 'app/theme/metrics';

function describeStatus(
  { phase, recordedSec, analyzedFraction, modelStatus }: ListeningState,
  t: TFunction,
): string {
  switch (phase) {
    case 'idle':
    case 'requestingPermission':
    case 'pickingFile':
      return t('listen.status.idle');
    case 'recording':
      return t('listen.status.recording', { seconds: Math.ceil(RECORDING_DURATION_SEC - recordedSec) });
    case 'analyzing':
      return modelStatus === 'loading'
        ? t('listen.status.loadingModel')
        : t('listen.status.analyzing', { percent: Math.floor(analyzedFraction * 100) });
    case 'analysisFailed':
    case 'finished':
      return t(`listen.status.${phase}`);
  }
}

export function ListenStatus(): ReactElement {
  const { t } = useTranslation();
  const phase = useListeningState((state) => state.phase);
  const status = useListeningState((state) => describeStatus(state, t));
  // Only a change of phase is spoken: the microphone would record a spoken countdown.
  useAnnouncement(phase === 'recording' || phase === 'analyzing' ? t(`listen.announcement.${phase}`) : null);

  return (
    <AppText
      size="body"
      font="bold"
      centered
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      style={styles.status}
    >
      {status}
    </AppText>
  );
}

const styles = StyleSheet.create({ status: { fontVariant: ['tabular-nums'] } });
