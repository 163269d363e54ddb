import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, openTab, readCards, zh } from '../support/app';
import { PHONE_CONTEXT_OPTIONS } from '../support/browser';

const BIRDS = [
  { speciesId: 'pycnonotus-sinensis', name: '白头鹎', note: '清晨在池塘边。\n叫声像“巧克力”🐦' },
  { speciesId: 'alcedo-atthis', name: '普通翠鸟', note: '<b>贴着水面飞过</b>' },
  { speciesId: 'garrulax-canorus', name: '画眉', note: '竹林でさえずっていた' },
];

test('acceptance 6: cards and notes return from a backup, with Share to Plaza disabled', async ({
  page,
  browser,
}) => {
  await openApp(page, { cards: BIRDS.map(({ speciesId }) => ({ speciesId })) });
  await openTab(page, 'garden');
  for (const { name, note } of BIRDS) {
    await getButton(page, name).click();
    await page.getByPlaceholder(zh.card.note.placeholder).fill(note);
    await getButton(page, zh.common.back).click();
  }
  await openTab(page, 'settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getText(page, zh.backup.export.action).click(),
  ]);

  // A new browser context has empty storage, like a reinstalled app.
  const newPage = await browser.newPage(PHONE_CONTEXT_OPTIONS);
  await openApp(newPage);
  expect(await readCards(newPage)).toEqual([]);
  await openTab(newPage, 'settings');
  const [fileChooser] = await Promise.all([
    newPage.waitForEvent('filechooser'),
    getText(newPage, zh.backup.import.action).click(),
  ]);
  await fileChooser.setFiles(await download.path());
  await expect(newPage.getByLabel(`${zh.backup.import.added} 3`)).toBeVisible();
  await getButton(newPage, zh.common.close).click();

  await openTab(newPage, 'garden');
  for (const { name, note } of BIRDS) {
    await getButton(newPage, new RegExp(`^${name}`)).click();
    await expect(newPage.getByRole('textbox', { name: zh.card.note.label })).toHaveValue(note);
    await expect(getButton(newPage, zh.card.shareToPlaza)).toBeDisabled();
    await getButton(newPage, zh.common.back).click();
  }
  await newPage.close();
});
