import { focusManager } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import {
  createAccountController,
  type AccountController,
  type AccountState,
} from 'app/community/accountController';
import type { SpeciesId } from 'app/domain/species';
import { useServices } from 'app/services';
import { useRequiredContext } from 'app/useRequiredContext';

interface Community {
  readonly account: AccountController;
  /** The unlocked cards' species: all that the community code knows of the garden. */
  readonly shareableSpeciesIds: readonly SpeciesId[];
  readonly onRulesAccepted: (version: number) => void;
}

interface CommunityProviderProps extends Omit<Community, 'account'> {
  /** Whether the garden database was created at this launch. Must not change while mounted. */
  readonly isNewInstall: boolean;
  readonly children: ReactNode;
}

const CommunityContext = createContext<Community | null>(null);

/** Renders `children` at once: listening never waits for the community's storage. */
export function CommunityProvider({
  isNewInstall,
  shareableSpeciesIds,
  onRulesAccepted,
  children,
}: CommunityProviderProps): ReactElement {
  const { community: adapters, device } = useServices().adapters;
  const [account] = useState(() => createAccountController(adapters, device.createUuid));

  useEffect(() => adapters.subscribeToConnectivity(account.setOnline), [account, adapters]);

  useEffect(() => {
    void account.restoreSession(isNewInstall);
  }, [account, isNewInstall]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status !== 'background');
      if (status === 'active') void account.revokePendingTokens();
    });
    return () => subscription.remove();
  }, [account]);

  const community = useMemo(
    () => ({ account, shareableSpeciesIds, onRulesAccepted }),
    [account, shareableSpeciesIds, onRulesAccepted],
  );
  return <CommunityContext value={community}>{children}</CommunityContext>;
}

export function useCommunity(): Community {
  return useRequiredContext(CommunityContext, 'CommunityProvider');
}

export function useAccountState<Selection>(select: (state: AccountState) => Selection): Selection {
  return useStore(useCommunity().account.store, select);
}

export function useIsOnline(): boolean {
  return useAccountState((state) => state.isOnline);
}
