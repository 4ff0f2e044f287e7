import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/findChromium';

const port = Number(process.env.TEST_PORT ?? 5183);

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  // A server of its own, which may run beside a developer's.
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort --bypass-lock`,
    port,
  },
});
