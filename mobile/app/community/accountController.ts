import type { Session, SignInRequest, SignUpRequest } from '@songbough/contract';
import { createStore, type StoreApi } from 'zustand';
import type { CommunityAdapters } from 'app/adapters/community';
import type { SendAsMember } from 'app/community/communityApi';
import { CommunityError, getErrorCode, isOutcomeUnknown } from 'app/community/communityError';
import { createCredentialStore, EMPTY_CREDENTIALS } from 'app/community/credentialStore';
import { getInstallId } from 'app/community/installId';
import { openMemberSession, type MemberSession } from 'app/community/memberSession';
import { deletePersistedPages } from 'app/community/pageCache';
import { createSerialQueue } from 'app/domain/serialQueue';

type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export interface AccountState {
  readonly isRestoring: boolean;
  readonly isOnline: boolean;
  /** Null for a guest. */
  readonly session: MemberSession | null;
  /** How the last session of this launch ended, and whether the Account screen has shown it. */
  readonly sessionEnd: { readonly reason: SessionEndReason; readonly isAcknowledged: boolean } | null;
  /** Whether the last attempt to revoke a signed-out token did not reach the server. */
  readonly isRevocationPending: boolean;
}

export interface AccountController {
  readonly store: StoreApi<AccountState>;
  readonly restoreSession: (isNewInstall: boolean) => Promise<void>;
  readonly setOnline: (isOnline: boolean) => void;
  readonly signUp: (request: SignUpRequest) => Promise<void>;
  readonly signIn: (request: SignInRequest) => Promise<void>;
  /** Works offline: the token is revoked as soon as the server can be reached. */
  readonly signOut: () => Promise<void>;
  /** Resolves only when the server has confirmed that the account no longer exists. */
  readonly deleteAccount: () => Promise<void>;
  readonly revokePendingTokens: () => Promise<void>;
  readonly acknowledgeSessionEnd: () => void;
}

export function createAccountController(
  { api, secureStorage, plainStorage }: CommunityAdapters,
  createUuid: () => string,
): AccountController {
  const store = createStore<AccountState>(() => ({
    isRestoring: true,
    isOnline: true,
    session: null,
    sessionEnd: null,
    isRevocationPending: false,
  }));
  const { getCredentials, loadCredentials, updateCredentials } = createCredentialStore(secureStorage);
  /** Usernames whose sign-up request may have been applied although no response arrived. */
  const unconfirmedUsernames = new Set<string>();
  const enqueueTask = createSerialQueue();
  let activeToken: string | null = null;

  function assertOnline(): void {
    if (!store.getState().isOnline) throw new CommunityError('offline');
  }

  function createSender(token: string): SendAsMember {
    return async (call) => {
      if (token !== activeToken) throw new CommunityError('unauthorized');
      assertOnline();
      try {
        return await call(api, token);
      } catch (error) {
        if (getErrorCode(error) === 'unauthorized') await endSession(token, 'expired');
        if (getErrorCode(error) === 'account_deleted') await endSession(token, 'accountDeleted');
        throw error;
      }
    };
  }

  async function activateSession({ token, member }: Session): Promise<void> {
    const session = await openMemberSession(member, plainStorage, createSender(token));
    activeToken = token;
    store.setState({ session, sessionEnd: null });
  }

  /** When two sign-ins overlap, the first response starts the session and the token of the second is revoked. */
  function startSession(session: Session): Promise<void> {
    return enqueueTask(async () => {
      if (activeToken === null) {
        await updateCredentials(() => ({ session }));
        await activateSession(session);
      } else {
        await updateCredentials(({ tokensToRevoke }) => ({
          tokensToRevoke: [...tokensToRevoke, session.token],
        }));
      }
      void revokePendingTokens();
    });
  }

  /** Ends the session of `token`, unless it has already ended. An expired session keeps its draft. */
  async function endSession(token: string, reason: SessionEndReason): Promise<void> {
    const { session } = store.getState();
    if (token !== activeToken || session === null) return;
    activeToken = null;
    store.setState({ session: null, sessionEnd: { reason, isAcknowledged: false } });

    // A storage error must not hide that the session ended. A token left behind gets a 401 and ends here again.
    await Promise.allSettled([
      updateCredentials(() => ({ session: null })),
      session.cache.purge(),
      reason === 'expired' ? Promise.resolve() : session.drafts.clearDraft(),
    ]);
  }

  async function revokeToken(token: string): Promise<void> {
    assertOnline();
    try {
      await api.revokeToken(token);
    } catch (error) {
      const isAlreadyInvalid = ['unauthorized', 'account_deleted'].includes(getErrorCode(error));
      if (!isAlreadyInvalid) throw error;
    }
    await updateCredentials(({ tokensToRevoke }) => ({
      tokensToRevoke: tokensToRevoke.filter((pendingToken) => pendingToken !== token),
    }));
  }

  async function revokePendingTokens(): Promise<void> {
    await Promise.allSettled(getCredentials().tokensToRevoke.map(revokeToken));
    store.setState({ isRevocationPending: getCredentials().tokensToRevoke.length > 0 });
  }

  async function signIn(request: SignInRequest): Promise<void> {
    assertOnline();
    await startSession(await api.signIn(request));
  }

  async function signUp(request: SignUpRequest): Promise<void> {
    const { username, password } = request;
    assertOnline();
    try {
      await startSession(await api.signUp(request, await getInstallId(plainStorage, createUuid)));
    } catch (error) {
      if (isOutcomeUnknown(error) || getErrorCode(error) === 'device') unconfirmedUsernames.add(username);
      if (getErrorCode(error) !== 'username_taken' || !unconfirmedUsernames.has(username)) throw error;

      // The earlier attempt may be what took the username, in which case its password signs in.
      await signIn({ username, password }).catch((signInError: unknown) => {
        throw getErrorCode(signInError) === 'invalid_credentials' ? error : signInError;
      });
    }
  }

  async function signOut(): Promise<void> {
    const token = activeToken;
    if (token === null) return;
    await updateCredentials(({ tokensToRevoke }) => ({
      session: null,
      tokensToRevoke: [...new Set([...tokensToRevoke, token])],
    }));
    await endSession(token, 'signedOut');
    void revokePendingTokens();
  }

  async function deleteAccount(): Promise<void> {
    const token = activeToken;
    if (token === null) throw new CommunityError('unauthorized');
    const sendAsMember = createSender(token);
    try {
      await sendAsMember(() => api.deleteAccount(token));
      await endSession(token, 'accountDeleted');
    } catch (error) {
      // Any request with a deleted account's token answers `account_deleted`, which ends the session.
      if (isOutcomeUnknown(error)) await Promise.allSettled([sendAsMember(() => api.getMember(token))]);
      if (store.getState().sessionEnd?.reason !== 'accountDeleted') throw error;
    }
  }

  async function restoreSession(isNewInstall: boolean): Promise<void> {
    // The iOS keychain outlives the app, so a new install can find the previous one's token.
    if (isNewInstall) await Promise.allSettled([updateCredentials(() => EMPTY_CREDENTIALS)]);
    else await loadCredentials();

    const { session } = getCredentials();
    if (session) await activateSession(session);
    else await Promise.allSettled([deletePersistedPages(plainStorage)]);

    store.setState({ isRestoring: false });
    await revokePendingTokens();
  }

  return {
    store,
    restoreSession,
    signUp,
    signIn,
    signOut,
    deleteAccount,
    revokePendingTokens,
    setOnline: (isOnline) => {
      store.setState({ isOnline });
      if (isOnline) void revokePendingTokens();
    },
    acknowledgeSessionEnd: () =>
      store.setState(({ sessionEnd }) => ({
        sessionEnd: sessionEnd && { ...sessionEnd, isAcknowledged: true },
      })),
  };
}
