import { buildMedia, buildMediaList, buildTestStory } from '@test/storyBuilders';

import type { StoryMedia } from './input';

function listCollageIds(media: StoryMedia[]): string[][] {
  const story = buildTestStory({ media });
  return story.segments
    .map(({ mediaIndices }) => mediaIndices.map((index) => story.media[index].id))
    .filter((ids) => ids.length > 1);
}

describe('segments', () => {
  it('gives each of 20 photos its own segment', () => {
    expect(listCollageIds(buildMediaList(20))).toEqual([]);
  });

  it('orders the segments by time', () => {
    const story = buildTestStory({ media: [buildMedia(2700), buildMedia(900)] });
    expect(story.segments.map(({ startS }) => startS)).toEqual([7.5, 25.5]);
  });

  it('makes a collage of the nearest neighbors in time above 20 photos', () => {
    const media = [...buildMediaList(19), buildMedia(1001), buildMedia(1002), buildMedia(1003)];
    expect(listCollageIds(media)).toEqual([['media-1001', 'media-1002', 'media-1003']]);
  });

  it('shows all of 80 evenly spaced photos', () => {
    const media = Array.from({ length: 80 }, (_, index) => buildMedia(index * 40));
    expect(listCollageIds(media).flat()).toHaveLength(80);
  });

  it('limits a collage to four photos', () => {
    expect(Math.max(...listCollageIds(buildMediaList(300)).map((ids) => ids.length))).toBe(4);
  });

  it('puts the cover first in a collage, then favorites', () => {
    const burst = [
      buildMedia(1001),
      buildMedia(1002, { isFavorite: true }),
      buildMedia(1003, { isCover: true }),
    ];
    expect(listCollageIds([...buildMediaList(19), ...burst])).toEqual([
      ['media-1003', 'media-1002', 'media-1001'],
    ]);
  });

  it('keeps every photo for the gallery', () => {
    expect(buildTestStory({ media: buildMediaList(300) }).media).toHaveLength(300);
  });
});
