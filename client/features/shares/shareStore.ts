import { defineSingleton, type Services } from '@/platform/Services';
import { defineRecordStore } from '@/storage/recordStore';

import { applyExpiry, shareSchema, type Share } from './share';
import { deleteShareSecrets } from './shareSecrets';

const getShareStore = defineRecordStore({ name: 'shares', version: 1, schema: shareSchema });
const getListeners = defineSingleton(() => new Set<() => void>());

function notifyListeners(services: Services): void {
  getListeners(services).forEach((listener) => listener());
}

/** Calls `listener` after each write. Returns the unsubscriber. */
export function subscribeToShares(services: Services, listener: () => void): () => void {
  const listeners = getListeners(services);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Every record as stored, newest first. */
export async function listStoredShares(services: Services): Promise<Share[]> {
  const records = await getShareStore(services).list();
  return records.map(({ value }) => value).sort((left, right) => right.createdAt - left.createdAt);
}

/** The shares that the user sees, newest first. */
export async function listShares(services: Services): Promise<Share[]> {
  const now = Date.now();
  return (await listStoredShares(services))
    .filter((share) => !(share.state === 'failed' && share.isDismissed))
    .map((share) => applyExpiry(share, now));
}

export async function saveShare(services: Services, share: Share): Promise<void> {
  await getShareStore(services).set(share.id, share);
  notifyListeners(services);
}

/**
 * Applies `transition` to the stored record, unless that has left the state of `share`. A late
 * view count therefore cannot reactivate a revoked share. Returns the stored result.
 */
export async function updateShare<Current extends Share>(
  services: Services,
  share: Current,
  transition: (current: Current) => Share,
): Promise<Share> {
  const result = await getShareStore(services).update(share.id, (stored) => {
    const current = stored ?? share;
    return current.state === share.state ? transition(current as Current) : current;
  });
  notifyListeners(services);
  return result;
}

/** The secrets go first: the secret store cannot list its keys, so only the record leads to them. */
export async function removeShare(services: Services, share: Share): Promise<void> {
  await deleteShareSecrets(services, share.id);
  await getShareStore(services).remove(share.id);
  notifyListeners(services);
}
