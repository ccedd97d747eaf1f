import fc from 'fast-check';
import {normalizeTypedText} from '../text/normalizeTypedText';
import {ASCII_BASES, decodeAscii, encodeAscii} from './ascii';

describe('encodeAscii', () => {
  it.each([
    ['decimal', '71 111 32'],
    ['hex', '47 6F 20'],
    ['binary', '01000111 01101111 00100000'],
    ['octal', '107 157 40'],
  ])('writes %s codes', (base, expected) => {
    expect(encodeAscii('Go ', base)).toBe(expected);
  });

  it('writes Unicode code points above 127', () => {
    expect(encodeAscii('ü€😀', 'decimal')).toBe('252 8364 128512');
  });

  it('gives smart punctuation the codes of the keys pressed', () => {
    expect(encodeAscii('’“—', 'decimal')).toBe('39 34 45 45');
  });
});

describe('decodeAscii', () => {
  it.each([
    ['decimal', '71, 67\n33', 'GC!'],
    ['decimal', '071;067', 'GC'],
    ['hex', '4743', 'GC'],
    ['hex', '4765 6f', 'Geo'],
    ['hex', '0x47, 0x43', 'GC'],
    ['hex', '4272FC636B65', 'Brücke'],
    ['hex', '35 20AC', '5€'],
    ['hex', '1F600', '😀'],
    ['hex', 'u+4E2D', '中'],
    ['binary', '0100011101000011', 'GC'],
    ['binary', '1000111 1000011', 'GC'],
  ])('reads the %s codes %j', (base, codes, expected) => {
    expect(decodeAscii(codes, base).value).toBe(expected);
  });

  it('shows a control character as its symbol', () => {
    expect(decodeAscii('7', 'decimal').value).toBe('␇');
  });

  it.each([
    ['decimal', '71 4F', 'invalid-digits', '4F'],
    ['decimal', '-71', 'invalid-digits', '-71'],
    ['binary', '01000112', 'invalid-digits', '01000112'],
    ['binary', '010001110100001', 'incomplete-byte', '010001110100001'],
    ['hex', '47656F6', 'incomplete-byte', '47656F6'],
    ['decimal', '1114112', 'unassigned-code', '1114112'],
    ['decimal', '787982', 'unassigned-code', '787982'],
    ['hex', 'D800', 'unassigned-code', 'D800'],
  ])('names the bad %s code in %j', (base, codes, code, token) => {
    expect(decodeAscii(codes, base).error).toEqual({code, token});
  });

  it.each(ASCII_BASES)('decodes what is encoded as %s', base => {
    const texts = fc.string({unit: 'grapheme'}).map(normalizeTypedText);

    fc.assert(
      fc.property(texts, text => {
        expect(decodeAscii(encodeAscii(text, base), base).value).toBe(text);
      }),
    );
  });
});
