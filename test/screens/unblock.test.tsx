import { screen } from '@testing-library/react-native';
import { createCommunity, type Community } from './support/community';
import { doublePressButton, goBack, pressButton, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

const ROUTE = 'DELETE /blocks/:id';
const ROW_BUTTON = '解除屏蔽 青山';
const { unblock } = zh.account;

beforeEach(async () => {
  community = createCommunity();
  community.server.createShare(community.author, { publicText: 'their share' });
  community.server.store.blockMember(community.viewer.member.id, community.author.member.id);
  await community.launchAsViewer();
  await pressButton(zh.account.title);
  await pressButton(zh.account.blocked.title);
  await pressButton(ROW_BUTTON);
});

async function expectStillBlocked() {
  await pressButton(zh.common.cancel);
  expect(screen.getByRole('button', { name: ROW_BUTTON })).toBeVisible();
  expect(screen.queryByText(unblock.done)).toBeNull();
}

test('says what will and will not be affected', () => {
  expect(screen.getByText(unblock.showsShares)).toBeOnTheScreen();
  expect(screen.getByText(unblock.keepsReports)).toBeOnTheScreen();
});

test('removes the member from the list without waiting for a refetch', async () => {
  community.holdResponse('GET /blocks');
  await pressButton(unblock.confirm);
  expect(screen.getByText(zh.account.blocked.emptyTitle)).toBeVisible();
});

test("returns the member's shares to the feed", async () => {
  await pressButton(unblock.confirm);
  await goBack();
  await goBack();
  expect(screen.getByText('their share')).toBeVisible();
});

test('shows in the cached list and the cached feed after a restart', async () => {
  await pressButton(unblock.confirm);
  await community.restartApp({ isOnline: false, routes: [{ name: 'BlockedMembers' }] });
  expect(screen.getByText(zh.account.blocked.emptyTitle)).toBeVisible();
  await goBack();
  expect(screen.getByText('their share')).toBeVisible();
});

test('sends one request on a double tap', async () => {
  await doublePressButton(unblock.confirm);
  expect(community.getRequests(ROUTE)).toHaveLength(1);
});

test('succeeds when a second device has already unblocked the member', async () => {
  community.server.store.unblockMember(community.viewer.member.id, community.author.member.id);
  await pressButton(unblock.confirm);
  expect(screen.getByText(unblock.done)).toBeVisible();
});

test('confirms an unblock whose response was lost', async () => {
  community.server.injectFault(ROUTE, { failure: 'timeout', isApplied: true });
  await pressButton(unblock.confirm);
  expect(screen.getByText(unblock.done)).toBeVisible();
});

test.each([500, 'timeout'] as const)(
  'keeps the member listed after a %s that changed nothing',
  async (failure) => {
    community.server.injectFault(ROUTE, { failure });
    await pressButton(unblock.confirm);
    expect(screen.getByRole('alert')).toHaveTextContent(unblock.unconfirmed);
    await expectStillBlocked();
  },
);

test('says that nothing was sent when offline', async () => {
  await community.setOnline(false);
  await pressButton(unblock.confirm);
  expect(screen.getByRole('alert')).toHaveTextContent(zh.account.errors.offline);
  await community.setOnline(true);
  await expectStillBlocked();
});

test('asks for a new sign-in after a 401', async () => {
  community.server.store.revokeToken(community.viewer.token);
  await pressButton(unblock.confirm);
  expect(screen.getByText(zh.account.sessionEnd.expired)).toBeVisible();
  expect(screen.queryByText(unblock.done)).toBeNull();
});
