import type {LatLon} from '../coordinates/types';
import type {EarthModel} from './earthModels';
import {
  formatBearing,
  formatLongDistance,
  formatPreciseDistance,
} from './format';
import {findDegeneratePath} from './pointRelations';
import type {LengthUnit} from './units';

interface FormattedPath {
  /** In metres or feet. */
  distance: string;
  /** In kilometres or miles; null below one of them. */
  longDistance: string | null;
  /** Null for equal points and for antipodes. */
  bearing: string | null;
  /** Distance and bearing on one line. */
  summary: string;
}

export function formatPath(
  start: LatLon,
  end: LatLon,
  model: EarthModel,
  unit: LengthUnit,
): FormattedPath {
  const {distanceM, bearingDeg} = model.measurePath(start, end);
  const distance = formatPreciseDistance(distanceM, unit);
  const bearing = findDegeneratePath(start, end)
    ? null
    : formatBearing(bearingDeg);
  return {
    distance,
    longDistance: formatLongDistance(distanceM, unit),
    bearing,
    summary: bearing ? `${distance} · ${bearing}` : distance,
  };
}
