import {layoutSketch} from './layoutSketch';
import {projectWaypoint} from './sphere';

const VIEWPORT = {width: 300, height: 200, padding: 20};
const ORIGIN = {lat: 47, lon: 179.999};

function createCloseTo(x, y) {
  return {x: expect.closeTo(x, 2), y: expect.closeTo(y, 2)};
}

function layoutWithSecondOrigin(bearingDeg, distanceM, loci = []) {
  const origins = [ORIGIN, projectWaypoint(ORIGIN, bearingDeg, distanceM)];
  return layoutSketch({origins, loci, results: []}, VIEWPORT);
}

describe('layoutSketch', () => {
  it('puts north at the top', () => {
    expect(layoutWithSecondOrigin(0, 500).origins).toEqual([
      createCloseTo(150, 180),
      createCloseTo(150, 20),
    ]);
  });

  it('puts east on the right, also across the antimeridian', () => {
    expect(layoutWithSecondOrigin(90, 500).origins).toEqual([
      createCloseTo(20, 100),
      createCloseTo(280, 100),
    ]);
  });

  it('centres two equal points', () => {
    expect(layoutWithSecondOrigin(0, 0).origins[0]).toEqual(
      createCloseTo(150, 100),
    );
  });

  it('fits a whole circle', () => {
    const {circles} = layoutWithSecondOrigin(0, 500, [
      {kind: 'circle', origin: ORIGIN, radiusM: 2000},
    ]);

    expect(circles).toEqual([{center: createCloseTo(150, 100), radius: 80}]);
  });

  it('draws a ray along its bearing, past the edge', () => {
    const {rays} = layoutWithSecondOrigin(0, 500, [
      {kind: 'bearing', origin: ORIGIN, bearingDeg: 90},
    ]);

    expect(rays[0].end).toEqual(createCloseTo(670, 180));
  });
});
