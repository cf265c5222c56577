jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Jest has no layout. With every view at the origin, a swipeable row's actions
// are as wide as the row.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({pageX: 0, pageY: 0}),
}));

// React's development build captures a stack for every element, which is slow
// at Jest's limit of 100 frames.
Error.stackTraceLimit = 15;
