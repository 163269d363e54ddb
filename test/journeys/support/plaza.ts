import { expect, type Locator, type Page } from '@playwright/test';
import { deriveSpeciesId } from 'app/domain/species';
import { loadBirdNames } from '../../../server/src/birdNames';
import { getButton, openApp, openTab, zh } from './app';
import { TEST_PASSWORD, type CommunityServer } from './communityServer';

type AppOptions = Parameters<typeof openApp>[1];

/** Returns the first `speciesCount` birds of the catalogue that have a name in both languages. */
export async function listNamedBirds(speciesCount: number) {
  return (await loadBirdNames())
    .filter((bird) => bird.commonNameZh !== null && bird.commonNameJa !== null)
    .slice(0, speciesCount)
    .map((bird) => ({ ...bird, speciesId: deriveSpeciesId(bird.scientificName) }));
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getShare(page: Page, publicText: string): Locator {
  return page.getByRole('article').filter({ hasText: publicText });
}

export async function openPlaza(
  page: Page,
  community: CommunityServer,
  options: AppOptions = {},
): Promise<void> {
  await openApp(page, { ...options, environment: { API_URL: community.apiUrl } });
  await openTab(page, 'plaza');
}

/** Submits the sign-in form of the Account screen. */
export async function signIn(page: Page, username: string): Promise<void> {
  await getField(page, zh.account.fields.username).fill(username);
  await getField(page, zh.account.fields.password).fill(TEST_PASSWORD);
  await getButton(page, zh.account.signIn).click();
}

/** Launches the app and signs in, ending on the feed. */
export async function openPlazaAs(
  page: Page,
  community: CommunityServer,
  username: string,
  options: AppOptions = {},
): Promise<void> {
  await openPlaza(page, community, options);
  await getButton(page, zh.account.signIn).click();
  await signIn(page, username);
  await expect(getButton(page, zh.plaza.refresh)).toBeVisible();
}

/** Presses a button of the open dialog and waits for the dialog to close. */
export async function confirmDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Signs out from the Account screen. */
export async function signOut(page: Page): Promise<void> {
  await getButton(page, zh.account.signOut.action).click();
  await confirmDialog(page, zh.account.signOut.confirm);
}

/** Deletes the account from the Account screen. */
export async function deleteAccount(page: Page, username: string): Promise<void> {
  await getButton(page, zh.account.deleteAccount.title).click();
  await getField(page, zh.account.deleteAccount.confirmLabel).fill(username);
  await getButton(page, zh.account.deleteAccount.confirm).click();
  await expect(page.getByText(zh.account.sessionEnd.accountDeleted)).toBeVisible();
}

/** Completes the share form from its text step. */
export async function submitShare(page: Page, publicText: string): Promise<void> {
  const { compose } = zh.plaza;
  await getField(page, compose.publicText).fill(publicText);
  await getButton(page, compose.reviewRules).click();
  await page.getByRole('checkbox', { name: compose.acceptRules }).click();
  await confirmDialog(page, compose.submit);
  await expect(page.getByRole('heading', { name: compose.pendingTitle })).toBeVisible();
}
