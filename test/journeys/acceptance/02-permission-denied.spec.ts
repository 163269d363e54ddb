import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, zh } from '../support/app';
import { auditScreen } from '../support/audit';
import { FAKE_MICROPHONE } from '../support/listening';

test.use({ launchOptions: FAKE_MICROPHONE.launchOptions });

test('acceptance 2: a denied microphone gives an explanation with a settings link', async ({
  page,
  context,
}) => {
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await openApp(page);

  await getButton(page, zh.listen.start).click();

  await expect(getText(page, zh.listen.permission.blocked)).toBeVisible();
  await expect(getButton(page, zh.common.openSettings)).toBeVisible();
  await expect(getButton(page, zh.listen.stop)).toBeHidden();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
  await auditScreen(page);
});
