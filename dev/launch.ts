import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { Linking } from 'react-native';

import { updateSettings } from '@/features/settings/settingsStore';

import type { DevServices } from './scenarios/Scenario';
import { DEFAULT_SCENARIO_NAME, scenarios } from './scenarios/scenarios';
import { createDevServices } from './services/createDevServices';
import { readDevState, writeDevState } from './services/devState';

export interface Launch {
  services: DevServices;
  scenarioName: string;
  showsPicker: boolean;
}

async function completeWelcome(services: DevServices): Promise<void> {
  await services.health.requestAccess();
  await services.photos.requestAccess();
  await updateSettings(services, { hasCompletedWelcome: true });
}

/** Builds the services for the query parameters `scenario`, `skipWelcome` and `picker`. */
export async function prepareLaunch(): Promise<Launch> {
  const parameters = new URLSearchParams((await Linking.getInitialURL())?.split(/[?#]/)[1]);
  const scenarioName =
    parameters.get('scenario') ?? (await readDevState('scenarioName')) ?? DEFAULT_SCENARIO_NAME;
  if (!(scenarioName in scenarios)) {
    throw new Error(`scenario=${scenarioName} is not one of ${Object.keys(scenarios).join(', ')}`);
  }
  const scenario = scenarios[scenarioName];
  const services = await createDevServices(scenario);
  if (parameters.has('skipWelcome')) await completeWelcome(services);
  await scenario.prepare?.(services);
  return { services, scenarioName, showsPicker: parameters.has('picker') };
}

/** Restarts the app as a fresh install in another scenario. */
export async function switchScenario(scenarioName: string): Promise<void> {
  await AsyncStorage.clear();
  await writeDevState('scenarioName', scenarioName);
  await reloadAppAsync();
}
