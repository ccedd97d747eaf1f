import fc from 'fast-check';
import {drawingArbitrary} from '../../test/arbitraries/drawings';
import {
  createDrawing,
  DANCING_MAN,
  PIGPEN_X,
} from '../../test/fixtures/drawings';
import {describeDrawing} from './describeDrawing';

function compareDrawings(first, second) {
  const secondDescriptor = describeDrawing(second);
  return describeDrawing(first).reduce(
    (sum, value, index) => sum + value * secondDescriptor[index],
    0,
  );
}

function mapPoints(drawing, transformPoint) {
  return drawing.map(stroke => stroke.map(transformPoint));
}

describe('describeDrawing', () => {
  it('returns a unit vector for any drawing', () => {
    fc.assert(
      fc.property(drawingArbitrary, drawing => {
        expect(Math.hypot(...describeDrawing(drawing))).toBeCloseTo(1);
      }),
    );
  });

  it('ignores position and size', () => {
    const shrunk = mapPoints(DANCING_MAN, ({x, y}) => ({
      x: x / 3 + 90,
      y: y / 3,
    }));

    expect(compareDrawings(DANCING_MAN, shrunk)).toBeCloseTo(1);
  });

  it('ignores the order and direction of strokes', () => {
    const reversed = DANCING_MAN.map(stroke => [...stroke].reverse()).reverse();

    expect(compareDrawings(DANCING_MAN, reversed)).toBeGreaterThan(0.97);
  });

  it('distinguishes a symbol from its mirror image', () => {
    const mirrored = mapPoints(PIGPEN_X, ({x, y}) => ({x: -x, y}));

    expect(compareDrawings(PIGPEN_X, mirrored)).toBeLessThan(0.7);
  });

  it('distinguishes a symbol with a dot from one without', () => {
    expect(compareDrawings(PIGPEN_X, [PIGPEN_X[0]])).toBeLessThan(0.95);
  });

  it('treats closed loops below the sample spacing as dots', () => {
    const loops = createDrawing('0,0 9,0 9,5 0,0', '260,0 269,0 269,5 260,0');

    expect(compareDrawings(loops, createDrawing('0,0', '260,0'))).toBeCloseTo(
      1,
    );
  });
});
