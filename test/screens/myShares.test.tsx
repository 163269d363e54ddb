import { screen } from '@testing-library/react-native';
import { createCommunity, type Community } from './support/community';
import { goBack, pressButton, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

const ROUTES = [{ name: 'Account' as const }, { name: 'MyShares' as const }];
const { myShares } = zh.account;

beforeEach(() => {
  community = createCommunity();
});

test.each(['pending', 'approved', 'rejected'] as const)(
  'shows the status of a share that is %s',
  async (status) => {
    community.server.createShare(community.viewer, { publicText: '早', status });
    await community.launchAsViewer({ routes: ROUTES });
    expect(screen.getByText(myShares.statuses[status])).toBeVisible();
  },
);

test("shows the moderator's decision the next time it opens", async () => {
  const shareId = community.server.createShare(community.viewer, { publicText: '早', status: 'pending' });
  await community.launchAsViewer({ routes: ROUTES });
  await goBack();
  community.server.store.approveShare(shareId);
  await pressButton(myShares.title);
  expect(screen.getByText(myShares.statuses.approved)).toBeVisible();
});

test('says that it is offline when it has no cached page', async () => {
  await community.setOnline(false);
  await community.launchAsViewer({ routes: ROUTES });
  expect(screen.getByText(zh.plaza.offlineState.title)).toBeVisible();
});
