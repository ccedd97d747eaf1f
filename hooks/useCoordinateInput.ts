import {useMemo} from 'react';
import type {CoordinateError} from '../domain/coordinates/coordinateError';
import {parseCoordinate} from '../domain/coordinates/parseCoordinate';
import type {LatLon} from '../domain/coordinates/types';
import type {LocationStatus} from '../redux/slices/locationSlice';
import {useLocation} from './useLocation';

/** The value of a field that follows the GPS. A draft stores it instead of a position. */
export const CURRENT_LOCATION = '@current-location';

export interface CoordinateInput {
  value: string;
  point: LatLon | null;
  /** Null for an empty field too. */
  error: CoordinateError | null;
  /** Null unless `value` is `CURRENT_LOCATION`. */
  locationStatus: LocationStatus | null;
}

/** Resolves the `value` of a `CoordinateField`: typed text or `CURRENT_LOCATION`. */
export function useCoordinateInput(value: string): CoordinateInput {
  const {status, fix} = useLocation(value === CURRENT_LOCATION);
  return useMemo(() => {
    if (value === CURRENT_LOCATION) {
      return {value, point: fix, error: null, locationStatus: status};
    }
    const result = parseCoordinate(value);
    return {
      value,
      point: result.ok ? result.value : null,
      error:
        result.ok || result.error.code === 'empty-input' ? null : result.error,
      locationStatus: null,
    };
  }, [fix, status, value]);
}
