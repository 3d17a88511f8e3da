import { useSyncExternalStore } from 'react';

function subscribeToFullscreen(onChange: () => void): () => void {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

export function useIsFullscreen(): boolean {
  return useSyncExternalStore(subscribeToFullscreen, () => Boolean(document.fullscreenElement));
}

/** Does nothing where only videos can be fullscreen, as on an iPhone. */
export function toggleFullscreen(): void {
  if (!document.fullscreenEnabled) return;
  const request = document.fullscreenElement
    ? document.exitFullscreen()
    : document.documentElement.requestFullscreen();
  request.catch(console.warn);
}
