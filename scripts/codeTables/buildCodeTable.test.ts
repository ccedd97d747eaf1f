import {buildCodeTable} from './buildCodeTable';
import {renderColorSwatch} from './renderers/colors';
import {createDefinition} from './testing/createDefinition';

// Jest cannot load fontkit, which needs `import.meta`. This font has no glyphs.
jest.mock('fontkit', () => ({
  create: () => ({hasGlyphForCodePoint: () => false}),
}));

const DIGIT_SIGNS = {numberSign: '#', letterSign: 'J', endsAtNonDigit: false};

function buildTable(mapping, overrides = {}) {
  return buildCodeTable({...createDefinition(mapping), ...overrides});
}

describe('buildCodeTable', () => {
  it('splits a key into its default, alternative and digit readings', () => {
    expect(buildTable('I/J/9=24').symbols[0]).toMatchObject({
      plain: 'I',
      plaintextAlternatives: ['J'],
      digit: '9',
    });
  });

  it('accepts the separators / and = as readings', () => {
    expect(buildTable('/=1 ==2 X//=3 V/==4').symbols).toMatchObject([
      {plain: '/'},
      {plain: '='},
      {plain: 'X', digit: '/'},
      {plain: 'V', digit: '='},
    ]);
  });

  it('gives repeated keys distinct ids', () => {
    expect(buildTable('H=1 H=2').symbols.map(({id}) => id)).toEqual([
      'H',
      'H_2',
    ]);
  });

  it('offers a switch where letters are also digits', () => {
    expect(buildTable('A/1=1').digitMode).toEqual({
      kind: 'switch',
      startsWithDigits: false,
    });
  });

  it('starts with digits where the first symbol is a digit', () => {
    expect(buildTable('0=1 5/S=2').digitMode).toEqual({
      kind: 'switch',
      startsWithDigits: true,
    });
  });

  it('keeps the text of a letter sign that is also a letter', () => {
    const {symbols} = buildTable('A/1=1 J=2 #=3', {digitSigns: DIGIT_SIGNS});

    expect(symbols.filter(({isControl}) => isControl)).toMatchObject([
      {id: '#'},
    ]);
  });

  it('reads a digit with a symbol of its own in digit mode', () => {
    const {symbols} = buildTable('0=1 J=2 #=3', {digitSigns: DIGIT_SIGNS});

    expect(symbols[0]).toMatchObject({plain: '0', digit: '0'});
  });

  it('separates numbers where one exceeds 9', () => {
    expect(buildTable('9=1 10=2').separator).toBe(' ');
  });

  it('does not separate single digits', () => {
    expect(buildTable('0=1 9=2').separator).toBeUndefined();
  });

  it('is case-sensitive with a lower-case key', () => {
    expect(buildTable('A=1 a=2').isCaseSensitive).toBe(true);
  });

  it('does not take ß for a lower-case key', () => {
    expect(buildTable('A=1 ß=2').isCaseSensitive).toBeUndefined();
  });

  it('puts symbols that differ only by colour on a light background', () => {
    expect(
      buildTable('1=red 2=blue', {renderGlyph: renderColorSwatch}),
    ).toMatchObject({isColorOnly: true, hasLightBackground: true});
  });

  it('rejects a code point that the font lacks', () => {
    const fontPackages = ['@fontsource/noto-sans-runic'];

    expect(() => buildTable('A=4E00', {fontPackages})).toThrow(
      'No glyph for U+4E00 in @fontsource/noto-sans-runic.',
    );
  });

  it('rejects a value that the renderer does not know', () => {
    expect(() =>
      buildTable('1=rouge', {renderGlyph: renderColorSwatch}),
    ).toThrow('Unknown value "rouge"');
  });

  it.each(['A', 'A=', '=1'])('rejects the mapping entry %s', entry => {
    expect(() => buildTable(entry)).toThrow('is not key=value');
  });
});
