import { RESOURCES } from 'app/locales/resources';

const STRING_TABLES = Object.values(RESOURCES);
const TAB_LABELS = STRING_TABLES.map((strings) => strings.common.tabs.listen);
const CANCEL_LABELS = STRING_TABLES.map((strings) => strings.common.cancel);
const START_LABELS = STRING_TABLES.map((strings) => strings.listen.start);

/** Time for the app to render the result of a press. */
const RENDER_DELAY_MS = 100;

/** Presses the control that has one of `labels`, when the current screen has one. */
async function pressControl(appDocument: Document, labels: readonly string[]): Promise<void> {
  const selector = labels.map((label) => `[aria-label="${label}"]:not([aria-hidden="true"] *)`).join();
  appDocument.querySelector<HTMLElement>(selector)?.click();
  await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}

/** Starts a new recording from any screen of the app, by the presses that a user would make. */
export async function startListening(appDocument: Document): Promise<void> {
  await pressControl(appDocument, CANCEL_LABELS);
  await pressControl(appDocument, TAB_LABELS);
  // A press on the selected tab returns to its first screen.
  await pressControl(appDocument, TAB_LABELS);
  await pressControl(appDocument, START_LABELS);
}
