import type {LatLon} from '../coordinates/types';
import {createFailure, createSuccess} from '../result';
import type {Result} from '../result';
import type {EarthModel} from './earthModels';
import {findDegeneratePath} from './pointRelations';

/** Returns the point halfway along the shortest path between two points. */
export function calculateMidpoint(
  from: LatLon,
  to: LatLon,
  model: EarthModel,
): Result<LatLon, {code: 'antipodal-points'}> {
  if (findDegeneratePath(from, to) === 'antipodal-points') {
    return createFailure({code: 'antipodal-points'});
  }
  const {bearingDeg, distanceM} = model.measurePath(from, to);
  return createSuccess(model.projectWaypoint(from, bearingDeg, distanceM / 2));
}
