import fc from 'fast-check';
import {parseCoordinate} from '../coordinates/parseCoordinate';
import {evaluateTemplate} from './evaluateTemplate';

const VALUES = {A: 1, B: 7, C: 0, E: 4, N: 9, O: 2, S: 3, W: 5, X: 6};

/** Formula text with its value, computed on unreduced BigInt fractions. */
interface Term {
  text: string;
  numerator: bigint;
  /** Zero after a division by zero. */
  denominator: bigint;
  precedence: number;
}

const SPELLINGS = {
  '+': ['+', ' + '],
  '-': ['-', ' – ', '−'],
  '*': ['*', ' x ', 'x', '×', ' · '],
  '/': ['/', ' : ', '÷'],
};
type Operator = keyof typeof SPELLINGS;

function calculateFraction(operator: Operator, left: Term, right: Term) {
  const leftScaled = left.numerator * right.denominator;
  const rightScaled = right.numerator * left.denominator;
  const denominator = left.denominator * right.denominator;
  return {
    '+': {numerator: leftScaled + rightScaled, denominator},
    '-': {numerator: leftScaled - rightScaled, denominator},
    '*': {numerator: left.numerator * right.numerator, denominator},
    '/': {numerator: leftScaled, denominator: denominator && rightScaled},
  }[operator];
}

const bracketsArbitrary = fc.constantFrom(['(', ')'], ['[', ']'], ['{ ', ' }']);

const slotArbitrary = fc.constantFrom(
  ...Object.entries(VALUES).map(([text, value]) => ({
    text,
    digits: `${value}`,
  })),
  ...[...'0238'].map(text => ({text, digits: text})),
);

const numeralArbitrary = fc
  .array(slotArbitrary, {minLength: 1, maxLength: 2})
  .map(slots => ({
    text: slots.map(({text}) => text).join(''),
    numerator: BigInt(slots.map(({digits}) => digits).join('')),
    denominator: 1n,
    precedence: 3,
  }));

function createTermArbitrary(depth: number): fc.Arbitrary<Term> {
  if (depth === 0) {
    return numeralArbitrary;
  }
  const operand = fc.oneof(numeralArbitrary, createTermArbitrary(depth - 1));
  const operators = fc.constantFrom<Operator>('+', '-', '*', '/');
  return fc
    .tuple(operators, fc.nat(), operand, operand, bracketsArbitrary)
    .map(([operator, spellingIndex, left, right, [opening, closing]]) => {
      const precedence = '+-'.includes(operator) ? 1 : 2;
      const spellings = SPELLINGS[operator];
      const formatTerm = (term: Term, minPrecedence: number) =>
        term.precedence < minPrecedence
          ? opening + term.text + closing
          : term.text;
      return {
        ...calculateFraction(operator, left, right),
        precedence,
        text:
          formatTerm(left, precedence) +
          spellings[spellingIndex % spellings.length] +
          formatTerm(right, precedence + 1),
      };
    });
}

function getExpectedResult({numerator, denominator}: Term) {
  if (denominator === 0n) {
    return {error: {code: 'division-by-zero'}};
  }
  if (numerator * denominator < 0n) {
    return {error: {code: 'negative-result'}};
  }
  if (numerator % denominator !== 0n) {
    return {error: {code: 'fractional-result'}};
  }
  return {text: `N 46° 12.${numerator / denominator} E 006° 09.734`};
}

/** Three one-digit slots, written with or without brackets and spaces. */
const decimalsArbitrary = fc
  .tuple(
    fc.array(
      fc.oneof(slotArbitrary, fc.constant({text: '(N - E)', digits: '5'})),
      {minLength: 3, maxLength: 3},
    ),
    fc.constantFrom('', ' '),
  )
  .map(([slots, gap]) => ({
    text: slots.map(({text}) => text).join(gap),
    digits: slots.map(({digits}) => digits).join(''),
  }));

/** A template in one of the usual layouts, with its expected text. */
const listingArbitrary = fc
  .record({
    hemispheres: fc.constantFrom('NE', 'SW', 'ne', 'NW'),
    hemispherePosition: fc.constantFrom('prefix', 'suffix'),
    hemisphereGap: fc.constantFrom('', ' '),
    degreeSign: fc.constantFrom('° ', '°', ' '),
    decimalPoint: fc.constantFrom('.', ','),
    minuteSign: fc.constantFrom('', "'", '’'),
    separator: fc.constantFrom(' ', '\n', ', ', ' / ', '  '),
    longitudeDegrees: fc.constantFrom('008', '8', '11'),
    minuteSlots: fc.tuple(slotArbitrary, slotArbitrary),
    decimals: fc.tuple(decimalsArbitrary, decimalsArbitrary),
  })
  .map(style => {
    const formatListing = (key: 'text' | 'digits') =>
      ['47', style.longitudeDegrees]
        .map((degrees, index) => {
          const minutes = `2${style.minuteSlots[index][key]}`;
          const decimals = style.decimalPoint + style.decimals[index][key];
          const angle =
            degrees + style.degreeSign + minutes + decimals + style.minuteSign;
          return style.hemispherePosition === 'prefix'
            ? style.hemispheres[index] + style.hemisphereGap + angle
            : angle + style.hemisphereGap + style.hemispheres[index];
        })
        .join(style.separator);
    return {template: formatListing('text'), text: formatListing('digits')};
  });

describe('evaluateTemplate', () => {
  it('agrees with an independent evaluator on bracket groups', () => {
    fc.assert(
      fc.property(createTermArbitrary(3), term => {
        const template = `N 46° 12.(${term.text}) E 006° 09.734`;

        expect(evaluateTemplate(template, VALUES)).toMatchObject(
          getExpectedResult(term),
        );
      }),
      {numRuns: 1000},
    );
  });

  it('agrees with an independent evaluator without outer brackets', () => {
    fc.assert(
      fc.property(createTermArbitrary(2), term => {
        const template = `N 46° 12.${term.text.replace(/x/g, '*')} E 006° 09.734`;

        expect(evaluateTemplate(template, VALUES)).toMatchObject(
          getExpectedResult(term),
        );
      }),
      {numRuns: 1000},
    );
  });

  it('tells hemispheres from variables in every layout', () => {
    fc.assert(
      fc.property(listingArbitrary, ({template, text}) => {
        expect(evaluateTemplate(template, VALUES)).toMatchObject({text});
      }),
      {numRuns: 2000},
    );
  });

  it('locates the point that parseCoordinate reads from the text', () => {
    fc.assert(
      fc.property(listingArbitrary, ({template, text}) => {
        const parsed = parseCoordinate(text);
        fc.pre(parsed.ok);
        const point = {
          lat: expect.closeTo(parsed.value.lat, 9),
          lon: expect.closeTo(parsed.value.lon, 9),
        };

        expect(evaluateTemplate(template, VALUES)).toMatchObject({
          readings: [{point}],
        });
      }),
    );
  });

  it('throws for no template and no typed value', () => {
    const unit = fc.constantFrom(
      ...'NEOAx047°.,\'" ()[]+-*/^²:=\n',
      '32T ',
      '(A)',
    );
    const text = fc.oneof(
      fc.string({unit, size: 'medium', maxLength: 30}),
      fc.string({unit, maxLength: 6}),
      fc.string({unit: 'binary'}),
    );
    fc.assert(
      fc.property(text, fc.oneof(text, fc.double()), (template, input) => {
        expect(() =>
          evaluateTemplate(template, {...VALUES, A: input}),
        ).not.toThrow();
      }),
      {numRuns: 3000},
    );
  });
});
