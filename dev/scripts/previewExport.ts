import type { ResultPromise } from 'execa';
import { resolveRepositoryPath } from '../../model/assets/paths';
import { buildPublicFiles } from './buildPublicFiles';
import { runExpo } from './runExpo';

export const PREVIEW_DIRECTORY = resolveRepositoryPath('dev');

/** Makes a production build of the preview, on which the journeys and benchmarks run. */
export async function exportPreview(): Promise<void> {
  await buildPublicFiles();
  await runExpo(['export', '--platform', 'web'], { projectDirectory: PREVIEW_DIRECTORY, stdio: 'pipe' });
}

export function servePreviewExport(): ResultPromise {
  return runExpo(['serve', '--port', '8090'], { projectDirectory: PREVIEW_DIRECTORY });
}
