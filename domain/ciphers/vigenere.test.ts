import fc from 'fast-check';
import {applyVigenere, parseVigenereKey} from './vigenere';

const LEMON = parseVigenereKey('LEMON').value;

describe('parseVigenereKey', () => {
  it('ignores case, accents, spaces and punctuation', () => {
    expect(parseVigenereKey('à b’C-é').value).toEqual([0, 1, 2, 4]);
  });

  it('names a character that has no shift', () => {
    expect(parseVigenereKey('GC12').error).toEqual({
      code: 'invalid-key-character',
      character: '1',
    });
  });

  it('reports a key without letters as empty', () => {
    expect(parseVigenereKey(' - ').error).toEqual({code: 'empty-input'});
  });
});

describe('applyVigenere', () => {
  it('encodes the textbook example', () => {
    expect(applyVigenere('ATTACKATDAWN', LEMON, 'encode')).toBe('LXFOPVEFRNHR');
  });

  it('advances the key on letters only', () => {
    expect(applyVigenere('Lxfopv ef 5 rnhr!', LEMON, 'decode')).toBe(
      'Attack at 5 dawn!',
    );
  });

  it('decodes what it encodes', () => {
    const keys = fc.array(fc.nat(25), {minLength: 1});

    fc.assert(
      fc.property(fc.string(), keys, (text, keyShifts) => {
        const encoded = applyVigenere(text, keyShifts, 'encode');

        expect(applyVigenere(encoded, keyShifts, 'decode')).toBe(text);
      }),
    );
  });
});
