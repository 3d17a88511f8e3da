import type { HrSample, RoutePoint } from '@core/activity/types';

/**
 * Samples are stored as columns of integer differences, which compress several times better than
 * objects. A null stays null and does not advance the running value.
 */
export interface RouteColumns {
  t: number[];
  lat: number[];
  lon: number[];
  altM: (number | null)[];
  speedMps: (number | null)[];
}

export interface HeartRateColumns {
  t: number[];
  bpm: number[];
}

/** Integer steps for each unit of the field: 1 ms, 1e-7 degrees, 1 cm, 1 mm/s and 0.1 bpm. */
const SCALES = { t: 1, lat: 1e7, lon: 1e7, altM: 100, speedMps: 1000, bpm: 10 } as const;
type Field = keyof typeof SCALES;

function encodeColumn<Name extends Field, Sample extends Record<Name, number | null>>(
  samples: readonly Sample[],
  field: Name,
): Sample[Name][] {
  const scale = SCALES[field];
  let previous = 0;
  return samples.map((sample) => {
    const value = sample[field];
    if (value === null) return value;
    const difference = Math.round(value * scale) - previous;
    previous += difference;
    return difference as Sample[Name];
  });
}

function decodeColumn<Value extends number | null>(
  column: readonly Value[],
  field: Field,
): Value[] {
  const scale = SCALES[field];
  let sum = 0;
  return column.map((difference) => {
    if (difference === null) return difference;
    sum += difference;
    return (sum / scale) as Value;
  });
}

export function encodeRoute(route: readonly RoutePoint[]): RouteColumns {
  return {
    t: encodeColumn(route, 't'),
    lat: encodeColumn(route, 'lat'),
    lon: encodeColumn(route, 'lon'),
    altM: encodeColumn(route, 'altM'),
    speedMps: encodeColumn(route, 'speedMps'),
  };
}

export function decodeRoute(columns: RouteColumns): RoutePoint[] {
  const lat = decodeColumn(columns.lat, 'lat');
  const lon = decodeColumn(columns.lon, 'lon');
  const altM = decodeColumn(columns.altM, 'altM');
  const speedMps = decodeColumn(columns.speedMps, 'speedMps');
  return decodeColumn(columns.t, 't').map((t, index) => ({
    t,
    lat: lat[index],
    lon: lon[index],
    altM: altM[index],
    speedMps: speedMps[index],
  }));
}

export function encodeHeartRate(samples: readonly HrSample[]): HeartRateColumns {
  return { t: encodeColumn(samples, 't'), bpm: encodeColumn(samples, 'bpm') };
}

export function decodeHeartRate(columns: HeartRateColumns): HrSample[] {
  const bpm = decodeColumn(columns.bpm, 'bpm');
  return decodeColumn(columns.t, 't').map((t, index) => ({ t, bpm: bpm[index] }));
}
