import type { ReactElement, ReactNode } from 'react';
import { buildPath } from '../paths';
import { usePageContext } from './PageContext';

interface FormProps {
  readonly path: string;
  readonly hiddenFields?: Readonly<Record<string, string>>;
  readonly className?: string;
  readonly children: ReactNode;
}

/** A form that posts to `path` with the visitor's CSRF token. */
export function Form({ path, hiddenFields, className, children }: FormProps): ReactElement {
  const { csrfToken } = usePageContext();
  return (
    <form method="post" action={buildPath(path)} className={className}>
      {Object.entries({ ...hiddenFields, csrfToken }).map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      {children}
    </form>
  );
}
