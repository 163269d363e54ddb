import type { PublicMember } from '@songbough/contract';
import type { ReactElement } from 'react';
import type { Moderator } from '../moderators';
import { buildPath, type Section } from '../paths';
import { Form } from './Form';
import { Layout } from './Layout';
import { usePageContext } from './PageContext';

interface RemoveMemberPageProps {
  readonly moderator: Moderator;
  readonly member: PublicMember;
  /** The page to return to. */
  readonly section: Section;
}

export function RemoveMemberPage({ moderator, member, section }: RemoveMemberPageProps): ReactElement {
  const { removal } = usePageContext().strings;
  return (
    <Layout title={removal.title} moderator={moderator}>
      <Form path={`members/${member.id}/removal`} hiddenFields={{ section }} className="panel">
        <h1>{removal.title}</h1>
        <p className="removed-nickname">
          <bdi>{member.nickname}</bdi>
        </p>
        <ul className="bullets">
          {removal.effects.map((effect) => (
            <li key={effect}>{effect}</li>
          ))}
        </ul>
        <button className="button solid-danger">{removal.confirm}</button>
        <a className="button tone-accent" href={buildPath(section)}>
          {removal.cancel}
        </a>
      </Form>
    </Layout>
  );
}
