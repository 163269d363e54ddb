import type { ReactElement } from 'react';
import type { ModerationAction } from '../../database/schema';
import type { AuditEntry } from '../auditLog';
import { buildPath } from '../paths';
import { EmptyState } from './EmptyState';
import { usePageContext } from './PageContext';
import { Timestamp } from './Timestamp';

const ACTION_TONES: Record<ModerationAction, string> = {
  approve: 'tone-success',
  reject: 'tone-warning',
  take_down: 'tone-danger',
  dismiss_reports: 'tone-accent',
  remove_member: 'tone-danger',
};

interface AuditLogProps {
  readonly entries: readonly AuditEntry[];
  readonly nextBeforeId: number | null;
}

export function AuditLog({ entries, nextBeforeId }: AuditLogProps): ReactElement {
  const { strings } = usePageContext();
  if (entries.length === 0) return <EmptyState section="audit-log" />;
  return (
    <>
      <ol className="card audit-log">
        {entries.map((entry) => (
          <li key={entry.id}>
            <p className="audit-subject">
              <span className={`badge ${ACTION_TONES[entry.action]}`}>{strings.actions[entry.action]}</span>
              {entry.nickname === null ? (
                <span className="erased">{strings.deletedMember}</span>
              ) : (
                <bdi>{entry.nickname}</bdi>
              )}
            </p>
            {entry.action !== 'remove_member' && (
              <p className="audit-excerpt">
                {entry.publicText || <span className="erased">{strings.deletedShare}</span>}
              </p>
            )}
            <p className="footnote">
              {entry.moderatorUsername} · <Timestamp value={entry.createdAt} />
            </p>
          </li>
        ))}
      </ol>
      {nextBeforeId !== null && (
        <a className="text-button list-end" href={buildPath('audit-log', { before: String(nextBeforeId) })}>
          {strings.olderEntries}
        </a>
      )}
    </>
  );
}
