export interface LatLon {
  lat: number;
  lon: number;
}

/** A position on a plane; x increases eastward and y southward, as on a screen. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}
