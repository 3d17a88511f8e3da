import type { Size } from '@core/geo/types';

import type { Series, Story } from './types';

/** The least range that fills a band, so that sensor noise on a flat route stays flat. */
const MIN_ALTITUDE_RANGE_M = 40;
const MIN_HEART_RATE_RANGE_BPM = 30;
const STROKE_MARGIN = 2;

/** SVG path data in the strip's own coordinates; '' for a series that is absent. */
export interface StripGeometry {
  altitudeLine: string;
  altitudeArea: string;
  heartRateLine: string;
}

interface Band {
  width: number;
  top: number;
  bottom: number;
  minRange: number;
}

function buildLinePath(series: Series | null, { width, top, bottom, minRange }: Band): string {
  if (series === null) return '';
  const values = series.filter((value) => value !== null);
  const min = Math.min(...values);
  const range = Math.max(Math.max(...values) - min, minRange);
  const commands = series.map((value, step) => {
    if (value === null) return '';
    const x = (step / (series.length - 1)) * width;
    const y = bottom - ((value - min) / range) * (bottom - top);
    const isContinued = step > 0 && series[step - 1] !== null;
    return `${isContinued ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return commands.join('');
}

/** The x axis is the route's progress, as on the scrub bar. A lone series uses the full height. */
export function buildStripGeometry(story: Story, { width, height }: Size): StripGeometry {
  const { altitudesM, heartRatesBpm } = story;
  const altitudeLine = buildLinePath(altitudesM, {
    width,
    top: heartRatesBpm ? 0.3 * height : STROKE_MARGIN,
    bottom: 0.88 * height,
    minRange: MIN_ALTITUDE_RANGE_M,
  });
  const heartRateLine = buildLinePath(heartRatesBpm, {
    width,
    top: STROKE_MARGIN,
    bottom: (altitudesM ? 0.45 : 0.88) * height,
    minRange: MIN_HEART_RATE_RANGE_BPM,
  });
  return {
    altitudeLine,
    altitudeArea: altitudeLine && `${altitudeLine}V${height}H0Z`,
    heartRateLine,
  };
}
