import type { ReactElement, ReactNode } from 'react';
import { STRINGS } from '../locales/languages';
import type { Moderator } from '../moderators';
import { buildPath } from '../paths';
import { Form } from './Form';
import { usePageContext } from './PageContext';

interface LayoutProps {
  readonly title: string;
  readonly moderator?: Moderator;
  readonly navigation?: ReactNode;
  readonly children: ReactNode;
}

export function Layout({ title, moderator, navigation, children }: LayoutProps): ReactElement {
  const { language, strings } = usePageContext();
  const otherLanguage = language === 'zh' ? 'ja' : 'zh';
  return (
    <html lang={strings.locale}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · ${strings.appName} ${strings.siteName}`}</title>
        <link rel="icon" href={buildPath('bough.svg')} />
        <link rel="stylesheet" href={buildPath('styles.css')} />
      </head>
      <body>
        <header className="site-header">
          <div className="column site-bar">
            <p className="brand">
              <span className="brand-name">{strings.appName}</span>
              <span className="brand-seal">{strings.siteName}</span>
            </p>
            {moderator && <span className="moderator-name">{moderator.username}</span>}
            <a
              className="text-button"
              href={`?language=${otherLanguage}`}
              lang={STRINGS[otherLanguage].locale}
            >
              {STRINGS[otherLanguage].languageName}
            </a>
            {moderator && (
              <Form path="sign-out">
                <button className="text-button">{strings.signOut}</button>
              </Form>
            )}
          </div>
          {navigation}
        </header>
        <main className="column">{children}</main>
      </body>
    </html>
  );
}
