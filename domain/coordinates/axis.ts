export type Axis = 'lat' | 'lon';
export type Hemisphere = 'N' | 'S' | 'E' | 'W';

export const MAX_DEGREES: Record<Axis, number> = {lat: 90, lon: 180};

export function getHemisphere(axis: Axis, isNegative: boolean): Hemisphere {
  if (axis === 'lat') {
    return isNegative ? 'S' : 'N';
  }
  return isNegative ? 'W' : 'E';
}
