import type { ReactElement } from 'react';
import { buildPath, type Section } from '../paths';
import { usePageContext } from './PageContext';

export function EmptyState({ section }: { readonly section: Section }): ReactElement {
  const { emptyTitle, emptyMessage } = usePageContext().strings.sections[section];
  return (
    <div className="empty-state">
      <img className="emblem" src={buildPath('bough.svg')} alt="" />
      <h2>{emptyTitle}</h2>
      <p>{emptyMessage}</p>
    </div>
  );
}
