import type { Size } from '@core/geo/types';

import { clamp } from './interpolation';
import type { Rect } from './types';

const TILE_GAP = 4;
/** A panorama beyond this ratio is cropped to it rather than shown as a sliver. */
const MAX_ASPECT_RATIO = 4;

/** The candidate arrangements for 1 to 4 tiles, as the number of tiles in each row. */
const ROW_PATTERNS = [
  [[1]],
  [[2], [1, 1]],
  [[1, 2], [2, 1], [3], [1, 1, 1]],
  [[2, 2], [1, 3], [1, 2, 1], [4]],
];

export interface Collage {
  /** In screen coordinates. */
  rect: Rect;
  /** Relative to `rect`, in the order of the segment's `mediaIndices`. */
  tiles: Rect[];
}

/** A library can report a size of zero for an asset that it has not indexed. */
export function getAspectRatio({ width, height }: Size): number {
  if (width <= 0 || height <= 0) return 1;
  return clamp(width / height, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO);
}

function arrangeRows(aspectRatios: readonly number[], pattern: number[], area: Rect): Collage {
  let nextIndex = 0;
  const rows = pattern.map((tileCount) => {
    const ratios = aspectRatios.slice(nextIndex, nextIndex + tileCount);
    nextIndex += tileCount;
    const ratioSum = ratios.reduce((sum, ratio) => sum + ratio, 0);
    return { ratios, ratioSum, gapWidth: TILE_GAP * (tileCount - 1) };
  });

  // A row's height is (width - gapWidth) / ratioSum; solve for the width that fills the height.
  const heightPerWidth = rows.reduce((sum, row) => sum + 1 / row.ratioSum, 0);
  const fixedHeight = rows.reduce(
    (sum, row) => sum + TILE_GAP - row.gapWidth / row.ratioSum,
    -TILE_GAP,
  );
  const width = Math.min(area.width, (area.height - fixedHeight) / heightPerWidth);
  const height = width * heightPerWidth + fixedHeight;

  const tiles: Rect[] = [];
  let y = 0;
  for (const { ratios, ratioSum, gapWidth } of rows) {
    const rowHeight = (width - gapWidth) / ratioSum;
    let x = 0;
    for (const ratio of ratios) {
      tiles.push({ x, y, width: rowHeight * ratio, height: rowHeight });
      x += rowHeight * ratio + TILE_GAP;
    }
    y += rowHeight + TILE_GAP;
  }
  const x = area.x + (area.width - width) / 2;
  return { rect: { x, y: area.y + (area.height - height) / 2, width, height }, tiles };
}

/** Centers one to four pictures in `area`, as large as possible, each in its own aspect ratio. */
export function layoutCollage(sizes: readonly Size[], area: Rect): Collage {
  const aspectRatios = sizes.map(getAspectRatio);
  const scoreCollage = ({ tiles }: Collage): number =>
    tiles.reduce((product, tile) => product * tile.width * tile.height, 1);
  return ROW_PATTERNS[sizes.length - 1]
    .map((pattern) => arrangeRows(aspectRatios, pattern, area))
    .reduce((best, collage) => (scoreCollage(collage) > scoreCollage(best) ? collage : best));
}
