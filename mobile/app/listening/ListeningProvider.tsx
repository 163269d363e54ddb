import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createListeningController, type ListeningController } from 'app/listening/listeningController';
import type { ListeningState } from 'app/listening/listeningState';
import { useServices } from 'app/services';
import { useRequiredContext } from 'app/useRequiredContext';

/** Creating the interpreter blocks the JavaScript thread, so it waits until the first screen is painted. */
const MODEL_PRELOAD_DELAY_MS = 200;

const ListeningContext = createContext<ListeningController | null>(null);

export function ListeningProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { adapters, catalogue } = useServices();
  const [controller] = useState(() =>
    createListeningController({ audio: adapters.audio, catalogue, createUuid: adapters.device.createUuid }),
  );

  useEffect(() => {
    const preloadTimer = setTimeout(controller.preloadModel, MODEL_PRELOAD_DELAY_MS);
    const subscription = AppState.addEventListener('change', controller.handleAppStateChange);
    return () => {
      clearTimeout(preloadTimer);
      subscription.remove();
      controller.cancelAttempt();
    };
  }, [controller]);

  return <ListeningContext value={controller}>{children}</ListeningContext>;
}

export function useListeningController(): ListeningController {
  return useRequiredContext(ListeningContext, 'ListeningProvider');
}

/** Subscribes to one part of the state, which changes with every microphone buffer. */
export function useListeningState<Value>(selectValue: (state: ListeningState) => Value): Value {
  return useStore(useListeningController().store, selectValue);
}
