const { createNodeProject } = require('./__tests__/support/jest/projects');

module.exports = {
  testTimeout: 60_000,
  // Test files share one organization, whose settings and triggers some of them change.
  maxWorkers: 1,
  // Jest retains each file's copy of the Firebase SDKs, so the worker is restarted as it grows.
  workerIdleMemoryLimit: '800MB',
  projects: [
    createNodeProject('rules'),
    createNodeProject('functions'),
    {
      ...createNodeProject('integration'),
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/jest/enableRetries.js'],
    },
  ],
};
