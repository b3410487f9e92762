import { setImmediate as waitForEventLoop } from 'node:timers/promises';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Friday. Tests start at this instant unless they set another. */
const DEFAULT_NOW = new Date('2027-01-08T10:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: DEFAULT_NOW });
});

afterEach(async () => {
  // A launch that outlived the fake timers would poll on real ones, and Jest would never exit.
  await waitForEventLoop();
  jest.clearAllTimers();
});
