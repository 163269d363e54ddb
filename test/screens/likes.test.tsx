import { screen } from '@testing-library/react-native';
import { createCommunity, type Community } from './support/community';
import { pressButton, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

let shareId: string;

const LIKE = '点赞，现有 0 个赞';
const UNLIKE = '取消点赞，现有 1 个赞';

beforeEach(async () => {
  community = createCommunity();
  shareId = community.server.createShare(community.author, { publicText: '早' });
  await community.launchAsViewer();
});

function getServerLikeCount() {
  return community.server.store.listFeed(community.viewer.member.id).shares[0].likeCount;
}

test('shows a like before the server answers', async () => {
  community.holdResponse('PUT /shares/:id/like');
  await pressButton(LIKE);
  expect(screen.getByRole('button', { name: UNLIKE })).toBeVisible();
});

test('removes the like on a second tap', async () => {
  await pressButton(LIKE);
  expect(getServerLikeCount()).toBe(1);
  await pressButton(UNLIKE);
  expect(getServerLikeCount()).toBe(0);
});

test.each([
  { tapCount: 4, label: LIKE, likeCount: 0 },
  { tapCount: 5, label: UNLIKE, likeCount: 1 },
])('agrees with the server after $tapCount rapid taps', async ({ tapCount, label, likeCount }) => {
  const releaseResponse = community.holdResponse('PUT /shares/:id/like');
  for (let index = 0; index < tapCount; index += 1) await pressButton(/点赞/);
  await releaseResponse();
  expect(screen.getByRole('button', { name: label })).toBeVisible();
  expect(getServerLikeCount()).toBe(likeCount);
  expect(community.getRequests('PUT /shares/:id/like')).toHaveLength(1);
});

test('keeps a like when an older feed response arrives', async () => {
  const releaseResponse = community.holdResponse('GET /shares');
  await pressButton(zh.plaza.refresh);
  await pressButton(LIKE);
  await releaseResponse();
  expect(screen.getByRole('button', { name: UNLIKE })).toBeVisible();
});

test('undoes a like that fails, and says so', async () => {
  community.server.injectFault('PUT /shares/:id/like', { failure: 429 });
  await pressButton(LIKE);
  expect(screen.getByRole('button', { name: LIKE })).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/点赞没有完成/);
});

test.each([500, 'timeout'] as const)('undoes a like that is not confirmed after a %s', async (failure) => {
  community.server.injectFault('PUT /shares/:id/like', { failure });
  await pressButton(LIKE);
  expect(screen.getByRole('button', { name: LIKE })).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(zh.plaza.feed.likeUnconfirmed);
});

test('keeps a like whose response was lost', async () => {
  community.server.injectFault('PUT /shares/:id/like', { failure: 'timeout', isApplied: true });
  await pressButton(LIKE);
  expect(screen.getByRole('button', { name: UNLIKE })).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('removes a share that its author deleted before the like', async () => {
  community.server.store.deleteShare(community.author.member.id, shareId);
  await pressButton(LIKE);
  expect(screen.queryByText('早')).toBeNull();
});
