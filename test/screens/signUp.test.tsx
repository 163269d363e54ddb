import { INSTALL_ID_HEADER, RATE_LIMITS } from '@songbough/contract';
import { screen } from '@testing-library/react-native';
import { createCommunity, type Community } from './support/community';
import {
  doublePressButton,
  goBack,
  ja,
  openTab,
  pressButton,
  pressControl,
  typeText,
  zh,
} from './support/interactions';

jest.useFakeTimers();

let community: Community;

const ROUTE = 'POST /members';
const SIGN_UP_ROUTES = [{ name: 'Account' as const, params: { mode: 'signUp' } }];
const { createAccount, fields, issues } = zh.account;

beforeEach(async () => {
  community = createCommunity();
  await community.launchAsGuest({ routes: SIGN_UP_ROUTES });
});

async function fillForm({
  username = 'newcomer',
  nickname = '新芽',
  password = 'long password',
  repeatedPassword = password,
}: Record<string, string> = {}) {
  await typeText(fields.nickname, nickname);
  await typeText(fields.username, username);
  await typeText(fields.password, password);
  await typeText(fields.repeatedPassword, repeatedPassword);
}

async function signUp(values: Record<string, string> = {}) {
  await fillForm(values);
  await pressButton(createAccount);
}

test('warns that the password cannot be recovered', () => {
  expect(screen.getByText(zh.account.noRecovery)).toBeVisible();
});

test('creates one account on a double tap and signs in', async () => {
  await fillForm();
  await doublePressButton(createAccount);
  expect(community.getRequests(ROUTE).map((request) => request.body)).toEqual([
    { username: 'newcomer', nickname: '新芽', password: 'long password' },
  ]);
  expect(screen.getByText('新芽')).toBeVisible();
});

test.each([
  [{ username: 'ab' }, '用户名需要 3–20 位'],
  [{ username: '小满' }, issues.username_characters],
  [{ nickname: '\u3000' }, issues.nickname_required],
  [{ nickname: '𠮷'.repeat(21) }, '昵称最多 20 个字'],
  [{ nickname: 'a\u202eb' }, issues.nickname_characters],
  [{ password: '1234567' }, '密码需要 8–128 个字符'],
  [{ repeatedPassword: 'another password' }, issues.password_mismatch],
])('refuses %j without a request', async (values, message) => {
  await signUp(values);
  expect(screen.getByText(message)).toBeVisible();
  expect(community.server.requests).toEqual([]);
});

test('says when the username is taken', async () => {
  await signUp({ username: 'Author' });
  expect(screen.getByText(zh.account.errors.username_taken)).toBeVisible();
});

test.each([
  [{ username: 'author' }, ja.account.errors.username_taken],
  [{ repeatedPassword: 'another password' }, ja.account.issues.password_mismatch],
])('translates the error for %j when the language changes', async (values, expected) => {
  await signUp(values);
  await openTab('settings');
  await pressControl('radio', ja.settings.language.name);
  await openTab('plaza', 'ja');
  expect(screen.getByText(expected)).toBeVisible();
});

test('says when to retry on the sixth attempt, also after a restart', async () => {
  await fillForm({ username: 'author' });
  for (let index = 0; index < RATE_LIMITS.signUpPerInstall.maxAttempts; index += 1)
    await pressButton(createAccount);
  await community.restartApp({ routes: SIGN_UP_ROUTES });
  await signUp();
  expect(screen.getByRole('alert')).toHaveTextContent(/60 分钟后再试/);
});

test('sends the install id with the sign-up request only', async () => {
  await signUp();
  await goBack();
  expect(
    community.server.requests.map(({ route, headers }) => [route, INSTALL_ID_HEADER in headers]),
  ).toEqual([
    [ROUTE, true],
    ['GET /members/me', false],
    ['GET /shares', false],
  ]);
});

test('signs in on a retry when the first attempt created the account but timed out', async () => {
  community.server.injectFault(ROUTE, { failure: 'timeout', isApplied: true });
  await signUp();
  await pressButton(createAccount);
  expect(screen.getByText('新芽')).toBeVisible();
});

test("still reports someone else's username as taken after a timeout", async () => {
  community.server.injectFault(ROUTE, { failure: 'timeout' });
  await signUp({ username: 'author' });
  await pressButton(createAccount);
  expect(screen.getByText(zh.account.errors.username_taken)).toBeVisible();
});
