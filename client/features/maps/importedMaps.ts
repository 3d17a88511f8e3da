import type { PickedDocument } from '@/platform/documents/DocumentPicker';
import type { Services } from '@/platform/Services';
import { openMapArchive } from '@core/map/archive';
import { verifyStreetMap } from '@core/map/verifyStreetMap';

import {
  getDamagedMapIds,
  getImportedMapStore,
  getMapFileName,
  getMapUri,
  type ImportedMap,
  listImportedMaps,
} from './importedMapStore';

/** Returns the size of the file at `uri`. Throws MapArchiveError unless it is a street map. */
async function verifyDocument(services: Services, { uri, name }: PickedDocument): Promise<number> {
  const file = await services.files.openFile(uri);
  try {
    await verifyStreetMap(await openMapArchive(name, file));
    return file.sizeBytes;
  } finally {
    file.close();
  }
}

export async function removeImportedMap(services: Services, id: string): Promise<void> {
  await services.files.deleteFile(getMapUri(services, id));
  await getImportedMapStore(services).remove(id);
  getDamagedMapIds(services).delete(id);
}

async function storeDocument(services: Services, document: PickedDocument): Promise<ImportedMap> {
  const sizeBytes = await verifyDocument(services, document);
  const name = document.name.replace(/(.)\.pmtiles$/i, '$1');
  const earlierMaps = await listImportedMaps(services);
  // The timestamp is the id, so it has to increase even if the clock does not.
  const importedAt = Math.max(Date.now(), (earlierMaps[0]?.importedAt ?? 0) + 1);
  const id = `map-${importedAt}`;

  // The record comes first: if the app is killed in between, no unlisted file fills the phone.
  await getImportedMapStore(services).set(id, { name, sizeBytes, importedAt });
  try {
    await services.files.persistFile(document.uri, getMapFileName(id));
  } catch (error) {
    await removeImportedMap(services, id);
    throw error;
  }

  const earlierCopy = earlierMaps.find((map) => map.name === name && map.sizeBytes === sizeBytes);
  if (earlierCopy) await removeImportedMap(services, earlierCopy.id);
  return { id, name, sizeBytes, importedAt };
}

/**
 * Lets the user pick a file and adds it as a street map, in place of an earlier copy. Returns null
 * when the user cancels. Throws MapArchiveError for a file that is not a usable street map.
 */
export async function importStreetMap(services: Services): Promise<ImportedMap | null> {
  const document = await services.documentPicker.pickDocument();
  if (!document) return null;
  try {
    return await storeDocument(services, document);
  } finally {
    await services.files.deleteFile(document.uri);
  }
}

export async function deleteImportedMaps(services: Services): Promise<void> {
  for (const { id } of await listImportedMaps(services)) await removeImportedMap(services, id);
  await getImportedMapStore(services).clear();
}
