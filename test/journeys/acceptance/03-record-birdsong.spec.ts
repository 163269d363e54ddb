import { expect, test, type Page } from '@playwright/test';
import { connectToGardenDatabase, getButton, getText, openApp, zh } from '../support/app';
import { auditScreen } from '../support/audit';
import { SAMPLE_BIRD } from '../support/clips';
import { FAKE_MICROPHONE, getCandidateRows, getConfirmButton } from '../support/listening';

test.use(FAKE_MICROPHONE);

/** The first launch fills the species table in the background, and writes its checksum last. */
async function waitForSpeciesTable(page: Page): Promise<void> {
  const database = connectToGardenDatabase(page);
  await expect
    .poll(() => database.selectRows('SELECT checksum FROM species_checksum'), { timeout: 120_000 })
    .toHaveLength(1);
}

/** Describes everything that the origin has stored. */
function readStorageContents(page: Page) {
  return page.evaluate(async () => ({
    usedByteCount: (await navigator.storage.estimate()).usage,
    databases: await indexedDB.databases(),
    caches: await caches.keys(),
    localStorage: { ...localStorage },
    sessionStorage: { ...sessionStorage },
  }));
}

test('acceptance 3: recorded birdsong gives scored candidates and stores no audio', async ({ page }) => {
  await openApp(page);
  await waitForSpeciesTable(page);
  const storageBefore = await readStorageContents(page);
  const uploadUrls: string[] = [];
  page.on('request', (request) => {
    if (request.postDataBuffer()) uploadUrls.push(request.url());
  });

  await getButton(page, zh.listen.start).click();

  const firstRow = getCandidateRows(page).first();
  await expect(firstRow).toContainText(SAMPLE_BIRD.commonNameZh);
  await expect(firstRow).toContainText(SAMPLE_BIRD.scientificName);
  await expect(firstRow).toContainText(/(0\.[5-9]\d|1\.00)分数，非准确率/);
  await expect(getText(page, zh.candidates.warning)).toBeVisible();
  await expect(getConfirmButton(page)).toBeVisible();
  expect(await readStorageContents(page)).toEqual(storageBefore);
  expect(uploadUrls).toEqual([]);
  await auditScreen(page);
});
