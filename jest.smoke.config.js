const { createNodeProject } = require('./__tests__/support/jest/projects');

module.exports = { ...createNodeProject('smoke'), testTimeout: 60_000 };
