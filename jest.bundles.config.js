const { createNodeProject } = require('./__tests__/support/jest/projects');

module.exports = { ...createNodeProject('bundles'), testTimeout: 120_000 };
