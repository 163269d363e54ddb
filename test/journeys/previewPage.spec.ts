import { expect, type Route, test } from '@playwright/test';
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

test('a sample that is selected while the app is loading starts a recording once it has loaded', async ({
  page,
}) => {
  const appRoute = new Promise<Route>((resolve) =>
    page.route((url) => url.searchParams.has('view'), resolve),
  );
  await page.goto('/', { waitUntil: 'commit' });

  await page.getByRole('button', { name: SAMPLE_BIRD.scientificName }).click();
  await (await appRoute).continue();

  await expect(page.frameLocator('iframe').getByRole('button', { name: zh.listen.stop })).toBeVisible();
});
