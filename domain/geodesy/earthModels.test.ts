import vectors from '../../test/vectors/projection.json';
import {WGS84_ELLIPSOID} from './earthModels';

describe('WGS84_ELLIPSOID', () => {
  it.each(vectors)(
    'projects $distanceM m at $bearingDeg° as GeodSolve does',
    ({start, bearingDeg, distanceM, ellipsoid}) => {
      const point = WGS84_ELLIPSOID.projectWaypoint(
        start,
        bearingDeg,
        distanceM,
      );

      expect(point.lat).toBeCloseTo(ellipsoid.lat, 7);
      expect(point.lon).toBeCloseTo(ellipsoid.lon, 7);
    },
  );

  it.each(vectors.filter(({bearingDeg}) => bearingDeg > 0))(
    'measures $distanceM m at $bearingDeg° as GeodSolve does',
    ({start, bearingDeg, distanceM, ellipsoid}) => {
      const path = WGS84_ELLIPSOID.measurePath(start, ellipsoid);

      expect(path.distanceM).toBeCloseTo(distanceM, 2);
      expect(path.bearingDeg).toBeCloseTo(bearingDeg, 2);
    },
  );
});
