import { Directory, Paths } from 'expo-file-system';

import { createSessionIndexFile } from '@/platform/health/healthConnect/createSessionIndexFile';
import { HealthConnectSource } from '@/platform/health/healthConnect/HealthConnectSource';

import { resetHealthConnect } from './mockHealthConnect';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';

/** jest-expo keeps expo-file-system's files in memory. */
export const healthDirectory = new Directory(Paths.cache, 'health');

/** A source as after a relaunch: it sees the session index that earlier ones saved. */
export function createHealthConnectSource(): HealthConnectSource {
  return new HealthConnectSource(new FakeKeyValueStore(), createSessionIndexFile(healthDirectory));
}

export function resetHealthConnectDevice(): void {
  resetHealthConnect();
  if (healthDirectory.exists) healthDirectory.delete();
}
