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
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./fake-modal').FakeModal,
}));

// The sheet is real. Only its scroll view needs native measurements.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  __esModule: true,
  BottomSheetScrollView: require('react-native').ScrollView,
}));

// The real one loads its font first, and then draws again outside of any `act`.
jest.mock('@expo/vector-icons/Ionicons', () => () => null);

jest.mock('expo-secure-store', () => {
  const { keychain } = require('./phone');
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});

jest.mock('expo-localization', () => {
  const { phone } = require('./phone');
  // No `useCalendars`: on Android it misses a change of zone.
  return { getCalendars: () => [{ timeZone: phone.timeZone }] };
});

jest.mock('expo-linking', () => {
  const { phone } = require('./phone');
  const linking = jest.requireActual('expo-linking');
  return {
    ...linking,
    addEventListener: jest.fn(linking.addEventListener),
    // The real one reads the scheme from the built app's manifest.
    createURL: (path) => `healthcarejobs://${path}`,
    getLinkingURL: () => phone.launchUrl,
    clearInitialURL: () => void (phone.launchUrl = null),
  };
});

jest.mock('expo-notifications', () => require('./fake-notifications').fakeExpoNotifications);
jest.mock('expo-background-task', () => require('./fake-notifications').fakeBackgroundTasks);
jest.mock('expo-task-manager', () => require('./fake-notifications').fakeBackgroundTasks);

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

// On Android the real one looks for its native side as it loads.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
