import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.ts',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  timeout: 180_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
