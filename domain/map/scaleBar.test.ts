import {calculateScaleBar} from './scaleBar';

// One CSS pixel covers 3.2703 m here at zoom 15 and normal resolution.
const center = {lat: 46.8, lon: 8};

describe('calculateScaleBar', () => {
  it.each([
    [15, 'normal', 'm', 200, 'm', 61.2],
    [15, 'low', 'm', 200, 'm', 61.2],
    [15, 'high', 'm', 200, 'm', 81.5],
    [13, 'normal', 'm', 1, 'km', 76.4],
    [15, 'normal', 'ft', 1000, 'ft', 93.2],
    [13, 'normal', 'ft', 5000, 'ft', 116.5],
    [12, 'normal', 'ft', 1, 'mi', 61.5],
  ] as const)(
    'at zoom %d, %s resolution and unit %s shows %d %s',
    (zoom, resolution, lengthUnit, length, unit, widthPx) => {
      expect(calculateScaleBar({center, zoom}, resolution, lengthUnit)).toEqual(
        {length, unit, widthPx: expect.closeTo(widthPx, 1)},
      );
    },
  );
});
