import { createInstance, type i18n } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from 'app/domain/language';
import { RESOURCES } from 'app/locales/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof RESOURCES.zh };
  }
}

function createTranslator(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: RESOURCES[language] } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return instance;
}

// One instance per language, so that a language change takes effect in the same render as the setting.
const TRANSLATORS = { zh: createTranslator('zh'), ja: createTranslator('ja') };

interface LanguageProviderProps {
  readonly language: Language;
  readonly children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps): ReactElement {
  return <I18nextProvider i18n={TRANSLATORS[language]}>{children}</I18nextProvider>;
}
