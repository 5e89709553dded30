// Stand-ins for what only a phone has: the library's own where it ships one.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('../src/config/api-origin', () => ({ apiOrigin: process.env.E2E_URL }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => entries.delete(service)),
  };
});
jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(async () => 'denied'),
  getCurrentPosition: jest.fn((_found, failed) => failed({ code: 1, message: 'Denied' })),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

// The preset's Linking keeps no listeners.
const { DeviceEventEmitter, Linking } = require('react-native');
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);
