import { clamp, lerp } from './interpolation';
import type { Series } from './types';

const STEP_COUNT = 160;

export interface SeriesSource {
  sampleCount: number;
  getProgress(index: number): number;
  getValue(index: number): number;
  /** A longer gap between samples, as a fraction of the timer, stays empty. */
  maxGapProgress: number;
}

function computeStepMeans({ sampleCount, getProgress, getValue }: SeriesSource): Series {
  const sums = new Array<number>(STEP_COUNT + 1).fill(0);
  const counts = new Array<number>(STEP_COUNT + 1).fill(0);
  for (let index = 0; index < sampleCount; index++) {
    const step = Math.round(getProgress(index) * STEP_COUNT);
    sums[step] += getValue(index);
    counts[step] += 1;
  }
  return sums.map((sum, step) => (counts[step] > 0 ? sum / counts[step] : null));
}

/** Resamples a recording to equal steps of progress. Returns null when it has no values. */
export function buildSeries(source: SeriesSource): Series | null {
  const series = computeStepMeans(source);
  const known = series.flatMap((value, step) => (value === null ? [] : [{ step, value }]));
  if (known.length === 0) return null;

  // The first and last values extend to the ends of the timer, under the same gap limit.
  const anchors = [
    { ...known[0], step: -1 },
    ...known,
    { ...known[known.length - 1], step: STEP_COUNT + 1 },
  ];
  for (let index = 1; index < anchors.length; index++) {
    const from = anchors[index - 1];
    const to = anchors[index];
    if (to.step - from.step - 1 > source.maxGapProgress * STEP_COUNT) continue;
    for (let step = from.step + 1; step < to.step; step++) {
      series[step] = lerp(from.value, to.value, (step - from.step) / (to.step - from.step));
    }
  }
  return series;
}

export function sampleSeries(series: Series | null, progress: number): number | null {
  'worklet';
  if (series === null) return null;
  const position = progress * (series.length - 1);
  const step = clamp(Math.floor(position), 0, series.length - 2);
  const from = series[step];
  const to = series[step + 1];
  if (from === null || to === null) return series[Math.round(position)];
  return lerp(from, to, position - step);
}
