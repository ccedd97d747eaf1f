import fc from 'fast-check';
import {createWordsArbitrary} from '../../test/arbitraries/words';
import {DIGITS, UPPERCASE_LETTERS} from './alphabets';
import {decodeMultiTap, encodeMultiTap, encodeSingleTap} from './phoneKeypad';

describe('encodeMultiTap', () => {
  it('repeats keys and separates words by 0', () => {
    expect(encodeMultiTap('Hi SZ').text).toBe('44 444 0 7777 9999');
  });

  it('reaches a digit after the letters of its key', () => {
    expect(encodeMultiTap('0127').text).toBe('00 1 2222 77777');
  });
});

describe('encodeSingleTap', () => {
  it('writes one digit per letter and keeps words apart', () => {
    expect(encodeSingleTap('Geo cache')).toBe('436 22243');
  });
});

describe('decodeMultiTap', () => {
  it('decodes the well-known example with gaps only where needed', () => {
    expect(decodeMultiTap('4433555 555666096667775553').text).toBe(
      'HELLO WORLD',
    );
  });

  it('accepts hyphens between letters and a slash between words', () => {
    expect(decodeMultiTap('44-444 / 2').text).toBe('HI A');
  });

  it('lists a group with too many presses', () => {
    expect(decodeMultiTap('2 22222')).toEqual({
      text: 'A?',
      unknownTokens: ['22222'],
    });
  });

  it('decodes what encodeMultiTap encodes', () => {
    fc.assert(
      fc.property(createWordsArbitrary(UPPERCASE_LETTERS + DIGITS), text => {
        expect(decodeMultiTap(encodeMultiTap(text).text).text).toBe(text);
      }),
    );
  });
});
