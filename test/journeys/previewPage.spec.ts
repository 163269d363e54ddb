import { expect, test } from '@playwright/test';
import { zh } from './support/app';
import { SAMPLE_BIRD } from './support/clips';

test.use({ viewport: { width: 1280, height: 900 } });

test('one click on a sample identifies its bird, with no microphone or permission', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: zh.listen.start }).waitFor();

  await page.getByRole('button', { name: SAMPLE_BIRD.scientificName }).click();

  await expect(
    app.getByRole('button', { name: zh.candidates.confirm + SAMPLE_BIRD.commonNameZh }),
  ).toBeVisible();
});
