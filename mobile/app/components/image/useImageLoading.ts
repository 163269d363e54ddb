import { useMemo, useState } from 'react';
import type { SpeciesId } from 'app/domain/species';

export interface ImageListener {
  readonly onDisplay: (speciesId: SpeciesId) => void;
  readonly onError: () => void;
}

interface ImageLoading {
  readonly status: 'loading' | 'ready' | 'failed';
  /** The `key` of the print. It changes on restart, so that every image is mounted and reported again. */
  readonly attemptIndex: number;
  /** Stable, so that a displayed image does not render the print again. */
  readonly imageListener: ImageListener;
  readonly restartLoading: () => void;
}

/** Tracks whether the illustrations of all `speciesIds` are on screen, which a capture must wait for. */
export function useImageLoading(speciesIds: readonly SpeciesId[]): ImageLoading {
  const [state, setState] = useState({ attemptIndex: 0, displayedIds: [] as SpeciesId[], hasFailed: false });
  const imageListener = useMemo<ImageListener>(
    () => ({
      onDisplay: (speciesId) =>
        setState((previous) => ({ ...previous, displayedIds: [...previous.displayedIds, speciesId] })),
      onError: () => setState((previous) => ({ ...previous, hasFailed: true })),
    }),
    [],
  );

  function getStatus(): ImageLoading['status'] {
    if (state.hasFailed) return 'failed';
    return speciesIds.every((speciesId) => state.displayedIds.includes(speciesId)) ? 'ready' : 'loading';
  }

  return {
    status: getStatus(),
    attemptIndex: state.attemptIndex,
    imageListener,
    restartLoading: () =>
      setState({ attemptIndex: state.attemptIndex + 1, displayedIds: [], hasFailed: false }),
  };
}
