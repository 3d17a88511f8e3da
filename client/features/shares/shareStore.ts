import { Mutex } from 'async-mutex';

import { defineSingleton, type Services } from '@/platform/Services';
import { defineRecordStore } from '@/storage/recordStore';

import { applyExpiry, shareSchema, type Share } from './share';
import { deleteShareSecrets } from './shareSecrets';

const getShareStore = defineRecordStore({ name: 'shares', version: 1, schema: shareSchema });
/** Keeps an update that read a record from writing it back after its removal. */
const getWriteMutex = defineSingleton(() => new Mutex());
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
 * Applies `transition` to the stored record, unless that was removed or has left the state of
 * `share`: a late response must not bring a share back. Returns the new record, or else null.
 */
export function updateShare<Current extends Share>(
  services: Services,
  share: Current,
  transition: (current: Current) => Share,
): Promise<Share | null> {
  return getWriteMutex(services).runExclusive(async () => {
    const stored = await getShareStore(services).get(share.id);
    if (stored?.state !== share.state) return null;
    const updatedShare = transition(stored as Current);
    await saveShare(services, updatedShare);
    return updatedShare;
  });
}

/** The secrets go first: the secret store cannot list its keys, so only the record leads to them. */
export async function removeShare(services: Services, share: Share): Promise<void> {
  await deleteShareSecrets(services, share.id);
  await getWriteMutex(services).runExclusive(() => getShareStore(services).remove(share.id));
  notifyListeners(services);
}
