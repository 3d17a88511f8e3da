import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { useSettings } from '@/features/settings/queries';
import { usePlayback } from '@/features/story/usePlayback';
import type { LoadedStory } from '@/features/story/useStoryInput';
import { buildStory } from '@core/story/buildStory';
import { sizes } from '@core/theme/metrics';

import { Controls } from './dashboard/Controls';
import { Dashboard } from './dashboard/Dashboard';
import { EndCard } from './ending/EndCard';
import { PosterDialog } from './ending/PosterDialog';
import { Header } from './heading/Header';
import { Notice } from './heading/Notice';
import { OpeningTitle } from './heading/OpeningTitle';
import { Lightbox } from './media/Lightbox';
import { MediaStage } from './media/MediaStage';
import { MissingMediaContext } from './media/StoryImage';
import { Scene } from './scene/Scene';
import { useCamera } from './scene/useCamera';
import type { PlayerMetrics } from './usePlayerMetrics';
import { useStoryLayout } from './useStoryLayout';

/** Holds the screen awake while it is mounted. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface StoryPlayerProps {
  loadedStory: LoadedStory;
  metrics: PlayerMetrics;
  onRetry: () => void;
}

/** Renders when the user acts and when the story ends, never for the passing of time. */
export function StoryPlayer({ loadedStory, metrics, onRetry }: StoryPlayerProps): ReactElement {
  const { input, nearbyRoutes } = loadedStory;
  const { units } = useSettings();
  const story = useMemo(() => buildStory(input, units), [input, units]);
  const missingIds = useMemo(
    () => new Set(input.media.filter(({ isMissing }) => isMissing).map(({ id }) => id)),
    [input.media],
  );

  const [noticeHeight, setNoticeHeight] = useState(0);
  const [openMediaIndex, setOpenMediaIndex] = useState<number | null>(null);
  const [isPosterOpen, setIsPosterOpen] = useState(false);
  // The chip's row is reserved, because the weather can arrive after playback has begun.
  const canHaveWeather = story.origin !== null || input.activity.recordedWeather !== null;
  const extrasHeight = (canHaveWeather ? sizes.touchTarget : 0) + noticeHeight;
  const layout = useStoryLayout(story, input.map, metrics, extrasHeight);
  const playback = usePlayback(story);
  const { playhead, pause } = playback;
  const camera = useCamera(playhead, layout);

  const openMedia = useCallback(
    (mediaIndex: number) => {
      pause();
      setOpenMediaIndex(mediaIndex);
    },
    [pause],
  );

  return (
    <MissingMediaContext value={missingIds}>
      {playback.isPlaying && <KeepAwake />}
      <Scene
        playhead={playhead}
        camera={camera}
        layout={layout}
        map={input.map}
        nearbyRoutes={nearbyRoutes}
        metrics={metrics}
        onOpenMedia={openMedia}
      />
      <Header playhead={playhead} input={input} metrics={metrics} onOpenWeather={pause}>
        <Notice loadedStory={loadedStory} onRetry={onRetry} onHeightChange={setNoticeHeight} />
      </Header>
      <MediaStage playback={playback} camera={camera} layout={layout} onOpenMedia={openMedia} />
      <EndCard
        playhead={playhead}
        metrics={metrics}
        onOpenMedia={openMedia}
        onSharePoster={() => setIsPosterOpen(true)}
      />
      <OpeningTitle playhead={playhead} metrics={metrics} />
      <Dashboard playhead={playhead} metrics={metrics}>
        <Controls playback={playback} activityId={input.activity.id} metrics={metrics} />
      </Dashboard>
      {openMediaIndex !== null && (
        <Lightbox
          story={story}
          initialIndex={openMediaIndex}
          metrics={metrics}
          onClose={() => setOpenMediaIndex(null)}
        />
      )}
      {isPosterOpen && (
        <PosterDialog input={input} metrics={metrics} onClose={() => setIsPosterOpen(false)} />
      )}
    </MissingMediaContext>
  );
}
