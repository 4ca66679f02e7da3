import { defineConfig } from '@playwright/test';
import { DEFAULT_CONTEXT_OPTIONS } from './dev/browser/appPage';
import { getLaunchOptions } from './dev/browser/getLaunchOptions';

export default defineConfig({
  outputDir: 'test-results/artifacts',
  reporter: [['list'], ['json', { outputFile: 'test-results/e2e.json' }]],
  // A worker needs a stack of its own, because some tests change its settings and triggers.
  workers: Number(process.env.CLUBROOM_STACK_COUNT ?? 1),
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
