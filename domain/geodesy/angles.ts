/** Wraps `bearingDeg` into 0 (inclusive) … 360 (exclusive). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Wraps `lonDeg` into −180…180. */
export function normalizeLongitude(lonDeg: number): number {
  return Math.abs(lonDeg) <= 180
    ? lonDeg
    : normalizeBearing(lonDeg + 180) - 180;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}
