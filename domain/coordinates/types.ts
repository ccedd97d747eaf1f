/** A WGS84 position in degrees: `lat` in −90…90, `lon` in −180…180. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A position with the measurements of the fix that produced it. */
export interface Coordinate extends LatLon {
  /** Metres above mean sea level. */
  alt: number | null;
  accuracyM: number | null;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}
