import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Symptom Diary',
  slug: 'symptom-diary',
  scheme: 'symptomdiary',
  version,
  userInterfaceStyle: 'automatic',
  backgroundColor: '#0D0F1A',
  web: { output: 'single', lang: 'en-GB', themeColor: '#0D0F1A' },
  // Only the browser build has a base path; on a phone it would move the bundled assets.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: ['expo-router'],
};

export default config;
