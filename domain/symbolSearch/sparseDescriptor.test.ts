import fc from 'fast-check';
import {drawingArbitrary} from '../../test/arbitraries/drawings';
import {describeDrawing} from './describeDrawing';
import {
  computeSimilarity,
  decodeDescriptor,
  encodeDescriptor,
} from './sparseDescriptor';

const descriptorArbitrary = drawingArbitrary.map(describeDrawing);

describe('encodeDescriptor', () => {
  it('writes printable ASCII', () => {
    fc.assert(
      fc.property(descriptorArbitrary, descriptor => {
        expect(encodeDescriptor(descriptor)).toMatch(/^[#-~]+$/);
      }),
    );
  });

  it('preserves the shape through quantization', () => {
    fc.assert(
      fc.property(descriptorArbitrary, descriptor => {
        const decoded = decodeDescriptor(encodeDescriptor(descriptor));

        expect(computeSimilarity(descriptor, decoded)).toBeGreaterThan(0.98);
      }),
    );
  });

  it.each([0, 10, 11, 244])(
    'preserves a component after %i zeros',
    zeroCount => {
      const descriptor = [...Array(zeroCount).fill(0), 1];
      const decoded = decodeDescriptor(encodeDescriptor(descriptor));

      expect(computeSimilarity(descriptor, decoded)).toBe(1);
    },
  );
});

describe('computeSimilarity', () => {
  it('is 0 for descriptors with no component in common', () => {
    const decoded = decodeDescriptor(encodeDescriptor([0, 1]));

    expect(computeSimilarity([1, 0], decoded)).toBe(0);
  });
});
