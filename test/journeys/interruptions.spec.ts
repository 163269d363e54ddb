import { expect, test } from '@playwright/test';
import { getButton, openApp, openTab, readCards, restartApp, zh } from './support/app';
import { FAKE_MICROPHONE, getCandidatesHeading, getConfirmButton, identifyBird } from './support/listening';

test.use(FAKE_MICROPHONE);

test('a double tap on the record button starts one recording', async ({ page }) => {
  await openApp(page);

  await getButton(page, zh.listen.start).dblclick();

  await expect(getConfirmButton(page)).toBeVisible();
});

test('a double tap on Confirm counts once', async ({ page }) => {
  await openApp(page);
  await identifyBird(page);

  await getConfirmButton(page).dblclick();

  await expect(getCandidatesHeading(page)).toBeHidden();
  expect(await readCards(page)).toMatchObject([{ unlocked: true, confirmCount: 1 }]);
});

test('recording works after a restart in the middle of a recording', async ({ page }) => {
  await openApp(page);
  await getButton(page, zh.listen.start).click();
  await expect(getButton(page, zh.listen.stop)).toBeVisible();
  await restartApp(page);

  await identifyBird(page);

  await expect(getConfirmButton(page)).toBeVisible();
});

test('a note survives leaving at once and restarting', async ({ page }) => {
  await openApp(page, { cards: [{ speciesId: 'alcedo-atthis' }] });
  await openTab(page, 'garden');
  await getButton(page, /普通翠鸟/).click();
  await page.getByPlaceholder(zh.card.note.placeholder).fill('<b>池塘边</b> 🐦');
  await getButton(page, zh.common.back).click();
  await expect(page.getByRole('heading', { name: zh.garden.title })).toBeVisible();

  await restartApp(page);

  expect(await readCards(page)).toMatchObject([{ note: '<b>池塘边</b> 🐦' }]);
});
