import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tallylane',
  slug: 'tallylane',
  version: '1.0.0',
  scheme: 'tallylane',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }]],
};

export default config;
