import { screen } from '@testing-library/react-native';
import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import { FAKE_PASSWORD } from '../fake/createFakeServer';
import { createCommunity, type Community } from './support/community';
import { goBack, pressButton, signIn, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

beforeEach(() => {
  community = createCommunity();
  community.server.createShare(community.author, { publicText: 'feed share' });
});

describe('signing in', () => {
  beforeEach(async () => {
    await community.launchAsGuest();
    await pressButton(zh.account.signIn);
  });

  test('returns to the feed', async () => {
    await signIn('viewer');
    expect(screen.getByText('feed share')).toBeVisible();
  });

  test('lasts across a restart', async () => {
    await signIn('viewer');
    await community.restartApp({ routes: [{ name: 'Account' }] });
    expect(screen.getByText('小满')).toBeVisible();
  });

  test('normalises capitals, full-width letters and outer spaces in the username', async () => {
    await signIn('\u3000Ｖiewer ');
    expect(community.getRequests('POST /sessions')).toMatchObject([{ body: { username: 'viewer' } }]);
  });

  test('stores the token in secure storage only, and the password nowhere', async () => {
    await signIn('viewer');
    expect([...community.adapters.secureStorage.items.values()].join()).toContain('token-');
    expect([...community.adapters.plainStorage.items.values()].join()).not.toContain('token-');
    expect(community.readDeviceStorage()).not.toContain(FAKE_PASSWORD);
  });

  test.each([
    ['a wrong password', 'viewer', 'wrong password'],
    ['an unknown username', 'nobody', FAKE_PASSWORD],
  ])('shows the generic message for %s', async (_case, username, password) => {
    await signIn(username, password);
    expect(screen.getByRole('alert')).toHaveTextContent(zh.account.errors.invalid_credentials);
    expect(screen.queryByText(zh.account.sessionEnd.expired)).toBeNull();
  });

  test('says when to retry after a 429', async () => {
    community.server.injectFault('POST /sessions', { failure: 429 });
    await signIn('viewer');
    expect(screen.getByRole('alert')).toHaveTextContent(/60 分钟后再试/);
  });

  describe('when an abandoned sign-in is answered after another has succeeded', () => {
    beforeEach(async () => {
      const releaseResponse = community.holdResponse('POST /sessions');
      await signIn('author');
      await goBack();
      await pressButton(zh.account.title);
      await signIn('viewer');
      await releaseResponse();
    });

    test('keeps the signed-in member', () => {
      expect(screen.getByText('小满')).toBeVisible();
    });

    test('revokes the unused token and no other', () => {
      const requests = community.getRequests('DELETE /sessions/current');
      const [activeRequest] = community.getRequests('GET /members/me');
      expect(requests).toHaveLength(1);
      expect(requests[0].headers.authorization).not.toBe(activeRequest.headers.authorization);
    });
  });

  test('marks its fields for password managers', () => {
    expect(screen.getByLabelText(zh.account.fields.username)).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText(zh.account.fields.password)).toHaveProp('autoComplete', 'current-password');
  });
});

describe('a 401', () => {
  beforeEach(async () => {
    await community.launchAsViewer();
    community.server.store.revokeToken(community.viewer.token);
    await pressButton(zh.plaza.refresh);
  });

  test('opens Account with an explanation', () => {
    expect(screen.getByText(zh.account.sessionEnd.expired)).toBeVisible();
  });

  test('purges the token and the cached pages', () => {
    expect(community.readDeviceStorage()).toBe('[]');
  });

  test('lets the user go back as a guest', async () => {
    await goBack();
    expect(screen.getByText(zh.plaza.invitation.title)).toBeVisible();
  });
});

describe('launching', () => {
  test('clears a token that outlived an uninstall, without sending it', async () => {
    await community.launchAsViewer({ database: await openTestDatabase() });
    expect(screen.getByText(zh.plaza.invitation.title)).toBeVisible();
    expect(community.readDeviceStorage()).toBe('[]');
    expect(community.server.requests).toEqual([]);
  });

  test('continues as a guest when secure storage cannot be read', async () => {
    jest
      .spyOn(community.adapters.secureStorage, 'getItem')
      .mockRejectedValue(new Error('Keystore is unavailable'));
    await community.launchAsViewer();
    expect(screen.getByText(zh.plaza.invitation.title)).toBeVisible();
  });

  test('discards pages that were cached for another member', async () => {
    await community.launchAsViewer();
    await community.storeSession(community.author);
    await community.restartApp({ isOnline: false });
    expect(screen.getByText(zh.plaza.offlineState.title)).toBeVisible();
  });

  test('sends no request for a member who stays outside the Plaza', async () => {
    await community.launchAsViewer({ tab: 'Listen' });
    expect(community.server.requests).toEqual([]);
  });
});
