export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function lerp(from: number, to: number, fraction: number): number {
  'worklet';
  // Floating-point error must not make a counter miss or overshoot `to`.
  return fraction >= 1 ? to : from + (to - from) * fraction;
}

/** Returns the position of `value` between `start` and `end`, clamped to 0..1. */
export function computeFraction(value: number, start: number, end: number): number {
  'worklet';
  if (value >= end) return 1;
  return value <= start ? 0 : (value - start) / (end - start);
}

/** `computeFraction` with zero slope at both ends. */
export function smoothstep(value: number, start: number, end: number): number {
  'worklet';
  const fraction = computeFraction(value, start, end);
  return fraction * fraction * (3 - 2 * fraction);
}
