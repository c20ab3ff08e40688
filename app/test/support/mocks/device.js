// Stand-ins for the phone's own services. expo-file-system brings its own, which keeps real bytes.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', decimalSeparator: '.' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London', uses24hourClock: true }]),
}));

require('../network');
