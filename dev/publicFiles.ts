/** URLs of the files that `scripts/buildPublicFiles.ts` writes under `public/`. */

export const MODEL_URL = '/generated/model.tflite';
export const WASM_DIRECTORY_URL = '/generated/wasm/';
export const WORKER_DIRECTORY_URL = '/generated/workers/';
export const SAMPLE_DIRECTORY_URL = '/generated/samples/';
export const SAMPLE_INDEX_URL = `${SAMPLE_DIRECTORY_URL}index.json`;

/** An entry of the file at `SAMPLE_INDEX_URL`. */
export interface SampleRecording {
  readonly url: string;
  readonly title: string;
  readonly scientificName: string;
  readonly credit: string;
  readonly licence: string;
}
