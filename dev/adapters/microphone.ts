import type { Microphone } from 'app/adapters/audio';
import { getSelectedSampleUrl } from '../preview/sampleSelection';
import { createComputerMicrophone } from './computerMicrophone';
import { createSampleMicrophone } from './sampleMicrophone';

function getSelectedMicrophone(): Microphone {
  const sampleUrl = getSelectedSampleUrl();
  return sampleUrl === null ? createComputerMicrophone() : createSampleMicrophone(sampleUrl);
}

/** Delegates each call to the input that is selected on the preview page at that moment. */
export function createMicrophone(): Microphone {
  return {
    getPermission: () => getSelectedMicrophone().getPermission(),
    requestPermission: () => getSelectedMicrophone().requestPermission(),
    openStream: (onBuffer) => getSelectedMicrophone().openStream(onBuffer),
  };
}
