import {createDrawing} from '../../test/fixtures/drawings';
import {
  convertToPadPoint,
  measureBounds,
  PAD_HEIGHT,
  PAD_WIDTH,
  resampleStroke,
} from './drawing';

describe('convertToPadPoint', () => {
  it('scales a touch in a larger view to pad units', () => {
    expect(convertToPadPoint({x: 100, y: 60}, 2 * PAD_WIDTH)).toEqual({
      x: 50,
      y: 30,
    });
  });

  it('clamps a touch outside the view to the edge', () => {
    expect(convertToPadPoint({x: -20, y: 900}, PAD_WIDTH)).toEqual({
      x: 0,
      y: PAD_HEIGHT,
    });
  });
});

describe('measureBounds', () => {
  it('returns the centre and the extent of the points', () => {
    const [stroke] = createDrawing('10,20 50,30 20,40');

    expect(measureBounds(stroke)).toEqual({
      center: {x: 30, y: 30},
      width: 40,
      height: 20,
      size: 40,
    });
  });
});

describe('resampleStroke', () => {
  it.each([
    ['subdivides a long segment', '0,0 20,0', '0,0 8,0 16,0 20,0'],
    ['drops jitter below the spacing', '0,0 1,2 2,-2 3,1 6,0', '0,0 6,0'],
    ['keeps a dot as one point', '5,5', '5,5'],
  ])('%s', (_, input, expected) => {
    const [stroke, expectedStroke] = createDrawing(input, expected);

    expect(resampleStroke(stroke, 8)).toEqual(expectedStroke);
  });
});
