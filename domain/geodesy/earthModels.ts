import {Geodesic} from 'geographiclib-geodesic';
import type {LatLon} from '../coordinates/types';
import {normalizeBearing} from './angles';
import {calculateBearing, calculateDistance, projectWaypoint} from './sphere';

/** The length and the initial bearing of the shortest path between two points. */
export interface Path {
  distanceM: number;
  bearingDeg: number;
}

export interface EarthModel {
  measurePath: (from: LatLon, to: LatLon) => Path;
  projectWaypoint: (
    start: LatLon,
    bearingDeg: number,
    distanceM: number,
  ) => LatLon;
}

/** The model of every main result. */
export const SPHERE: EarthModel = {
  measurePath: (from, to) => ({
    distanceM: calculateDistance(from, to),
    bearingDeg: calculateBearing(from, to),
  }),
  projectWaypoint,
};

/** The model that many cache owners use; it differs by up to 0.6 % of a distance. */
export const WGS84_ELLIPSOID: EarthModel = {
  measurePath: (from, to) => {
    const {s12 = 0, azi1 = 0} = Geodesic.WGS84.Inverse(
      from.lat,
      from.lon,
      to.lat,
      to.lon,
    );
    return {distanceM: s12, bearingDeg: normalizeBearing(azi1)};
  },
  projectWaypoint: (start, bearingDeg, distanceM) => {
    const {lat2 = 0, lon2 = 0} = Geodesic.WGS84.Direct(
      start.lat,
      start.lon,
      bearingDeg,
      distanceM,
    );
    return {lat: lat2, lon: lon2};
  },
};
