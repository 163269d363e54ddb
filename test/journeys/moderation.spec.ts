import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { ReportReason } from '@songbough/contract';
import { reportShare } from '../../server/src/community/reports';
import { deleteShare } from '../../server/src/community/shares';
import { ja } from '../../server/src/moderation/locales/ja';
import { zh } from '../../server/src/moderation/locales/zh';
import { SECTIONS, type Section } from '../../server/src/moderation/paths';
import { VIEWPORTS } from './support/browser';
import { signInAsModerator, test, type CommunityServer } from './support/communityServer';

function getCard(page: Page, publicText: string) {
  return page.getByRole('article').filter({ hasText: publicText });
}

async function decideShare(page: Page, publicText: string, action: keyof typeof zh.actions) {
  await getCard(page, publicText).getByRole('button', { name: zh.actions[action], exact: true }).click();
  await expect(getCard(page, publicText)).toHaveCount(0);
}

async function openSection(page: Page, section: Section, strings = zh) {
  const { label } = strings.sections[section];
  await page.getByRole('navigation').getByRole('link', { name: label }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(label);
}

async function createReportedShare(community: CommunityServer, publicText: string, reasons: ReportReason[]) {
  const shareId = await community.createShare(await community.createMember(), { publicText });
  for (const reason of reasons) {
    await reportShare(community.database, (await community.createMember()).member.id, shareId, reason);
  }
}

async function auditPage(page: Page) {
  await page.waitForLoadState();
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  expect(
    await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth),
  ).toBeLessThanOrEqual(0);
}

test('a moderator works through the pending queue, oldest first', async ({ page, community }) => {
  const author = await community.createMember('xiaolin', '小林');
  await community.createShare(author, { publicText: '河边的翠鸟', status: 'pending' });
  await community.createShare(author, { publicText: '巢在东门', status: 'pending' });
  await signInAsModerator(page, community.moderationUrl);
  await expect(page.getByRole('article')).toContainText([/小林.*河边的翠鸟.*普通翠鸟/, /小林.*巢在东门/]);

  await decideShare(page, '河边的翠鸟', 'approve');
  await decideShare(page, '巢在东门', 'reject');

  await expect(page.getByText(zh.sections.pending.emptyTitle)).toBeVisible();
  await openSection(page, 'published');
  await expect(page.getByRole('article')).toHaveText([/河边的翠鸟/]);
});

test('a moderator dismisses the reports on one share and takes another down', async ({ page, community }) => {
  await createReportedShare(community, '望远镜五折', ['spam', 'spam', 'other']);
  await createReportedShare(community, '清晨的鸟鸣', ['abusive']);
  await signInAsModerator(page, community.moderationUrl);
  await openSection(page, 'reports');
  await expect(getCard(page, '望远镜五折')).toContainText(`${zh.reasons.spam} × 2`);

  await decideShare(page, '望远镜五折', 'take_down');
  await decideShare(page, '清晨的鸟鸣', 'dismiss_reports');

  await expect(page.getByText(zh.sections.reports.emptyTitle)).toBeVisible();
  await openSection(page, 'published');
  await expect(page.getByRole('article')).toHaveText([/清晨的鸟鸣/]);
});

test('removing a member asks first, and the audit log keeps none of their text', async ({
  page,
  community,
}) => {
  await createReportedShare(community, '望远镜五折', ['spam']);
  await signInAsModerator(page, community.moderationUrl);
  await openSection(page, 'reports');

  await page.getByRole('link', { name: zh.actions.remove_member }).click();
  await page.getByRole('button', { name: zh.removal.confirm }).click();

  await expect(page.getByRole('status')).toHaveText(zh.notices.remove_member);
  await openSection(page, 'audit-log');
  await expect(page.getByRole('listitem')).toContainText([zh.deletedMember, zh.deletedShare]);
  await expect(page.getByRole('main')).not.toContainText('望远镜五折');
});

test('approving a share that its author has just deleted changes nothing', async ({ page, community }) => {
  const author = await community.createMember();
  const shareId = await community.createShare(author, { publicText: '发错了', status: 'pending' });
  await signInAsModerator(page, community.moderationUrl);
  await deleteShare(community.database, author.member.id, shareId);

  await decideShare(page, '发错了', 'approve');

  await expect(page.getByRole('status')).toHaveText(zh.notices.outdated);
});

test('markup in a nickname or public text is shown as text', async ({ page, community }) => {
  const publicText = '</p><img src=x onerror=alert(1)> &amp;';
  await community.createShare(await community.createMember('markup', '<b>粗体</b>'), {
    publicText,
    status: 'pending',
  });

  await signInAsModerator(page, community.moderationUrl);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText('<b>粗体</b>');
  await expect(page.getByText(publicText, { exact: true })).toBeVisible();
});

for (const { strings, ...options } of [
  { strings: zh, locale: 'zh-CN', viewport: VIEWPORTS.tablet, colorScheme: 'light' as const },
  { strings: ja, locale: 'ja-JP', viewport: VIEWPORTS.small, colorScheme: 'dark' as const },
]) {
  test.describe(`${options.locale}, ${options.viewport.width} px, ${options.colorScheme}`, () => {
    test.use(options);

    test('every moderation page is accessible and fits the screen', async ({ page, community }) => {
      const author = await community.createMember('long_name', 'W'.repeat(20));
      await community.createShare(author, { publicText: 'W'.repeat(500), status: 'pending' });
      await createReportedShare(community, '鸟'.repeat(500), ['spam', 'wrong_content']);

      await page.goto(community.moderationUrl);
      await auditPage(page);
      await signInAsModerator(page, community.moderationUrl, strings);
      for (const section of SECTIONS.toReversed()) {
        await openSection(page, section, strings);
        await auditPage(page);
      }
      await page.goto(`${community.moderationUrl}/members/${author.member.id}/removal`);
      await auditPage(page);
      await page.goto(`${community.moderationUrl}/missing`);
      await auditPage(page);
    });
  });
}
