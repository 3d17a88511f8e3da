import './StoryView.css';

import { useMemo, useRef, type ReactElement } from 'react';

import type { UnitSystem } from '@core/format/units';
import type { Manifest } from '@core/manifest/schema';
import { layoutStory } from '@core/story/layout';

import { Controls } from './Controls';
import { Counters } from './Counters';
import { OpeningTitle } from './OpeningTitle';
import { PrivacyNotice } from './PrivacyNotice';
import { Scrubber } from './Scrubber';
import { Summary } from './Summary';
import { WeatherChip } from './WeatherChip';
import { Wordmark } from '../components/Wordmark';
import { useAnimationLoop, useOpacityRef, useWakeLock } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { useKeyboardControl } from '../playback/useKeyboardControl';
import { useViewport } from '../playback/useViewport';
import { Scene } from '../scene/Scene';
import { formatSubtitle, formatTitle } from '../strings';

interface StoryViewProps {
  manifest: Manifest;
  onUnitsChange: (units: UnitSystem) => void;
}

export function StoryView({ manifest, onUnitsChange }: StoryViewProps): ReactElement {
  const { map, weather, expiresAt } = manifest;
  const { story, formatter } = usePlayer();
  useAnimationLoop();
  useKeyboardControl();
  useWakeLock();

  const stageRef = useRef<HTMLDivElement>(null);
  const summaryStageRef = useRef<HTMLDivElement>(null);
  const viewport = useViewport(stageRef, summaryStageRef);
  const layout = useMemo(
    () => viewport && layoutStory(story, map, viewport),
    [story, map, viewport],
  );

  const headingRef = useOpacityRef((frame) => frame.overlayOpacity);

  return (
    <main className="story">
      {layout && <Scene layout={layout} map={map} />}
      <header className="story-header">
        <div ref={headingRef} className="story-heading">
          <h1 className="text-heading">{formatTitle(story.activity)}</h1>
          <p className="text-caption secondary">{formatSubtitle(story.activity, formatter)}</p>
          {weather && <WeatherChip weather={weather} />}
        </div>
        <Wordmark />
      </header>
      <div ref={stageRef} className="story-stage">
        <div ref={summaryStageRef} />
        <Summary />
      </div>
      <footer className="story-footer">
        <OpeningTitle />
        <Counters />
        <Scrubber />
        <Controls onUnitsChange={onUnitsChange} />
        <p className="story-notice text-footnote muted">
          <PrivacyNotice expiresAt={expiresAt} />
          {map && <span>{map.attribution}</span>}
        </p>
      </footer>
    </main>
  );
}
