const ARRIVAL_RADIUS_M = 10;
/** Larger than the arrival radius, so that GPS jitter does not repeat the signal. */
const DEPARTURE_RADIUS_M = 20;
const MAX_ARRIVAL_ACCURACY_M = 30;

interface ArrivalInputs {
  distanceM: number;
  accuracyM: number | null;
  /** The result for the previous fix. */
  hadArrived: boolean;
}

export function detectArrival({
  distanceM,
  accuracyM,
  hadArrived,
}: ArrivalInputs): boolean {
  if (hadArrived) {
    return distanceM <= DEPARTURE_RADIUS_M;
  }
  return (
    distanceM <= ARRIVAL_RADIUS_M && (accuracyM ?? 0) <= MAX_ARRIVAL_ACCURACY_M
  );
}
