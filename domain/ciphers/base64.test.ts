import fc from 'fast-check';
import {normalizeTypedText} from '../text/normalizeTypedText';
import {decodeBase64, encodeBase64} from './base64';

const RFC_4648_VECTORS = [
  ['', ''],
  ['f', 'Zg=='],
  ['fo', 'Zm8='],
  ['foo', 'Zm9v'],
  ['foob', 'Zm9vYg=='],
  ['fooba', 'Zm9vYmE='],
  ['foobar', 'Zm9vYmFy'],
];

describe('encodeBase64', () => {
  it.each(RFC_4648_VECTORS)('encodes "%s" as "%s"', (text, expected) => {
    expect(encodeBase64(text)).toBe(expected);
  });

  it('encodes the UTF-8 bytes of other characters', () => {
    expect(encodeBase64('47°')).toBe('NDfCsA==');
  });

  it('encodes half of a surrogate pair as the replacement character', () => {
    expect(encodeBase64('\ud83d')).toBe('77+9');
  });
});

describe('decodeBase64', () => {
  it.each([
    ['missing padding', 'Zm9vYg', 'foob'],
    ['line breaks', 'Zm9v\r\nYmFy\n', 'foobar'],
    ['the URL-safe alphabet', 'Pz8_Pj4-', '???>>>'],
    ['Latin-1 bytes', 'QnL8Y2tl', 'Brücke'],
  ])('accepts %s', (_kind, base64, expected) => {
    expect(decodeBase64(base64).value).toBe(expected);
  });

  it.each([
    ['Zm9*', {code: 'invalid-character', character: '*'}],
    ['Zg==Zg==', {code: 'invalid-character', character: '='}],
    ['Zm9vY', {code: 'invalid-length'}],
    ['iVBORw0KGgo=', {code: 'binary-data'}],
  ])('rejects %s', (base64, expected) => {
    expect(decodeBase64(base64).error).toEqual(expected);
  });

  it('decodes what encodeBase64 encodes', () => {
    const texts = fc.string({unit: 'grapheme'}).map(normalizeTypedText);

    fc.assert(
      fc.property(texts, text => {
        expect(decodeBase64(encodeBase64(text)).value).toBe(text);
      }),
    );
  });
});
