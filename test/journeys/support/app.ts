import type { Page } from '@playwright/test';
import { type CardSeed, seedDatabase } from 'app/__tests__/support/seedDatabase';
import type { Database } from 'app/adapters/database';
import type { Card } from 'app/domain/card';
import type { Settings } from 'app/domain/settings';
import { RESOURCES } from 'app/locales/resources';
import { selectAllCards } from 'app/storage/cardTable';

export const { zh, ja } = RESOURCES;

interface AppOptions {
  cards?: readonly CardSeed[];
  settings?: Partial<Settings>;
  /** Build variables, such as `API_URL`. */
  environment?: Record<string, string>;
}

/** Returns a connection that forwards to the page's garden database. */
export function connectToGardenDatabase(page: Page): Database {
  return {
    executeScript: (sql) => page.evaluate((script) => window.gardenDatabase.executeScript(script), sql),
    executeStatement: (...call) =>
      page.evaluate((args) => window.gardenDatabase.executeStatement(...args), call),
    selectRows: (...call) => page.evaluate((args) => window.gardenDatabase.selectRows(...args), call),
  };
}

export function readCards(page: Page): Promise<Card[]> {
  return selectAllCards(connectToGardenDatabase(page));
}

async function waitForTabs(page: Page): Promise<void> {
  await page.getByRole('tab').first().waitFor({ timeout: 120_000 });
}

/** Launches the app in a new page. `cards` and `settings` are written before the first launch only. */
export async function openApp(page: Page, { cards, settings, environment }: AppOptions = {}): Promise<void> {
  let isSeedPending = cards !== undefined || settings !== undefined;
  await page.exposeFunction('seedGardenDatabase', async () => {
    if (isSeedPending) await seedDatabase(connectToGardenDatabase(page), cards ?? [], settings);
    isSeedPending = false;
  });
  // Against a development server, a hot reload would reset the app in the middle of a journey.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto(`/?${new URLSearchParams({ view: 'phone', ...environment })}`, { timeout: 120_000 });
  await waitForTabs(page);
}

export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForTabs(page);
}

export async function openTab(page: Page, tab: keyof typeof zh.common.tabs): Promise<void> {
  await page
    .getByRole('tab', { name: new RegExp(`^(${zh.common.tabs[tab]}|${ja.common.tabs[tab]})`) })
    .click();
}

/** Fills the `{{name}}` variables of a locale string. */
export function formatString(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_, name) => String(values[name]));
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Matches text on the focused screen. Other tabs stay in the document behind it, hidden from assistive technology. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}
