import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../../test-results',
  // Headless Chromium's own date fields are American in any locale, so the app's wording is made to match.
  use: { deviceScaleFactor: 1.5, locale: 'en-US' },
});
