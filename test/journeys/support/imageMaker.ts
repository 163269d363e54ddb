import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getButton, zh } from './app';

/** From the Garden, opens the Image Maker for the current page. */
export async function openPageImageMaker(page: Page): Promise<void> {
  await getButton(page, zh.garden.share.title).click();
  await page.getByRole('button', { name: zh.garden.share.image }).click();
}

/** From the Garden, opens the Image Maker for the first bird of the current page. */
export async function openBirdImageMaker(page: Page): Promise<void> {
  await page.getByTestId('garden-pager').getByRole('button').first().click();
  await getButton(page, zh.card.makeImage).click();
}

/** Returns the bytes of the saved image. */
export async function saveImage(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, zh.image.save).click();
  return readFile(await (await download).path());
}
