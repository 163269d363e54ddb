import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, openTab } from '../support/app';
import { SAMPLE_BIRD } from '../support/clips';
import { FAKE_MICROPHONE, identifyAndConfirmBird } from '../support/listening';

test.use(FAKE_MICROPHONE);

test("acceptance 4: a confirmed candidate appears in the Garden with today's date", async ({ page }) => {
  // Still 31 March in UTC.
  await page.clock.setSystemTime('2030-04-01T06:30:00+08:00');
  await openApp(page);

  await identifyAndConfirmBird(page);
  await openTab(page, 'garden');

  await expect(page.getByTestId('garden-pager').getByRole('button')).toHaveText([SAMPLE_BIRD.commonNameZh]);
  await expect(page.getByTestId('arrival')).toHaveCSS('opacity', '1');
  await getButton(page, SAMPLE_BIRD.commonNameZh).click();
  await expect(getText(page, '2030年4月1日')).toBeVisible();
});
