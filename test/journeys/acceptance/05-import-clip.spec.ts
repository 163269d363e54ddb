import { expect, test } from '@playwright/test';
import { getText, openApp, readCards, zh } from '../support/app';
import { auditScreen } from '../support/audit';
import { createSampleWav, SAMPLE_BIRD } from '../support/clips';
import { getCandidateRows, getConfirmButton, importFile } from '../support/listening';

test('acceptance 5: a 40 s clip is refused, and a 10 s clip is for reference only', async ({ page }) => {
  await openApp(page);

  await importFile(page, 'long.wav', await createSampleWav(40));
  await expect(page.getByRole('alert')).toContainText('3–30 秒');

  await importFile(page, 'short.wav', await createSampleWav(10));
  await expect(getCandidateRows(page).first()).toContainText(SAMPLE_BIRD.commonNameZh);
  await expect(getText(page, zh.candidates.referenceOnly)).toBeVisible();
  await expect(getConfirmButton(page)).toBeHidden();
  expect(await readCards(page)).toEqual([]);
  await auditScreen(page);
});
