// `npm run serve`: Playwright's web server.
import { exportPreview, servePreviewExport } from './previewExport';

void exportPreview().then(servePreviewExport);
