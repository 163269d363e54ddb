import type {
  CreateShareRequest,
  LikeState,
  OwnShare,
  OwnSharePage,
  ReportReason,
} from '@songbough/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { SendAsMember } from 'app/community/communityApi';
import { getErrorCode, isOutcomeUnknown } from 'app/community/communityError';
import type { DraftStore } from 'app/community/draftStore';
import type { MemberQueries } from 'app/community/memberQueries';
import { removeCachedShares } from 'app/community/sharePages';

/** Writes to the server. Each resolves only when the server is known to have applied it. */
export interface MemberActions {
  readonly submitShare: (request: CreateShareRequest) => Promise<OwnShare>;
  readonly deleteShare: (shareId: string) => Promise<void>;
  /** Resolves to null when the response was lost and the feed confirms the change. */
  readonly setLiked: (shareId: string, liked: boolean) => Promise<LikeState | null>;
  readonly reportShare: (shareId: string, reason: ReportReason) => Promise<void>;
  readonly blockMember: (memberId: string) => Promise<void>;
  readonly unblockMember: (memberId: string) => Promise<void>;
}

interface Dependencies {
  readonly ownMemberId: string;
  readonly sendAsMember: SendAsMember;
  readonly queryClient: QueryClient;
  readonly queries: MemberQueries;
  readonly drafts: DraftStore;
}

export function createMemberActions({
  ownMemberId,
  sendAsMember,
  queryClient,
  queries,
  drafts,
}: Dependencies): MemberActions {
  /** Applies `update` after discarding in-flight responses, which predate the write and would undo it. */
  async function updateCache(update: () => void): Promise<void> {
    await queryClient.cancelQueries();
    update();
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  /** Awaits `write`. When it fails with an unknown outcome, resolves to null if `isApplied` confirms it. */
  async function confirmWrite<Result>(
    write: Promise<Result>,
    isApplied: () => Promise<boolean>,
  ): Promise<Result | null> {
    try {
      return await write;
    } catch (error) {
      if (!isOutcomeUnknown(error)) throw error;
      if (await isApplied().catch(() => false)) return null;
      // The write may still have been applied, so no cached page can count as fresh.
      await queryClient.invalidateQueries({ refetchType: 'none' });
      throw error;
    }
  }

  function resetPublicGarden(memberId: string): void {
    void queryClient.resetQueries({ queryKey: queries.getPublicGardenQuery(memberId).queryKey });
  }

  async function isShareDeleted(shareId: string): Promise<boolean> {
    let cursor: string | null = null;
    do {
      const page: OwnSharePage = await sendAsMember((api, token) => api.getOwnSharePage(token, cursor));
      if (page.shares.some((share) => share.id === shareId)) return false;
      cursor = page.nextCursor;
    } while (cursor !== null);
    return true;
  }

  async function isBlocked(memberId: string): Promise<boolean> {
    const { blocks } = await sendAsMember((api, token) => api.getBlockList(token));
    return blocks.some((block) => block.member.id === memberId);
  }

  /** Requests the cached feed page that holds `shareId` again. Returns undefined when it no longer does. */
  async function readLikeState(shareId: string): Promise<LikeState | undefined> {
    const pages = queryClient.getQueryData(queries.feed.queryKey)?.pages ?? [];
    const pageIndex = pages.findIndex((page) => page.shares.some((share) => share.id === shareId));
    const cursor = pageIndex > 0 ? pages[pageIndex - 1].nextCursor : null;
    const { shares } = await sendAsMember((api, token) => api.getFeedPage(token, cursor));
    return shares.find((share) => share.id === shareId);
  }

  /** Awaits `request`, and removes `shareId` from the feed when the server no longer has it. */
  async function removeShareIfMissing<Result>(shareId: string, request: Promise<Result>): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      if (getErrorCode(error) === 'not_found') {
        await updateCache(() =>
          removeCachedShares(queryClient, queries.feed, (share) => share.id === shareId),
        );
      }
      throw error;
    }
  }

  return {
    submitShare: async (request) => {
      const submittedDraft = drafts.getDraft();
      const share = await sendAsMember((api, token) => api.createShare(token, request));
      void queryClient.invalidateQueries({ queryKey: queries.ownShares.queryKey });
      // The share exists now, so a failure to clear the draft must not be reported as a failed submission.
      if (drafts.getDraft() === submittedDraft) await Promise.allSettled([drafts.clearDraft()]);
      return share;
    },

    deleteShare: async (shareId) => {
      await confirmWrite(
        sendAsMember((api, token) => api.deleteShare(token, shareId)),
        () => isShareDeleted(shareId),
      );
      await updateCache(() => {
        removeCachedShares(queryClient, queries.feed, (share) => share.id === shareId);
        removeCachedShares(queryClient, queries.ownShares, (share) => share.id === shareId);
        resetPublicGarden(ownMemberId);
      });
    },

    setLiked: (shareId, liked) =>
      removeShareIfMissing(
        shareId,
        confirmWrite(
          sendAsMember((api, token) => api.setLiked(token, shareId, liked)),
          async () => (await readLikeState(shareId))?.liked === liked,
        ),
      ),

    reportShare: (shareId, reason) =>
      removeShareIfMissing(
        shareId,
        sendAsMember((api, token) => api.reportShare(token, shareId, reason)),
      ),

    blockMember: async (memberId) => {
      await confirmWrite(
        sendAsMember((api, token) => api.blockMember(token, memberId)),
        () => isBlocked(memberId),
      );
      await updateCache(() => {
        removeCachedShares(queryClient, queries.feed, (share) => share.member.id === memberId);
        resetPublicGarden(memberId);
      });
      void queryClient.prefetchQuery(queries.blockedMembers);
    },

    unblockMember: async (memberId) => {
      await confirmWrite(
        sendAsMember((api, token) => api.unblockMember(token, memberId)),
        async () => !(await isBlocked(memberId)),
      );
      await updateCache(() => {
        queryClient.setQueryData(queries.blockedMembers.queryKey, (members) =>
          members?.filter((member) => member.id !== memberId),
        );
        resetPublicGarden(memberId);
      });
      // Restores the member's shares to the cached feed even when no screen is showing it.
      void queryClient.prefetchInfiniteQuery(queries.feed);
    },
  };
}
