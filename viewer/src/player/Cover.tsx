import './Cover.css';

import { useMemo, type ReactElement } from 'react';
import { Play } from 'react-feather';

import { counters as counterStrings } from '@/locales/en/story.json';
import type { RoutePoint, Timestamp } from '@core/activity/types';
import { formatDuration } from '@core/format/formatter';
import { buildOutlinePath, OUTLINE_SIZE } from '@core/route/outline';
import { getAspectRatio } from '@core/story/collage';
import { DIAL_RADIUS } from '@core/story/dial';
import { computeFrame } from '@core/story/frame';
import { describeCounters } from '@core/story/readouts';

import { PrivacyNotice } from './PrivacyNotice';
import { Button } from '../components/Button';
import { DIAL_VIEW_BOX, DialTicks } from '../components/DialTicks';
import { MediaImage } from '../components/MediaImage';
import { Statistic } from '../components/Statistic';
import { Wordmark } from '../components/Wordmark';
import { usePlayer } from '../playback/PlayerContext';
import { formatSubtitle, formatTitle } from '../strings';

interface CoverProps {
  route: RoutePoint[];
  expiresAt: Timestamp;
  onPlay: () => void;
}

/** The route, or the dial of a numbers-only story. */
function Outline({ route }: Pick<CoverProps, 'route'>): ReactElement {
  const path = useMemo(() => buildOutlinePath(route), [route]);
  if (path === '') {
    return (
      <svg className="cover-outline" viewBox={DIAL_VIEW_BOX} aria-hidden>
        <DialTicks />
        <circle r={DIAL_RADIUS} />
      </svg>
    );
  }
  return (
    <svg className="cover-outline" viewBox={`0 0 ${OUTLINE_SIZE} ${OUTLINE_SIZE}`} aria-hidden>
      <path d={path} />
    </svg>
  );
}

export function Cover({ route, expiresAt, onPlay }: CoverProps): ReactElement {
  const { story, formatter } = usePlayer();
  const { activity, media, durationS } = story;
  const coverMedia = media.find(({ isCover }) => isCover) ?? media.at(0);
  const totals = describeCounters(story, computeFrame(story, durationS), formatter);

  return (
    <main className="cover">
      <Wordmark />
      <div className="cover-picture">
        {coverMedia ? (
          <div className="cover-print" style={{ '--aspect-ratio': getAspectRatio(coverMedia) }}>
            <MediaImage mediaId={coverMedia.id} priority="visible" isLarge />
            {route.length > 0 && <Outline route={route} />}
          </div>
        ) : (
          <Outline route={route} />
        )}
      </div>
      <div className="cover-details">
        <h1 className="text-display">{formatTitle(activity)}</h1>
        <p className="text-body secondary">{formatSubtitle(activity, formatter)}</p>
        <dl className="cover-totals">
          {totals.map(({ kind, quantity }) => (
            <Statistic key={kind} label={counterStrings[kind]} quantity={quantity} />
          ))}
        </dl>
        <Button variant="accent" className="cover-play" autoFocus onClick={onPlay}>
          <Play size={18} fill="currentColor" aria-hidden />
          Play story
          <span className="text-number-small">{formatDuration(durationS)}</span>
        </Button>
      </div>
      <p className="cover-notice text-footnote muted">
        <PrivacyNotice expiresAt={expiresAt} />
      </p>
    </main>
  );
}
