import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getElapsedTime } from 'app/community/elapsedTime';
import { formatLocalDay, formatTimestamp } from 'app/domain/timestamp';
import { useLanguage } from 'app/locales/useLanguage';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns how long ago `timestamp` was, or its date after a week. Hermes has no `Intl.RelativeTimeFormat`. */
export function useRelativeTime(timestamp: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const elapsed = getElapsedTime(timestamp, nowMs);
  if (elapsed === null) return formatLocalDay(formatTimestamp(new Date(timestamp)), language);
  return t(`plaza.time.${elapsed.unit}`, { amount: elapsed.amount });
}
