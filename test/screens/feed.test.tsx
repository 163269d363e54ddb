import { LIMITS } from '@songbough/contract';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { BULBUL, NUMBERED_SPECIES } from 'app/__tests__/support/fixtureAssets';
import { PALETTES } from 'app/theme/palette';
import { createCommunity, type Community } from './support/community';
import { pressButton, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

beforeEach(() => {
  community = createCommunity();
});

function createShare(publicText: string, options = {}) {
  return community.server.createShare(community.author, { publicText, ...options });
}

function createTwoPages() {
  for (let index = 0; index <= LIMITS.sharesPerPage; index += 1) createShare(`share ${index}`);
}

describe('a guest', () => {
  test('is invited to sign in', async () => {
    await community.launchAsGuest();
    await pressButton(zh.account.signIn);
    expect(screen.getByLabelText(zh.account.fields.password)).toBeVisible();
  });

  test('sends no request by opening the Plaza and Account', async () => {
    await community.launchAsGuest();
    await pressButton(zh.account.title);
    expect(community.server.requests).toEqual([]);
  });

  test('sees the offline banner before the invitation', async () => {
    await community.setOnline(false);
    await community.launchAsGuest();
    const texts = screen.getAllByText(new RegExp(`${zh.plaza.offline}|${zh.plaza.invitation.title}`));
    expect(texts.map((text) => text.props.children)).toEqual([zh.plaza.offline, zh.plaza.invitation.title]);
  });
});

describe('content', () => {
  test('lists shares by approval time, newest first', async () => {
    const lateApprovalId = createShare('share submitted first', { status: 'pending' });
    createShare('share approved first');
    community.server.store.approveShare(lateApprovalId);
    await community.launchAsViewer();
    expect(screen.getAllByText(/^share/).map((text) => text.props.children)).toEqual([
      'share submitted first',
      'share approved first',
    ]);
  });

  test("names birds in the viewer's language", async () => {
    createShare('早', { birds: [BULBUL] });
    await community.launchAsViewer({ settings: { language: 'ja' } });
    expect(screen.getByRole('button', { name: 'シロガシラ' })).toBeVisible();
  });

  test('names all 30 birds of a share', async () => {
    const birds = NUMBERED_SPECIES.slice(0, LIMITS.birdsPerShare);
    createShare('三十种', { birds });
    await community.launchAsViewer();
    expect(screen.getAllByText(/^鸟\d+$/).map((text) => text.props.children)).toEqual(
      birds.map((bird) => bird.commonNameZh),
    );
  });

  test.each(['<b>bold</b> &amp;', '{{total}}', '$t(common.back)'])(
    'shows the nickname %s as typed',
    async (nickname) => {
      community.server.createShare(community.server.createMember('markup', nickname), { publicText: '早' });
      await community.launchAsViewer();
      await pressButton(`查看 ${nickname} 的公开鸟园`);
      expect(screen.getByRole('heading', { name: `${nickname} 的鸟园` })).toBeVisible();
    },
  );

  test('shows public text as typed, in the system font', async () => {
    const publicText = '<img src=x>\n👨‍👩‍👧 𠮷';
    createShare(publicText);
    await community.launchAsViewer();
    expect(screen.getByText(publicText)).toHaveStyle({ fontFamily: undefined });
  });

  test('keeps the relative time current', async () => {
    createShare('早');
    await community.launchAsViewer();
    expect(screen.getByText(zh.plaza.time.justNow)).toBeVisible();
    await act(() => jest.advanceTimersByTimeAsync(5.5 * 60_000));
    expect(screen.getByText('5 分钟前')).toBeVisible();
  });
});

describe('loading', () => {
  test('shows a placeholder until the first page arrives', async () => {
    community.holdResponse('GET /shares');
    await community.launchAsViewer();
    expect(screen.getByRole('progressbar', { name: zh.common.loading })).toBeVisible();
  });

  test('says when there are no shares', async () => {
    await community.launchAsViewer();
    expect(screen.getByText(zh.plaza.feed.emptyTitle)).toBeVisible();
  });

  test('loads the next page near the end of the list', async () => {
    createTwoPages();
    await community.launchAsViewer();
    expect(await screen.findByText('share 0')).toBeVisible();
  });

  test('retries only the page that failed', async () => {
    createTwoPages();
    community.server.injectFault('GET /shares', {});
    community.server.injectFault('GET /shares', { failure: 503 });
    await community.launchAsViewer();
    await pressButton(zh.common.retry);
    expect(screen.getByText('share 0')).toBeVisible();
    expect(community.getRequests('GET /shares')).toHaveLength(3);
  });

  test('shows new shares after a pull to refresh', async () => {
    createShare('old');
    await community.launchAsViewer();
    createShare('new');
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText('new')).toBeVisible();
  });

  test.each([500, 'timeout', 'network'] as const)('recovers from %s by the retry button', async (failure) => {
    createShare('早');
    community.server.injectFault('GET /shares', { failure });
    await community.launchAsViewer();
    await pressButton(zh.common.retry);
    expect(screen.getByText('早')).toBeVisible();
  });

  test('keeps the shares when a refresh fails', async () => {
    createShare('早');
    await community.launchAsViewer();
    community.server.injectFault('GET /shares', { failure: 500 });
    await pressButton(zh.plaza.refresh);
    expect(screen.getByRole('alert')).toHaveTextContent(zh.account.errors.internal_error);
    expect(screen.getByText('早')).toBeVisible();
  });
});

describe('offline', () => {
  test('shows the banner over the greyed cached page after a restart', async () => {
    createShare('早');
    await community.launchAsViewer();
    await community.restartApp({ isOnline: false });
    expect(screen.getByText(zh.plaza.offlineWithCache)).toBeVisible();
    expect(screen.getByText('早')).toHaveStyle({ color: PALETTES.light.secondaryText });
  });

  test('still has the cached page after a failed refresh', async () => {
    createShare('早');
    await community.launchAsViewer();
    community.server.injectFault('GET /shares', { failure: 'network' });
    await pressButton(zh.plaza.refresh);
    await community.restartApp({ isOnline: false });
    expect(screen.getByText('早')).toBeVisible();
  });

  test('loads the feed on reconnection', async () => {
    createShare('早');
    await community.setOnline(false);
    await community.launchAsViewer();
    expect(screen.getByText(zh.plaza.offline)).toBeVisible();
    await community.setOnline(true);
    expect(await screen.findByText('早')).toBeVisible();
  });
});
