import fc from 'fast-check';
import baseVectors from '../../test/vectors/coordinate-inputs.json';
import variantVectors from '../../test/vectors/coordinate-variants.json';
import {calculateDistance} from '../geodesy/sphere';
import {formatDegreesMinutes} from './formats/degreesMinutes';
import {MAX_COORDINATE_TEXT_LENGTH, parseCoordinate} from './parseCoordinate';

const vectors = [...baseVectors, ...variantVectors];
const GRID_KINDS = ['swiss-lv95', 'swiss-lv03', 'geo-admin-url', 'utm'];

describe('parseCoordinate', () => {
  it.each(vectors.filter(({expected}) => !expected.error))(
    'reads $kind: $input',
    ({kind, input, expected}) => {
      const toleranceM = GRID_KINDS.includes(kind) ? 1.5 : 0.01;

      const {value, error} = parseCoordinate(input);

      expect(error).toBeUndefined();
      expect(calculateDistance(value, expected)).toBeLessThan(toleranceM);
    },
  );

  it.each(vectors.filter(({expected}) => expected.error))(
    'reports $expected.error for $input',
    ({input, expected}) => {
      expect(parseCoordinate(input).error?.code).toBe(expected.error);
    },
  );

  it('offers east, then west, for the letter O', () => {
    expect(parseCoordinate('N 50° 30 O 11° 15').error.candidates).toEqual([
      {lat: 50.5, lon: 11.25},
      {lat: 50.5, lon: -11.25},
    ]);
  });

  it('offers each of several coordinates, in text order', () => {
    const {error} = parseCoordinate('46.8° N 9.2° E, 46.9° N 9.3° E');

    expect(error.candidates).toEqual([
      {lat: 46.8, lon: 9.2},
      {lat: 46.9, lon: 9.3},
    ]);
  });

  it('offers the valid coordinate that stands beside a formula', () => {
    const {error} = parseCoordinate(
      'Park at N 46° 30 E 7° 15. Final: N 46° 3A.BCD E 7° 1E.FGH',
    );

    expect(error).toEqual({
      code: 'contains-variables',
      candidates: [{lat: 46.5, lon: 7.25}],
    });
  });

  it('returns positive zero for the southern and western zero', () => {
    expect(parseCoordinate('S 0° W 0°').value).toEqual({lat: 0, lon: 0});
  });

  it('finds a coordinate at the end of a text of the maximum length', () => {
    const text = ' 46.8134, 9.2761'.padStart(
      MAX_COORDINATE_TEXT_LENGTH,
      'tree ',
    );

    expect(parseCoordinate(text).value).toEqual({lat: 46.8134, lon: 9.2761});
  });

  it('refuses a longer text', () => {
    const text = 'a'.repeat(MAX_COORDINATE_TEXT_LENGTH + 1);

    expect(parseCoordinate(text).error.code).toBe('input-too-long');
  });
});

describe('parseCoordinate on generated input', () => {
  const createAngles = (maxDegrees, letters) =>
    fc.record({
      letter: fc.constantFrom(...letters),
      degrees: fc.nat(maxDegrees - 1),
      thousandths: fc.nat(59_999),
    });
  const latitudes = createAngles(90, 'NS');
  const longitudes = createAngles(180, 'EW');
  const styles = fc.record({
    degreeSign: fc.constantFrom(
      '°',
      '° ',
      'º ',
      ' ',
      '* ',
      'o ',
      '&deg; ',
      '.',
    ),
    decimalSeparator: fc.constantFrom('.', ',', '. '),
    minuteSign: fc.constantFrom('', "'", '’', '′'),
    letterSpace: fc.constantFrom('', ' ', '\u00a0'),
    separator: fc.constantFrom(' ', ', ', '; ', ' / ', ' - ', '\r\n', '\t'),
    before: fc.constantFrom('', 'Stage 2: ', 'Le parking est à ', '\u202a'),
    after: fc.constantFrom('', '. Bring a pen!', ' (2 places)', ' ±4 m, 612 m'),
    isPadded: fc.boolean(),
    isSuffix: fc.boolean(),
    isLowerCase: fc.boolean(),
    isLongitudeFirst: fc.boolean(),
  });

  function writeAngle({letter, degrees, thousandths}, style) {
    const pad = value => String(value).padStart(style.isPadded ? 2 : 1, '0');
    const digits =
      pad(degrees) +
      style.degreeSign +
      pad(Math.floor(thousandths / 1000)) +
      style.decimalSeparator +
      String(thousandths % 1000).padStart(3, '0') +
      style.minuteSign;
    const parts = [style.isLowerCase ? letter.toLowerCase() : letter, digits];
    return (style.isSuffix ? parts.reverse() : parts).join(style.letterSpace);
  }

  function evaluateAngle({letter, degrees, thousandths}) {
    return ('SW'.includes(letter) ? -1 : 1) * (degrees + thousandths / 60_000);
  }

  it('reads every combination of writing styles', () => {
    fc.assert(
      fc.property(latitudes, longitudes, styles, (lat, lon, style) => {
        const angles = style.isLongitudeFirst ? [lon, lat] : [lat, lon];
        const coordinate = angles
          .map(angle => writeAngle(angle, style))
          .join(style.separator);
        const text = style.before + coordinate + style.after;

        expect({text, ...parseCoordinate(text)}).toEqual({
          text,
          ok: true,
          value: {
            lat: expect.closeTo(evaluateAngle(lat), 9),
            lon: expect.closeTo(evaluateAngle(lon), 9),
          },
        });
      }),
      {numRuns: 2000},
    );
  });

  it('returns no point when a variable replaces any digit', () => {
    const variables = fc.constantFrom(...'ABCDEFGHIJKLMNOPQRSTUVWXYZx?_');

    fc.assert(
      fc.property(
        latitudes,
        longitudes,
        fc.nat(14),
        variables,
        (lat, lon, digitIndex, variable) => {
          let index = 0;
          const text = formatDegreesMinutes({
            lat: evaluateAngle(lat),
            lon: evaluateAngle(lon),
          }).replace(/\d/g, digit =>
            index++ === digitIndex ? variable : digit,
          );

          expect({text, ok: parseCoordinate(text).ok}).toEqual({
            text,
            ok: false,
          });
        },
      ),
      {numRuns: 2000},
    );
  });

  it('returns an error or a point in range for any text', () => {
    const fragments = fc.constantFrom(
      ...'0123456789 .,°\'"-+NSEWO/%',
      '32T ',
      '412583 ',
      'geo:',
      'https://maps.google.com/?q=',
    );

    fc.assert(
      fc.property(fc.string({unit: fragments, size: 'medium'}), text => {
        const {lat = 0, lon = 0} = parseCoordinate(text).value ?? {};

        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      }),
      {numRuns: 2000},
    );
  });
});
