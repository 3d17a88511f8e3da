import { getLocales } from 'expo-localization';
import { z } from 'zod/mini';

import type { Services } from '@/platform/Services';
import { defineRecordStore } from '@/storage/recordStore';
import { getDefaultUnits, UNIT_SYSTEMS } from '@core/format/units';

const RECORD_ID = 'current';

const settingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  isRouteEndsHidden: z.boolean(),
  hasCompletedWelcome: z.boolean(),
  hasDismissedStreetMapOffer: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const getSettingsStore = defineRecordStore({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
});

function createDefaultSettings(): Settings {
  return {
    units: getDefaultUnits(getLocales()[0].regionCode),
    isRouteEndsHidden: false,
    hasCompletedWelcome: false,
    hasDismissedStreetMapOffer: false,
  };
}

export async function loadSettings(services: Services): Promise<Settings> {
  return (await getSettingsStore(services).get(RECORD_ID)) ?? createDefaultSettings();
}

export function updateSettings(services: Services, changes: Partial<Settings>): Promise<Settings> {
  return getSettingsStore(services).update(RECORD_ID, (current) => ({
    ...(current ?? createDefaultSettings()),
    ...changes,
  }));
}

export function clearSettings(services: Services): Promise<void> {
  return getSettingsStore(services).clear();
}
