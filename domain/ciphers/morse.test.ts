import fc from 'fast-check';
import {createWordsArbitrary} from '../../test/arbitraries/words';
import {applyMorseKey, decodeMorse, encodeMorse} from './morse';
import {MORSE_ALPHABET} from './morseAlphabet';

describe('encodeMorse', () => {
  it('separates letters by a space and words by a slash', () => {
    expect(encodeMorse('Sos  47').text).toBe('... --- ... / ....- --...');
  });

  it('uses the own codes of Ä, Ö, Ü and É', () => {
    expect(encodeMorse('äöüé').text).toBe('.-.- ---. ..-- ..-..');
  });

  it('encodes other accented letters as their base letters', () => {
    expect(encodeMorse('èß').text).toBe('. ... ...');
  });

  it('leaves out and lists characters without a code', () => {
    expect(encodeMorse('E° # T')).toEqual({
      text: '. / -',
      unknownTokens: ['°', '#'],
    });
  });
});

describe('decodeMorse', () => {
  it.each([
    ['smart punctuation', '… - --- -. .', 'STONE'],
    ['a long dash as two dashes', '— —-', 'MO'],
    ['a long dash beside printed dots as one dash', '· ·— ··· —', 'EAST'],
    ['typographic dots and dashes', '·− •_ .–', 'AAA'],
    ['slashes without spaces', '.- -.../-.-.', 'AB C'],
    ['wide gaps between words', '.- -...   -.-.', 'AB C'],
    ['scout notation', '.-/-...//-.-.//', 'AB C'],
  ])('reads %s', (_kind, morse, expected) => {
    expect(decodeMorse(morse).text).toBe(expected);
  });

  it('shows a question mark in place of an unknown group', () => {
    expect(decodeMorse('.- ........ -...')).toEqual({
      text: 'A?B',
      unknownTokens: ['........'],
    });
  });

  it('decodes what encodeMorse encodes', () => {
    const texts = createWordsArbitrary(Object.keys(MORSE_ALPHABET).join(''));

    fc.assert(
      fc.property(texts, text => {
        expect(decodeMorse(encodeMorse(text).text).text).toBe(text);
      }),
    );
  });
});

describe('applyMorseKey', () => {
  it.each([
    ['.', 'dash', '.-'],
    ['.-', 'letterGap', '.- '],
    ['.- ', 'letterGap', '.- '],
    ['.- ', 'wordGap', '.- / '],
    ['.- / ', 'wordGap', '.- / '],
    ['', 'wordGap', ''],
    ['.-', 'backspace', '.'],
    ['.- / ', 'backspace', '.-'],
  ])('turns %j and the key %s into %j', (morse, key, expected) => {
    expect(applyMorseKey(morse, key)).toBe(expected);
  });
});
