import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeAudioAdapters } from 'app/__tests__/support/fakeAudio';
import { RESOURCES } from 'app/locales/resources';

export const { zh } = RESOURCES;

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Presses the record button and delivers `durationSec` of birdsong. */
export async function recordBirdsong(audio: FakeAudioAdapters, durationSec: number): Promise<void> {
  await pressButton(zh.listen.start);
  await act(async () => audio.emitBirdsong(durationSec));
}

/** Makes the shortest recording, and waits for Candidates. */
export async function identifyBirds(audio: FakeAudioAdapters): Promise<void> {
  await recordBirdsong(audio, 3);
  await pressButton(zh.listen.stop);
  await screen.findByRole('heading', { name: zh.candidates.title });
}
