import { expect, test } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { getButton, openApp, openTab, zh } from './support/app';
import { auditScreen } from './support/audit';
import { VIEWPORTS } from './support/browser';
import { openBirdImageMaker, openPageImageMaker, saveImage } from './support/imageMaker';

const QR_URL = 'https://example.org/songbough';

test.use({ viewport: VIEWPORTS.small, deviceScaleFactor: 2 });

async function inspectImage(bytes: Buffer) {
  const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  // Nothing in a print but the kingfisher's plumage is a saturated blue-green.
  let plumagePixelCount = 0;
  for (let offset = 0; offset < data.length; offset += info.channels) {
    const [red, green, blue] = [data[offset], data[offset + 1], data[offset + 2]];
    if (red < 40 && green > 70 && blue > 70) plumagePixelCount += 1;
  }
  const qrCode = jsQR(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  });
  return { width: info.width, height: info.height, qrText: qrCode?.data ?? null, plumagePixelCount };
}

/** Returns the largest difference in any colour channel between two images, both reduced to a coarse grid. */
async function getMaxDifference(first: Buffer, second: Buffer) {
  const [firstPixels, secondPixels] = await Promise.all(
    [first, second].map((bytes) =>
      sharp(bytes).removeAlpha().resize(32, 32, { fit: 'fill' }).raw().toBuffer(),
    ),
  );
  return Math.max(...Array.from(firstPixels, (value, index) => Math.abs(value - secondPixels[index])));
}

test('exported images have their full size, the illustration and an optional QR code', async ({ page }) => {
  await openApp(page, {
    cards: [{ speciesId: 'alcedo-atthis' }, { speciesId: 'zosterops-japonicus' }],
    settings: { qrDefault: true },
    environment: { QR_URL },
  });
  await openTab(page, 'garden');

  await test.step('a single bird in portrait, with the QR code from the setting', async () => {
    await openBirdImageMaker(page);
    await expect(getButton(page, zh.image.save)).toBeEnabled();
    await auditScreen(page);

    const image = await inspectImage(await saveImage(page));
    expect(image).toMatchObject({ width: 1200, height: 1600, qrText: QR_URL });
    expect(image.plumagePixelCount).toBeGreaterThan(5000);
  });

  await test.step('the same bytes on a tablet in dark mode', async () => {
    const expectedBytes = await saveImage(page);
    await page.setViewportSize(VIEWPORTS.tablet);
    await page.emulateMedia({ colorScheme: 'dark' });

    expect((await saveImage(page)).equals(expectedBytes)).toBe(true);
  });

  await test.step('a square garden page, with the QR code switched off', async () => {
    await openTab(page, 'garden');
    await openPageImageMaker(page);
    await page.getByRole('radio', { name: zh.image.format.square }).click();
    await page.getByRole('switch', { name: zh.image.qrCode }).click();

    const image = await inspectImage(await saveImage(page));
    expect(image).toMatchObject({ width: 1200, height: 1200, qrText: null });
    expect(image.plumagePixelCount).toBeGreaterThan(300);
  });

  await test.step('the preview is what gets saved', async () => {
    const preview = await page.getByRole('img', { name: zh.garden.title }).screenshot();

    expect(await getMaxDifference(preview, await saveImage(page))).toBeLessThan(24);
  });
});
