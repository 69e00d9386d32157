import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Resets the clock to `fakeTimers.now` of the Jest configuration.
beforeEach(() => {
  jest.useFakeTimers();
});
