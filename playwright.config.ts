import {defineConfig} from '@playwright/test';
import {CHROMIUM_LAUNCH_OPTIONS} from './scripts/lib/chromium';

const port = process.env.PORT ?? '8091';

export default defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: {width: 390, height: 844},
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    {name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.spec.ts',
    },
    {
      name: 'bench',
      testDir: 'bench/screens',
      testMatch: '*.bench.ts',
      timeout: 600_000,
      use: {
        launchOptions: {
          ...CHROMIUM_LAUNCH_OPTIONS,
          // Hermes is an interpreter, so the JIT compiler would flatter the times.
          args: [...CHROMIUM_LAUNCH_OPTIONS.args, '--js-flags=--jitless'],
        },
      },
    },
  ],
  webServer: {
    command: 'npm run dev',
    env: {PORT: port},
    // The bundle's URL answers only once the first build has finished.
    url: `http://127.0.0.1:${port}/dev/main.bundle?platform=web`,
    timeout: 600_000,
  },
});
