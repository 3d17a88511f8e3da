import { useCallback, useEffect, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import type { RefObject } from 'react';

import type { Frame } from '@core/story/frame';

import type { PlaybackState } from './PlaybackClock';
import { usePlayer } from './PlayerContext';
import type { Priority, ResourceKind, ResourceState } from '../share/MediaLoader';

/** Renders again when the result of `select` changes. */
export function usePlaybackState<Value>(select: (state: PlaybackState) => Value): Value {
  const { clock } = usePlayer();
  return useSyncExternalStore(clock.subscribe, () => select(clock.state));
}

/** Returns a ref whose element `applyFrame` updates on every frame, without a React render. */
export function useAnimatedRef<Target extends Element = HTMLDivElement>(
  applyFrame: (element: Target, frame: Frame) => void,
): RefObject<Target | null> {
  const { clock } = usePlayer();
  const ref = useRef<Target>(null);
  useLayoutEffect(() => {
    const update = (): void => {
      if (ref.current) applyFrame(ref.current, clock.state.frame);
    };
    update();
    return clock.subscribe(update);
  }, [clock, applyFrame]);
  return ref;
}

/** At zero opacity the element also leaves the tab order and the accessibility tree. */
export function setOpacity(element: HTMLElement | SVGElement, opacity: number): void {
  element.style.opacity = String(opacity);
  element.style.visibility = opacity > 0 ? '' : 'hidden';
}

export function useOpacityRef<Target extends HTMLElement = HTMLDivElement>(
  getOpacity: (frame: Frame) => number,
): RefObject<Target | null> {
  return useAnimatedRef<Target>((element, frame) => setOpacity(element, getOpacity(frame)));
}

/** Advances the clock while it plays, and pauses it when the page is hidden. */
export function useAnimationLoop(): void {
  const { clock } = usePlayer();
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  useEffect(() => {
    if (!isPlaying) return;
    let previousTimeMs: number | null = null;
    let requestId = requestAnimationFrame(function advanceClock(timeMs) {
      requestId = requestAnimationFrame(advanceClock);
      if (clock.state.isPlaying) clock.advance((timeMs - (previousTimeMs ?? timeMs)) / 1000);
      previousTimeMs = timeMs;
    });
    document.addEventListener('visibilitychange', clock.pause);
    return () => {
      cancelAnimationFrame(requestId);
      document.removeEventListener('visibilitychange', clock.pause);
    };
  }, [clock, isPlaying]);
}

/** Keeps the screen on during playback, where the browser allows it. */
export function useWakeLock(): void {
  const isPlaying = usePlaybackState((state) => state.isPlaying);
  useEffect(() => {
    if (!isPlaying || !('wakeLock' in navigator)) return;
    const request = navigator.wakeLock.request('screen').catch(console.warn);
    return () => void request.then((sentinel) => sentinel?.release());
  }, [isPlaying]);
}

/** Downloads the resource for as long as the component is mounted. */
export function useMediaResource(
  mediaId: string,
  kind: ResourceKind,
  priority: Priority,
): ResourceState {
  const { mediaLoader } = usePlayer();
  const subscribe = useCallback(
    (onChange: () => void) => mediaLoader.subscribe(mediaId, kind, { priority, onChange }),
    [mediaLoader, mediaId, kind, priority],
  );
  useEffect(() => mediaLoader.retry(mediaId, kind), [mediaLoader, mediaId, kind]);
  return useSyncExternalStore(subscribe, () => mediaLoader.getState(mediaId, kind));
}
