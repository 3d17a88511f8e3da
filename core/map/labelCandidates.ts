import type { VectorTileFeature } from '@mapbox/vector-tile';

import type { Bounds } from '@core/geo/types';

import { containsPoint, getBoundsCenter, getLongerSide } from './rectangles';
import type { TilePatch } from './tilePatches';
import type { MapLabel } from './types';

const MAX_CANDIDATE_COUNT = 120;
const MAX_TEXT_LENGTH = 32;
const MIN_TOWN_POPULATION = 20_000;
/** Only the leading candidates keep the prominent style of a town. */
const MAX_TOWN_RANK = 5;
/** Stands in for a missing `population`, by `kind_detail`. */
const DEFAULT_POPULATIONS = new Map<unknown, number>([
  ['city', 100_000],
  ['town', 10_000],
  ['village', 1000],
  ['suburb', 1000],
]);
const MIN_POPULATION = 100;
/** Importance is the base 10 logarithm of a population, so a 2,000 m peak equals 100 people. */
const PEAK_IMPORTANCE_PER_METER = 1 / 1000;
/** Importance lost for each focus length of distance from the center. */
const DISTANCE_PENALTY = 1.5;

export interface LabelCandidate extends MapLabel {
  importance: number;
}

type LabelRank = Pick<LabelCandidate, 'kind' | 'importance'>;

function rankFeature({ properties }: VectorTileFeature): LabelRank | null {
  if (properties.kind === 'peak') {
    const elevationM = Number(properties.elevation) || 0;
    return { kind: 'peak', importance: elevationM * PEAK_IMPORTANCE_PER_METER };
  }
  const isSettlement = properties.kind === 'locality';
  if (!isSettlement && properties.kind !== 'neighbourhood') return null;
  const population = Math.max(
    Number(properties.population) || (DEFAULT_POPULATIONS.get(properties.kind_detail) ?? 0),
    MIN_POPULATION,
  );
  const kind = isSettlement && population >= MIN_TOWN_POPULATION ? 'town' : 'locality';
  return { kind, importance: Math.log10(population) };
}

export function readLabelCandidates({ tile, tileBounds, area }: TilePatch): LabelCandidate[] {
  const candidates: LabelCandidate[] = [];
  for (const layer of [tile.layers.places, tile.layers.pois]) {
    for (let index = 0; index < (layer?.length ?? 0); index++) {
      const feature = layer.feature(index);
      const text = feature.properties.name;
      const rank = rankFeature(feature);
      if (!rank || typeof text !== 'string' || text.length > MAX_TEXT_LENGTH) continue;
      const tileUnitM = (tileBounds.maxX - tileBounds.minX) / layer.extent;
      const [tileX, tileY] = feature.bbox();
      const x = Math.round(tileBounds.minX + tileX * tileUnitM);
      const y = Math.round(tileBounds.minY + tileY * tileUnitM);
      if (containsPoint(area, { x, y })) candidates.push({ x, y, text, ...rank });
    }
  }
  return candidates;
}

/** Keeps the first candidate of each name, and returns the most relevant to `focus` first. */
export function selectLabels(candidates: readonly LabelCandidate[], focus: Bounds): MapLabel[] {
  const center = getBoundsCenter(focus);
  const penaltyPerMeter = DISTANCE_PENALTY / getLongerSide(focus);
  const scoredLabels = new Map<string, { label: MapLabel; score: number }>();
  for (const { importance, ...label } of candidates) {
    if (scoredLabels.has(label.text)) continue;
    const distanceM = Math.hypot(label.x - center.x, label.y - center.y);
    scoredLabels.set(label.text, { label, score: importance - distanceM * penaltyPerMeter });
  }
  return [...scoredLabels.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ label }, rank) =>
      label.kind === 'town' && rank >= MAX_TOWN_RANK ? { ...label, kind: 'locality' } : label,
    );
}
