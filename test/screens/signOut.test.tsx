import { screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '../fake/createFakeServer';
import { createCommunity, type Community } from './support/community';
import { doublePressButton, goBack, pressButton, signIn, signOut, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

const ROUTE = 'DELETE /sessions/current';
const { sessionEnd } = zh.account;

beforeEach(async () => {
  community = createCommunity();
  community.server.createShare(community.author, { publicText: 'cached share' });
  await community.launchAsViewer();
  await pressButton(zh.account.title);
});

function isTokenValid() {
  return community.server.store.isTokenValid(community.viewer.token);
}

test('says what will and will not be affected', async () => {
  await pressButton(zh.account.signOut.action);
  expect(screen.getByText(zh.account.signOut.clearsDevice)).toBeOnTheScreen();
  expect(screen.getByText(zh.account.consequences.localGarden)).toBeOnTheScreen();
});

test("revokes this device's token and no other", async () => {
  const secondDevice = community.server.store.signIn({ username: 'viewer', password: FAKE_PASSWORD });
  await signOut();
  expect(isTokenValid()).toBe(false);
  expect(community.server.store.isTokenValid(secondDevice.token)).toBe(true);
});

test('leaves nothing on the device', async () => {
  await signOut();
  expect(screen.getByText(sessionEnd.signedOut)).toBeVisible();
  expect(community.readDeviceStorage()).toBe('[]');
});

test('sends one request on a double tap', async () => {
  await pressButton(zh.account.signOut.action);
  await doublePressButton(zh.account.signOut.confirm);
  expect(community.getRequests(ROUTE)).toHaveLength(1);
});

test('does not store a feed response that arrives afterwards', async () => {
  await goBack();
  const releaseResponse = community.holdResponse('GET /shares');
  await pressButton(zh.plaza.refresh);
  await pressButton(zh.account.title);
  await signOut();
  await releaseResponse();
  expect(community.readDeviceStorage()).toBe('[]');
});

test('shows none of the cached pages to the next member', async () => {
  await signOut();
  await signIn('author');
  await community.setOnline(false);
  await goBack();
  expect(screen.getByText(zh.plaza.offlineState.title)).toBeVisible();
});

test("keeps the next member signed in when the previous one's request answers 401", async () => {
  await goBack();
  const releaseResponse = community.holdResponse('GET /shares', { failure: 401 });
  await pressButton(zh.plaza.refresh);
  await pressButton(zh.account.title);
  await signOut();
  await signIn('author');
  await releaseResponse();
  expect(screen.getByText('青山')).toBeVisible();
});

test('stays signed in and says so when the device cannot store the sign-out', async () => {
  jest
    .spyOn(community.adapters.secureStorage, 'setItem')
    .mockRejectedValue(new Error('Keychain is unavailable'));
  await signOut();
  expect(screen.getByRole('alert')).toHaveTextContent(zh.account.errors.device);
  expect(isTokenValid()).toBe(true);
});

test('needs no further revocation after a 401', async () => {
  community.server.injectFault(ROUTE, { failure: 401 });
  await signOut();
  expect(community.readDeviceStorage()).toBe('[]');
});

test.each([{ failure: 500 }, { failure: 'timeout', isApplied: true }] as const)(
  'repeats the revocation at the next launch after a $failure',
  async (fault) => {
    community.server.injectFault(ROUTE, fault);
    await signOut();
    expect(screen.getByText(sessionEnd.revocationPending)).toBeVisible();
    await community.restartApp();
    expect(isTokenValid()).toBe(false);
    expect(community.readDeviceStorage()).toBe('[]');
  },
);

describe('offline', () => {
  beforeEach(async () => {
    await community.setOnline(false);
    await signOut();
  });

  test('signs out at once and says that the revocation is pending', () => {
    expect(screen.getByText(sessionEnd.signedOut)).toBeVisible();
    expect(screen.getByText(sessionEnd.revocationPending)).toBeVisible();
  });

  test('keeps only the token, in secure storage', () => {
    expect(community.adapters.plainStorage.items.size).toBe(0);
    expect([...community.adapters.secureStorage.items.values()].map((json) => JSON.parse(json))).toEqual([
      { session: null, tokensToRevoke: [community.viewer.token] },
    ]);
  });

  test('is still signed out after a restart', async () => {
    await community.restartApp({ isOnline: false });
    expect(screen.getByText(zh.plaza.invitation.title)).toBeVisible();
  });

  test('revokes the token on reconnection', async () => {
    expect(isTokenValid()).toBe(true);
    await community.setOnline(true);
    expect(isTokenValid()).toBe(false);
    expect(screen.queryByText(sessionEnd.revocationPending)).toBeNull();
  });
});
