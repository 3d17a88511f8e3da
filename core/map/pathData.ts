export type Coordinate = [x: number, y: number];

/**
 * Returns one SVG subpath through `coordinates`, each mapped to the integer nearest to
 * `coordinate * scale + offset`. It is empty when they round to one point. A filled subpath needs no
 * closing command.
 */
export function encodeSubpath(
  coordinates: readonly Coordinate[],
  scale: number,
  offsetX = 0,
  offsetY = 0,
): string {
  const { round } = Math;
  const startX = round(coordinates[0][0] * scale + offsetX);
  const startY = round(coordinates[0][1] * scale + offsetY);
  const deltas: number[] = [];
  let previousX = startX;
  let previousY = startY;
  for (let index = 1; index < coordinates.length; index++) {
    const coordinate = coordinates[index];
    const x = round(coordinate[0] * scale + offsetX);
    const y = round(coordinate[1] * scale + offsetY);
    if (x === previousX && y === previousY) continue;
    deltas.push(x - previousX, y - previousY);
    previousX = x;
    previousY = y;
  }
  return deltas.length === 0 ? '' : `M${startX} ${startY}l${deltas.join(' ')}`;
}
