import { z } from 'zod';

import { EMPTY_TOTALS } from '@/platform/health/HealthSource';
import { SPORTS } from '@core/activity/types';

import type { FakeWorkout } from './fakes/FakeHealthSource';

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));
const optionalNumberSchema = z.number().nullable().default(null);

const workoutFileSchema = z.object({
  sport: z.enum(SPORTS),
  start: timestampSchema,
  end: timestampSchema,
  device: z
    .object({
      distanceM: optionalNumberSchema,
      ascentM: optionalNumberSchema,
      avgHrBpm: optionalNumberSchema,
      maxHrBpm: optionalNumberSchema,
    })
    .nullish(),
  pauses: z.array(z.object({ start: timestampSchema, end: timestampSchema.nullish() })).nullish(),
  route: z
    .array(
      z.object({
        t: timestampSchema,
        lat: z.number(),
        lon: z.number(),
        altM: optionalNumberSchema,
        speedMps: optionalNumberSchema,
      }),
    )
    .nullish(),
  heartRate: z.array(z.object({ t: timestampSchema, bpm: z.number() })).nullish(),
});

/**
 * Parses the JSON text of a recording: `{sport, start, end, device, pauses, route, heartRate}`.
 * `device` holds the recorder's totals, which take the role of the health store's.
 */
export function parseWorkoutFile(text: string, id = 'workout-file'): FakeWorkout {
  const result = workoutFileSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`Invalid workout file: ${issue.path.join('.')}: ${issue.message}`);
  }
  const { sport, start, end, device, pauses, route, heartRate } = result.data;
  return {
    id,
    revision: `${start}-${end}-${route?.length ?? 0}`,
    sport,
    start,
    end,
    utcOffsetMinutes: null,
    pauses: (pauses ?? []).map((pause) => ({ start: pause.start, end: pause.end ?? end })),
    totals: device ?? EMPTY_TOTALS,
    placeName: null,
    recordedWeather: null,
    sourceName: 'Workout file',
    route: (route ?? []).sort((left, right) => left.t - right.t),
    heartRate: (heartRate ?? []).sort((left, right) => left.t - right.t),
  };
}
