import fc from 'fast-check';
import {PAD_HEIGHT, PAD_WIDTH} from '../../domain/symbolSearch/drawing';

const pointArbitrary = fc.record({
  x: fc.integer({min: 0, max: PAD_WIDTH}),
  y: fc.integer({min: 0, max: PAD_HEIGHT}),
});

export const drawingArbitrary = fc.array(
  fc.array(pointArbitrary, {minLength: 1}),
  {minLength: 1},
);
