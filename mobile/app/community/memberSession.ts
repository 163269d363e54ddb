import type { Member } from '@songbough/contract';
import type { KeyValueStorage } from 'app/adapters/community';
import type { SendAsMember } from 'app/community/communityApi';
import { openDraftStore, type DraftStore } from 'app/community/draftStore';
import { createLikeController, type LikeController } from 'app/community/likeController';
import { createMemberActions, type MemberActions } from 'app/community/memberActions';
import { createMemberQueries, type MemberQueries } from 'app/community/memberQueries';
import { openPageCache, type PageCache } from 'app/community/pageCache';

/**
 * Everything that belongs to one sign-in. The next sign-in gets a new instance, so a response that
 * arrives after the session has ended cannot reach another member.
 */
export interface MemberSession {
  readonly member: Member;
  readonly cache: PageCache;
  readonly drafts: DraftStore;
  readonly queries: MemberQueries;
  readonly actions: MemberActions;
  readonly likes: LikeController;
}

export async function openMemberSession(
  member: Member,
  storage: KeyValueStorage,
  sendAsMember: SendAsMember,
): Promise<MemberSession> {
  const [cache, drafts] = await Promise.all([
    openPageCache(storage, member.id),
    openDraftStore(storage, member.id),
  ]);
  const { queryClient } = cache;
  const queries = createMemberQueries(sendAsMember);
  const actions = createMemberActions({ ownMemberId: member.id, sendAsMember, queryClient, queries, drafts });
  const likes = createLikeController(queryClient, queries.feed, actions.setLiked);
  return { member, cache, drafts, queries, actions, likes };
}
