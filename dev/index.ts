import '@expo/metro-runtime';
import { mountApp } from './mountApp';
import { renderPreviewPage } from './preview/renderPreviewPage';

// The query string overrides build variables: `/?view=phone&API_URL=http://localhost:4000`.
const { view, ...overrides } = Object.fromEntries(new URLSearchParams(window.location.search));

if (view === 'phone') mountApp({ API_URL: process.env.EXPO_PUBLIC_API_URL, ...overrides });
else renderPreviewPage();
