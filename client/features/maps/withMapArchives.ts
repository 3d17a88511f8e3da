import type { RandomAccessFile } from '@/platform/files/FileStore';
import type { Services } from '@/platform/Services';
import { REGION_ARCHIVES, WORLD_ARCHIVE } from '@assets/maps/archives';
import { type MapArchive, openMapArchive } from '@core/map/archive';
import { MapArchiveError } from '@core/map/errors';
import type { MapArchives } from '@core/map/tilePatches';

import { getDamagedMapIds, getMapUri, listUsableMapIds } from './importedMapStore';

/**
 * Opens every archive for the duration of `read`. Imported maps precede the bundled regions. An
 * imported map that fails is added to the damaged ids, which the Street maps screen reports, and
 * `read` runs again without it.
 */
export async function withMapArchives<Result>(
  services: Services,
  read: (archives: MapArchives) => Promise<Result>,
): Promise<Result> {
  const importedIds = await listUsableMapIds(services);
  const openFiles: RandomAccessFile[] = [];

  const openArchive = (id: string, file: RandomAccessFile): Promise<MapArchive> => {
    openFiles.push(file);
    return openMapArchive(id, file);
  };
  const openBundled = async ({ id, assetModule }: typeof WORLD_ARCHIVE): Promise<MapArchive> =>
    openArchive(id, await services.files.openBundledAsset(assetModule));
  const openImported = async (id: string): Promise<MapArchive> => {
    const file = await services.files.openFile(getMapUri(services, id)).catch((cause: unknown) => {
      throw new MapArchiveError('corrupt', id, 'the file cannot be opened', { cause });
    });
    return openArchive(id, file);
  };

  try {
    const streetMaps: MapArchive[] = [];
    for (const id of importedIds) streetMaps.push(await openImported(id));
    for (const region of REGION_ARCHIVES) streetMaps.push(await openBundled(region));
    return await read({ streetMaps, world: await openBundled(WORLD_ARCHIVE) });
  } catch (error) {
    if (!(error instanceof MapArchiveError && importedIds.includes(error.archiveId))) throw error;
    getDamagedMapIds(services).add(error.archiveId);
    return await withMapArchives(services, read);
  } finally {
    openFiles.forEach((file) => file.close());
  }
}
