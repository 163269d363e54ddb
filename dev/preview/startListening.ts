import { candidates as candidatesJa } from 'app/locales/ja/candidates';
import { listen as listenJa } from 'app/locales/ja/listen';
import { candidates as candidatesZh } from 'app/locales/zh/candidates';
import { listen as listenZh } from 'app/locales/zh/listen';

const START_LABELS = [listenZh.start, listenJa.start, candidatesZh.listenAgain, candidatesJa.listenAgain];

/** Presses the app's button that starts a recording, when the current screen has one. */
export function startListening(appDocument: Document): void {
  const selector = START_LABELS.map((label) => `button[aria-label="${label}"]`).join();
  const buttons = [...appDocument.querySelectorAll<HTMLElement>(selector)];
  buttons.find((button) => !button.closest('[aria-hidden="true"]'))?.click();
}
