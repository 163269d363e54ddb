import { RESOURCES } from 'app/locales/resources';

const STRING_TABLES = Object.values(RESOURCES);
const TAB_LABELS = STRING_TABLES.map((strings) => strings.common.tabs.listen);
const CANCEL_LABELS = STRING_TABLES.map((strings) => strings.common.cancel);
const START_LABELS = STRING_TABLES.map((strings) => strings.listen.start);

/** Time for the app to render the result of a press. */
const RENDER_DELAY_MS = 100;

function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}

/** Returns the document of `frame` once the app has mounted in it. */
async function waitForApp(frame: HTMLIFrameElement): Promise<Document> {
  while (!frame.contentDocument?.querySelector('[role="tab"]')) await waitForRender();
  return frame.contentDocument;
}

/** Presses the control that has one of `labels`, when the current screen has one. */
async function pressControl(appDocument: Document, labels: readonly string[]): Promise<void> {
  const selector = labels.map((label) => `[aria-label="${label}"]:not([aria-hidden="true"] *)`).join();
  appDocument.querySelector<HTMLElement>(selector)?.click();
  await waitForRender();
}

/** Starts a new recording from any screen of the app, by the presses that a user would make. */
export async function startListening(frame: HTMLIFrameElement): Promise<void> {
  const appDocument = await waitForApp(frame);
  await pressControl(appDocument, CANCEL_LABELS);
  await pressControl(appDocument, TAB_LABELS);
  // A press on the selected tab returns to its first screen.
  await pressControl(appDocument, TAB_LABELS);
  await pressControl(appDocument, START_LABELS);
}
