import './Cover.css';

import { useMemo, type ReactElement } from 'react';

import { sports } from '@/locales/en/common.json';
import { counters as counterStrings } from '@/locales/en/story.json';
import type { RoutePoint, Timestamp } from '@core/activity/types';
import { formatDuration } from '@core/format/formatter';
import { buildOutlinePath, OUTLINE_SIZE } from '@core/route/outline';
import { getAspectRatio } from '@core/story/collage';
import { DIAL_RADIUS } from '@core/story/dial';
import { computeFrame } from '@core/story/frame';
import type { StoryMedia } from '@core/story/input';
import { describeCounters } from '@core/story/readouts';

import { PrivacyNotice } from './PrivacyNotice';
import { Button } from '../components/Button';
import { DIAL_VIEW_BOX, DialTicks } from '../components/DialTicks';
import { Icon } from '../components/Icon';
import { MediaImage } from '../components/MediaImage';
import { Statistic } from '../components/Statistic';
import { Wordmark } from '../components/Wordmark';
import { useMediaResource } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { useShortcuts } from '../playback/useShortcuts';
import { formatSubtitle, formatTitle } from '../strings';

const MAX_SHORT_TITLE_LENGTH = 24;

interface CoverProps {
  route: RoutePoint[];
  expiresAt: Timestamp;
  onPlay: () => void;
}

/** The route, or the dial of a numbers-only story. */
function Outline({ route }: Pick<CoverProps, 'route'>): ReactElement {
  const { sport } = usePlayer().story.activity;
  const path = useMemo(() => buildOutlinePath(route), [route]);
  if (path === '') {
    return (
      <svg className="cover-outline" viewBox={DIAL_VIEW_BOX} aria-hidden>
        <DialTicks />
        <circle r={DIAL_RADIUS} />
        <text className="text-display">{sports[sport]}</text>
      </svg>
    );
  }
  return (
    <svg className="cover-outline" viewBox={`0 0 ${OUTLINE_SIZE} ${OUTLINE_SIZE}`} aria-hidden>
      <path d={path} />
    </svg>
  );
}

function CoverPhoto({ media }: { media: StoryMedia }): ReactElement | null {
  const { status } = useMediaResource(media.id, 'image', 'visible');
  if (status === 'failed') return null;
  return (
    <div className="cover-photo" style={{ '--aspect-ratio': getAspectRatio(media) }}>
      <MediaImage mediaId={media.id} priority="visible" isLarge />
    </div>
  );
}

export function Cover({ route, expiresAt, onPlay }: CoverProps): ReactElement {
  const { story, formatter } = usePlayer();
  const { activity, media, durationS } = story;
  const coverMedia = media.find(({ isCover }) => isCover) ?? media.at(0);
  const totals = describeCounters(story, computeFrame(story, durationS), formatter);
  const title = formatTitle(activity);
  const isTitleLong = title.length > MAX_SHORT_TITLE_LENGTH;
  useShortcuts({ ' ': onPlay, enter: onPlay, k: onPlay });

  return (
    <main className="cover">
      <Wordmark />
      <div className="cover-picture">
        <div className="cover-composition">
          {coverMedia && <CoverPhoto media={coverMedia} />}
          <Outline route={route} />
        </div>
      </div>
      <div className="cover-details">
        <h1 className={`text-display ${isTitleLong ? 'cover-long-title' : ''}`}>{title}</h1>
        <p className="text-body secondary">{formatSubtitle(activity, formatter)}</p>
        <dl className="cover-totals">
          {totals.map(({ kind, quantity }) => (
            <Statistic key={kind} label={counterStrings[kind]} quantity={quantity} />
          ))}
        </dl>
        <Button variant="accent" className="cover-play" onClick={onPlay}>
          <Icon name="play" size={18} isFilled />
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
