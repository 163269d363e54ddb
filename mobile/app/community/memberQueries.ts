import type { FeedPage, Member, OwnSharePage, PublicGarden, PublicMember } from '@songbough/contract';
import {
  infiniteQueryOptions,
  queryOptions,
  type DataTag,
  type InfiniteData,
  type QueryKey,
  type UnusedSkipTokenInfiniteOptions,
  type UnusedSkipTokenOptions,
} from '@tanstack/react-query';
import type { SendAsMember } from 'app/community/communityApi';

type Cursor = string | null;

export type SingleQuery<Data> = UnusedSkipTokenOptions<Data> & {
  readonly queryKey: DataTag<QueryKey, Data, Error>;
};

export interface SharePage<Share> {
  readonly shares: Share[];
  readonly nextCursor: Cursor;
}

export type PagedQuery<Page> = UnusedSkipTokenInfiniteOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  Cursor
> & {
  readonly queryKey: DataTag<QueryKey, InfiniteData<Page>, Error>;
};

export interface MemberQueries {
  readonly member: SingleQuery<Member>;
  readonly feed: PagedQuery<FeedPage>;
  readonly ownShares: PagedQuery<OwnSharePage>;
  readonly blockedMembers: SingleQuery<PublicMember[]>;
  readonly getPublicGardenQuery: (memberId: string) => SingleQuery<PublicGarden>;
}

/** Every query but the feed has a `staleTime` of 0, so that it is refetched each time its screen opens. */
export function createMemberQueries(sendAsMember: SendAsMember): MemberQueries {
  return {
    member: queryOptions({
      queryKey: ['member'] as QueryKey,
      queryFn: () => sendAsMember((api, token) => api.getMember(token)),
      staleTime: 0,
    }),
    feed: infiniteQueryOptions({
      queryKey: ['feed'] as QueryKey,
      queryFn: ({ pageParam }) => sendAsMember((api, token) => api.getFeedPage(token, pageParam)),
      initialPageParam: null as Cursor,
      getNextPageParam: (page) => page.nextCursor,
      meta: { isPersisted: true },
    }),
    ownShares: infiniteQueryOptions({
      queryKey: ['ownShares'] as QueryKey,
      queryFn: ({ pageParam }) => sendAsMember((api, token) => api.getOwnSharePage(token, pageParam)),
      initialPageParam: null as Cursor,
      getNextPageParam: (page) => page.nextCursor,
      staleTime: 0,
      meta: { isPersisted: true },
    }),
    blockedMembers: queryOptions({
      queryKey: ['blockedMembers'] as QueryKey,
      queryFn: async () => {
        const { blocks } = await sendAsMember((api, token) => api.getBlockList(token));
        return blocks.map((block) => block.member);
      },
      staleTime: 0,
      meta: { isPersisted: true },
    }),
    getPublicGardenQuery: (memberId) =>
      queryOptions({
        queryKey: ['publicGarden', memberId] as QueryKey,
        queryFn: () => sendAsMember((api, token) => api.getPublicGarden(token, memberId)),
        staleTime: 0,
      }),
  };
}
