import { ScrollView } from 'react-native';

// Each library's own Jest mock stands in for its native views.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The jestSetup of FlashList 2.0.2 also replaces FlashList with an export that does not exist, so
// only its measurement mock is repeated here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// React Native's ScrollView mock has no native tag, which Reanimated needs to observe its offset.
ScrollView.prototype.getScrollableNode = () => 1;
