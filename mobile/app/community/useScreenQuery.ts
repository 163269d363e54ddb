import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsOnline } from 'app/community/CommunityProvider';
import type { PagedQuery, SharePage, SingleQuery } from 'app/community/memberQueries';
import { keepFirstPage } from 'app/community/pageCache';

export interface ScreenQuery<Data> {
  /** Undefined until the first response. Cached data stays while offline and after an error. */
  readonly data: Data | undefined;
  readonly error: Error | null;
  readonly isFetching: boolean;
  readonly refresh: () => Promise<unknown>;
  /** Repeats the request that caused `error`. */
  readonly retry: () => void;
  /** Present while the server has another page. */
  readonly loadNextPage?: () => void;
}

/** A stale query is refetched each time this becomes true. */
function useShouldFetch(): boolean {
  const isFocused = useIsFocused();
  return useIsOnline() && isFocused;
}

export function useScreenQuery<Data>(options: SingleQuery<Data>): ScreenQuery<Data> {
  const { data, error, isFetching, refetch } = useQuery({ ...options, enabled: useShouldFetch() });
  return {
    data,
    error: isFetching ? null : error,
    isFetching,
    refresh: () => refetch(),
    retry: () => void refetch(),
  };
}

export function usePagedShares<Share>(options: PagedQuery<SharePage<Share>>): ScreenQuery<readonly Share[]> {
  const queryClient = useQueryClient();
  const { data, error, isFetching, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      ...options,
      enabled: useShouldFetch(),
    });
  const shares = useMemo(() => data?.pages.flatMap((page) => page.shares), [data]);

  function loadNextPage(): void {
    void fetchNextPage({ cancelRefetch: false });
  }

  function refreshFirstPage(): Promise<unknown> {
    // Otherwise every loaded page would be requested again, one after another.
    queryClient.setQueryData<InfiniteData<unknown>>(
      options.queryKey,
      (pages) => pages && keepFirstPage(pages),
    );
    return refetch();
  }

  return {
    data: shares,
    error: isFetching ? null : error,
    isFetching,
    refresh: refreshFirstPage,
    retry: isFetchNextPageError ? loadNextPage : () => void refetch(),
    loadNextPage: hasNextPage ? loadNextPage : undefined,
  };
}
