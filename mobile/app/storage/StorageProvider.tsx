import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useServices } from 'app/services';
import { openStorage, type Storage } from 'app/storage/openStorage';
import { useRequiredContext } from 'app/useRequiredContext';

type OpenState =
  { readonly status: 'opening' | 'failed' } | { readonly status: 'open'; readonly storage: Storage };

interface StorageProviderProps {
  readonly renderError: (retry: () => void) => ReactNode;
  readonly children: ReactNode;
}

const StorageContext = createContext<Storage | null>(null);

/** Opens the garden database, and renders `children` once settings and cards can be read synchronously. */
export function StorageProvider({ renderError, children }: StorageProviderProps): ReactNode {
  const { adapters, catalogue } = useServices();
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const isOpening = state.status === 'opening';

  useEffect(() => {
    if (!isOpening) return;

    async function initializeStorage(): Promise<void> {
      const storage = await openStorage(await adapters.openDatabase(), {
        catalogue,
        deviceLanguageCode: adapters.device.getLanguageCode(),
        createUuid: adapters.device.createUuid,
      });
      setState({ status: 'open', storage });
      // Only search reads the species table. It repeats a failed fill and shows its own error.
      storage.search.prepareIndex().catch(() => undefined);
    }

    initializeStorage().catch(() => setState({ status: 'failed' }));
  }, [adapters, catalogue, isOpening]);

  switch (state.status) {
    case 'opening':
      return null;
    case 'failed':
      return renderError(() => setState({ status: 'opening' }));
    case 'open':
      return <StorageContext value={state.storage}>{children}</StorageContext>;
  }
}

export function useStorage(): Storage {
  return useRequiredContext(StorageContext, 'StorageProvider');
}

export function useIsNewDatabase(): boolean {
  return useStorage().isNewDatabase;
}
