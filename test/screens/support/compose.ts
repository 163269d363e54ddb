import { BULBUL, KINGFISHER, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import type { RenderOptions } from 'app/__tests__/support/renderApp';
import { pressButton, pressControl, typeText, zh } from './interactions';

export const { compose } = zh.plaza;

/** Opens the share form over a garden with two unlocked cards and one restored from a backup. */
export function getComposeOptions(speciesIds?: string[]): RenderOptions {
  return {
    cards: [
      { speciesId: BULBUL.id, note: 'private note' },
      { speciesId: KINGFISHER.id },
      { speciesId: WHITE_EYE.id, unlocked: false },
    ],
    routes: [{ name: 'ComposeShare', params: { speciesIds } }],
  };
}

export function typePublicText(text: string) {
  return typeText(compose.publicText, text);
}

export async function acceptRules() {
  await pressButton(compose.reviewRules);
  await pressControl('checkbox', compose.acceptRules);
}

export async function submitShare() {
  await acceptRules();
  await pressButton(compose.submit);
}
