import { createContext, use } from 'react';
import { STRINGS, type Language } from '../locales/languages';
import type { Strings } from '../locales/zh';

interface PageContextValue {
  readonly language: Language;
  readonly strings: Strings;
  readonly csrfToken: string;
}

export const PageContext = createContext<PageContextValue>({
  language: 'zh',
  strings: STRINGS.zh,
  csrfToken: '',
});

export function usePageContext(): PageContextValue {
  return use(PageContext);
}
