import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { SearchMatches } from 'app/domain/searchResults';
import { useStorage } from 'app/storage/StorageProvider';

/** Keystrokes closer together than this share one query. */
const DEBOUNCE_MS = 60;

type SearchState =
  { readonly status: 'loading' | 'failed' } | { readonly status: 'done'; readonly matches: SearchMatches };

/** Returns the matches of the latest finished query, so that the list does not flicker during typing. */
export function useSearchMatches(query: string): { state: SearchState; retrySearch: () => void } {
  const { search } = useStorage();
  // The query runs again on return from a card, whose note may have changed.
  const isFocused = useIsFocused();
  const [state, setState] = useState<SearchState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;

    async function runSearch(): Promise<void> {
      try {
        const matches = await search.findMatches(query);
        if (isCurrent) setState({ status: 'done', matches });
      } catch {
        if (isCurrent) setState({ status: 'failed' });
      }
    }

    const timeout = setTimeout(() => void runSearch(), DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [search, query, isFocused, retryCount]);

  function retrySearch(): void {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { state, retrySearch };
}
