import AsyncStorage from '@react-native-async-storage/async-storage';

import type { HealthAccess } from '@/platform/health/HealthSource';
import type { PhotoAccess } from '@/platform/photos/PhotoLibrary';

/** What the simulated phone keeps between launches. */
interface DevState {
  /** Takes the place of the URL query on a phone. */
  launchQuery: string;
  seededScenarioName: string;
  healthAccess: HealthAccess;
  photoAccess: PhotoAccess;
}

export async function readDevState<Key extends keyof DevState>(
  key: Key,
): Promise<DevState[Key] | null> {
  return (await AsyncStorage.getItem(`dev.${key}`)) as DevState[Key] | null;
}

export function writeDevState<Key extends keyof DevState>(
  key: Key,
  value: DevState[Key],
): Promise<void> {
  return AsyncStorage.setItem(`dev.${key}`, value);
}
