import type { ReactElement, ReactNode } from 'react';
import type { Moderator } from '../moderators';
import type { Notice } from '../notices';
import { buildPath, SECTIONS, type Section } from '../paths';
import { QUEUE_PAGE_SIZE } from '../queues';
import { Layout } from './Layout';
import { usePageContext } from './PageContext';

interface SectionPageProps {
  readonly section: Section;
  readonly moderator: Moderator;
  readonly queueLengths: Partial<Record<Section, number>>;
  readonly notice: Notice | undefined;
  readonly children: ReactNode;
}

export function SectionPage({
  section,
  moderator,
  queueLengths,
  notice,
  children,
}: SectionPageProps): ReactElement {
  const { strings } = usePageContext();
  const { label, description } = strings.sections[section];
  const hiddenShareCount = (queueLengths[section] ?? 0) - QUEUE_PAGE_SIZE;

  const navigation = (
    <nav className="column tabs" aria-label={strings.navigation}>
      {SECTIONS.map((target) => (
        <a key={target} href={buildPath(target)} aria-current={target === section ? 'page' : undefined}>
          {strings.sections[target].label}
          {Boolean(queueLengths[target]) && <span className="queue-length">{queueLengths[target]}</span>}
        </a>
      ))}
    </nav>
  );

  return (
    <Layout title={label} moderator={moderator} navigation={navigation}>
      <div className="section-heading">
        <h1>{label}</h1>
        <p>{description}</p>
      </div>
      {notice && (
        <p
          className={`banner notice ${notice === 'outdated' ? 'tone-warning' : 'tone-success'}`}
          role="status"
        >
          {strings.notices[notice]}
        </p>
      )}
      {children}
      {hiddenShareCount > 0 && <p className="list-end">{strings.describeRemainder(hiddenShareCount)}</p>}
    </Layout>
  );
}
