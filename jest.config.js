const { createExpoProject, createNodeProject } = require('./__tests__/support/jest/projects');

module.exports = {
  // React Native loads modules lazily, so with a cold cache a file's first test compiles them.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit'),
    createExpoProject('components', 'ios'),
    createExpoProject('components', 'android'),
    createExpoProject('services', 'ios'),
    createExpoProject('services', 'android'),
  ],
};
