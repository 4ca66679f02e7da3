const { createExpoProject, createNodeProject } = require('./__tests__/support/jest/projects');

module.exports = {
  testTimeout: 30_000,
  projects: [
    createNodeProject('unit'),
    createExpoProject('components', 'ios'),
    createExpoProject('services', 'ios'),
    createExpoProject('services', 'android'),
  ],
};
