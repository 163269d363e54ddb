import type { Session } from '@songbough/contract';
import { act, screen } from '@testing-library/react-native';
import { createFakeCommunityAdapters } from 'app/__tests__/support/fakeCommunity';
import { fixtureAssets } from 'app/__tests__/support/fixtureAssets';
import { renderApp, type RenderOptions } from 'app/__tests__/support/renderApp';
import { createCredentialStore } from 'app/community/credentialStore';
import { createHttpCommunityApi } from 'app/community/httpCommunityApi';
import { createFakeServer, type Fault } from '../../fake/createFakeServer';

/** Creates a fake server with two members, and one phone that is connected to it. */
export function createCommunity() {
  const server = createFakeServer({ birdNames: fixtureAssets.catalogue.species });
  const adapters = createFakeCommunityAdapters(createHttpCommunityApi({ adapter: server.adapter }));
  const viewer = server.createMember('viewer', '小满');
  const author = server.createMember('author', '青山');
  let app: Awaited<ReturnType<typeof renderApp>>;

  async function launchAsGuest(options: RenderOptions = {}) {
    app = await renderApp({ tab: 'Plaza', adapters: { community: adapters }, ...options });
    await flushTasks();
  }

  function storeSession(session: Session) {
    return createCredentialStore(adapters.secureStorage).updateCredentials(() => ({ session }));
  }

  return {
    server,
    adapters,
    viewer,
    author,
    storeSession,
    launchAsGuest,

    async launchAsViewer(options: RenderOptions = {}) {
      await storeSession(viewer);
      await launchAsGuest(options);
    },

    /** Launches the app again on the same storage. */
    async restartApp({ isOnline = true, ...options }: RenderOptions & { isOnline?: boolean } = {}) {
      screen.unmount();
      adapters.setOnline(isOnline);
      await launchAsGuest({ database: app.database, ...options });
    },

    async setOnline(isOnline: boolean) {
      act(() => adapters.setOnline(isOnline));
      await flushTasks();
    },

    getRequests: (route: string) => server.requests.filter((request) => request.route === route),

    /** Returns everything that the community code has stored on the phone, as one string. */
    readDeviceStorage: () =>
      JSON.stringify([...adapters.secureStorage.items, ...adapters.plainStorage.items]),

    /** Applies the next request of `route` at once, and delivers its response when the result is called. */
    holdResponse(route: string, fault: Fault = {}) {
      let releaseResponse = () => {};
      server.injectFault(route, {
        ...fault,
        delay: new Promise<void>((resolve) => (releaseResponse = resolve)),
      });
      return async () => {
        releaseResponse();
        await flushTasks();
      };
    },
  };
}

export type Community = ReturnType<typeof createCommunity>;

/** React renders only when an `act` scope ends, and one interaction can chain this many renders and requests. */
const FLUSH_ROUND_COUNT = 4;

/** Runs pending promises, fake timers and modal animations to completion. */
export async function flushTasks() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(200));
}
