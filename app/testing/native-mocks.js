// Only what needs a phone is replaced. Everything written in JavaScript runs as it is.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
// Expo's fetch is native. Screens are tested with no stream, as behind a proxy that passes none.
jest.mock('expo/fetch', () => ({ fetch: jest.fn(async () => ({ ok: false })) }));

// A toast's timer outlives its component, and would fire after the test file has ended.
jest.mock('react-native-flash-message', () => {
  const library = jest.requireActual('react-native-flash-message');
  const showMessage = (message) => library.showMessage({ ...message, autoHide: false });
  return { __esModule: true, ...library, showMessage };
});
