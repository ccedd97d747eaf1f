import type {LatLon} from '../coordinates/types';

/** All points at one bearing, or at one distance, from `origin`. */
export type Locus = BearingLine | Circle;

export interface BearingLine {
  kind: 'bearing';
  origin: LatLon;
  bearingDeg: number;
}

export interface Circle {
  kind: 'circle';
  origin: LatLon;
  radiusM: number;
}
