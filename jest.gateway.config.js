const { createNodeProject } = require('./__tests__/support/jest/projects');

module.exports = { ...createNodeProject('gateway'), testTimeout: 60_000 };
