import { MAX_SEGMENT_COUNT, ROUTE_DURATION_S, SEGMENT_DURATION_S } from './timeline';
import type { MediaSegment, TimedMedia } from './types';

const MAX_COLLAGE_SIZE = 4;

/**
 * Splits time-ordered `media` into at most MAX_SEGMENT_COUNT groups of indices by closing the
 * shortest gaps first. A group outgrows a collage only when no smaller merge remains.
 */
function groupNeighbors(media: readonly TimedMedia[]): number[][] {
  // For an index at either end of a group, the index at the group's other end.
  const otherEnds = media.map((_, index) => index);
  const getGapS = (index: number): number => media[index].offsetS - media[index - 1].offsetS;
  let boundaries = otherEnds.slice(1).sort((first, second) => getGapS(first) - getGapS(second));
  let groupCount = media.length;

  for (let maxSize = MAX_COLLAGE_SIZE; groupCount > MAX_SEGMENT_COUNT; maxSize *= 2) {
    const remainingBoundaries = [];
    for (const boundary of boundaries) {
      const firstIndex = otherEnds[boundary - 1];
      const lastIndex = otherEnds[boundary];
      if (groupCount > MAX_SEGMENT_COUNT && lastIndex - firstIndex < maxSize) {
        otherEnds[firstIndex] = lastIndex;
        otherEnds[lastIndex] = firstIndex;
        groupCount -= 1;
      } else {
        remainingBoundaries.push(boundary);
      }
    }
    boundaries = remainingBoundaries;
  }

  const groups: number[][] = [];
  for (let firstIndex = 0; firstIndex < media.length; firstIndex = otherEnds[firstIndex] + 1) {
    const length = otherEnds[firstIndex] - firstIndex + 1;
    groups.push(Array.from({ length }, (_, offset) => firstIndex + offset));
  }
  return groups;
}

function getPriority({ isCover, isFavorite }: TimedMedia): number {
  return (isCover ? 2 : 0) + (isFavorite ? 1 : 0);
}

/** `media` must be in time order. A collage appears where its most prominent photo was taken. */
export function buildSegments(media: readonly TimedMedia[]): MediaSegment[] {
  return groupNeighbors(media).map((group, segmentIndex) => {
    const mediaIndices = group
      .sort((first, second) => getPriority(media[second]) - getPriority(media[first]))
      .slice(0, MAX_COLLAGE_SIZE);
    const { progress } = media[mediaIndices[0]];
    const startS = progress * ROUTE_DURATION_S + segmentIndex * SEGMENT_DURATION_S;
    return { startS, progress, mediaIndices };
  });
}
