import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';
import './preview.css';

/** Renders the desktop page that frames the app, in place of the app itself. */
export function renderPreviewPage(): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The document has no element with id "root"');
  createRoot(container).render(<PreviewPage />);
}
