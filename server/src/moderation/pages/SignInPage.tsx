import type { ReactElement } from 'react';
import { buildPath } from '../paths';
import { Form } from './Form';
import { Layout } from './Layout';
import { usePageContext } from './PageContext';

/** `refusedUsername` is set after a failed attempt. */
export function SignInPage({ refusedUsername }: { readonly refusedUsername?: string }): ReactElement {
  const { signIn } = usePageContext().strings;
  const isRefused = refusedUsername !== undefined;
  return (
    <Layout title={signIn.title}>
      <Form path="sign-in" className="panel">
        <img className="emblem" src={buildPath('bough.svg')} alt="" />
        <h1>{signIn.title}</h1>
        {isRefused && (
          <p className="banner tone-danger" role="alert">
            {signIn.invalidCredentials}
          </p>
        )}
        <label>
          {signIn.username}
          <input
            name="username"
            defaultValue={refusedUsername}
            autoComplete="username"
            autoCapitalize="none"
            spellCheck={false}
            autoFocus={!isRefused}
            required
          />
        </label>
        <label>
          {signIn.password}
          <input
            name="password"
            type="password"
            autoComplete="current-password"
            autoFocus={isRefused}
            required
          />
        </label>
        <button className="button solid-accent">{signIn.submit}</button>
        <p className="footnote">{signIn.hint}</p>
      </Form>
    </Layout>
  );
}
