import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Tallylane',
  slug: 'tallylane',
  version,
  scheme: 'tallylane',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/images/favicon.png' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
