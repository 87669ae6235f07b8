import 'react-native-gesture-handler/jestSetup';

import { cleanup } from '@testing-library/react-native';
import { format } from 'node:util';
import { NativeModules, ScrollView } from 'react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The measurement half of FlashList's jestSetup. Its other half replaces FlashList with an export
// that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

setUpReanimated();

// The keyboard controller's mock is a plain ScrollView, which lacks this method of the real one.
ScrollView.prototype.assureFocusedInputVisible = jest.fn();

// On Android, the date-time picker requires these native modules as soon as it is imported.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn() };
}

/** Wednesday, June 18, 2025 at 14:30, in the machine's time zone. */
const INITIAL_TIME = new Date(2025, 5, 18, 14, 30);

let consoleMessages: string[] = [];

function recordConsoleMessage(...args: unknown[]): void {
  consoleMessages.push(format(...args));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: INITIAL_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  // Checked here because React and the libraries would catch an error thrown by the console.
  expect(consoleMessages).toEqual([]);
});
