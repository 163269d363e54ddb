import { expect } from '@playwright/test';
import { getButton, getText, openTab, zh } from '../support/app';
import { PHONE_CONTEXT_OPTIONS } from '../support/browser';
import { test } from '../support/communityServer';
import { getShare, openPlazaAs, submitShare } from '../support/plaza';

const PUBLIC_TEXT = '河边的早晨';

test('acceptance 8: a share is public only after the moderator approves it', async ({
  page,
  browser,
  community,
}) => {
  await community.createMember('sharer', '小满');
  await community.createMember('reader');

  await openPlazaAs(page, community, 'sharer', { cards: [{ speciesId: 'alcedo-atthis' }] });
  await openTab(page, 'garden');
  await getButton(page, zh.garden.share.title).click();
  await getButton(page, new RegExp(`^${zh.garden.share.plaza}`)).click();
  await submitShare(page, PUBLIC_TEXT);
  await getButton(page, zh.plaza.compose.openMyShares).click();
  await expect(getShare(page, PUBLIC_TEXT)).toContainText(zh.account.myShares.statuses.pending);

  const readerPage = await browser.newPage(PHONE_CONTEXT_OPTIONS);
  await openPlazaAs(readerPage, community, 'reader');
  await expect(getText(readerPage, zh.plaza.feed.emptyTitle)).toBeVisible();

  await community.approveThroughPage(PUBLIC_TEXT);

  await getButton(readerPage, zh.plaza.refresh).click();
  await expect(getShare(readerPage, PUBLIC_TEXT)).toContainText('普通翠鸟');
  await getButton(readerPage, '查看 小满 的公开鸟园').click();
  await expect(readerPage.getByRole('heading', { name: '小满 的鸟园' })).toBeVisible();
  await expect(getButton(readerPage, '普通翠鸟')).toBeVisible();
  await readerPage.close();
});
