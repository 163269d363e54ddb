import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { PagedQuery, SharePage } from 'app/community/memberQueries';

/** Applies `update` to the shares of every cached page of `query`, without making the pages count as fresh. */
export function updateCachedShares<Share>(
  queryClient: QueryClient,
  query: PagedQuery<SharePage<Share>>,
  update: (shares: Share[]) => Share[],
): void {
  queryClient.setQueryData<InfiniteData<SharePage<Share>>>(
    query.queryKey,
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, shares: update(page.shares) })) },
    { updatedAt: queryClient.getQueryState(query.queryKey)?.dataUpdatedAt },
  );
}

export function removeCachedShares<Share>(
  queryClient: QueryClient,
  query: PagedQuery<SharePage<Share>>,
  shouldRemove: (share: Share) => boolean,
): void {
  updateCachedShares(queryClient, query, (shares) => shares.filter((share) => !shouldRemove(share)));
}
