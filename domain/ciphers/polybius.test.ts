import fc from 'fast-check';
import {createWordsArbitrary} from '../../test/arbitraries/words';
import {createPolybiusSquare, decodePolybius, encodePolybius} from './polybius';

const STANDARD_SQUARE = createPolybiusSquare('5');

describe('createPolybiusSquare', () => {
  it('starts with the distinct letters of the keyword', () => {
    expect(createPolybiusSquare('5', 'Géo-cache').rows).toEqual([
      'GEOCA',
      'HBDFI',
      'KLMNP',
      'QRSTU',
      'VWXYZ',
    ]);
  });

  it('ends with the digits in the square of 6', () => {
    expect(createPolybiusSquare('6').rows.slice(4)).toEqual([
      'YZ0123',
      '456789',
    ]);
  });
});

describe('encodePolybius', () => {
  it('writes the row before the column', () => {
    expect(encodePolybius('Bat', STANDARD_SQUARE).text).toBe('12 11 44');
  });

  it('encodes J as I in the square of 5', () => {
    expect(encodePolybius('IJ', STANDARD_SQUARE).text).toBe('24 24');
  });
});

describe('decodePolybius', () => {
  // From ciphers/polybius.py of https://github.com/TheAlgorithms/Python
  it('decodes the published example', () => {
    const {text} = decodePolybius('44154344 32154343112215', STANDARD_SQUARE);

    expect(text).toBe('TEST MESSAGE');
  });

  it('lists a pair outside the square', () => {
    expect(decodePolybius('11 16', STANDARD_SQUARE)).toEqual({
      text: 'A?',
      unknownTokens: ['16'],
    });
  });

  it.each(['5', '6'])('decodes what any square of %s encodes', size => {
    const alphabet = createPolybiusSquare(size).rows.join('');

    fc.assert(
      fc.property(
        createWordsArbitrary(alphabet),
        fc.string(),
        (text, keyword) => {
          const square = createPolybiusSquare(size, keyword);
          const encoded = encodePolybius(text, square).text;

          expect(decodePolybius(encoded, square).text).toBe(text);
        },
      ),
    );
  });
});
