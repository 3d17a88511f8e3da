import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-video', () => jest.requireActual('../mockExpoVideo'));

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', regionCode: 'IE' }];
  const calendars = [{ firstWeekday: 2 }];
  return {
    getLocales: jest.fn(() => locales),
    useLocales: jest.fn(() => locales),
    useCalendars: jest.fn(() => calendars),
  };
});

// FlashList renders no item until it has measured its container, and Jest performs no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const container = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => container,
    measureFirstChildLayout: () => container,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
