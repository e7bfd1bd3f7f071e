import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Carb Diary',
  slug: 'carb-diary',
  scheme: 'carbdiary',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.carbdiary', supportsTablet: true },
  android: {
    package: 'app.carbdiary',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0B6B63' },
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    'expo-localization',
    'expo-secure-store',
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
