import type { BirdNameIndex } from '@songbough/contract';
import type { ReactElement, ReactNode } from 'react';
import { buildPath, type Section } from '../paths';
import type { ModeratedShare } from '../queues';
import { usePageContext } from './PageContext';
import { Timestamp } from './Timestamp';

interface ShareCardProps {
  readonly share: ModeratedShare;
  readonly birdNames: BirdNameIndex;
  readonly section: Section;
  readonly reports?: ReactNode;
  /** The forms of the card's action strip. */
  readonly children: ReactNode;
}

export function ShareCard({ share, birdNames, section, reports, children }: ShareCardProps): ReactElement {
  const { language, strings } = usePageContext();
  const nameField = language === 'zh' ? 'commonNameZh' : 'commonNameJa';
  const headingId = `share-${share.id}`;
  return (
    <article className="card" aria-labelledby={headingId}>
      <div className="card-body">
        <header className="card-heading">
          <h2 id={headingId}>
            <bdi>{share.nickname}</bdi>
          </h2>
          <Timestamp value={share.createdAt} />
        </header>
        {reports}
        <p className="public-text" dir="auto">
          {share.publicText}
        </p>
        <ul className="chips" aria-label={strings.birds}>
          {share.birds.map(({ scientificName }) => (
            <li key={scientificName} className="bird">
              {birdNames.get(scientificName)?.[nameField]} <i lang="la">{scientificName}</i>
            </li>
          ))}
        </ul>
      </div>
      <footer className="action-strip">
        <a
          className="text-button removal-link"
          href={buildPath(`members/${share.memberId}/removal`, { section })}
        >
          {strings.actions.remove_member}
        </a>
        <div className="decisions">{children}</div>
      </footer>
    </article>
  );
}
