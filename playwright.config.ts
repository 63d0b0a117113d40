import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './tools/browser/chromium';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: { ...phone, launchOptions, baseURL: `http://127.0.0.1:${port}` },
  webServer: { command: `sirv dist --host 127.0.0.1 --port ${port} --quiet`, port },
});
