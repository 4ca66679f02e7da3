const { createNodeProject } = require('./__tests__/support/jest/projects');

module.exports = { ...createNodeProject('storage'), testTimeout: 60_000 };
