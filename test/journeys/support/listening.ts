import { expect, type LaunchOptions, type Locator, type Page } from '@playwright/test';
import { MIN_RECORDING_DURATION_SEC, RECORDING_DURATION_SEC } from 'app/listening/listeningState';
import { MODEL_LOADED_MARK } from '../../../dev/performanceMarks';
import { resolveRepositoryPath } from '../../../model/assets/paths';
import { writeOutputFile } from '../../../model/assets/writeOutputFile';
import { getButton, zh } from './app';
import { CHROMIUM_LAUNCH_OPTIONS } from './browser';
import { createSampleWav, SAMPLE_BIRD } from './clips';

/** Returns options that launch Chromium with a fake microphone on which `SAMPLE_BIRD` sings. */
export async function createFakeMicrophoneLaunchOptions(): Promise<LaunchOptions> {
  const wavPath = resolveRepositoryPath('.cache/journeys/microphone.wav');
  await writeOutputFile(wavPath, await createSampleWav(RECORDING_DURATION_SEC));
  const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${wavPath}`];
  return { ...CHROMIUM_LAUNCH_OPTIONS, args: [...CHROMIUM_LAUNCH_OPTIONS.args, ...args] };
}

/** Pass to `test.use` at the top level of a journey file that records. */
export const FAKE_MICROPHONE = {
  permissions: ['microphone'],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  launchOptions: async ({}, provideOptions: (options: LaunchOptions) => Promise<void>) =>
    provideOptions(await createFakeMicrophoneLaunchOptions()),
};

/** Waits until the preview has fetched what a phone has bundled for recognition. Call it before going offline. */
export async function waitForModel(page: Page): Promise<void> {
  await page.waitForFunction((name) => performance.getEntriesByName(name).length > 0, MODEL_LOADED_MARK);
}

export function getCandidatesHeading(page: Page): Locator {
  return page.getByRole('heading', { name: zh.candidates.title });
}

export function getCandidateRows(page: Page): Locator {
  return page.getByRole('button').filter({ hasText: zh.candidates.scoreCaption });
}

export function getConfirmButton(page: Page): Locator {
  return getButton(page, `${zh.candidates.confirm}${SAMPLE_BIRD.commonNameZh}`);
}

/** Records from the Listen screen for the minimum duration, and waits for Candidates. */
export async function identifyBird(page: Page): Promise<void> {
  await getButton(page, zh.listen.start).click();
  // The page presses Stop itself: on a slow machine, a round trip could outlast the recording.
  await page.waitForFunction(
    ({ minPercent, ringLabel, stopLabel }) => {
      if (Number(document.querySelector(`[aria-label="${ringLabel}"]`)?.ariaValueNow) < minPercent)
        return false;
      document.querySelector<HTMLElement>(`[aria-label="${stopLabel}"]`)?.click();
      return true;
    },
    {
      minPercent: (100 * MIN_RECORDING_DURATION_SEC) / RECORDING_DURATION_SEC,
      ringLabel: zh.listen.progress,
      stopLabel: zh.listen.stop,
    },
    { polling: 50 },
  );
  await expect(getCandidatesHeading(page)).toBeVisible();
}

/** Identifies and confirms `SAMPLE_BIRD` from the Listen screen, ending on its Card Detail. */
export async function identifyAndConfirmBird(page: Page): Promise<void> {
  await identifyBird(page);
  await getConfirmButton(page).click();
  await expect(getCandidatesHeading(page)).toBeHidden();
}

export async function importFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, zh.listen.import).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
