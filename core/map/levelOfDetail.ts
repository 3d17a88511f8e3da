import { MAP_PATH_KINDS, type MapPathKind } from './types';

/** Above this size of the focus, a path is too dense to read. */
const MAX_FOCUS_SIDES_M: Partial<Record<MapPathKind, number>> = {
  buildings: 2600,
  streams: 12_000,
  trails: 12_000,
  pistes: 25_000,
  lifts: 25_000,
  minorRoads: 45_000,
  railways: 80_000,
};

type FadeRange = [hiddenSideM: number, opaqueSideM: number];

/** GSHHG shores are about 170 m off, and Natural Earth's features about 850 m. */
const SHORE_FADE: FadeRange = [500, 4000];
const NATURAL_EARTH_FADE: FadeRange = [5000, 11_000];

/** The world base fades out as the focus shrinks toward the error of its sources. */
export function computeWorldOpacity(kind: MapPathKind, focusSideM: number): number {
  const isShore = kind === 'water' || kind === 'shorelines';
  const [hiddenSideM, opaqueSideM] = isShore ? SHORE_FADE : NATURAL_EARTH_FADE;
  return Math.max(0, Math.min(1, (focusSideM - hiddenSideM) / (opaqueSideM - hiddenSideM)));
}

export function getOmittedStreetKinds(focusSideM: number): Set<MapPathKind> {
  return new Set(
    MAP_PATH_KINDS.filter((kind) => focusSideM > (MAX_FOCUS_SIDES_M[kind] ?? Infinity)),
  );
}

export function getOmittedWorldKinds(focusSideM: number): Set<MapPathKind> {
  const hiddenKinds = MAP_PATH_KINDS.filter((kind) => computeWorldOpacity(kind, focusSideM) === 0);
  return new Set([...hiddenKinds, ...getOmittedStreetKinds(focusSideM)]);
}
