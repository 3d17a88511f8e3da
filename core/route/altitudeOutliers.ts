import type { RoutePoint, Sport } from '@core/activity/types';
import { computeDistanceM } from '@core/geo/distance';

import { computeElapsedS } from './intervals';

/** A smaller change between two samples is always accepted. */
const ALTITUDE_TOLERANCE_M = 10;
const MAX_VERTICAL_SPEED_MPS: Record<Sport, number> = { run: 2, hike: 2, ride: 5, snow: 15 };
/** The vertical speed that is accepted without horizontal movement: stairs, or slow drift. */
const STATIONARY_VERTICAL_SPEED_MPS = 0.3;
const MIN_SPIKE_M = 15;
const SPIKE_STEP_RATIO = 2;
const MEDIAN_RADIUS = 5;
const MAX_MEDIAN_WINDOW_MS = 360_000;
/** A discontinuous segment of at least this size and duration is a recalibration, not a dropout. */
const MIN_RECALIBRATED_SAMPLE_COUNT = 60;
const MIN_RECALIBRATED_S = 300;

interface AltitudeSample {
  point: RoutePoint;
  altM: number;
}

/** Consecutive samples with no implausible change between them. */
type Segment = AltitudeSample[];

function isPlausibleChange(from: AltitudeSample, to: AltitudeSample, sport: Sport): boolean {
  const excessM = Math.abs(to.altM - from.altM) - ALTITUDE_TOLERANCE_M;
  if (excessM <= 0) return true;
  const elapsedS = computeElapsedS(from.point, to.point);
  return (
    excessM <= MAX_VERTICAL_SPEED_MPS[sport] * elapsedS &&
    excessM <= computeDistanceM(from.point, to.point) + STATIONARY_VERTICAL_SPEED_MPS * elapsedS
  );
}

function computeMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** Compares a sample with the median of a window that is symmetric, so that a slope passes. */
function isSpike(sample: AltitudeSample, index: number, samples: AltitudeSample[]): boolean {
  let radius = Math.min(MEDIAN_RADIUS, index, samples.length - 1 - index);
  while (samples[index + radius].point.t - samples[index - radius].point.t > MAX_MEDIAN_WINDOW_MS) {
    radius--;
  }
  const isNearWindowEnds =
    Math.abs(sample.altM - samples[index - radius].altM) <= MIN_SPIKE_M &&
    Math.abs(sample.altM - samples[index + radius].altM) <= MIN_SPIKE_M;
  if (isNearWindowEnds) return false;

  const windowM = samples.slice(index - radius, index + radius + 1).map(({ altM }) => altM);
  if (Math.abs(sample.altM - computeMedian(windowM)) <= MIN_SPIKE_M) return false;

  // A sparsely sampled summit is also far from the median, but is reached in even steps.
  const stepsM = windowM.slice(1).map((altM, stepIndex) => Math.abs(altM - windowM[stepIndex]));
  return Math.max(...stepsM) > SPIKE_STEP_RATIO * computeMedian(stepsM);
}

function splitIntoSegments(samples: AltitudeSample[], sport: Sport): Segment[] {
  const segments: Segment[] = [];
  let startIndex = 0;
  for (let index = 1; index <= samples.length; index++) {
    if (index === samples.length || !isPlausibleChange(samples[index - 1], samples[index], sport)) {
      segments.push(samples.slice(startIndex, index));
      startIndex = index;
    }
  }
  return segments;
}

function isRecalibrated(segment: Segment): boolean {
  const durationS = computeElapsedS(segment[0].point, segment[segment.length - 1].point);
  return segment.length >= MIN_RECALIBRATED_SAMPLE_COUNT && durationS >= MIN_RECALIBRATED_S;
}

/**
 * Walks away from the trusted `anchor`, in either direction of time. A segment that does not
 * continue the accepted samples is dropped when short, and shifted to continue them when long.
 */
function joinSegments(anchor: AltitudeSample, segments: Segment[], sport: Sport): AltitudeSample[] {
  const acceptedSegments: Segment[] = [];
  let last = anchor;
  for (const segment of segments) {
    const isContinuous = isPlausibleChange(last, segment[0], sport);
    if (!isContinuous && !isRecalibrated(segment)) continue;
    const shiftM = isContinuous ? 0 : last.altM - segment[0].altM;
    const accepted = segment.map(({ point, altM }) => ({ point, altM: altM + shiftM }));
    acceptedSegments.push(accepted);
    last = accepted[accepted.length - 1];
  }
  return acceptedSegments.flat();
}

function selectReliableSamples(samples: AltitudeSample[], sport: Sport): AltitudeSample[] {
  const segments = splitIntoSegments(samples, sport);
  const longest = segments.reduce((best, next) => (next.length > best.length ? next : best));
  const longestIndex = segments.indexOf(longest);
  const earlierSegments = segments.slice(0, longestIndex).map((segment) => segment.reverse());
  return joinSegments(longest[0], earlierSegments.reverse(), sport)
    .reverse()
    .concat(
      longest,
      joinSegments(longest[longest.length - 1], segments.slice(longestIndex + 1), sport),
    );
}

/**
 * Replaces missing and erroneous altitudes by interpolation in time. Afterwards either every
 * point has an altitude or none has.
 */
export function repairAltitudes(points: RoutePoint[], sport: Sport): RoutePoint[] {
  const recordedSamples: AltitudeSample[] = [];
  for (const point of points) {
    if (point.altM !== null) recordedSamples.push({ point, altM: point.altM });
  }
  if (recordedSamples.length === 0) return points;

  const samples = selectReliableSamples(
    recordedSamples.filter((sample, index) => !isSpike(sample, index, recordedSamples)),
    sport,
  );
  let nextIndex = 0;
  return points.map((point) => {
    while (nextIndex < samples.length - 1 && samples[nextIndex].point.t < point.t) nextIndex++;
    const next = samples[nextIndex];
    let altM = next.altM;
    if (nextIndex > 0 && point.t < next.point.t) {
      const previous = samples[nextIndex - 1];
      const fraction = (point.t - previous.point.t) / (next.point.t - previous.point.t);
      altM = previous.altM + fraction * (next.altM - previous.altM);
    }
    return altM === point.altM ? point : { ...point, altM };
  });
}
