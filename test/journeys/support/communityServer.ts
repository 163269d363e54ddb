import { test as baseTest, expect, type Browser, type Page } from '@playwright/test';
import { loadBirdNames } from '../../../server/src/birdNames';
import { connectDatabase } from '../../../server/src/database/connection';
import { zh } from '../../../server/src/moderation/locales/zh';
import { MODERATION_PATH } from '../../../server/src/moderation/paths';
import { createSeeder, MODERATOR_USERNAME, TEST_PASSWORD } from '../../server/support/seeder';
import { startServerProcess } from '../../server/support/serverProcess';
import { createTemporaryDatabase, dropDatabase } from '../../server/support/temporaryDatabase';
import { PREVIEW_URL } from './browser';

export { TEST_PASSWORD };

/** Signs in on the moderation page, which must be shown in the language of `strings`. */
export async function signInAsModerator(page: Page, moderationUrl: string, strings = zh): Promise<void> {
  await page.goto(moderationUrl);
  await page.getByLabel(strings.signIn.username).fill(MODERATOR_USERNAME);
  await page.getByLabel(strings.signIn.password).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: strings.signIn.submit }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(strings.sections.pending.label);
}

export async function startCommunityServer(browser: Browser, databaseUrl: string) {
  const server = await startServerProcess({
    DATABASE_URL: databaseUrl,
    ALLOWED_ORIGINS: new URL(PREVIEW_URL).origin,
  });
  const database = connectDatabase(databaseUrl);
  const moderationUrl = server.url + MODERATION_PATH;

  return {
    ...(await createSeeder(database, await loadBirdNames())),
    apiUrl: server.url,
    moderationUrl,
    database,

    /** Approves the pending share that contains `publicText`, as a moderator in a separate browser context. */
    async approveThroughPage(publicText: string): Promise<void> {
      const page = await browser.newPage({ locale: 'zh-CN' });
      await signInAsModerator(page, moderationUrl);
      const card = page.getByRole('article').filter({ hasText: publicText });
      await card.getByRole('button', { name: zh.actions.approve, exact: true }).click();
      await expect(page.getByRole('status')).toHaveText(zh.notices.approve);
      await page.close();
    },

    async close(): Promise<void> {
      await database.destroy();
      await server.stop();
    },
  };
}

export type CommunityServer = Awaited<ReturnType<typeof startCommunityServer>>;

/** Playwright's `test` with a `community` fixture: the real server on a temporary database, new for each test. */
export const test = baseTest.extend<{ community: CommunityServer }>({
  community: async ({ browser }, provide) => {
    const databaseUrl = await createTemporaryDatabase();
    try {
      const community = await startCommunityServer(browser, databaseUrl);
      await provide(community);
      await community.close();
    } finally {
      await dropDatabase(databaseUrl);
    }
  },
});
