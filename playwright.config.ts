import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Differs from every estate's time zone, so that a date in the phone's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'bench', testDir: 'e2e/bench', timeout: 600_000, use: { reducedMotion: 'reduce' } },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { reducedMotion: 'reduce' } },
  ],
});
