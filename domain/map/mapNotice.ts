import {isSwissViewport} from './mapLayer';
import type {MapStatus} from './messages';
import type {SourceFailure} from './sourceFailure';

export type MapNotice =
  | 'offline'
  | 'retrying'
  | 'osm-refused'
  | 'osm-rate-limited'
  | 'osm-unavailable'
  | 'swiss-unavailable'
  | 'trails-unavailable'
  | 'tiles-missing';

/** Selects the most severe problem that affects the current view. */
export function selectMapNotice(
  status: MapStatus | null,
  {isOnline, showTrails}: {isOnline: boolean; showTrails: boolean},
): MapNotice | null {
  if (!isOnline) {
    return 'offline';
  }
  if (status === null) {
    return null;
  }
  const {osm, swiss, trails} = status.failures;
  if (osm && status.layer === 'osm') {
    return osm.isRetryRequested ? 'retrying' : getOsmNotice(osm);
  }
  if (
    swiss &&
    swiss.reason !== 'no-coverage' &&
    isSwissViewport(status.viewport)
  ) {
    return swiss.isRetryRequested ? 'retrying' : 'swiss-unavailable';
  }
  if (trails && showTrails && status.layer === 'swiss') {
    return trails.isRetryRequested ? 'retrying' : 'trails-unavailable';
  }
  return status.progress === 'incomplete' ? 'tiles-missing' : null;
}

function getOsmNotice(failure: SourceFailure): MapNotice {
  switch (failure.reason) {
    case 'refused':
      return 'osm-refused';
    case 'rate-limited':
      return 'osm-rate-limited';
    default:
      return 'osm-unavailable';
  }
}
