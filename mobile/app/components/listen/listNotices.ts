import type { TFunction } from 'i18next';
import type { IconName } from 'app/components/common/Icon';
import type { ListeningOutcome } from 'app/listening/listeningState';

interface Notice {
  readonly icon: IconName;
  readonly message: string;
}

/** Returns what is known to have limited `outcome`. */
export function listNotices(outcome: ListeningOutcome, t: TFunction): Notice[] {
  const { origin, durationSec } = outcome.session;
  const notices: Notice[] = [];

  if (outcome.wasInterrupted) {
    const message = t('candidates.notice.interrupted', { seconds: Math.floor(durationSec) });
    notices.push({ icon: 'timer-alert-outline', message });
  }
  if (!outcome.hasSignal) {
    notices.push({ icon: 'volume-off', message: t(`candidates.notice.noSignal.${origin}`) });
  }
  if (outcome.hasLowSampleRate) {
    notices.push({ icon: 'sine-wave', message: t(`candidates.notice.lowSampleRate.${origin}`) });
  }
  if (outcome.dominantOtherSound) {
    notices.push({
      icon: 'waveform',
      message: t(`candidates.notice.otherSound.${outcome.dominantOtherSound}`),
    });
  }
  return notices;
}
