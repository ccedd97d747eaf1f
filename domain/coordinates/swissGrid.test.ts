import fc from 'fast-check';
import vectors from '../../test/vectors/swiss-grid.json';
import {calculateDistance} from '../geodesy/sphere';
import {convertFromSwissGrid, convertToSwissGrid} from './swissGrid';

const TOLERANCE_M = 1.5;
const OUTSIDE_GRID = {ok: false, error: {code: 'outside-swiss-grid'}};

describe('convertToSwissGrid', () => {
  it.each(vectors)('agrees with PROJ at $easting / $northing', vector => {
    const {easting, northing} = convertToSwissGrid(vector).value;

    expect(
      Math.hypot(easting - vector.easting, northing - vector.northing),
    ).toBeLessThan(TOLERANCE_M);
  });

  it('rejects Paris', () => {
    expect(convertToSwissGrid({lat: 48.8566, lon: 2.3522})).toEqual(
      OUTSIDE_GRID,
    );
  });

  it('accepts a point converted from a corner of the grid', () => {
    const corner = {easting: 2_480_000, northing: 1_300_000};

    expect(convertToSwissGrid(convertFromSwissGrid(corner).value).ok).toBe(
      true,
    );
  });
});

describe('convertFromSwissGrid', () => {
  it.each(vectors)('agrees with PROJ at $easting / $northing', vector => {
    const point = convertFromSwissGrid(vector).value;

    expect(calculateDistance(point, vector)).toBeLessThan(TOLERANCE_M);
  });

  it.each([
    [2_479_999, 1_200_000],
    [2_840_001, 1_200_000],
    [2_600_000, 1_069_999],
    [2_600_000, 1_300_001],
  ])('rejects %d / %d', (easting, northing) => {
    expect(convertFromSwissGrid({easting, northing})).toEqual(OUTSIDE_GRID);
  });

  it('keeps a whole-metre value through the round trip', () => {
    const gridPoints = fc.record({
      easting: fc.integer({min: 2_480_000, max: 2_840_000}),
      northing: fc.integer({min: 1_070_000, max: 1_300_000}),
    });

    fc.assert(
      fc.property(gridPoints, gridPoint => {
        const {value} = convertToSwissGrid(
          convertFromSwissGrid(gridPoint).value,
        );

        expect(value.easting).toBeCloseTo(gridPoint.easting, 2);
        expect(value.northing).toBeCloseTo(gridPoint.northing, 2);
      }),
    );
  });
});
