import { expect } from '@playwright/test';
import { getButton, openTab, readCards, restartApp, zh } from '../support/app';
import { test } from '../support/communityServer';
import { deleteAccount, getShare, openPlazaAs, signIn } from '../support/plaza';

test('acceptance 12: a deleted account cannot sign in, and the garden is intact', async ({
  page,
  community,
}) => {
  await community.createShare(await community.createMember('leaver', '小满'), { publicText: '最后一条分享' });
  await openPlazaAs(page, community, 'leaver', { cards: [{ speciesId: 'upupa-epops', note: '草坪上' }] });
  await expect(getShare(page, '最后一条分享')).toBeVisible();
  const cardsBefore = await readCards(page);

  await getButton(page, zh.account.title).click();
  await deleteAccount(page, 'leaver');
  await signIn(page, 'leaver');
  await expect(page.getByRole('alert')).toHaveText(zh.account.errors.invalid_credentials);

  await restartApp(page);
  await openTab(page, 'garden');
  await expect(getButton(page, '戴胜')).toBeVisible();
  expect(await readCards(page)).toEqual(cardsBefore);

  const deviceStorage = await page.evaluate(() => JSON.stringify(localStorage));
  for (const text of ['leaver', '小满', '最后一条分享']) {
    expect(await community.findTablesContaining(text)).toEqual([]);
    expect(deviceStorage).not.toContain(text);
  }
});
