import { expect, type Request } from '@playwright/test';
import { getButton, readCards, restartApp, zh } from './support/app';
import { PREVIEW_URL } from './support/browser';
import { test, TEST_PASSWORD } from './support/communityServer';
import { deleteAccount, getField, openPlaza, signIn, signOut, submitShare } from './support/plaza';

const CONFIRMED_AT = '2019-04-23T05:47:00+08:00';
const CARDS = [
  { speciesId: 'alcedo-atthis', note: 'NOTEMARKER of the shared card' },
  { speciesId: 'upupa-epops', note: 'NOTEMARKER of an unselected card' },
  { speciesId: 'tarsiger-cyanurus', note: 'NOTEMARKER of a restored card', unlocked: false },
].map((card) => ({ ...card, id: `CARDMARKER-${card.speciesId}`, firstConfirmedAt: CONFIRMED_AT }));

const MARKER_PATTERN = /NOTEMARKER|CARDMARKER/;
const DATE_PATTERN = new RegExp(`\\d{4}[-/年]\\d{1,2}[-/月]\\d|${Date.parse(CONFIRMED_AT) / 1000}`);
const UNSELECTED_BIRD_PATTERN = /upupa|戴胜|tarsiger|红胁蓝尾鸲/i;

function serializeTraffic(requests: Request[]): string {
  return JSON.stringify(
    requests.map((request) => [decodeURIComponent(request.url()), request.headers(), request.postData()]),
  );
}

test('the community neither sends nor changes the garden', async ({ page, context, community }) => {
  const neighbour = await community.createMember('neighbour', '青山');
  await community.createShare(neighbour, { scientificNames: ['Passer montanus', 'Tarsiger cyanurus'] });

  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));
  await openPlaza(page, community, { cards: CARDS });
  const cardsBefore = await readCards(page);
  expect(cardsBefore).toHaveLength(CARDS.length);

  function expectGardenUnchangedBy(title: string, runStep: () => Promise<void>): Promise<void> {
    return test.step(title, async () => {
      await runStep();
      expect(await readCards(page)).toEqual(cardsBefore);
    });
  }

  await expectGardenUnchangedBy('signing up', async () => {
    await getButton(page, zh.account.signUp).click();
    await getField(page, zh.account.fields.nickname).fill('小满');
    await getField(page, zh.account.fields.username).fill('gardener');
    await getField(page, zh.account.fields.password).fill(TEST_PASSWORD);
    await getField(page, zh.account.fields.repeatedPassword).fill(TEST_PASSWORD);
    await getButton(page, zh.account.createAccount).click();
    await expect(getButton(page, zh.plaza.refresh)).toBeVisible();
  });

  await expectGardenUnchangedBy('viewing a public garden and its birds', async () => {
    await getButton(page, '查看 青山 的公开鸟园').click();
    for (const birdName of ['麻雀', '红胁蓝尾鸲']) {
      await expect(page.getByRole('heading', { name: '青山 的鸟园' })).toBeVisible();
      await getButton(page, birdName).click();
      await expect(page.getByRole('heading', { name: birdName })).toBeVisible();
      await getButton(page, zh.common.back).click();
    }
    await getButton(page, zh.common.back).click();
  });

  await expectGardenUnchangedBy('sharing one card', async () => {
    await getButton(page, zh.plaza.shareBirds).click();
    await page.getByRole('checkbox', { name: '戴胜' }).check();
    await page.getByRole('checkbox', { name: '戴胜' }).uncheck();
    await page.getByRole('checkbox', { name: '普通翠鸟' }).check();
    await getButton(page, zh.plaza.compose.next).click();
    await submitShare(page, 'PUBLICMARKER');
    await getButton(page, zh.common.done).click();
  });

  await expectGardenUnchangedBy('signing out', async () => {
    await getButton(page, zh.account.title).click();
    await signOut(page);
  });

  await expectGardenUnchangedBy('switching accounts', async () => {
    await signIn(page, 'neighbour');
    await expect(getButton(page, zh.account.signOut.action)).toBeVisible();
  });

  await expectGardenUnchangedBy('deleting the account and restarting', async () => {
    await deleteAccount(page, 'neighbour');
    await restartApp(page);
  });

  const apiRequests = requests.filter((request) => request.url().startsWith(community.apiUrl));
  expect(serializeTraffic(apiRequests)).toMatch(/普通翠鸟.*PUBLICMARKER/);
  expect(serializeTraffic(apiRequests)).not.toMatch(UNSELECTED_BIRD_PATTERN);
  expect(serializeTraffic(requests)).not.toMatch(MARKER_PATTERN);
  expect(serializeTraffic(requests)).not.toMatch(DATE_PATTERN);

  // The preview reads from its own origin the files that a phone has bundled.
  const otherDestinations = requests
    .filter((request) => !apiRequests.includes(request))
    .map((request) => `${request.method()} ${new URL(request.url()).origin}`);
  expect(new Set(otherDestinations)).toEqual(new Set([`GET ${new URL(PREVIEW_URL).origin}`]));
});
