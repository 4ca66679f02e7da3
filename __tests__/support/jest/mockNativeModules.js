require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The library needs the real Reanimated, and its own mock omits the handle, which holds the title.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement } = require('react');
  const { ScrollView, View } = require('react-native');
  return {
    __esModule: true,
    default: ({ handleComponent, children }) =>
      createElement(View, null, createElement(handleComponent), children),
    BottomSheetScrollView: ScrollView,
  };
});
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  css: { keyframes: (keyframes) => keyframes },
  // A sheet then leaves without a timer.
  useReducedMotion: jest.fn(() => true),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The Firebase SDK does not load under jest-expo.
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));
