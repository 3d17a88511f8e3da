import * as z from 'zod/mini';

import { RECORDED_CONDITIONS } from '@core/activity/types';

export const TYPICAL_CONDITIONS = [
  'sunny',
  'clear',
  'partlyCloudy',
  'cloudy',
  'rain',
  'snow',
] as const;
export type TypicalCondition = (typeof TYPICAL_CONDITIONS)[number];

/** The response of `GET /weather`: long-term averages, not a measurement of that day. */
export const typicalWeatherSchema = z.object({
  tempC: z.number(),
  condition: z.enum(TYPICAL_CONDITIONS),
  windKph: z.number().check(z.nonnegative()),
  attribution: z.string(),
});
export type TypicalWeather = z.infer<typeof typicalWeatherSchema>;

/** The weather of a story, by source. It is part of the share manifest. */
export const storyWeatherSchema = z.object({
  recorded: z.nullable(
    z.object({
      tempC: z.nullable(z.number()),
      condition: z.nullable(z.enum(RECORDED_CONDITIONS)),
    }),
  ),
  typical: z.nullable(typicalWeatherSchema),
});
export type StoryWeather = z.infer<typeof storyWeatherSchema>;
