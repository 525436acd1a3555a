import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Reduce Motion turns the stack's transitions off, so a closed screen unmounts at once.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// react-native-element-dropdown opens only after it has measured its button.
MockNativeMethods.measureInWindow.mockImplementation((callback) => callback(0, 0, 320, 52));

configure({ asyncUtilTimeout: 15_000 });
