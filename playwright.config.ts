import { defineConfig } from '@playwright/test';
import { DEFAULT_CONTEXT_OPTIONS } from './dev/browser/appPage';
import { getLaunchOptions } from './dev/browser/getLaunchOptions';

export default defineConfig({
  outputDir: 'test-results/artifacts',
  reporter: [['list'], ['json', { outputFile: 'test-results/e2e.json' }]],
  // Tests share one organization, whose settings and triggers some of them change.
  workers: 1,
  // The Firestore emulator can lose a document listener's update; see docs/testing.md.
  retries: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    ...DEFAULT_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 45_000,
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e' },
    { name: 'screenshots', testDir: '__tests__/screenshots', timeout: 400_000 },
  ],
});
