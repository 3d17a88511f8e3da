import type { PhotoCandidate } from '@/features/photos/loadPhotoSelection';

export const COLUMN_COUNT = 3;
export const TILE_GAP = 6;

export type SectionName = 'matched' | 'day';

export type GridItem =
  | { type: 'section'; key: SectionName; candidates: PhotoCandidate[] }
  | { type: 'tile'; key: string; candidate: PhotoCandidate };

function buildSection(name: SectionName, candidates: PhotoCandidate[]): GridItem[] {
  const tiles = candidates.map((candidate): GridItem => ({
    type: 'tile',
    key: candidate.asset.id,
    candidate,
  }));
  return [{ type: 'section', key: name, candidates }, ...tiles];
}

/** An asset's section follows its match result and not its tick, so a tap never moves a tile. */
export function buildGridItems(candidates: readonly PhotoCandidate[]): GridItem[] {
  const matched = candidates.filter(({ result }) => result === 'matched');
  const others = candidates.filter(({ result }) => result !== 'matched');
  return [
    ...buildSection('matched', matched),
    ...(others.length > 0 ? buildSection('day', others) : []),
  ];
}
