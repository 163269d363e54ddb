import { LANGUAGE_TAGS, type Language } from 'app/domain/language';

const MS_PER_MINUTE = 60_000;

/** Returns the date and time at the UTC offset of `timestamp`, without the offset. */
export function getLocalDateTime(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DDThh:mm:ss'.length);
}

export function getLocalDate(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalMonth(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM'.length);
}

/** Formats `date` as ISO 8601 with a UTC offset, by default the device's: `2027-01-01T00:30:00+09:00`. */
export function formatTimestamp(date: Date, offsetMinutes: number = -date.getTimezoneOffset()): string {
  const localTime = getLocalDateTime(new Date(date.getTime() + offsetMinutes * MS_PER_MINUTE).toISOString());
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${localTime}${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

type TimestampFormatter = (timestamp: string, language: Language) => string;

function createLocalDateFormatter(options: Intl.DateTimeFormatOptions): TimestampFormatter {
  // Constructing a DateTimeFormat is a slow native call in Hermes.
  const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

  return (timestamp, language) => {
    formats[language] ??= new Intl.DateTimeFormat(LANGUAGE_TAGS[language], { ...options, timeZone: 'UTC' });
    return formats[language].format(new Date(`${getLocalDate(timestamp)}T00:00:00Z`));
  };
}

/** Formats the calendar day at the timestamp's own UTC offset, whatever the device's time zone. */
export const formatLocalDay = createLocalDateFormatter({ year: 'numeric', month: 'long', day: 'numeric' });

/** Formats the year and month at the timestamp's own UTC offset. */
export const formatLocalMonth = createLocalDateFormatter({ year: 'numeric', month: 'long' });
