import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearActivityData } from '@/features/activities/clearActivityData';
import { deleteImportedMaps } from '@/features/maps/importedMaps';
import { loadSettings, updateSettings } from '@/features/settings/settingsStore';

import type { LaunchOptions } from './launchOptions';
import type { DevServices } from './scenarios/Scenario';
import { scenarios } from './scenarios/scenarios';
import { createDevServices } from './services/createDevServices';
import { readDevState, writeDevState } from './services/devState';

async function requestAccess({ health, photos }: DevServices): Promise<void> {
  await health.requestAccess();
  await photos.requestAccess();
}

/** Builds the scenario's services on top of the data that earlier launches stored. */
export async function prepareServices({
  scenarioName,
  skipsWelcome,
}: LaunchOptions): Promise<DevServices> {
  if (!Object.hasOwn(scenarios, scenarioName)) {
    throw new Error(`scenario=${scenarioName} is not one of ${Object.keys(scenarios).join(', ')}`);
  }
  const scenario = scenarios[scenarioName];
  const services = await createDevServices(scenario);
  if (skipsWelcome && !(await loadSettings(services)).hasCompletedWelcome) {
    await requestAccess(services);
    await updateSettings(services, { hasCompletedWelcome: true });
  }
  if (scenario.seed && (await readDevState('seededScenarioName')) !== scenarioName) {
    await requestAccess(services);
    await scenario.seed(services);
    await writeDevState('seededScenarioName', scenarioName);
  }
  await scenario.prepare?.(services);
  return services;
}

/** Deletes what the app and the simulated phone have stored, like an uninstall. */
export async function resetStorage(services: DevServices): Promise<void> {
  await clearActivityData(services);
  await deleteImportedMaps(services);
  await AsyncStorage.clear();
}
