import type { HrSample, RoutePoint } from '@core/activity/types';

// Samples are stored as consecutive 64-bit floats, one for each field, with NaN for null.
const ROUTE_FIELD_COUNT = 5;
const HEART_RATE_FIELD_COUNT = 2;

/** Copies `bytes`, whose offset in its buffer may not be a multiple of 8. */
function toFloats(bytes: Uint8Array): Float64Array {
  return new Float64Array(new Uint8Array(bytes).buffer);
}

export function encodeRoute(route: readonly RoutePoint[]): Uint8Array {
  const values = new Float64Array(route.length * ROUTE_FIELD_COUNT);
  let offset = 0;
  for (const point of route) {
    values[offset++] = point.t;
    values[offset++] = point.lat;
    values[offset++] = point.lon;
    values[offset++] = point.altM ?? NaN;
    values[offset++] = point.speedMps ?? NaN;
  }
  return new Uint8Array(values.buffer);
}

export function decodeRoute(bytes: Uint8Array): RoutePoint[] {
  const values = toFloats(bytes);
  const route: RoutePoint[] = [];
  for (let offset = 0; offset < values.length; offset += ROUTE_FIELD_COUNT) {
    const altM = values[offset + 3];
    const speedMps = values[offset + 4];
    route.push({
      t: values[offset],
      lat: values[offset + 1],
      lon: values[offset + 2],
      altM: Number.isNaN(altM) ? null : altM,
      speedMps: Number.isNaN(speedMps) ? null : speedMps,
    });
  }
  return route;
}

export function encodeHeartRate(samples: readonly HrSample[]): Uint8Array {
  const values = new Float64Array(samples.length * HEART_RATE_FIELD_COUNT);
  let offset = 0;
  for (const { t, bpm } of samples) {
    values[offset++] = t;
    values[offset++] = bpm;
  }
  return new Uint8Array(values.buffer);
}

export function decodeHeartRate(bytes: Uint8Array): HrSample[] {
  const values = toFloats(bytes);
  const samples: HrSample[] = [];
  for (let offset = 0; offset < values.length; offset += HEART_RATE_FIELD_COUNT) {
    samples.push({ t: values[offset], bpm: values[offset + 1] });
  }
  return samples;
}
