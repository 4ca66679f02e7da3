const { createNodeProject } = require('./__tests__/support/jest/projects');

module.exports = {
  testTimeout: 60_000,
  // A worker needs a stack of its own, because some test files change its settings and triggers.
  maxWorkers: Number(process.env.CLUBROOM_STACK_COUNT ?? 1),
  // Jest retains each file's copy of the Firebase SDKs, so a worker is restarted as it grows.
  workerIdleMemoryLimit: '800MB',
  projects: ['rules', 'functions', 'integration'].map((directory) => ({
    ...createNodeProject(directory),
    setupFiles: [require.resolve('./__tests__/support/jest/selectStack')],
  })),
};
