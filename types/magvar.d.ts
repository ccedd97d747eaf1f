declare module 'magvar' {
  /** Returns the magnetic declination in degrees, positive towards the east. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm?: number,
    when?: Date,
  ): number;
}
