import { expect, test } from '@playwright/test';
import { readCatalogue } from '../../model/assets/catalogue/readCatalogue';
import { getButton, getText, ja, openApp, openTab, readCards } from './support/app';
import { auditScreen } from './support/audit';
import { VIEWPORTS } from './support/browser';

test.use({ viewport: VIEWPORTS.small });

test('a garden of two pages is browsed and rearranged on a small screen', async ({ page }) => {
  const { species } = await readCatalogue();
  const cards = species
    .filter(({ inJapan }) => inJapan)
    .slice(0, 33)
    .map(({ id }, index) => ({ speciesId: id, unlocked: index !== 1 }));
  const pages = page.getByTestId('garden-pages');
  const birds = pages.getByRole('button');
  await openApp(page, { cards, settings: { language: 'ja' } });

  await test.step('the first page alone is mounted, and scrolls to its last bird', async () => {
    await openTab(page, 'garden');
    await expect(birds).toHaveCount(30);
    await auditScreen(page);

    await expect(birds.last()).not.toBeInViewport();
    await pages.hover();
    await page.mouse.wheel(0, 2000);
    await expect(birds.last()).toBeInViewport();
  });

  await test.step('a swipe turns the page', async () => {
    await pages.evaluate((element) => element.scrollBy(element.clientWidth, 0));
    await expect(getText(page, '2 / 2')).toBeVisible();
    await expect(birds).toHaveCount(3);
  });

  await test.step('the page is still open after a visit to a card', async () => {
    await birds.first().click();
    await getButton(page, ja.common.back).click();
    await expect(birds).toHaveCount(3);
    await expect(birds.first()).toBeInViewport();
  });

  await test.step('a long press moves a bird to the first page', async () => {
    await birds.first().hover();
    await page.mouse.down();
    await expect(getButton(page, ja.common.cancel)).toBeVisible();
    await page.mouse.up();
    await auditScreen(page);

    await getButton(page, ja.garden.pages.previous).click();
    await birds.first().click();
    await expect(getText(page, '1 / 2')).toBeVisible();
    expect(await readCards(page)).toContainEqual(
      expect.objectContaining({ speciesId: cards[30].speciesId, gardenPage: 0, slot: 0 }),
    );
  });
});
