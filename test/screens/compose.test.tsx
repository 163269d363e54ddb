import { screen } from '@testing-library/react-native';
import {
  ALPINE_LEAF_WARBLER,
  BULBUL,
  NUMBERED_SPECIES,
  WHITE_EYE,
} from 'app/__tests__/support/fixtureAssets';
import { createCommunity, type Community } from './support/community';
import { acceptRules, compose, getComposeOptions, submitShare, typePublicText } from './support/compose';
import {
  doublePressButton,
  ja,
  pressButton,
  pressControl,
  signIn,
  typeText,
  zh,
} from './support/interactions';

jest.useFakeTimers();

let community: Community;

beforeEach(() => {
  community = createCommunity();
});

function getSentBodies() {
  return community.getRequests('POST /shares').map((request) => request.body);
}

function getOfferedNames() {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('selecting cards', () => {
  test('explains how to unlock a card when there is none', async () => {
    await community.launchAsViewer({ ...getComposeOptions(), cards: [] });
    expect(screen.getByText(compose.noCardsMessage)).toBeVisible();
  });

  test('offers unlocked cards only', async () => {
    await community.launchAsViewer(getComposeOptions());
    expect(getOfferedNames().sort()).toEqual(['普通翠鸟', '白头鹎']);
  });

  test('ignores a requested card that is locked', async () => {
    await community.launchAsViewer(getComposeOptions([WHITE_EYE.id]));
    expect(screen.getByText('已选 0 / 30')).toBeVisible();
  });

  test.each(['翠鸟', 'cuiniao', 'かわせみ', 'Alcedo'])('finds a card by %s', async (query) => {
    await community.launchAsViewer(getComposeOptions());
    await typeText(compose.search, query);
    expect(getOfferedNames()).toEqual(['普通翠鸟']);
  });

  test('blocks a 31st card until another is deselected', async () => {
    const speciesIds = NUMBERED_SPECIES.slice(0, 31).map((species) => species.id);
    await community.launchAsViewer({
      ...getComposeOptions(speciesIds.slice(0, 30)),
      cards: speciesIds.map((speciesId) => ({ speciesId })),
    });
    await pressControl('radio', compose.birdsStep);
    expect(screen.getByLabelText('鸟30')).toBeDisabled();
    await pressControl('checkbox', '鸟0');
    expect(screen.getByLabelText('鸟30')).toBeEnabled();
  });

  test('takes a guest to Account and back with the requested card', async () => {
    await community.launchAsGuest(getComposeOptions([BULBUL.id]));
    await signIn('viewer');
    expect(screen.getByText(compose.previewTitle)).toBeVisible();
    expect(screen.getByText(BULBUL.scientificName)).toBeVisible();
  });
});

describe('with one card selected', () => {
  beforeEach(() => community.launchAsViewer(getComposeOptions([BULBUL.id])));

  test('keeps the text input uncontrolled and without maxLength', async () => {
    await typePublicText('bai tou');
    const { value, defaultValue, maxLength } = screen.getByLabelText(compose.publicText).props;
    expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: '' });
  });

  test('counts and accepts 500 code points', async () => {
    await typePublicText('🐦'.repeat(500));
    expect(screen.getByText('500 / 500')).toBeVisible();
    await submitShare();
    expect(screen.getByText(compose.pendingMessage)).toBeVisible();
  });

  test.each([
    ['blank text', ' \n\u3000', zh.account.issues.public_text_required],
    ['501 characters', '鸟'.repeat(501), '最多 500 个字，请删减一些'],
    ['a bidi override', 'a\u202eb', zh.account.issues.public_text_characters],
  ])('refuses %s', async (_case, text, message) => {
    await typePublicText(text);
    await pressButton(compose.reviewRules);
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByText(compose.acceptRules)).toBeNull();
  });

  test('sends what the preview shows and nothing else', async () => {
    await typePublicText('  早上好\n');
    for (const text of ['白头鹎', 'Pycnonotus sinensis', '早上好'])
      expect(screen.getByText(text)).toBeVisible();
    await submitShare();
    expect(getSentBodies()).toEqual([
      { birds: [{ commonName: '白头鹎', scientificName: 'Pycnonotus sinensis' }], publicText: '早上好' },
    ]);
  });

  test('shows the rules on nest sites and playing calls', async () => {
    await typePublicText('早');
    await pressButton(compose.reviewRules);
    expect(screen.getByText('不公开巢址和珍稀鸟类的位置')).toBeOnTheScreen();
    expect(screen.getByText(/不播放鸟鸣/)).toBeOnTheScreen();
  });

  test('sends one request on a double tap', async () => {
    await typePublicText('早');
    await acceptRules();
    await doublePressButton(compose.submit);
    expect(getSentBodies()).toHaveLength(1);
  });

  test('requires the rules checkbox again for the next share', async () => {
    await typePublicText('早');
    await submitShare();
    await community.restartApp(getComposeOptions([BULBUL.id]));
    await typePublicText('晚');
    await pressButton(compose.reviewRules);
    expect(screen.getByRole('button', { name: compose.submit })).toBeDisabled();
  });

  test('lists the submitted share as pending in My Shares', async () => {
    await typePublicText('早');
    await submitShare();
    await pressButton(compose.openMyShares);
    expect(screen.getByText(zh.account.myShares.statusNotes.pending)).toBeVisible();
  });

  test('creates no duplicate when retried after a timeout whose request succeeded', async () => {
    community.server.injectFault('POST /shares', { failure: 'timeout', isApplied: true });
    await typePublicText('早');
    await submitShare();
    await pressButton(zh.common.retry);
    expect(screen.getByText(compose.pendingMessage)).toBeVisible();
    expect(community.server.store.listOwnShares(community.viewer.member.id).shares).toHaveLength(1);
  });

  test('does not call a repeated share pending when the first one is approved', async () => {
    community.server.createShare(community.viewer, { publicText: '早', birds: [BULBUL] });
    await typePublicText('早');
    await submitShare();
    expect(screen.getByText(compose.approvedMessage)).toBeVisible();
  });
});

test("sends the scientific name for a bird that has no name in the member's language", async () => {
  const { id, scientificName } = ALPINE_LEAF_WARBLER;
  await community.launchAsViewer({
    ...getComposeOptions([id]),
    cards: [{ speciesId: id }],
    settings: { language: 'ja' },
  });
  await typeText(ja.plaza.compose.publicText, 'おはよう');
  await pressButton(ja.plaza.compose.reviewRules);
  await pressControl('checkbox', ja.plaza.compose.acceptRules);
  await pressButton(ja.plaza.compose.submit);
  expect(getSentBodies()).toMatchObject([{ birds: [{ commonName: scientificName, scientificName }] }]);
});
