import vectors from '../../test/vectors/intersection.json';
import {SPHERE, WGS84_ELLIPSOID} from './earthModels';
import {calculateMidpoint} from './midpoint';
import {calculateDistance} from './sphere';

describe('calculateMidpoint', () => {
  it.each(vectors)(
    'is the GeodSolve point $midpoint.sphere on the sphere',
    ({origins, midpoint}) => {
      const {value} = calculateMidpoint(...origins, SPHERE);

      expect(calculateDistance(value, midpoint.sphere)).toBeLessThan(0.01);
    },
  );

  it.each(vectors)(
    'is the GeodSolve point $midpoint.ellipsoid on the ellipsoid',
    ({origins, midpoint}) => {
      const {value} = calculateMidpoint(...origins, WGS84_ELLIPSOID);

      expect(calculateDistance(value, midpoint.ellipsoid)).toBeLessThan(0.01);
    },
  );

  it("matches the example in the geodesy package's documentation", () => {
    const {value} = calculateMidpoint(
      {lat: 52.205, lon: 0.119},
      {lat: 48.857, lon: 2.351},
      SPHERE,
    );

    expect(value).toEqual({
      lat: expect.closeTo(50.5363, 4),
      lon: expect.closeTo(1.2746, 4),
    });
  });

  it('takes the short way across the antimeridian', () => {
    const {value} = calculateMidpoint(
      {lat: 0, lon: 179},
      {lat: 0, lon: -177},
      SPHERE,
    );

    expect(value.lon).toBeCloseTo(-179, 9);
  });

  it('has none for antipodes', () => {
    const {error} = calculateMidpoint(
      {lat: 47, lon: 8},
      {lat: -47, lon: -172},
      SPHERE,
    );

    expect(error.code).toBe('antipodal-points');
  });
});
