// The preview page and the app's iframe have one origin, so they share `sessionStorage`.
const STORAGE_KEY = 'songbough.sampleUrl';

/** Returns the recording that replaces the microphone, or null for the computer's own microphone. */
export function getSelectedSampleUrl(): string | null {
  return sessionStorage.getItem(STORAGE_KEY);
}

export function setSelectedSampleUrl(sampleUrl: string | null): void {
  if (sampleUrl === null) sessionStorage.removeItem(STORAGE_KEY);
  else sessionStorage.setItem(STORAGE_KEY, sampleUrl);
}
