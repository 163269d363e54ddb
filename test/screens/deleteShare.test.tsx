import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { BULBUL, KINGFISHER } from 'app/__tests__/support/fixtureAssets';
import { createCommunity, type Community } from './support/community';
import { doublePressButton, goBack, pressButton, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

let shareId: string;

const ROUTE = 'DELETE /shares/:id';
const LIST_ROUTE = 'GET /members/me/shares';
const TEXT = 'share to delete';
const { deleteShare } = zh.account;

beforeEach(async () => {
  community = createCommunity();
  shareId = community.server.createShare(community.viewer, { publicText: TEXT, birds: [BULBUL, KINGFISHER] });
  await community.launchAsViewer();
});

async function deleteFromFeed() {
  await pressButton('小满 的分享：更多操作');
  await pressButton(deleteShare.action);
  await pressButton(zh.common.delete);
}

describe('from My Shares', () => {
  beforeEach(async () => {
    await pressButton(zh.account.title);
    await pressButton(zh.account.myShares.title);
    await pressButton(`删除分享：${TEXT}`);
  });

  async function expectShareKept() {
    await pressButton(zh.common.cancel);
    expect(screen.getByText(TEXT)).toBeVisible();
    expect(screen.queryByText(deleteShare.done)).toBeNull();
  }

  test('says what will and will not be affected', () => {
    expect(screen.getByText(deleteShare.updatesGarden)).toBeOnTheScreen();
    expect(screen.getByText(zh.account.consequences.localGarden)).toBeOnTheScreen();
  });

  test('removes the share from every list and cached page without waiting for a refetch', async () => {
    community.holdResponse(LIST_ROUTE);
    await pressButton(zh.common.delete);
    expect(screen.queryByText(TEXT, { includeHiddenElements: true })).toBeNull();
    expect(community.readDeviceStorage()).not.toContain(TEXT);
  });

  test('stays deleted after an offline restart', async () => {
    await pressButton(zh.common.delete);
    await community.restartApp({ isOnline: false });
    expect(screen.getByText(zh.plaza.feed.emptyTitle)).toBeVisible();
  });

  test('ignores a list response from before the deletion', async () => {
    const releaseResponse = community.holdResponse(LIST_ROUTE);
    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
    await pressButton(zh.common.delete);
    await releaseResponse();
    expect(screen.getByText(zh.account.myShares.emptyTitle)).toBeVisible();
  });

  test('sends one request on a double tap', async () => {
    await doublePressButton(zh.common.delete);
    expect(community.getRequests(ROUTE)).toHaveLength(1);
  });

  test('succeeds when a second device has already deleted the share', async () => {
    community.server.store.deleteShare(community.viewer.member.id, shareId);
    await pressButton(zh.common.delete);
    expect(screen.getByText(deleteShare.done)).toBeVisible();
  });

  test.each([504, 'timeout'] as const)(
    'confirms a deletion that was applied despite a %s',
    async (failure) => {
      community.server.injectFault(ROUTE, { failure, isApplied: true });
      await pressButton(zh.common.delete);
      expect(screen.getByText(deleteShare.done)).toBeVisible();
      expect(community.readDeviceStorage()).not.toContain(TEXT);
    },
  );

  test.each([500, 'timeout'] as const)('keeps the share after a %s that changed nothing', async (failure) => {
    community.server.injectFault(ROUTE, { failure });
    await pressButton(zh.common.delete);
    expect(screen.getByRole('alert')).toHaveTextContent(deleteShare.unconfirmed);
    await expectShareKept();
  });

  test('claims no deletion until a retry can confirm it', async () => {
    community.server.injectFault(ROUTE, { failure: 'timeout', isApplied: true });
    community.server.injectFault(LIST_ROUTE, { failure: 'timeout' });
    await pressButton(zh.common.delete);
    expect(screen.getByRole('alert')).toHaveTextContent(deleteShare.unconfirmed);
    await pressButton(zh.common.retry);
    expect(screen.getByText(deleteShare.done)).toBeVisible();
  });

  test('refetches the feed after a deletion that could not be confirmed', async () => {
    community.server.injectFault(ROUTE, { failure: 'timeout', isApplied: true });
    community.server.injectFault(LIST_ROUTE, { failure: 'timeout' });
    await pressButton(zh.common.delete);
    await pressButton(zh.common.cancel);
    await goBack();
    await goBack();
    expect(screen.getByText(zh.plaza.feed.emptyTitle)).toBeVisible();
  });

  test('says that nothing was sent when offline', async () => {
    await community.setOnline(false);
    await pressButton(zh.common.delete);
    expect(screen.getByRole('alert')).toHaveTextContent(zh.account.errors.offline);
    await community.setOnline(true);
    await expectShareKept();
  });

  test('asks for a new sign-in after a 401', async () => {
    community.server.store.revokeToken(community.viewer.token);
    await pressButton(zh.common.delete);
    expect(screen.getByText(zh.account.sessionEnd.expired)).toBeVisible();
    expect(screen.queryByText(deleteShare.done)).toBeNull();
  });
});

describe('from the feed', () => {
  test('is not undone by a like that was in flight', async () => {
    const releaseResponse = community.holdResponse('PUT /shares/:id/like');
    await pressButton(/^点赞/);
    await deleteFromFeed();
    await releaseResponse();
    expect(screen.getByText(zh.plaza.feed.emptyTitle)).toBeVisible();
  });

  test('never shows the cached public garden that held its birds', async () => {
    await pressButton('查看 小满 的公开鸟园');
    expect(screen.getByText(/公开分享了 2 种/)).toBeVisible();
    await goBack();
    await deleteFromFeed();
    community.holdResponse('GET /members/:id/garden');
    await pressButton(zh.account.title);
    await pressButton(zh.account.myGarden);
    expect(screen.getByText(zh.common.loading)).toBeVisible();
  });
});
