import { screen } from '@testing-library/react-native';
import { createCommunity, type Community } from './support/community';
import { doublePressButton, pressButton, typeText, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

const ROUTE = 'DELETE /members/me';
const { deleteAccount, sessionEnd } = zh.account;

beforeEach(async () => {
  community = createCommunity();
  community.server.createShare(community.viewer, { publicText: 'cached share' });
  await community.launchAsViewer();
  await pressButton(zh.account.title);
  await pressButton(deleteAccount.title);
  await typeText(deleteAccount.confirmLabel, 'viewer');
});

function expectAccountDeleted() {
  expect(screen.getByText(sessionEnd.accountDeleted)).toBeVisible();
  expect(community.server.store.hasMember(community.viewer.member.id)).toBe(false);
  expect(community.readDeviceStorage()).toBe('[]');
}

function expectAccountKept() {
  expect(screen.queryByText(sessionEnd.accountDeleted)).toBeNull();
  expect(community.server.store.hasMember(community.viewer.member.id)).toBe(true);
}

test('says what will and will not be affected', () => {
  expect(screen.getByText(deleteAccount.erasesContent)).toBeVisible();
  expect(screen.getByText(zh.account.consequences.localGarden)).toBeVisible();
});

test("is disabled unless the member's own username is typed", async () => {
  await typeText(deleteAccount.confirmLabel, 'author');
  expect(screen.getByRole('button', { name: deleteAccount.confirm })).toBeDisabled();
});

test('accepts the username in capitals and full-width letters', async () => {
  await typeText(deleteAccount.confirmLabel, ' Ｖｉｅｗｅｒ ');
  expect(screen.getByRole('button', { name: deleteAccount.confirm })).toBeEnabled();
});

test('deletes the account and leaves nothing on the device', async () => {
  await pressButton(deleteAccount.confirm);
  expectAccountDeleted();
});

test('sends one request on a double tap', async () => {
  await doublePressButton(deleteAccount.confirm);
  expect(community.getRequests(ROUTE)).toHaveLength(1);
});

test.each([504, 'timeout'] as const)('confirms a deletion that was applied despite a %s', async (failure) => {
  community.server.injectFault(ROUTE, { failure, isApplied: true });
  await pressButton(deleteAccount.confirm);
  expectAccountDeleted();
});

test.each([500, 'timeout'] as const)('stays signed in after a %s that changed nothing', async (failure) => {
  community.server.injectFault(ROUTE, { failure });
  await pressButton(deleteAccount.confirm);
  expect(screen.getByRole('alert')).toHaveTextContent(deleteAccount.unconfirmed);
  expectAccountKept();
});

test('says that nothing was sent when offline', async () => {
  await community.setOnline(false);
  await pressButton(deleteAccount.confirm);
  expect(screen.getByRole('alert')).toHaveTextContent(zh.account.errors.offline);
  await community.setOnline(true);
  expectAccountKept();
});

test('does not take an expired token for a deletion', async () => {
  community.server.store.revokeToken(community.viewer.token);
  await pressButton(deleteAccount.confirm);
  expect(screen.getByText(sessionEnd.expired)).toBeVisible();
  expectAccountKept();
});

test('completes at the next launch when the app was closed before the response', async () => {
  community.holdResponse(ROUTE);
  await pressButton(deleteAccount.confirm);
  await community.restartApp();
  expectAccountDeleted();
});

test('succeeds when a second device has already deleted the account', async () => {
  community.server.store.deleteMember(community.viewer.member.id);
  await pressButton(deleteAccount.confirm);
  expectAccountDeleted();
});

describe('when neither the deletion nor its check is answered', () => {
  beforeEach(async () => {
    community.server.injectFault(ROUTE, { failure: 'timeout', isApplied: true });
    community.server.injectFault('GET /members/me', { failure: 'network' });
    await pressButton(deleteAccount.confirm);
  });

  test('says that the outcome is unknown', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(deleteAccount.unconfirmed);
  });

  test('learns the outcome from a retry', async () => {
    await pressButton(deleteAccount.confirm);
    expectAccountDeleted();
  });

  test('learns the outcome on reconnection', async () => {
    await community.setOnline(false);
    await community.setOnline(true);
    expectAccountDeleted();
  });
});
