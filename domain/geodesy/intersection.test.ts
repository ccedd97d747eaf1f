import vectors from '../../test/vectors/intersection.json';
import {refineIntersection} from './ellipsoidIntersection';
import {intersectLoci} from './intersection';
import {calculateDistance, projectWaypoint} from './sphere';

const ORIGIN = {lat: 47, lon: 8};
const ONE_KM_NORTH = projectWaypoint(ORIGIN, 0, 1000);

const createLine = (origin, bearingDeg) => ({
  kind: 'bearing',
  origin,
  bearingDeg,
});
const createCircle = (origin, radiusM) => ({kind: 'circle', origin, radiusM});

function createLoci(kinds, origins, paths) {
  return kinds.map((kind, index) =>
    kind === 'bearing'
      ? createLine(origins[index], paths[index].bearingDeg)
      : createCircle(origins[index], paths[index].distanceM),
  );
}

function measureNearestDistance(points, target) {
  return Math.min(...points.map(point => calculateDistance(point, target)));
}

it("intersects the bearings of the example in the geodesy package's documentation", () => {
  const {value} = intersectLoci(
    createLine({lat: 51.8853, lon: 0.2545}, 108.547),
    createLine({lat: 49.0034, lon: 2.5735}, 32.435),
  );

  expect(value).toEqual([
    {lat: expect.closeTo(50.9078, 4), lon: expect.closeTo(4.5084, 4)},
  ]);
});

describe.each([
  ['bearing', 'bearing'],
  ['circle', 'circle'],
  ['bearing', 'circle'],
  ['circle', 'bearing'],
])('the intersection of a %s and a %s', (...kinds) => {
  it.each(vectors)('is the GeodSolve target $target on the sphere', vector => {
    const loci = createLoci(kinds, vector.origins, vector.sphere);

    const points = intersectLoci(...loci).value;

    expect(measureNearestDistance(points, vector.target)).toBeLessThan(0.01);
  });

  it.each(vectors)(
    'is the GeodSolve target $target on the ellipsoid',
    vector => {
      const loci = createLoci(kinds, vector.origins, vector.ellipsoid);

      const points = intersectLoci(...loci).value.map(point =>
        refineIntersection(...loci, point),
      );

      expect(measureNearestDistance(points, vector.target)).toBeLessThan(0.01);
    },
  );
});

describe('intersectLoci', () => {
  it.each([
    [
      'bearings-diverge',
      'lines open outwards',
      createLine(ORIGIN, 100),
      createLine(ONE_KM_NORTH, 80),
    ],
    [
      'bearings-diverge',
      'lines are parallel',
      createLine(ORIGIN, 90),
      createLine(ONE_KM_NORTH, 90),
    ],
    [
      'bearings-diverge',
      'lines lead to opposite sides',
      createLine(ORIGIN, 45),
      createLine(ONE_KM_NORTH, 225),
    ],
    [
      'bearings-collinear',
      'lines face each other',
      createLine(ORIGIN, 0),
      createLine(ONE_KM_NORTH, 180),
    ],
    [
      'same-point',
      'lines share their origin',
      createLine(ORIGIN, 10),
      createLine(ORIGIN, 20),
    ],
    [
      'same-point',
      'circles share their centre',
      createCircle(ORIGIN, 10),
      createCircle(ORIGIN, 10),
    ],
    [
      'circles-apart',
      'radii are too short',
      createCircle(ORIGIN, 400),
      createCircle(ONE_KM_NORTH, 599),
    ],
    [
      'circles-nested',
      'one circle encloses the other',
      createCircle(ORIGIN, 1101),
      createCircle(ONE_KM_NORTH, 100),
    ],
    [
      'bearing-misses-circle',
      'the line passes by',
      createLine(ORIGIN, 45),
      createCircle(ONE_KM_NORTH, 700),
    ],
    [
      'bearing-misses-circle',
      'the circle is behind',
      createLine(ORIGIN, 180),
      createCircle(ONE_KM_NORTH, 700),
    ],
  ])('reports %s when %s', (code, _description, first, second) => {
    expect(intersectLoci(first, second).error).toEqual({code});
  });

  it('returns one point for circles that touch', () => {
    const {value} = intersectLoci(
      createCircle(ORIGIN, 400),
      createCircle(ONE_KM_NORTH, 600),
    );

    expect(
      value.map(point => Math.round(calculateDistance(ORIGIN, point))),
    ).toEqual([400]);
  });

  it('returns the nearer crossing of a line and a circle first', () => {
    const {value} = intersectLoci(
      createLine(ORIGIN, 0),
      createCircle(ONE_KM_NORTH, 300),
    );

    expect(
      value.map(point => Math.round(calculateDistance(ORIGIN, point))),
    ).toEqual([700, 1300]);
  });

  it('returns one crossing for a line that starts inside the circle', () => {
    const {value} = intersectLoci(
      createLine(ORIGIN, 0),
      createCircle(ORIGIN, 300),
    );

    expect(
      value.map(point => Math.round(calculateDistance(ORIGIN, point))),
    ).toEqual([300]);
  });
});
