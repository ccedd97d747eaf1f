import {expandUmlauts, foldAccents} from './foldAccents';

describe('foldAccents', () => {
  it.each([
    ['Brücke', 'Brucke'],
    ['Bru\u0308cke', 'Brucke'],
    ['Élève à Besançon', 'Eleve a Besancon'],
    ['Straße', 'Strasse'],
    ['cœur', 'coeur'],
    ['Łódź', 'Lodz'],
    ['ﬁnal', 'final'],
  ])('spells %s as %s', (text, expected) => {
    expect(foldAccents(text)).toBe(expected);
  });

  it('keeps digits and punctuation', () => {
    expect(foldAccents("N 47° 22.123'")).toBe("N 47° 22.123'");
  });
});

describe('expandUmlauts', () => {
  it('appends e to the base letter of each umlaut', () => {
    expect(expandUmlauts('Über Bäche und Höhen')).toBe(
      'Ueber Baeche und Hoehen',
    );
  });

  it('keeps other accents', () => {
    expect(expandUmlauts('Noël élevé')).toBe('Noël élevé');
  });
});
