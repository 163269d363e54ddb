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

it('counts each bird of the approved shares once', async () => {
  community.server.createShare(community.author, { publicText: 'second', birds: [BULBUL, KINGFISHER] });
  community.server.createShare(community.author, {
    publicText: 'third',
    birds: [WHITE_EYE],
    status: 'pending',
  });
  await openAuthorGarden();
  expect(screen.getByText(/公开分享了 2 种/)).toBeVisible();
});

it('has a second page for the 31st bird', async () => {
  community.server.createShare(community.author, {
    publicText: 'second',
    birds: NUMBERED_SPECIES.slice(0, 30),
  });
  await openAuthorGarden();
  expect(screen.getByText('1 / 2')).toBeVisible();
});

it('explains an empty garden', async () => {
  await pressButton(zh.account.title);
  await pressButton(zh.account.myGarden);
  expect(screen.getByText(zh.plaza.garden.empty)).toBeVisible();
});

it('recovers from an error by the retry button', async () => {
  community.server.injectFault('GET /members/:id/garden', { failure: 503 });
  await openAuthorGarden();
  await pressButton(zh.common.retry);
  expect(screen.getByText(/公开分享了 1 种/)).toBeVisible();
});

it('says when the member has deleted the account', async () => {
  community.server.store.deleteMember(community.author.member.id);
  await openAuthorGarden();
  expect(screen.getByText(zh.plaza.garden.missingTitle)).toBeVisible();
});

it('hides a cached garden once a second device has blocked its member', async () => {
  await openAuthorGarden();
  await goBack();
  community.server.store.blockMember(community.viewer.member.id, community.author.member.id);
  await openAuthorGarden();
  expect(screen.getByText(zh.plaza.garden.blockedTitle)).toBeVisible();
});
