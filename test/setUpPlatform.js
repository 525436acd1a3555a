import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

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

// FlashList draws only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// react-native-element-dropdown opens only after it has measured its button.
MockNativeMethods.measureInWindow.mockImplementation((callback) => callback(0, 0, 320, 52));

// Reanimated warns about a scroll view that has no native tag.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

configure({ asyncUtilTimeout: 15_000 });
