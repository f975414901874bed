import { setUpTests } from 'react-native-reanimated';

import { CURRENT_DATE } from './builders';

// The library's set-up replaces FlashList with an export that does not exist. Its layout mocks stay.
jest.unmock('@shopify/flash-list');
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(`${CURRENT_DATE}T09:41:00`),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
