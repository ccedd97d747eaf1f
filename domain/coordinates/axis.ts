export type Axis = 'lat' | 'lon';
export type Hemisphere = 'N' | 'S' | 'E' | 'W';

export const MAX_DEGREES: Record<Axis, number> = {lat: 90, lon: 180};

export function getHemisphere(axis: Axis, isNegative: boolean): Hemisphere {
  if (axis === 'lat') {
    return isNegative ? 'S' : 'N';
  }
  return isNegative ? 'W' : 'E';
}

export function getOtherAxis(axis: Axis): Axis {
  return axis === 'lat' ? 'lon' : 'lat';
}

/** Multiplies `magnitudeDeg` by `sign` (1 or −1) without producing −0. */
export function applySign(magnitudeDeg: number, sign: number): number {
  return magnitudeDeg === 0 ? 0 : sign * magnitudeDeg;
}
