import type {LatLon} from '../coordinates/types';
import type {MapMarker} from './messages';

/** What to show on the map. Without `point` and `markers`, the live location. */
export interface MapContent {
  point?: LatLon;
  label?: string;
  markers?: MapMarker[];
}

export interface MarkerList {
  markers: readonly MapMarker[];
  /** Index of the marker that is selected when the map opens. */
  initialIndex: number;
}

/** Merges `point` into `markers`, unless one of them is already at `point`. */
export function createMarkerList({
  point,
  label,
  markers = [],
}: MapContent = {}): MarkerList {
  if (!point) {
    return {markers, initialIndex: 0};
  }
  const pointIndex = markers.findIndex(
    marker => marker.point.lat === point.lat && marker.point.lon === point.lon,
  );
  return pointIndex === -1
    ? {markers: [{point, label}, ...markers], initialIndex: 0}
    : {markers, initialIndex: pointIndex};
}
