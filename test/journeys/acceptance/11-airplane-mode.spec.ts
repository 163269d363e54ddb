import { expect } from '@playwright/test';
import { getText, openTab, zh } from '../support/app';
import { test } from '../support/communityServer';
import { FAKE_MICROPHONE, getConfirmButton, identifyBird, waitForModel } from '../support/listening';
import { getShare, openPlazaAs } from '../support/plaza';

test.use(FAKE_MICROPHONE);

test('acceptance 11: offline, identification works and the Plaza shows its banner', async ({
  page,
  context,
  community,
}) => {
  await community.createShare(await community.createMember('reader'), { publicText: '昨天的分享' });
  await openPlazaAs(page, community, 'reader');
  await expect(getShare(page, '昨天的分享')).toBeVisible();
  await openTab(page, 'listen');
  await waitForModel(page);

  await context.setOffline(true);
  await identifyBird(page);
  await expect(getConfirmButton(page)).toBeVisible();

  await openTab(page, 'plaza');
  await expect(getText(page, zh.plaza.offlineWithCache)).toBeVisible();
  await expect(getShare(page, '昨天的分享')).toBeVisible();
});
