import type { FeedShare, LikeState } from '@songbough/contract';
import { notifyManager, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { MemberActions } from 'app/community/memberActions';
import type { MemberQueries } from 'app/community/memberQueries';
import { updateCachedShares } from 'app/community/sharePages';

/**
 * Optimistic likes. An unconfirmed like is kept beside the page cache and not in it, so that it is never
 * persisted, a refresh cannot overwrite it, and a failure needs no rollback.
 */
export interface LikeController {
  /** The value of `liked` that the member last asked for, by share id, until the server confirms it. */
  readonly pendingLikes: StoreApi<ReadonlyMap<string, boolean>>;
  readonly toggleLike: (share: FeedShare) => Promise<void>;
}

export function applyPendingLike(confirmed: LikeState, pendingLiked: boolean | undefined): LikeState {
  if (pendingLiked === undefined || pendingLiked === confirmed.liked) return confirmed;
  return { liked: pendingLiked, likeCount: confirmed.likeCount + (pendingLiked ? 1 : -1) };
}

export function createLikeController(
  queryClient: QueryClient,
  feedQuery: MemberQueries['feed'],
  setLiked: MemberActions['setLiked'],
): LikeController {
  const pendingLikes = createStore<ReadonlyMap<string, boolean>>(() => new Map());

  function setPendingLike(shareId: string, liked: boolean | undefined): void {
    const updated = new Map(pendingLikes.getState());
    if (liked === undefined) updated.delete(shareId);
    else updated.set(shareId, liked);
    pendingLikes.setState(updated, true);
  }

  /** Sends one request at a time for `shareId`, until the server holds the value last asked for. */
  async function synchronizeLike(shareId: string, liked: boolean): Promise<void> {
    const likeState = await setLiked(shareId, liked);
    // A feed request in flight carries the state from before the like, and would overwrite it on arrival.
    await Promise.allSettled([queryClient.getQueryCache().find({ queryKey: feedQuery.queryKey })?.promise]);
    updateCachedShares(queryClient, feedQuery, (shares) =>
      shares.map((share) =>
        share.id === shareId ? { ...share, ...(likeState ?? applyPendingLike(share, liked)) } : share,
      ),
    );
    // Query observers are notified in a later task. The pending value stays until they have the confirmed one.
    await new Promise<void>((resolve) => notifyManager.schedule(resolve));
    if (pendingLikes.getState().get(shareId) !== liked) await synchronizeLike(shareId, !liked);
  }

  return {
    pendingLikes,
    toggleLike: async (share) => {
      const pendingLiked = pendingLikes.getState().get(share.id);
      const liked = !(pendingLiked ?? share.liked);
      setPendingLike(share.id, liked);
      if (pendingLiked !== undefined) return;

      try {
        await synchronizeLike(share.id, liked);
      } finally {
        setPendingLike(share.id, undefined);
      }
    },
  };
}
