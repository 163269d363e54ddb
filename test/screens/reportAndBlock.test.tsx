import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { createCommunity, type Community } from './support/community';
import { doublePressButton, pressButton, pressControl, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

let shareId: string;

beforeEach(async () => {
  community = createCommunity();
  shareId = community.server.createShare(community.author, { publicText: 'their share' });
  community.server.createShare(community.viewer, { publicText: 'own share' });
  await community.launchAsViewer();
});

async function selectMenuItem(label: string) {
  await pressButton('青山 的分享：更多操作');
  await pressButton(label);
}

async function blockAuthor() {
  await selectMenuItem(zh.plaza.block.action);
  await pressButton(zh.plaza.block.confirm);
}

describe('the menu', () => {
  test('opens on a long press', async () => {
    const [, theirCard] = screen.UNSAFE_getAllByType(GestureDetector);
    act(() => fireGestureHandler(theirCard.props.gesture));
    expect(await screen.findByRole('button', { name: zh.plaza.report.action })).toBeOnTheScreen();
  });

  test("offers deletion and no report for the member's own share", async () => {
    await pressButton('小满 的分享：更多操作');
    expect(screen.getByRole('button', { name: zh.account.deleteShare.action })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: zh.plaza.report.action })).toBeNull();
  });
});

describe('reporting', () => {
  beforeEach(() => selectMenuItem(zh.plaza.report.action));

  test('requires a reason', () => {
    expect(screen.getByRole('button', { name: zh.plaza.report.submit })).toBeDisabled();
  });

  test('sends the chosen reason once on a double tap', async () => {
    await pressControl('radio', zh.plaza.report.reasons.abusive.label);
    await doublePressButton(zh.plaza.report.submit);
    expect(community.getRequests('POST /shares/:id/reports')).toMatchObject([
      { path: `/shares/${shareId}/reports`, body: { reason: 'abusive' } },
    ]);
    expect(screen.getByText(zh.plaza.report.done)).toBeVisible();
  });

  test('keeps the reason for a retry after a failure', async () => {
    community.server.injectFault('POST /shares/:id/reports', { failure: 503 });
    await pressControl('radio', zh.plaza.report.reasons.spam.label);
    await pressButton(zh.plaza.report.submit);
    expect(screen.getByRole('alert')).toHaveTextContent(zh.account.errors.service_unavailable);
    await pressButton(zh.plaza.report.submit);
    expect(community.server.store.reports).toMatchObject([{ shareId, reason: 'spam' }]);
  });
});

describe('blocking', () => {
  test("removes the member's shares without waiting for the feed", async () => {
    community.holdResponse('GET /shares');
    await blockAuthor();
    expect(screen.queryByText('their share')).toBeNull();
    expect(screen.getByText('own share')).toBeVisible();
  });

  test("purges the member's shares from the cached page", async () => {
    expect(community.readDeviceStorage()).toContain('their share');
    community.holdResponse('GET /shares');
    await blockAuthor();
    expect(community.readDeviceStorage()).not.toContain('their share');
  });

  test('ignores a feed response from before the block', async () => {
    const releaseResponse = community.holdResponse('GET /shares');
    await pressButton(zh.plaza.refresh);
    await blockAuthor();
    await releaseResponse();
    expect(screen.queryByText('their share')).toBeNull();
  });

  test('confirms a block whose response was lost', async () => {
    community.server.injectFault('PUT /blocks/:id', { failure: 'timeout', isApplied: true });
    await blockAuthor();
    expect(screen.getByText(zh.plaza.block.done)).toBeVisible();
  });

  test('lists the member as blocked after an offline restart', async () => {
    await blockAuthor();
    await community.restartApp({ isOnline: false, routes: [{ name: 'BlockedMembers' }] });
    expect(screen.getByText('青山')).toBeVisible();
  });
});
