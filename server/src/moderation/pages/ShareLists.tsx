import { REPORT_REASONS, type BirdNameIndex, type ReportReason } from '@songbough/contract';
import type { ReactElement } from 'react';
import type { ReviewAction } from '../decisions';
import { buildPath, type Section } from '../paths';
import type { ModeratedShare, ReportedShare } from '../queues';
import { EmptyState } from './EmptyState';
import { Form } from './Form';
import { usePageContext } from './PageContext';
import { ShareCard } from './ShareCard';

interface ShareListProps<Share = ModeratedShare> {
  readonly shares: readonly Share[];
  readonly birdNames: BirdNameIndex;
}

function ReviewButton({
  shareId,
  decision,
  section,
}: {
  shareId: string;
  decision: ReviewAction;
  section: Section;
}): ReactElement {
  const { strings } = usePageContext();
  return (
    <Form path={`shares/${shareId}/review`} hiddenFields={{ decision, section }}>
      <button className={`button ${decision === 'approve' ? 'solid-success' : 'outline-danger'}`}>
        {strings.actions[decision]}
      </button>
    </Form>
  );
}

function ReportSummary({ reasons }: { reasons: readonly ReportReason[] }): ReactElement {
  const { strings } = usePageContext();
  return (
    <ul className="chips" aria-label={strings.reportReasons}>
      {REPORT_REASONS.filter((reason) => reasons.includes(reason)).map((reason) => (
        <li key={reason} className="badge tone-warning">
          {strings.reasons[reason]} × {reasons.filter((candidate) => candidate === reason).length}
        </li>
      ))}
    </ul>
  );
}

export function PendingShares({ shares, birdNames }: ShareListProps): ReactElement {
  const { rules } = usePageContext().strings;
  if (shares.length === 0) return <EmptyState section="pending" />;
  return (
    <>
      <details className="rules">
        <summary>{rules.title}</summary>
        <ul className="bullets">
          {rules.items.map((rule) => (
            <li key={rule}>{rule}</li>
          ))}
        </ul>
      </details>
      {shares.map((share) => (
        <ShareCard key={share.id} share={share} birdNames={birdNames} section="pending">
          <ReviewButton shareId={share.id} decision="reject" section="pending" />
          <ReviewButton shareId={share.id} decision="approve" section="pending" />
        </ShareCard>
      ))}
    </>
  );
}

export function ReportedShares({ shares, birdNames }: ShareListProps<ReportedShare>): ReactElement {
  const { strings } = usePageContext();
  if (shares.length === 0) return <EmptyState section="reports" />;
  return (
    <>
      {shares.map((share) => (
        <ShareCard
          key={share.id}
          share={share}
          birdNames={birdNames}
          section="reports"
          reports={<ReportSummary reasons={share.reasons} />}
        >
          <ReviewButton shareId={share.id} decision="take_down" section="reports" />
          <Form
            path={`shares/${share.id}/dismissal`}
            hiddenFields={{ lastReportedAt: share.lastReportedAt.toISOString() }}
          >
            <button className="button outline-accent">{strings.actions.dismiss_reports}</button>
          </Form>
        </ShareCard>
      ))}
    </>
  );
}

export function PublishedShares({
  shares,
  birdNames,
  nextCursor,
}: ShareListProps & { readonly nextCursor: string | null }): ReactElement {
  const { strings } = usePageContext();
  if (shares.length === 0) return <EmptyState section="published" />;
  return (
    <>
      {shares.map((share) => (
        <ShareCard key={share.id} share={share} birdNames={birdNames} section="published">
          <ReviewButton shareId={share.id} decision="take_down" section="published" />
        </ShareCard>
      ))}
      {nextCursor !== null && (
        <a className="text-button list-end" href={buildPath('published', { cursor: nextCursor })}>
          {strings.olderEntries}
        </a>
      )}
    </>
  );
}
