import {isSwissViewport} from './mapLayer';
import type {MapStatus} from './messages';
import type {SourceFailure} from './sourceFailure';
import type {TileProgress} from './tileState';

type MapNotice =
  | 'offline'
  | 'loading'
  | 'osm-refused'
  | 'osm-rate-limited'
  | 'osm-unavailable'
  | 'swiss-unavailable'
  | 'trails-unavailable'
  | 'tiles-missing';

const PROGRESS_NOTICES: Record<TileProgress, MapNotice | null> = {
  loading: 'loading',
  incomplete: 'tiles-missing',
  complete: null,
};

/** Selects the most severe reason for which the current view lacks tiles. */
export function selectMapNotice(
  status: MapStatus | null,
  {isOnline, showTrails}: {isOnline: boolean; showTrails: boolean},
): MapNotice | null {
  if (!isOnline) {
    return 'offline';
  }
  if (status === null) {
    return 'loading';
  }
  const {osm, swiss, trails} = status.failures;
  if (osm && status.layer === 'osm') {
    return osm.isRetryRequested ? 'loading' : getOsmNotice(osm);
  }
  if (
    swiss &&
    swiss.reason !== 'no-coverage' &&
    isSwissViewport(status.viewport)
  ) {
    return swiss.isRetryRequested ? 'loading' : 'swiss-unavailable';
  }
  if (trails && showTrails && status.layer === 'swiss') {
    return trails.isRetryRequested ? 'loading' : 'trails-unavailable';
  }
  return PROGRESS_NOTICES[status.progress];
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
