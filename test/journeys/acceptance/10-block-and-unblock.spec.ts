import { expect } from '@playwright/test';
import { getButton, getText, zh } from '../support/app';
import { test } from '../support/communityServer';
import { confirmDialog, getShare, openPlazaAs } from '../support/plaza';

test("acceptance 10: blocking hides a member's shares, and unblocking returns them", async ({
  page,
  community,
}) => {
  await community.createShare(await community.createMember(), { publicText: '别人的分享' });
  await community.createShare(await community.createMember('author', '青山'), { publicText: '青山的分享' });
  await community.createMember('reader');
  await openPlazaAs(page, community, 'reader');

  const blockItem = getButton(page, new RegExp(`^${zh.plaza.block.action}`));
  await getText(page, '青山的分享').hover();
  await page.mouse.down();
  await expect(blockItem).toBeVisible();
  await page.mouse.up();
  await blockItem.click();
  await confirmDialog(page, zh.plaza.block.confirm);
  await expect(getShare(page, '青山的分享')).toBeHidden();
  await expect(getShare(page, '别人的分享')).toBeVisible();

  await getButton(page, zh.account.title).click();
  await getButton(page, zh.account.blocked.title).click();
  await getButton(page, '解除屏蔽 青山').click();
  await confirmDialog(page, zh.account.unblock.confirm);
  await expect(getText(page, zh.account.blocked.emptyTitle)).toBeVisible();

  await getButton(page, zh.common.back).click();
  await getButton(page, zh.common.back).click();
  await expect(getShare(page, '青山的分享')).toBeInViewport();
});
