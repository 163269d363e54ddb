import { expect } from '@playwright/test';
import { RESOURCES } from 'app/locales/resources';
import { formatString, getButton, getText } from './support/app';
import { AUDIT_VARIANTS, auditScreen } from './support/audit';
import { VIEWPORTS } from './support/browser';
import { test, TEST_PASSWORD } from './support/communityServer';
import { confirmDialog, getField, getShare, listNamedBirds, openPlaza } from './support/plaza';

const LONGEST_NICKNAME = 'W'.repeat(20);
const AUTHOR = { nickname: 'あおば' };
const UNBROKEN_TEXT = 'w'.repeat(120);

test.use({ viewport: VIEWPORTS.small });

for (const { language, colorScheme } of AUDIT_VARIANTS) {
  test(`every community screen passes the audit in ${language}, ${colorScheme}`, async ({
    page,
    community,
  }) => {
    const { account, common, plaza } = RESOURCES[language];
    await page.emulateMedia({ colorScheme });
    const scientificNames = (await listNamedBirds(30)).map((bird) => bird.scientificName);
    await community.createShare(await community.createMember('reader', LONGEST_NICKNAME), {
      publicText: UNBROKEN_TEXT,
      scientificNames,
    });
    await community.createShare(await community.createMember('author', AUTHOR.nickname), {
      publicText: '川辺の朝',
    });
    await openPlaza(page, community, { settings: { language }, cards: [{ speciesId: 'upupa-epops' }] });

    async function auditDialog(title: string): Promise<void> {
      await expect(page.getByRole('dialog').getByRole('heading', { name: title })).toBeVisible();
      await auditScreen(page);
    }

    await test.step('invitation, sign-up and sign-in', async () => {
      await expect(getText(page, plaza.invitation.title)).toBeVisible();
      await auditScreen(page);
      await getButton(page, account.signUp).click();
      await getButton(page, account.createAccount).click();
      await expect(getText(page, account.issues.nickname_required)).toBeVisible();
      await auditScreen(page);
      await page.getByRole('radio', { name: account.signIn }).click();
      await getField(page, account.fields.username).fill('reader');
      await getField(page, account.fields.password).fill(TEST_PASSWORD);
      await auditScreen(page);
      await getButton(page, account.signIn).click();
    });

    await test.step('feed and public garden', async () => {
      await expect(getShare(page, UNBROKEN_TEXT)).toBeVisible();
      await auditScreen(page);
      await getButton(page, formatString(plaza.feed.openGarden, AUTHOR)).click();
      await expect(getText(page, formatString(plaza.garden.summary, { total: 1 }))).toBeVisible();
      await auditScreen(page);
      await getButton(page, common.back).click();
    });

    await test.step('report and block', async () => {
      await getButton(page, formatString(plaza.feed.moreActions, AUTHOR)).click();
      await getButton(page, new RegExp(`^${plaza.report.action}`)).click();
      await auditDialog(plaza.report.title);
      await page.getByRole('radio', { name: plaza.report.reasons.spam.label }).click();
      await confirmDialog(page, plaza.report.submit);
      await getButton(page, formatString(plaza.feed.moreActions, AUTHOR)).click();
      await getButton(page, new RegExp(`^${plaza.block.action}`)).click();
      await auditDialog(plaza.block.title);
      await confirmDialog(page, plaza.block.confirm);
    });

    await test.step('share form and My Shares', async () => {
      await getButton(page, plaza.shareBirds).click();
      await page.getByRole('checkbox', { name: /戴胜|ヤツガシラ/ }).check();
      await auditScreen(page);
      await getButton(page, plaza.compose.next).click();
      await getField(page, plaza.compose.publicText).fill('芝生にいました');
      await auditScreen(page);
      await getButton(page, plaza.compose.reviewRules).click();
      await page.getByRole('checkbox', { name: plaza.compose.acceptRules }).check();
      await auditDialog(plaza.rules.title);
      await confirmDialog(page, plaza.compose.submit);
      await getButton(page, plaza.compose.openMyShares).click();
      await expect(getShare(page, '芝生にいました')).toBeVisible();
      await auditScreen(page);
      await getButton(
        page,
        formatString(account.deleteShare.actionWithText, { text: '芝生にいました' }),
      ).click();
      await auditDialog(account.deleteShare.title);
      await confirmDialog(page, common.delete);
      expect(await community.findTablesContaining('芝生にいました')).toEqual([]);
      await getButton(page, common.back).click();
    });

    await test.step('account, blocked list, sign-out and deletion', async () => {
      await getButton(page, account.title).click();
      await auditScreen(page);
      await getButton(page, account.blocked.title).click();
      await expect(getButton(page, formatString(account.unblock.actionWithNickname, AUTHOR))).toBeVisible();
      await auditScreen(page);
      await getButton(page, common.back).click();
      await getButton(page, account.signOut.action).click();
      await auditDialog(account.signOut.title);
      await confirmDialog(page, common.cancel);
      await getButton(page, account.deleteAccount.title).click();
      await auditScreen(page);
    });
  });
}
