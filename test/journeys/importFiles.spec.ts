import { expect, test } from '@playwright/test';
import { SAMPLE_RATE } from 'app/recognition/classifier';
import { MAX_CLIP_BYTE_COUNT } from 'app/recognition/importClip';
import { getText, openApp, zh } from './support/app';
import { auditScreen } from './support/audit';
import { createSampleWav, encodeMonoWav, readSampleMp3, SAMPLE_BIRD } from './support/clips';
import { getCandidateRows, importFile } from './support/listening';

test('each bad file gets its own error, and the next import works', async ({ page }) => {
  const wav = await createSampleWav(4);
  const { tooLarge, tooShort, unsupported } = zh.listen.clip.failure;
  const badFiles = [
    { name: 'empty.wav', content: Buffer.alloc(0), expectedMessage: unsupported },
    { name: 'large.wav', content: Buffer.alloc(MAX_CLIP_BYTE_COUNT + 1), expectedMessage: tooLarge },
    {
      name: 'text.mp3',
      content: Buffer.from('This is not audio. '.repeat(100)),
      expectedMessage: unsupported,
    },
    { name: 'truncated-data.wav', content: wav.subarray(0, wav.length / 4), expectedMessage: tooShort },
    { name: 'truncated-header.wav', content: wav.subarray(0, 30), expectedMessage: unsupported },
  ];
  await openApp(page);

  for (const { name, content, expectedMessage } of badFiles) {
    await importFile(page, name, content);
    await expect(page.getByRole('alert'), name).toHaveText(expectedMessage);
  }
  await importFile(page, 'whole.wav', wav);

  await expect(getCandidateRows(page).first()).toContainText(SAMPLE_BIRD.commonNameZh);
});

test('a truncated MP3 that is named as a WAV file is identified by its content', async ({ page }) => {
  const mp3 = await readSampleMp3();
  await openApp(page);

  await importFile(page, 'misnamed.wav', mp3.subarray(0, mp3.length / 3));

  await expect(getCandidateRows(page).first()).toContainText(SAMPLE_BIRD.commonNameZh);
});

test('a silent clip gives the empty result with its cause', async ({ page }) => {
  await openApp(page);

  await importFile(page, 'silence.wav', encodeMonoWav(new Float32Array(4 * SAMPLE_RATE)));

  await expect(getText(page, zh.candidates.empty.title)).toBeVisible();
  await expect(getText(page, zh.candidates.notice.noSignal.import)).toBeVisible();
  await auditScreen(page);
});
