// `npm run serve`: Playwright's web server.
import { exportPreview, servePreviewExport } from './previewExport';

await exportPreview();
await servePreviewExport();
