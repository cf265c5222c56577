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

// The preset wraps Date.now in a jest.fn, which records React's several calls
// per rendered component.
global.performance.now = Date.now;
