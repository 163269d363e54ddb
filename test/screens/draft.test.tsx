import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { BULBUL, KINGFISHER } from 'app/__tests__/support/fixtureAssets';
import { createCommunity, type Community } from './support/community';
import { compose, getComposeOptions, submitShare, typePublicText } from './support/compose';
import { goBack, openTab, pressButton, pressControl, signIn, signOut, zh } from './support/interactions';

jest.useFakeTimers();

let community: Community;

const TEXT = 'unsent text';

beforeEach(async () => {
  community = createCommunity();
  await community.launchAsViewer(getComposeOptions([BULBUL.id]));
  await typePublicText(TEXT);
});

function expectDraftShown(species = BULBUL) {
  expect(screen.getByLabelText(compose.publicText)).toHaveDisplayValue(TEXT);
  expect(screen.getByText(species.scientificName)).toBeVisible();
}

async function submitWithExpiredToken() {
  community.server.store.revokeToken(community.viewer.token);
  await submitShare();
}

test('survives leaving the screen', async () => {
  await goBack();
  await pressButton(zh.plaza.shareBirds);
  expectDraftShown();
});

test("becomes the input's defaultValue after a font scale change, which resets the native text", () => {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } }));
  expect(screen.getByLabelText(compose.publicText)).toHaveProp('defaultValue', TEXT);
});

test.each([500, 429, 'timeout', 'network'] as const)('survives a %s and a restart', async (failure) => {
  community.server.injectFault('POST /shares', { failure });
  await submitShare();
  expect(screen.getByRole('alert')).toHaveTextContent(/草稿已保留/);
  await community.restartApp(getComposeOptions());
  expectDraftShown();
});

test('can be sent by the retry button after being offline', async () => {
  await community.setOnline(false);
  await submitShare();
  await community.setOnline(true);
  await pressButton(zh.common.retry);
  expect(community.getRequests('POST /shares')).toMatchObject([{ body: { publicText: TEXT } }]);
});

test('keeps its text when another card is shared', async () => {
  await community.restartApp(getComposeOptions([KINGFISHER.id]));
  expectDraftShown(KINGFISHER);
});

test('survives a 401 and the sign-in that follows', async () => {
  await pressControl('radio', compose.birdsStep);
  await pressControl('checkbox', '普通翠鸟');
  await pressButton(compose.next);
  await submitWithExpiredToken();
  await signIn('viewer');
  expectDraftShown(KINGFISHER);
});

test('does not pass to another member who signs in after a 401', async () => {
  await submitWithExpiredToken();
  await signIn('author');
  expect(screen.getByText('已选 0 / 30')).toBeVisible();
  await pressControl('radio', compose.textStep);
  expect(screen.getByLabelText(compose.publicText)).toHaveDisplayValue('');
});

test('is removed once the share is submitted', async () => {
  await submitShare();
  expect(community.readDeviceStorage()).not.toContain(TEXT);
});

test('is removed by signing out', async () => {
  await community.restartApp({ routes: [{ name: 'Account' }] });
  await signOut();
  expect(community.readDeviceStorage()).not.toContain(TEXT);
});

test('is removed when a second device has deleted the account', async () => {
  community.server.store.deleteMember(community.viewer.member.id);
  await submitShare();
  expect(screen.getByText(zh.account.sessionEnd.accountDeleted)).toBeVisible();
  expect(community.readDeviceStorage()).toBe('[]');
});

test('warns when the device cannot store it', async () => {
  jest.spyOn(community.adapters.plainStorage, 'setItem').mockRejectedValue(new Error('Disk is full'));
  await typePublicText('more text');
  expect(screen.getByRole('alert')).toHaveTextContent(compose.draftNotSaved);
});

test('is cleared from an open form once another tab has submitted it', async () => {
  await openTab('garden');
  await pressButton(zh.garden.share.title);
  await pressButton(zh.garden.share.plaza);
  await submitShare();
  await openTab('plaza');
  expect(screen.getByText('已选 0 / 30')).toBeVisible();
});
