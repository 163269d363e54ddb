const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

interface ElapsedTime {
  readonly unit: 'justNow' | 'minutes' | 'hours' | 'days';
  readonly amount: number;
}

/** Returns null from one week on. A future `timestamp`, which a slow device clock causes, is `justNow`. */
export function getElapsedTime(timestamp: string, nowMs: number): ElapsedTime | null {
  const elapsedMs = nowMs - Date.parse(timestamp);
  if (elapsedMs < MINUTE_MS) return { unit: 'justNow', amount: 0 };
  if (elapsedMs < HOUR_MS) return { unit: 'minutes', amount: Math.floor(elapsedMs / MINUTE_MS) };
  if (elapsedMs < DAY_MS) return { unit: 'hours', amount: Math.floor(elapsedMs / HOUR_MS) };
  if (elapsedMs < WEEK_MS) return { unit: 'days', amount: Math.floor(elapsedMs / DAY_MS) };
  return null;
}
