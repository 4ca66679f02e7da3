function getTestLocation(directory) {
  return {
    roots: ['<rootDir>/__tests__'],
    testMatch: [`<rootDir>/__tests__/${directory}/**/*.test.{ts,tsx}`],
  };
}

/** Runs `__tests__/<directory>` in plain Node, where the Firebase SDKs work. */
function createNodeProject(directory) {
  return {
    ...getTestLocation(directory),
    displayName: directory,
    testEnvironment: 'node',
    // thumbhash is published only as an ES module.
    transform: { '(\\.tsx?|/thumbhash\\.js)$': require.resolve('./esbuildTransformer') },
    transformIgnorePatterns: ['/node_modules/(?!thumbhash/)'],
  };
}

/** Runs `__tests__/<directory>` under jest-expo's preset for `platform`. */
function createExpoProject(directory, platform) {
  return {
    ...getTestLocation(directory),
    displayName: `${directory}:${platform}`,
    preset: `jest-expo/${platform}`,
    setupFiles: [require.resolve('./mockNativeModules')],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|@reduxjs|immer|react-redux|react-error-boundary|standard-navigation|vcard-creator))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = { createExpoProject, createNodeProject };
