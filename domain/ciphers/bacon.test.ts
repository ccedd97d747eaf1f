import fc from 'fast-check';
import {createWordsArbitrary} from '../../test/arbitraries/words';
import {decodeBacon, encodeBacon} from './bacon';

const ORIGINAL = {alphabet: '24', isInverted: false};
const COMPLETE = {alphabet: '26', isInverted: false};

describe('encodeBacon', () => {
  // From https://questelo.com/pages/what-is-bacons-cipher
  it('encodes the published example for 26 letters', () => {
    expect(encodeBacon('Hello', COMPLETE).text).toBe(
      'AABBB AABAA ABABB ABABB ABBBA',
    );
  });

  it('merges I with J and U with V in the alphabet of 24', () => {
    expect(encodeBacon('IJUVZ', ORIGINAL).text).toBe(
      'ABAAA ABAAA BAABB BAABB BABBB',
    );
  });

  it('exchanges A and B when inverted', () => {
    expect(encodeBacon('B', {...ORIGINAL, isInverted: true}).text).toBe(
      'BBBBA',
    );
  });
});

describe('decodeBacon', () => {
  // From https://rumkin.com/tools/cipher/baconian/
  it('decodes the published example without gaps between letters', () => {
    expect(decodeBacon('baabbaabaabaababaabb abaaabaabb', COMPLETE).text).toBe(
      'TEST IT',
    );
  });

  it('reads 0 and 1 as A and B', () => {
    expect(decodeBacon('00110 00010', ORIGINAL).text).toBe('GC');
  });

  it('decodes a shared group to its first letter', () => {
    expect(decodeBacon('ABAAA BAABB', ORIGINAL).text).toBe('IU');
  });

  it('lists an incomplete group', () => {
    expect(decodeBacon('AAAAAAB', ORIGINAL)).toEqual({
      text: 'A?',
      unknownTokens: ['AB'],
    });
  });

  it.each([
    ['24', 'ABCDEFGHIKLMNOPQRSTUWXYZ'],
    ['26', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'],
  ])('decodes what the alphabet of %s encodes', (alphabet, letters) => {
    fc.assert(
      fc.property(
        createWordsArbitrary(letters),
        fc.boolean(),
        (text, isInverted) => {
          const encoded = encodeBacon(text, {alphabet, isInverted}).text;

          expect(decodeBacon(encoded, {alphabet, isInverted}).text).toBe(text);
        },
      ),
    );
  });
});
