import { File } from 'expo-file-system';

import { getPermissionsAsync, listVisibleAssets } from './mockMediaLibrary';

/* Replaces expo-file-system/legacy for the URIs of library assets. */

function findClip(assetId: string) {
  return listVisibleAssets().find(({ id }) => id === assetId)?.clip;
}

export async function getInfoAsync(uri: string) {
  const clip = findClip(uri);
  return clip
    ? { exists: true, isDirectory: false, uri, size: clip.sizeBytes }
    : { exists: false, isDirectory: false };
}

/** As in FileSystemHelpers.swift, the promise never settles without permission. */
export async function copyAsync({ from, to }: { from: string; to: string }) {
  if (!(await getPermissionsAsync()).granted) return new Promise<void>(() => undefined);
  const clip = findClip(from);
  if (!clip) throw new Error(`Failed to find asset ${from}`);
  new File(to).write(new Uint8Array(clip.sizeBytes));
}
