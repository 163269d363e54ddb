import { expect, test } from '@playwright/test';
import { RESOURCES } from 'app/locales/resources';
import { getButton, ja, openApp, openTab, restartApp } from './support/app';
import { AUDIT_VARIANTS, auditScreen } from './support/audit';
import { VIEWPORTS } from './support/browser';

test('switching the language renames the birds on a screen that is already open', async ({ page }) => {
  await openApp(page, { cards: [{ speciesId: 'alcedo-atthis' }] });
  await openTab(page, 'garden');
  await expect(getButton(page, /普通翠鸟/)).toBeVisible();

  await openTab(page, 'settings');
  await page.getByRole('radio', { name: '日本語' }).click();
  await openTab(page, 'garden');

  await expect(getButton(page, /カワセミ/)).toBeVisible();
});

test('the selected language survives a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'settings');
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('heading', { name: ja.settings.title })).toBeVisible();

  await restartApp(page);

  await expect(page.getByRole('heading', { name: ja.common.tabs.listen, exact: true })).toBeVisible();
});

for (const { language, colorScheme } of AUDIT_VARIANTS) {
  test(`settings, help and licences pass the audit in ${language}, ${colorScheme}`, async ({ page }) => {
    const { common, help, licences, settings } = RESOURCES[language];
    const articleTitles = [...Object.values(help), ...Object.values(licences)].map(({ title }) => title);
    await page.setViewportSize(VIEWPORTS.small);
    await page.emulateMedia({ colorScheme });
    await openApp(page, { settings: { language }, environment: { FEEDBACK_CONTACT: 'team@example.org' } });
    await openTab(page, 'settings');
    await auditScreen(page);

    for (const title of [...articleTitles, settings.community.rules]) {
      await getButton(page, title).click();
      await auditScreen(page);
      await getButton(page, common.back).click();
    }
  });
}
