import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, openTab, zh } from '../support/app';
import { auditScreen } from '../support/audit';
import { VIEWPORTS } from '../support/browser';

test.use({ viewport: VIEWPORTS.small });

test('acceptance 1: a fresh install shows bare branches and a prompt, and asks for no sign-in', async ({
  page,
}) => {
  await openApp(page);

  await openTab(page, 'garden');

  const garden = page.getByTestId('garden-pager');
  await expect(garden.getByRole('heading')).toHaveText(zh.garden.empty.title);
  await expect(garden.getByTestId('layer-barkInk')).toBeVisible();
  await expect(garden.getByTestId(/leaves|flowers|buds/i)).toHaveCount(0);
  await expect(getText(page, /登录|注册/)).toHaveCount(0);
  await expect(getButton(page, zh.garden.empty.action)).toBeInViewport({ ratio: 1 });
  await auditScreen(page);
});
