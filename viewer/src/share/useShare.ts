import { useCallback, useEffect, useState } from 'react';

import type { Manifest } from '@core/manifest/schema';

import { getFailureReason, ShareError, type FailureReason } from './errors';
import { MediaLoader } from './MediaLoader';
import { ShareClient } from './ShareClient';

/** A page that is already open notices an unshare within this time. */
const AVAILABILITY_INTERVAL_MS = 30_000;

export type ShareState =
  | { status: 'loading' }
  | { status: 'failed'; reason: FailureReason }
  | { status: 'ready'; manifest: Manifest; mediaLoader: MediaLoader };

/** Reports each change of state to `setState` until `signal` aborts. */
async function openShare(
  setState: (state: ShareState) => void,
  signal: AbortSignal,
): Promise<void> {
  if (document.querySelector('meta[name="share-status"][content="gone"]')) {
    throw new ShareError('gone', 'the page has share-status=gone');
  }
  const client = await ShareClient.fromLink(window.location);
  const manifest = await client.fetchManifest();
  if (signal.aborted) return;

  const mediaLoader = new MediaLoader(
    manifest.media,
    (reference) => client.fetchObject(reference),
    handleLateError,
  );
  const intervalId = setInterval(() => {
    if (!document.hidden) client.checkAvailability().catch(handleLateError);
  }, AVAILABILITY_INTERVAL_MS);

  function closeShare(): void {
    clearInterval(intervalId);
    mediaLoader.dispose();
  }

  /** Once the manifest is loaded, only the end of the share stops the story. */
  function handleLateError(error: unknown): void {
    console.warn(error);
    if (signal.aborted || getFailureReason(error) !== 'gone') return;
    closeShare();
    setState({ status: 'failed', reason: 'gone' });
  }

  signal.addEventListener('abort', closeShare);
  setState({ status: 'ready', manifest, mediaLoader });
}

/** Opens the share in the address bar. */
export function useShare(): { state: ShareState; retry: () => void } {
  const [state, setState] = useState<ShareState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  const retry = useCallback(() => {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }, []);

  useEffect(() => {
    const controller = new AbortController();
    openShare(setState, controller.signal).catch((error: unknown) => {
      console.warn(error);
      if (controller.signal.aborted) return;
      setState({ status: 'failed', reason: getFailureReason(error) });
    });
    return () => controller.abort();
  }, [attemptCount]);

  // Pasting the whole link over an incomplete one changes only the fragment, without a page load.
  useEffect(() => {
    window.addEventListener('hashchange', retry);
    return () => window.removeEventListener('hashchange', retry);
  }, [retry]);

  return { state, retry };
}
