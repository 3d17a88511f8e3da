import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { createFormatter } from '@core/format/formatter';
import type { Manifest } from '@core/manifest/schema';
import { toStoryInput } from '@core/manifest/toStoryInput';
import { buildStory } from '@core/story/buildStory';
import type { Story } from '@core/story/types';

import { Cover } from './Cover';
import { StoryView } from './StoryView';
import { Gallery } from '../gallery/Gallery';
import { PlaybackClock } from '../playback/PlaybackClock';
import { PlayerContext } from '../playback/PlayerContext';
import type { MediaLoader } from '../share/MediaLoader';

interface PlayerProps {
  manifest: Manifest;
  mediaLoader: MediaLoader;
}

function createClock(story: Story, mediaLoader: MediaLoader): PlaybackClock {
  return new PlaybackClock(story, (segmentIndex) =>
    story.segments[segmentIndex].mediaIndices.some(
      (index) => mediaLoader.getState(story.media[index].id, 'image').status === 'loading',
    ),
  );
}

export function Player({ manifest, mediaLoader }: PlayerProps): ReactElement {
  const [units, setUnits] = useState(manifest.units);
  const [hasStarted, setHasStarted] = useState(false);
  const [gallery, setGallery] = useState<{ mediaIndex: number | null } | null>(null);

  const input = useMemo(() => toStoryInput(manifest), [manifest]);
  const story = useMemo(() => buildStory(input, units), [input, units]);
  const formatter = useMemo(() => createFormatter(navigator.language, units), [units]);
  // The units change only the highlights, so one clock serves both stories.
  const [clock] = useState(() => createClock(story, mediaLoader));

  const openGallery = useCallback(
    (mediaIndex: number | null) => {
      clock.pause();
      setGallery({ mediaIndex });
    },
    [clock],
  );
  const context = useMemo(
    () => ({ story, formatter, clock, mediaLoader, openGallery }),
    [story, formatter, clock, mediaLoader, openGallery],
  );

  function startStory(): void {
    setHasStarted(true);
    clock.play();
  }

  return (
    <PlayerContext value={context}>
      {hasStarted ? (
        <StoryView manifest={manifest} onUnitsChange={setUnits} />
      ) : (
        <Cover route={input.route} expiresAt={manifest.expiresAt} onPlay={startStory} />
      )}
      {gallery && <Gallery mediaIndex={gallery.mediaIndex} onClose={() => setGallery(null)} />}
    </PlayerContext>
  );
}
