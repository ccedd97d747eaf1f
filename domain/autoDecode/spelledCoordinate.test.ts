import fc from 'fast-check';
import {transcribeSpelledCoordinate} from './spelledCoordinate';

const DIGIT_WORDS = {
  'north east': 'zero one two three four five six seven eight nine',
  'nord ost': 'null eins zwei drei vier fünf sechs sieben acht neun',
  'nord est': 'zéro un deux trois quatre cinq six sept huit neuf',
};

describe('transcribeSpelledCoordinate', () => {
  it.each([
    [
      'nord vier sieben zwei zwei punkt eins zwei drei ost acht drei zwei punkt vier fuenf sechs',
      'N 47 22.123 E 8 32.456',
    ],
    [
      'North forty-seven degrees five point zero forty, and west zero eight thirty point two hundred and five',
      'N 47 5.040 W 08 30.205',
    ],
    [
      'Süd siebenundvierzig Grad einundzwanzig Komma einhundertzwölf Ost acht Grad dreißig Komma fünfhundert',
      'S 47 21.112 E 8 30.500',
    ],
    [
      'nord quarante-six degrés trente et un virgule cent sept ouest trois degrés dix-sept virgule neuf cent quatre-vingt-onze',
      'N 46 31.107 W 3 17.991',
    ],
    [
      'south three three point four one two eight six east one five one point two zero nine three one',
      'S 33.41286 E 151.20931',
    ],
    [
      'Head north: the box is at NORTHFIUEONETWOTWOSEUENSIXSIXWESTZEROONEONETWOTWOTWO. Good luck',
      'N 51 22.766 W 0 11.222',
    ],
  ])('reads "%s"', (text, expected) => {
    expect(transcribeSpelledCoordinate(text)).toBe(expected);
  });

  it.each(['under the tree', '. One more hint'])(
    'takes no digit from the following words "%s"',
    suffix => {
      const text = `north four seven two two one two three east zero zero eight three two four five six ${suffix}`;

      expect(transcribeSpelledCoordinate(text)).toBe(
        'N 47 22.123 E 008 32.456',
      );
    },
  );

  it.each([
    [
      'a last digit that may be the start of another word',
      'nord vier sieben zwei zwei eins zwei drei ost acht drei zwei vier fünf sechs Achtung',
    ],
    [
      'an undecoded last digit without a point',
      'NORD VIER ACHT ZWEI ZWEI EINS ZWEI DREI OST NULL EINS EINS DREI ZWEI VIER NEUN ?ECHS',
    ],
    ['a direction', 'walk north two steps then east three'],
    ['a lone latitude', 'north four seven two two one two three'],
    [
      'compound numbers without a point',
      'north forty five twenty one two three east eight thirty four five six',
    ],
    [
      'a misspelled last digit',
      'north four seven two two point one two three east eight three two point four five sox',
    ],
  ])('returns null for %s', (_kind, text) => {
    expect(transcribeSpelledCoordinate(text)).toBeNull();
  });

  it.each(Object.entries(DIGIT_WORDS))(
    'reads any digits after "%s" without gaps',
    (hemispheres, digitWords) => {
      const [north, east] = hemispheres.split(' ');
      const spellDigits = angle =>
        angle.replace(/./g, digit => digitWords.split(' ')[digit] ?? '');
      const angles = fc.stringMatching(/^\d\d \d\d\.\d{3}$/);

      fc.assert(
        fc.property(angles, angles, (lat, lon) => {
          const text = north + spellDigits(lat) + east + spellDigits(lon);

          expect(transcribeSpelledCoordinate(text)).toBe(`N ${lat} E ${lon}`);
        }),
      );
    },
  );
});
