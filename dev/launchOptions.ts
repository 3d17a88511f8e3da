import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { DEFAULT_SCENARIO_NAME } from './scenarios/scenarios';
import { readDevState, writeDevState } from './services/devState';

/** The query parameters `scenario`, `skipWelcome` and `picker`. */
export interface LaunchOptions {
  scenarioName: string;
  skipsWelcome: boolean;
  showsPicker: boolean;
}

export async function readLaunchOptions(): Promise<LaunchOptions> {
  const query = Platform.OS === 'web' ? window.location.search : await readDevState('launchQuery');
  const parameters = new URLSearchParams(query ?? '');
  return {
    scenarioName: parameters.get('scenario') ?? DEFAULT_SCENARIO_NAME,
    skipsWelcome: parameters.has('skipWelcome'),
    showsPicker: parameters.has('picker'),
  };
}

export async function relaunchApp(scenarioName: string, skipsWelcome: boolean): Promise<void> {
  const query = `?scenario=${scenarioName}${skipsWelcome ? '&skipWelcome' : ''}`;
  if (Platform.OS === 'web') {
    window.location.assign(query);
  } else {
    await writeDevState('launchQuery', query);
    await reloadAppAsync();
  }
}
