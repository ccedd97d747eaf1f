import fc from 'fast-check';
import {isPlaintext, rankDecodings} from './rankDecodings';

describe('rankDecodings', () => {
  it.each([
    ['rot13', 'Haqre gur oevqtr', 'Under the bridge'],
    ['caesar-3', 'Klqwhu ghp Edxp', 'Hinter dem Baum'],
    ['rot5', 'N 92 77.678 E 553 87.901', 'N 47 22.123 E 008 32.456'],
    ['rot5', '92.82767, 3.09714', '47.37212, 8.54269'],
    ['rot13', 'uggcf://rknzcyr.bet/k?d=m', 'https://example.org/x?q=z'],
    ['rot18', 'A 92 77.678 R 553 87.901', 'N 47 22.123 E 008 32.456'],
    ['rot47', '$@FD =6 A@?E', 'Sous le pont'],
    ['atbash', 'Fmwvi gsv yirwtv', 'Under the bridge'],
    ['reverse', 'egdirb eht rednU', 'Under the bridge'],
    ['morse', '… - --- -. .', 'STONE'],
    ['ascii-decimal', '115 116 111 110 101', 'stone'],
    ['ascii-hex', '73746F6E65', 'stone'],
    ['ascii-octal', '163 164 157 156 145', 'stone'],
    ['ascii-binary', '01110100011100100110010101100101', 'tree'],
    ['letters-a1', '19-20-15-14-5', 'STONE'],
    ['letters-a0', '18 19 14 13 4', 'STONE'],
    ['letters-a26', '8 7 12 13 22', 'STONE'],
    ['roman', 'XLVII XXII CXXIII', '47 22 123'],
    ['base64', 'bm9yZCB2aWVyIHNpZWJlbg==', 'nord vier sieben'],
    ['bacon-24', 'BAAAB BAABA ABBAB ABBAA AABAA', 'STONE'],
    ['polybius-5', '43 44 34 33 15', 'STONE'],
    ['phone-keypad', '7777 8 666 66 33', 'STONE'],
  ])('ranks %s first for "%s"', (decoderId, ciphertext, text) => {
    expect(rankDecodings(ciphertext)[0]).toMatchObject({
      decoderIds: [decoderId],
      text,
    });
  });

  it.each([
    [['base64', 'rot13'], 'SGFxcmUgZ3VyIG9ldnF0cg=='],
    [['base64', 'base64'], 'Vlc1a1pYSWdkR2hsSUdKeWFXUm5aUT09'],
    [['reverse', 'base64'], '==QZnRWayJGIlhGdgIXZk5WV'],
    [['caesar-3', 'reverse'], 'hjglue hkw uhgqX'],
  ])('finds the chain %j', (decoderIds, ciphertext) => {
    expect(rankDecodings(ciphertext)[0]).toMatchObject({
      decoderIds,
      text: 'Under the bridge',
    });
  });

  it('lists a text once although several decoders give it', () => {
    expect(rankDecodings('Haqre gur oevqtr')).toHaveLength(1);
  });

  it('lists both ROT13 and ROT18 when the digits could be either', () => {
    const texts = rankDecodings('Gur cnqybpx pbqr vf 4821').map(
      ({text}) => text,
    );

    expect(texts).toEqual([
      'The padlock code is 4821',
      'The padlock code is 9376',
    ]);
  });

  it.each([
    ['digits', 'Svany ng A 47° 30.000 R 008° 15.000'],
    [
      'words',
      'abeq ivre fvrora qerv ahyy ahyy ahyy ahyy bfg npug rvaf shras ahyy ahyy ahyy',
    ],
  ])('returns a coordinate that is written in %s', (_kind, ciphertext) => {
    expect(rankDecodings(ciphertext)[0].coordinate).toEqual({
      lat: 47.5,
      lon: 8.25,
    });
  });

  it('does not take two bare numbers for a coordinate', () => {
    expect(rankDecodings('XLVII, VIII')[0].coordinate).toBeNull();
  });

  it.each([
    ['blank text', ' '],
    ['random letters', 'xqvk zjwp mfhg tbrl ydcn qzkx'],
    ['plain text', 'Look under the third root of the big oak'],
    ['text above the length limit', 'Haqre gur oevqtr '.repeat(600)],
  ])('finds nothing in %s', (_kind, text) => {
    expect(rankDecodings(text)).toEqual([]);
  });

  it('returns distinct texts for any input', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), input => {
        const texts = rankDecodings(input).map(({text}) => text);

        expect(new Set(texts).size).toBe(texts.length);
      }),
    );
  });
});

describe('isPlaintext', () => {
  it.each([
    ['Die Dose liegt hinter dem Stein', true],
    ['Qvr Qbfr yvrtg uvagre qrz Fgrva', false],
  ])('returns for "%s": %s', (text, expected) => {
    expect(isPlaintext(text)).toBe(expected);
  });
});
