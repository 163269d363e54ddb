import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from './findChromium';

/** Set `PREVIEW_URL` to use a running preview. By default, Playwright exports one and serves it here. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8090';

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
} satisfies LaunchOptions;

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  regular: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: VIEWPORTS.regular,
  locale: 'zh-CN',
  timezoneId: 'Asia/Shanghai',
} satisfies BrowserContextOptions;
