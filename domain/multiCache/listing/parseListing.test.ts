import fc from 'fast-check';
import {ENGLISH_LISTINGS} from '../../../test/fixtures/listings/english';
import {FRENCH_LISTINGS} from '../../../test/fixtures/listings/french';
import {GERMAN_LISTINGS} from '../../../test/fixtures/listings/german';
import {NARRATIVE_LISTINGS} from '../../../test/fixtures/listings/narrative';
import {MAX_LISTING_LENGTH, parseListing} from './parseListing';

const FORMULA = 'N 47° 22.ABC E 008° 32.DEF';

function findQuestions(text) {
  return parseListing(`${text}\nFinal: ${FORMULA}`).questions;
}

describe('a whole listing', () => {
  const listings = [
    ...ENGLISH_LISTINGS,
    ...GERMAN_LISTINGS,
    ...FRENCH_LISTINGS,
  ];

  it.each([...listings, ...NARRATIVE_LISTINGS])(
    'yields its formulas: $name',
    ({text, templates}) => {
      expect(parseListing(text).templates).toEqual(templates);
    },
  );

  it.each(listings)('yields its questions: $name', ({text, questions}) => {
    expect(parseListing(text).questions).toEqual(questions);
  });

  it.each(NARRATIVE_LISTINGS)(
    'yields the key phrase of each question: $name',
    ({text, phrases}) => {
      const expectedEntries = Object.entries(phrases).map(([name, phrase]) => [
        name,
        phrase instanceof RegExp
          ? expect.stringMatching(phrase)
          : expect.stringContaining(phrase),
      ]);

      expect(parseListing(text).questions).toEqual(
        Object.fromEntries(expectedEntries),
      );
    },
  );

  it('is read to the end at the maximum length', () => {
    const ending = `\nA = number of windows\n${FORMULA}`;
    const text = ending.padStart(MAX_LISTING_LENGTH, 'Once upon a time. ');

    expect(parseListing(text)).toMatchObject({
      templates: [FORMULA],
      questions: {A: 'number of windows'},
    });
  });

  it('never throws', () => {
    const fragment = fc.constantFrom(
      ..."N E A b 47 008 ° . , ' ( ) [ = : ? - + _ x windows is <b> &deg;".split(
        ' ',
      ),
      ...[' ', ' ', '\n', '\t', 'N 47° 22.', '\ud83c'],
    );

    fc.assert(
      fc.property(fc.string({unit: fragment, size: 'medium'}), text => {
        expect(() => parseListing(text)).not.toThrow();
      }),
    );
  });
});

describe('a formula', () => {
  it.each([
    'N47°22.ABCE008°32.DEF',
    'N AB CD.EFG W HI JK.LMN',
    'N 5A° BC.DEF W 00G° HI.JKL',
    'N 47 22. C D E E 008 32. F G H',
    'N 4 7° 2 A . B C D E 0 0 8° 3 E . F G H',
    'N47.22.ABC E008.32.DEF',
    'N 47o 22.ABC E 008o 32.DEF',
    'N 47°22,ABC’ E 8°32,DEF’',
    'n47 22.abc e008 32.def',
    'N 47° 22.[a][b][c] E 008° 32.[i][u]1',
    'N 47° 22.(A + B + C) * 2 E 008° 32.(A * B) - 12',
    'N 47° 22.123 + abc E 008° 32.456 + def',
    'N 47° 22.ABC E 008° 32.(A) (B) (C) (D+1)',
    'N 47° 22.(100+23) E 008° 32.456',
    'E 008° 32.DEF N 47° 22.ABC',
    'nord 47° 22.ABC est 008° 32.DEF',
    'N 47° 2A.B(C+1)0',
    '-33.8A5B1, 151.2C3D4',
    '683.ABC / 247.DEF',
    'E 2 683 ABC N 1 247 DEF',
    "2'64A'3(B+1)5 / 1'18(A-1)'9C2",
    '32T E 465ABC N 5247DEF',
  ])('is found whole in a sentence: %s', formula => {
    expect(parseListing(`Walk to ${formula}. Good luck!`).templates).toEqual([
      formula,
    ]);
  });

  it.each([
    'N 47° 22.(A!)BC E 008° 32.√B12',
    'N 47° 22.(Quersumme A) B C E 008° 32.D E F',
    'N 47° 22.(A+B(C) E 008° 32.DEF',
    'N 47° 22.A+B)(C)D E 008° 32.DEF',
    "N 47° 22.123' + ABC E 008° 32.456' - DEF",
  ])('is kept whole, with an error, if it cannot be evaluated: %s', formula => {
    expect(parseListing(formula).waypoints).toMatchObject([
      {template: formula, error: {code: expect.any(String)}},
    ]);
  });

  it.each([
    ' 15 m from the path',
    ' - 5 steps further',
    ' A small box',
    ' I think',
    ' plus a short climb',
    '\n+ A = number of windows',
    '\n- 2 pens',
    ' (checksum 12)',
    ' (QS 12)',
    ' (A+B=12)',
    ' / GC12345',
    ': A = number of windows',
    '\n(A) How many windows?',
    '\tE\tNumber of windows',
  ])('ends before %j', followingText => {
    const formula = 'N 47° 22.(A*B) E 008° 32.(C*D)';

    expect(parseListing(formula + followingText).templates).toEqual([formula]);
  });

  it('is found whole for any slots and any sentence around it', () => {
    const slot = fc.constantFrom('7', 'A', 'E', 'N', '(B+1)', '[C × (D-2)]');
    const decimals = fc.array(slot, {minLength: 3, maxLength: 3});
    const parts = fc.record({
      latitude: decimals,
      longitude: decimals,
      gap: fc.constantFrom('', ' '),
      degreeSign: fc.constantFrom('° ', '°', ' '),
      before: fc.constantFrom('', 'Stage 2 ', 'S3 (', 'Finale :\n'),
      after: fc.constantFrom('', '. A pen', ' und dann', '\nB = 2nd', ', E is'),
    });

    fc.assert(
      fc.property(
        parts,
        ({latitude, longitude, gap, degreeSign, before, after}) => {
          const formula = `N 47${degreeSign}22.${latitude.join(gap)} E 008${degreeSign}32.${longitude.join(gap)}`;

          expect(
            parseListing(before + formula + after).waypoints,
          ).toMatchObject([{template: formula}]);
        },
      ),
    );
  });

  it.each([
    ['\n+ 200', ' + 200'],
    ['\n- (A+1).\nHave fun', ' - (A+1)'],
    [' -\n200', ' - 200'],
    [' - 12 and you are there', ' - 12'],
    [' minus 100', ' - 100'],
    [' mal 2 plus A', ' × 2 + A'],
    [' divisé par 2', ' ÷ 2'],
  ])('includes the operation in %j', (followingText, expectedOperation) => {
    const formula = 'N 47° 22.(A*B) E 008° 32.(C*D)';

    expect(parseListing(formula + followingText).templates).toEqual([
      formula + expectedOperation,
    ]);
  });

  it('keeps an HTML exponent apart from the digits', () => {
    expect(parseListing('N 47° 22.(A<sup>2</sup>)').templates).toEqual([
      'N 47° 22.(A^2)',
    ]);
  });

  it('is not found in prices, times and dates', () => {
    const text =
      'Costs 12.50 or 3,20. Open 10.00 - 17.30 from 12.05.2020 14.30';

    expect(parseListing(text).waypoints).toEqual([]);
  });
});

describe('a question', () => {
  it.each([
    'A = How many doors?',
    'A: How many doors?',
    'A) How many doors?',
    'A. How many doors?',
    '(A) How many doors?',
    '*A* = How many doors?',
    '1. A - How many doors?',
    'A\nHow many doors?',
    'Question A - How many doors?',
    'Stage 1 (A): How many doors?',
    'A: N 47° 22.124 E 008° 32.456 - How many doors?',
    'How many doors? A',
    'How many doors? A=',
    'How many doors? (=A)',
    'How many doors? (A = ___)',
    'Q: How many doors? = A',
    'How many doors? The answer is A.',
    'How many doors? A = your answer',
    'Collect the values A to C.\nHow many doors? This is A.',
    'A. Miller built this house. How many doors? = A',
  ])('is found in %j', text => {
    expect(findQuestions(text)).toEqual({A: 'How many doors?'});
  });

  it('ends before the directions of its paragraph', () => {
    const text =
      'A = number of windows. Walk north. B = number of arches. Enjoy the view.';

    expect(findQuestions(text)).toEqual({
      A: 'number of windows',
      B: 'number of arches',
    });
  });

  it('keeps a hint on its own line', () => {
    expect(
      findQuestions('A = number of windows. Ignore the round one'),
    ).toEqual({
      A: 'number of windows. Ignore the round one',
    });
  });

  it('is not found in a letter legend', () => {
    expect(findQuestions('Use A=1, B=2, C=3 etc.')).toEqual({});
  });
});

describe('the title', () => {
  it('is a first line that reads like a heading', () => {
    expect(parseListing(`*** Mill trail ***\n${FORMULA}`).title).toBe(
      'Mill trail',
    );
  });

  it.each(['Welcome to my cache.', 'A: windows', FORMULA])(
    'is not %j',
    firstLine => {
      expect(parseListing(`${firstLine}\n${FORMULA}`).title).toBe('');
    },
  );
});
