import { formatDuration, type Formatter, isPaceSport, type Quantity } from '@core/format/formatter';
import { MS_PER_SECOND } from '@core/route/timer';

import { type Frame, sampleRoute } from './frame';
import type { Story, StoryHighlight } from './types';

/** `kind` is a key under `counters` in the story's strings. */
export interface Counter {
  kind: 'distance' | 'time' | 'pace' | 'speed';
  quantity: Quantity;
}

/** `key` is under `strip` in the story's strings, whose placeholders `values` fills. */
export interface StripReadout {
  key: 'altitude' | 'ascent' | 'heartRate' | 'heartRateSummary';
  values: Record<string, string>;
}

/** `key` is under `highlights` in the story's strings; `icon` is the name of a Feather icon. */
export interface HighlightReadout {
  key: 'fastestKilometer' | 'fastestMile' | 'highestPoint' | 'topSpeed' | 'runCount' | 'descent';
  icon: (typeof HIGHLIGHT_ICONS)[StoryHighlight['kind']];
  quantity: Quantity;
}

export const HIGHLIGHT_ICONS = {
  fastestSplit: 'zap',
  highestPoint: 'triangle',
  topSpeed: 'zap',
  runCount: 'repeat',
  descent: 'trending-down',
} as const;

/** The first counter is the prominent one. A workout with no distance has only the time. */
export function describeCounters(story: Story, frame: Frame, formatter: Formatter): Counter[] {
  const { sport, distanceM } = story.activity;
  const time: Counter = {
    kind: 'time',
    quantity: { value: formatDuration(frame.timerS), unit: '' },
  };
  if (!distanceM) return [time];
  return [
    { kind: 'distance', quantity: formatter.formatDistance(frame.distanceM) },
    time,
    {
      kind: isPaceSport(sport) ? 'pace' : 'speed',
      quantity: formatter.formatPace(sport, frame.speedMps),
    },
  ];
}

/** The live altitude, and the total ascent once the route is complete. */
export function describeElevation(
  story: Story,
  frame: Frame,
  formatter: Formatter,
): StripReadout | null {
  const { ascentM } = story.activity;
  // On a downhill day the lifts did the climbing.
  const isDownhillDay = story.highlights.some(({ kind }) => kind === 'descent');
  if (frame.phase === 'outro' && ascentM !== null && !isDownhillDay) {
    return { key: 'ascent', values: { ...formatter.formatElevation(ascentM) } };
  }
  if (frame.altitudeM === null) return null;
  return { key: 'altitude', values: { ...formatter.formatElevation(frame.altitudeM) } };
}

/** The live heart rate, and its average and maximum once the route is complete. */
export function describeHeartRate(
  story: Story,
  frame: Frame,
  formatter: Formatter,
): StripReadout | null {
  const { avgHrBpm, maxHrBpm } = story.activity;
  if (frame.phase === 'outro' && avgHrBpm !== null && maxHrBpm !== null) {
    const values = {
      average: formatter.formatNumber(avgHrBpm),
      max: formatter.formatNumber(maxHrBpm),
    };
    return { key: 'heartRateSummary', values };
  }
  if (frame.heartRateBpm === null) return null;
  return { key: 'heartRate', values: { value: formatter.formatNumber(frame.heartRateBpm) } };
}

export function describeHighlight(
  highlight: StoryHighlight,
  formatter: Formatter,
): HighlightReadout {
  const icon = HIGHLIGHT_ICONS[highlight.kind];
  switch (highlight.kind) {
    case 'fastestSplit':
      return {
        key: formatter.units === 'km' ? 'fastestKilometer' : 'fastestMile',
        icon,
        quantity: { value: formatDuration(highlight.durationS), unit: '' },
      };
    case 'highestPoint':
      return {
        key: highlight.kind,
        icon,
        quantity: formatter.formatElevation(highlight.altitudeM),
      };
    case 'topSpeed':
      return { key: highlight.kind, icon, quantity: formatter.formatSpeed(highlight.speedMps) };
    case 'runCount':
      return {
        key: highlight.kind,
        icon,
        quantity: { value: formatter.formatNumber(highlight.count), unit: '' },
      };
    case 'descent':
      return { key: highlight.kind, icon, quantity: formatter.formatElevation(highlight.descentM) };
  }
}

/** Returns the local time at which a photo was taken and, on a route, the distance there. */
export function describeMoment(story: Story, mediaIndex: number, formatter: Formatter): string {
  const { activity } = story;
  const { offsetS, progress } = story.media[mediaIndex];
  const takenAt = { ...activity, start: activity.start + offsetS * MS_PER_SECOND };
  const time = formatter.formatDate(takenAt, 'time');
  if (story.origin === null || activity.distanceM === null) return time;
  const { value, unit } = formatter.formatDistance(
    sampleRoute(story.keyframes, progress).distanceM,
  );
  return `${time} · ${unit} ${value}`;
}
