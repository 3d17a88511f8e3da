import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import createAppConfig from '../app.config';

export default function createConfig(context: ConfigContext): ExpoConfig {
  return {
    ...createAppConfig(context),
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single' },
  };
}
