import { z } from 'zod/mini';

import { defineSingleton, type Services } from '@/platform/Services';
import { defineRecordStore } from '@/storage/recordStore';

const importedMapSchema = z.object({
  name: z.string(),
  sizeBytes: z.number(),
  importedAt: z.number(),
});

export interface ImportedMap extends z.infer<typeof importedMapSchema> {
  id: string;
}

export const getImportedMapStore = defineRecordStore({
  name: 'importedMaps',
  version: 1,
  schema: importedMapSchema,
});

/** Ids of imported maps that could not be read. It is not stored, so each launch tries again. */
export const getDamagedMapIds = defineSingleton(() => new Set<string>());

export function getMapFileName(id: string): string {
  return `${id}.pmtiles`;
}

export function getMapUri(services: Services, id: string): string {
  return services.files.getPersistentUri(getMapFileName(id));
}

/** Newest first. */
export async function listImportedMaps(services: Services): Promise<ImportedMap[]> {
  const records = await getImportedMapStore(services).list();
  return records
    .map(({ id, value }) => ({ id, ...value }))
    .sort((first, second) => second.importedAt - first.importedAt);
}

/** Returns the ids of the imported maps that have not been found damaged. */
export async function listUsableMapIds(services: Services): Promise<string[]> {
  const damagedIds = getDamagedMapIds(services);
  return (await listImportedMaps(services)).map(({ id }) => id).filter((id) => !damagedIds.has(id));
}
