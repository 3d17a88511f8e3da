import './Counters.css';

import type { ReactElement } from 'react';

import { counters as counterStrings } from '@/locales/en/story.json';
import { computeFrame } from '@core/story/frame';
import { describeCounters } from '@core/story/readouts';

import { Statistic } from '../components/Statistic';
import { useOpacityRef, usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';

export function Counters(): ReactElement {
  const { story, formatter } = usePlayer();
  const frame = usePlaybackState((state) => state.readoutFrame);
  const ref = useOpacityRef<HTMLDListElement>(({ overlayOpacity }) => overlayOpacity);
  const totals = describeCounters(story, computeFrame(story, story.durationS), formatter);
  // The dial of a numbers-only story shows the first counter.
  const firstIndex = story.origin === null ? 1 : 0;
  const counters = describeCounters(story, frame, formatter).slice(firstIndex);
  return (
    <dl ref={ref} className="counters">
      {counters.map(({ kind, quantity }, index) => (
        <Statistic
          key={kind}
          label={counterStrings[kind]}
          quantity={quantity}
          widestQuantity={totals[firstIndex + index].quantity}
          size={firstIndex + index === 0 ? 'display' : 'large'}
        />
      ))}
    </dl>
  );
}
