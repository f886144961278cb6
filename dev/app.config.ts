import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Vakta',
  slug: 'vakta',
  userInterfaceStyle: 'automatic',
  icon: '../mobile/assets/icon.png',
  web: { favicon: '../mobile/assets/icon.png' },
} satisfies ExpoConfig;
