export const LANGUAGES = ['zh', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

/** BCP 47 tag of each interface language, for `Intl` and screen readers. */
export const LANGUAGE_TAGS: Readonly<Record<Language, string>> = { zh: 'zh-CN', ja: 'ja-JP' };

/** Returns the interface language for a device whose ISO 639 code is `deviceLanguageCode`. */
export function getDefaultLanguage(deviceLanguageCode: string | null): Language {
  return deviceLanguageCode === 'ja' ? 'ja' : 'zh';
}
