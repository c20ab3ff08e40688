const { version } = require('./package.json');

const NAVY = '#003F75';
// A firm that publishes the app under its own store account needs an identifier of its own.
const identifier = process.env.BOILER_SERVICE_APP_ID ?? 'com.example.boilerservice';

module.exports = {
  name: 'Boiler Service',
  slug: 'boiler-service',
  scheme: 'boilerservice',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'To reach your firm’s server when it is on this network.',
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['./plugins/withStorageSize.js', { megabytes: 100 }],
  ],
};
