import type { ReactElement } from 'react';
import { usePageContext } from './PageContext';

/** The pages run no script, so times are shown in the zone of the page's language, and name it. */
export function Timestamp({ value }: { readonly value: Date }): ReactElement {
  const { dateFormat } = usePageContext().strings;
  return <time dateTime={value.toISOString()}>{dateFormat.format(value)}</time>;
}
