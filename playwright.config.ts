import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.mjs',
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**', workers: 1},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      timeout: 300_000,
      use: {deviceScaleFactor: 2},
    },
  ],
});
