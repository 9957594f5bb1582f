import {defineConfig} from '@playwright/test';

import {chromiumOptions} from 'scripts/chromium';
import {PHONE} from 'tests/browserPhone';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {...PHONE, launchOptions: chromiumOptions, timezoneId: 'UTC', locale: 'en-GB', actionTimeout: 15_000},
});
