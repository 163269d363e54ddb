import type { AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioAdapters } from 'app/adapters/audio';
import type { CatalogueData } from 'app/domain/catalogue';
import { acquireClip } from 'app/listening/acquireClip';
import { acquireRecording } from 'app/listening/acquireRecording';
import type { AcquiredAudio, AcquisitionResult, AttemptContext } from 'app/listening/attempt';
import type { Capture } from 'app/listening/capture';
import { createClassifierLoader } from 'app/listening/classifierLoader';
import { IDLE_ATTEMPT, type ListeningFailure, type ListeningState } from 'app/listening/listeningState';
import { ClipError } from 'app/recognition/errors';

/** A second tap on the record button within this interval does not reverse the first. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

export interface ListeningController {
  readonly store: StoreApi<ListeningState>;
  readonly preloadModel: () => void;
  /** Starts a recording, unless an attempt is under way. */
  readonly startRecording: () => void;
  /** Handles a tap on the record button. */
  readonly toggleRecording: () => void;
  /** Opens the file picker, unless an attempt is under way. */
  readonly importClip: () => void;
  readonly retryAnalysis: () => void;
  /** Abandons the current attempt and discards its audio. */
  readonly cancelAttempt: () => void;
  /** Leaves the `finished` phase, once the outcome is on screen. */
  readonly acknowledgeOutcome: () => void;
  readonly handleScreenBlur: () => void;
  readonly handleAppStateChange: (appState: AppStateStatus) => void;
}

interface ListeningDependencies {
  readonly audio: AudioAdapters;
  readonly catalogue: CatalogueData;
  readonly createUuid: () => string;
}

function needsScreenAwake({ phase }: ListeningState): boolean {
  return phase === 'recording' || phase === 'analyzing';
}

/** Runs one recording or import at a time, and publishes its progress and outcome in `store`. */
export function createListeningController({
  audio,
  catalogue,
  createUuid,
}: ListeningDependencies): ListeningController {
  const store = createStore<ListeningState>(() => ({
    ...IDLE_ATTEMPT,
    modelStatus: 'loading',
    outcome: null,
  }));
  const loadClassifier = createClassifierLoader(audio.loadClassifier, (modelStatus) =>
    store.setState({ modelStatus }),
  );
  let attempt: { readonly abortController: AbortController; capture?: Capture; retry?: () => void } | null =
    null;
  let lastStopTapTime = -Infinity;

  store.subscribe((state, previousState) => {
    if (needsScreenAwake(state) !== needsScreenAwake(previousState))
      audio.setKeepAwake(needsScreenAwake(state));
  });

  function releaseAttempt(): void {
    attempt?.abortController.abort();
    attempt = null;
  }

  function resetToIdle(failure: ListeningFailure | null): void {
    releaseAttempt();
    store.setState({ ...IDLE_ATTEMPT, failure });
  }

  async function analyzeAudio(acquiredAudio: AcquiredAudio, signal: AbortSignal): Promise<void> {
    const { origin, startedAt, wasInterrupted, recognize } = acquiredAudio;
    store.setState({ phase: 'analyzing' });
    try {
      const { candidates, durationSec, ...details } = await recognize();
      if (signal.aborted) return;
      const session = { id: createUuid(), origin, startedAt, durationSec, candidates };
      releaseAttempt();
      store.setState({ phase: 'finished', outcome: { ...details, session, wasInterrupted } });
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof ClipError) resetToIdle({ kind: 'clip', reason: error.reason });
      else store.setState({ phase: 'analysisFailed' });
    }
  }

  async function runAttempt(
    acquireAudio: (context: AttemptContext) => Promise<AcquisitionResult>,
  ): Promise<void> {
    if (store.getState().phase !== 'idle') return;
    attempt = { abortController: new AbortController() };
    const { signal } = attempt.abortController;
    const reportProgress: AttemptContext['reportProgress'] = (progress) => {
      if (!signal.aborted) store.setState(progress);
    };

    const result = await acquireAudio({ audio, catalogue, loadClassifier, signal, reportProgress });
    if (signal.aborted) return;
    switch (result.status) {
      case 'cancelled':
        return resetToIdle(null);
      case 'failed':
        return resetToIdle(result.failure);
      case 'acquired':
        attempt.retry = () => void analyzeAudio(result, signal);
        return analyzeAudio(result, signal);
    }
  }

  function startRecording(): void {
    // Reading a picked file from cloud storage can take long, and must not block the record button.
    if (store.getState().phase === 'pickingFile') resetToIdle(null);
    void runAttempt((context) =>
      acquireRecording(context, (capture) => {
        if (attempt) attempt.capture = capture;
      }),
    );
  }

  function toggleRecording(): void {
    const { phase, recordedSec, failure } = store.getState();
    if (phase === 'recording') {
      if (recordedSec * 1000 < DOUBLE_TAP_INTERVAL_MS) return;
      lastStopTapTime = Date.now();
      attempt?.capture?.end('stopped');
    } else {
      // A stop under the minimum duration returns to idle at once, where the second tap would record again.
      const isSecondStopTap = failure !== null && Date.now() - lastStopTapTime < DOUBLE_TAP_INTERVAL_MS;
      if (!isSecondStopTap) startRecording();
    }
  }

  /** Removes the permission explanation after the user has granted access in the system settings. */
  async function refreshPermission(): Promise<void> {
    const { failure } = store.getState();
    if (failure?.kind !== 'permission') return;
    const permission = await audio.microphone.getPermission().catch(() => null);
    if (permission === 'granted' && store.getState().failure === failure) store.setState({ failure: null });
  }

  return {
    store,
    // A failure is published as `modelStatus`.
    preloadModel: () => void loadClassifier().catch(() => undefined),
    startRecording,
    toggleRecording,
    importClip: () => void runAttempt(acquireClip),
    cancelAttempt: () => resetToIdle(null),

    retryAnalysis() {
      if (store.getState().phase === 'analysisFailed') attempt?.retry?.();
    },

    acknowledgeOutcome() {
      if (store.getState().phase === 'finished') resetToIdle(null);
    },

    handleScreenBlur() {
      if (store.getState().phase === 'requestingPermission') resetToIdle(null);
      else attempt?.capture?.end('interrupted');
    },

    handleAppStateChange(appState) {
      // Android's permission prompt and file picker also report `background`, so only a capture reacts to it.
      if (appState === 'background') attempt?.capture?.end('interrupted');
      if (appState === 'active') void refreshPermission();
    },
  };
}
