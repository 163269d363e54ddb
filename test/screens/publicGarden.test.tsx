import { screen } from '@testing-library/react-native';
import { BULBUL, KINGFISHER, NUMBERED_SPECIES, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { createCommunity, type Community } from './support/community';
import { goBack, pressButton, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

beforeEach(async () => {
  community = createCommunity();
  community.server.createShare(community.author, { publicText: 'first', birds: [BULBUL] });
  await community.launchAsViewer();
});

function openAuthorGarden() {
  return pressButton('查看 青山 的公开鸟园');
}

test('counts each bird of the approved shares once', async () => {
  community.server.createShare(community.author, { publicText: 'second', birds: [BULBUL, KINGFISHER] });
  community.server.createShare(community.author, {
    publicText: 'third',
    birds: [WHITE_EYE],
    status: 'pending',
  });
  await openAuthorGarden();
  expect(screen.getByText(/公开分享了 2 种/)).toBeVisible();
});

test('has a second page for the 31st bird', async () => {
  community.server.createShare(community.author, {
    publicText: 'second',
    birds: NUMBERED_SPECIES.slice(0, 30),
  });
  await openAuthorGarden();
  expect(screen.getByText('1 / 2')).toBeVisible();
});

test('counts a species that only a newer catalogue has, and asks for an update', async () => {
  const { api } = community.adapters;
  const garden = await api.getPublicGarden(community.viewer.token, community.author.member.id);
  const birds = [{ ...garden.birds[0], scientificName: 'Avis nova' }];
  jest.spyOn(api, 'getPublicGarden').mockResolvedValue({ ...garden, birds });
  await openAuthorGarden();
  expect(screen.getByText(/公开分享了 1 种/)).toBeVisible();
  expect(screen.getByText('其中 1 种需要更新应用才能显示。')).toBeVisible();
});

test('explains an empty garden', async () => {
  await pressButton(zh.account.title);
  await pressButton(zh.account.myGarden);
  expect(screen.getByText(zh.plaza.garden.empty)).toBeVisible();
});

test('recovers from an error by the retry button', async () => {
  community.server.injectFault('GET /members/:id/garden', { failure: 503 });
  await openAuthorGarden();
  await pressButton(zh.common.retry);
  expect(screen.getByText(/公开分享了 1 种/)).toBeVisible();
});

test('says when the member has deleted the account', async () => {
  community.server.store.deleteMember(community.author.member.id);
  await openAuthorGarden();
  expect(screen.getByText(zh.plaza.garden.missingTitle)).toBeVisible();
});

test('hides a cached garden once a second device has blocked its member', async () => {
  await openAuthorGarden();
  await goBack();
  community.server.store.blockMember(community.viewer.member.id, community.author.member.id);
  await openAuthorGarden();
  expect(screen.getByText(zh.plaza.garden.blockedTitle)).toBeVisible();
});
