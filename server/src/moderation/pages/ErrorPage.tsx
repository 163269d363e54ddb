import type { ReactElement } from 'react';
import type { Strings } from '../locales/zh';
import { buildPath } from '../paths';
import { Layout } from './Layout';
import { usePageContext } from './PageContext';

export type ErrorKind = keyof Strings['errors'];

export function ErrorPage({ kind }: { readonly kind: ErrorKind }): ReactElement {
  const { strings } = usePageContext();
  const { title, message } = strings.errors[kind];
  return (
    <Layout title={title}>
      <div className="empty-state">
        <img className="emblem" src={buildPath('bough.svg')} alt="" />
        <h1>{title}</h1>
        <p>{message}</p>
        <a className="button solid-accent" href={buildPath('pending')}>
          {strings.backToQueue}
        </a>
      </div>
    </Layout>
  );
}
