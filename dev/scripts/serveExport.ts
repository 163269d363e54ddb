// Serves a production build of the preview, on which the journeys and benchmarks run.
import { buildPublicFiles } from './buildPublicFiles';
import { runExpo } from './runExpo';

async function serveExport(): Promise<void> {
  const options = { projectDirectory: process.cwd() };
  await buildPublicFiles();
  await runExpo(['export', '--platform', 'web'], options);
  await runExpo(['serve', '--port', '8090'], options);
}

void serveExport();
