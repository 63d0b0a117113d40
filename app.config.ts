import type { ExpoConfig } from 'expo/config';

const rightToLeft = { supportsRTL: true, forcesRTL: true };

const config: ExpoConfig = {
  name: 'وِردي',
  slug: 'quran-dhikr-reader',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.qurandhikr.reader', supportsTablet: true },
  android: { package: 'app.qurandhikr.reader' },
  web: { output: 'single', lang: 'ar', dir: 'rtl' },
  plugins: [['expo-localization', rightToLeft]],
  // Expo Go reads the direction from here, and a built app from the plugin.
  extra: rightToLeft,
};

export default config;
