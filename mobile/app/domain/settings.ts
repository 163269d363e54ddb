import { getDefaultLanguage, type Language } from 'app/domain/language';
import type { Checklist } from 'app/domain/species';

export interface Settings {
  readonly language: Language;
  readonly checklist: Checklist;
  /** Initial state of the Image Maker's QR toggle. */
  readonly qrDefault: boolean;
  /** 0 until the community rules have been accepted. */
  readonly rulesAcceptedVersion: number;
  /** ISO 8601 with a UTC offset, or null before the first backup export. */
  readonly lastExportedAt: string | null;
}

/** Completes the stored settings with defaults. A default is never stored, so it keeps following its source. */
export function resolveSettings(stored: Partial<Settings>, deviceLanguageCode: string | null): Settings {
  const language = stored.language ?? getDefaultLanguage(deviceLanguageCode);

  return {
    language,
    checklist: language === 'ja' ? 'japan' : 'china',
    qrDefault: false,
    rulesAcceptedVersion: 0,
    lastExportedAt: null,
    ...stored,
  };
}
