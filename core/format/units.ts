export const UNIT_SYSTEMS = ['km', 'mi'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METERS_PER_DISTANCE_UNIT: Record<UnitSystem, number> = { km: 1000, mi: 1609.344 };
export const METERS_PER_FOOT = 0.3048;

const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

/** Returns the units of road distances in the ISO 3166 region `regionCode`. */
export function getDefaultUnits(regionCode: string | null | undefined): UnitSystem {
  return regionCode && MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km';
}
