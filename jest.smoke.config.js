const { createNodeProject } = require('./__tests__/support/jest/projects');

// The files share the ports of one stack.
module.exports = { ...createNodeProject('smoke'), maxWorkers: 1, testTimeout: 60_000 };
