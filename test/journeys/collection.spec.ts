import { expect, test } from '@playwright/test';
import { getButton, getText, ja, openApp, openTab, readCards } from './support/app';
import { auditScreen } from './support/audit';
import { VIEWPORTS } from './support/browser';

test.use({ viewport: VIEWPORTS.small });

test('the collection, search and a card work on a small phone in Japanese', async ({ page }) => {
  await openApp(page, {
    settings: { language: 'ja' },
    cards: [
      { speciesId: 'alcedo-atthis', firstConfirmedAt: '2027-01-01T00:30:00+09:00' },
      { speciesId: 'zosterops-japonicus', unlocked: false },
    ],
  });
  await openTab(page, 'garden');

  await test.step('browse the 424 illustrated species', async () => {
    await getButton(page, ja.garden.openCollection).click();
    await expect(page.getByRole('progressbar', { name: '424種のうち1種を収集' })).toBeVisible();
    await auditScreen(page);
  });

  await test.step('jump to the text-only records', async () => {
    await getButton(page, /科, 0 \//)
      .first()
      .click();
    await page.getByRole('dialog').getByText(ja.collection.sections.textOnly).click();
    await expect(getButton(page, /^メジロ,/)).toBeInViewport();
  });

  await test.step('search in hiragana', async () => {
    await page.getByRole('searchbox').fill('かわせみ');
    await expect(getButton(page, /^カワセミ,/)).toBeInViewport();
    await auditScreen(page);
  });

  await test.step('see the day in Tokyo from Shanghai', async () => {
    await getButton(page, /^カワセミ,/).click();
    await expect(getText(page, '2027年1月1日')).toBeVisible();
    await auditScreen(page);
  });

  await test.step('compose a note across an autosave', async () => {
    const devTools = await page.context().newCDPSession(page);
    await page.getByPlaceholder(ja.card.note.placeholder).click();
    await devTools.send('Input.imeSetComposition', { text: 'かわべ', selectionStart: 3, selectionEnd: 3 });
    await expect(getText(page, '保存済み · 3 / 2000')).toBeVisible();
    await devTools.send('Input.insertText', { text: '川辺' });
    await expect(getText(page, '保存済み · 2 / 2000')).toBeVisible();
    expect(await readCards(page)).toMatchObject([{ note: '川辺' }, { unlocked: false }]);
  });

  await test.step('open the illustration', async () => {
    await getButton(page, 'カワセミの図版を拡大する').click();
    await expect(getButton(page, ja.card.zoom.zoomIn)).toBeVisible();
    await auditScreen(page);
  });
});
