import { expect } from '@playwright/test';
import { getButton, getText, zh } from '../support/app';
import { test } from '../support/communityServer';
import { getField, listNamedBirds, openPlazaAs } from '../support/plaza';

const { compose } = zh.plaza;

test('acceptance 7: a 31st card is blocked, and Submit needs the rules checkbox', async ({
  page,
  community,
}) => {
  const birds = await listNamedBirds(31);
  const checkboxes = birds.map((bird) =>
    page.getByRole('checkbox', { name: bird.commonNameZh!, exact: true }),
  );
  await community.createMember('sharer');
  await openPlazaAs(page, community, 'sharer', { cards: birds.map(({ speciesId }) => ({ speciesId })) });
  await getButton(page, zh.plaza.shareBirds).click();

  for (const checkbox of checkboxes.slice(0, 30)) await checkbox.check();
  await expect(checkboxes[30]).toBeDisabled();
  await expect(getText(page, '已选 30 / 30')).toBeVisible();

  await getButton(page, compose.clearSelection).click();
  for (const checkbox of checkboxes.slice(-3)) await checkbox.check();
  await getButton(page, compose.next).click();
  await getField(page, compose.publicText).fill('今天听到三种鸟');
  await getButton(page, compose.reviewRules).click();
  await expect(getButton(page, compose.submit)).toBeDisabled();

  await page.getByRole('checkbox', { name: compose.acceptRules }).check();
  await expect(getButton(page, compose.submit)).toBeEnabled();
});
