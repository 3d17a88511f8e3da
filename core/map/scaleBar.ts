import { METERS_PER_DISTANCE_UNIT, METERS_PER_FOOT, type UnitSystem } from '@core/format/units';

export interface ScaleBar {
  /** In screen points. */
  width: number;
  /** For example "500 m" or "2 mi". */
  text: string;
}

/** Returns the longest round distance that fits `maxWidth` at `scale` screen points per meter. */
export function computeScaleBar(scale: number, units: UnitSystem, maxWidth = 80): ScaleBar {
  'worklet';
  const maxDistanceM = maxWidth / scale;
  const longUnit = { symbol: units, lengthM: METERS_PER_DISTANCE_UNIT[units] };
  const shortUnit =
    units === 'km' ? { symbol: 'm', lengthM: 1 } : { symbol: 'ft', lengthM: METERS_PER_FOOT };
  const unit = maxDistanceM >= longUnit.lengthM ? longUnit : shortUnit;

  const maxCount = maxDistanceM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const count = magnitude * ([5, 2].find((digit) => digit * magnitude <= maxCount) ?? 1);
  return { width: count * unit.lengthM * scale, text: `${count} ${unit.symbol}` };
}
