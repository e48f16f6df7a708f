// Stand-ins for the native modules that every screen needs. A test mocks the ones that it is about.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-sensors', () => ({ Barometer: { isAvailableAsync: async () => false } }));
jest.mock('@/services/serverUrl', () => ({ SERVER_URL: 'http://127.0.0.1:1' }));

// Every call fails as it does with no signal, unless a test says otherwise.
global.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));

// React Query keeps an unused result for five minutes, on a timer that must not keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (job, delay) => setTimeout(job, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (job, delay) => setInterval(job, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
