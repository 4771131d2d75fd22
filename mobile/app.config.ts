import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tinwire';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Tinwire',
  slug: 'tinwire',
  scheme: 'tinwire',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#A8491F',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withPushNotifications',
    'expo-secure-store',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'de', 'es', 'fr', 'pt'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F4EEE6',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#191715' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

export default config;
