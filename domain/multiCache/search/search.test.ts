import {calculateDistance} from '../../geodesy/sphere';
import type {Result} from '../../result';
import {evaluateTemplate} from '../evaluateTemplate';
import {resolveVariables} from '../resolveVariables';
import type {VariableInputs} from '../resolveVariables';
import {parseTemplate} from '../template/parseTemplate';
import {measureDisplacements} from './measureDisplacements';
import {MAX_LISTED_CANDIDATE_COUNT, searchCandidates} from './searchCandidates';
import type {SearchFilters} from './searchCandidates';
import {createSearchSpace, createSearchProblem} from './searchSpace';

function getValue<Value>(result: Result<Value, {code: string}>) {
  if (!result.ok) {
    throw new Error(`expected a success, got ${result.error.code}`);
  }
  return result.value;
}

function createSpace(formula: string, inputs: VariableInputs = {}, max = 9) {
  const template = getValue(parseTemplate(formula));
  const variables = resolveVariables(inputs);
  const problem = getValue(createSearchProblem(template, variables));
  return createSearchSpace(problem, () => ({min: 0, max}));
}

function runSearch(
  formula: string,
  filters: SearchFilters = {},
  inputs: VariableInputs = {},
) {
  const space = getValue(createSpace(formula, inputs));
  return [...searchCandidates(space, filters)].slice(-1)[0];
}

describe('createSearchProblem', () => {
  it.each([
    ['N 47° 22.ABC', {}, 'no-position'],
    ['N 47° 22.12A E 008° 32.456', {A: 1}, 'no-unknown'],
    ['N 47° 2G.ABC E 008° 32.DEF', {}, 'too-many-unknowns'],
    ['N 47° 22.1AB E 008° 32.456', {A: '12×'}, 'invalid-variable'],
  ])('refuses %s with %j as %s', (formula, inputs, code) => {
    const template = getValue(parseTemplate(formula));

    expect(
      createSearchProblem(template, resolveVariables(inputs)),
    ).toMatchObject({
      error: {code},
    });
  });
});

describe('createSearchSpace', () => {
  it.each([
    [10, 'too-many-combinations'],
    [-1, 'invalid-range'],
    [NaN, 'invalid-range'],
  ])('refuses six ranges from 0 to %d as %s', (max, code) => {
    expect(createSpace('N 47° 22.ABC E 008° 32.DEF', {}, max)).toMatchObject({
      error: {code},
    });
  });
});

describe('searchCandidates', () => {
  it('lists candidates that the live result confirms', () => {
    const formula = 'N 47° 2A.1(B-A)3 E 008° 32.B56';

    for (const {inputs, text, point} of runSearch(formula).candidates) {
      expect(evaluateTemplate(formula, inputs)).toMatchObject({
        readings: [{text, point}],
      });
    }
    expect.assertions(55);
  });

  it('counts every match and caps the list', () => {
    const {matchCount, candidates} = runSearch('N 47° 22.ABC E 008° 32.D11');

    expect([matchCount, candidates.length]).toEqual([
      10_000,
      MAX_LISTED_CANDIDATE_COUNT,
    ]);
  });

  it('skips combinations with a fourth decimal', () => {
    expect(runSearch('N 47° 22.1(A+7)3 E 008° 32.456').matchCount).toBe(3);
  });

  it('keeps four decimals where the formula has four slots', () => {
    expect(runSearch('N 47° 22.123A E 008° 32.456').matchCount).toBe(10);
  });

  it('skips minutes of 60 and more', () => {
    expect(runSearch('N 47° A2.123 E 008° 32.456').matchCount).toBe(6);
  });

  it('lists every reading that the live result offers', () => {
    const formula = 'N 47° 22.(A×B) E 008° 32.C(A+3)';
    const digits = [...'0123'];
    const expected = digits.flatMap(A =>
      digits.flatMap(B =>
        digits.flatMap(C => {
          const result = evaluateTemplate(formula, {A, B, C});
          return result.status === 'solved' ? result.readings : [];
        }),
      ),
    );

    const space = getValue(createSpace(formula, {}, 3));

    expect([...searchCandidates(space, {})].pop()).toMatchObject({
      checkedRatio: 1,
      matchCount: expected.length,
    });
  });

  it('tests the distance of each reading', () => {
    const area = {center: {lat: 47.37367, lon: 8.54093}, radiusM: 5};
    const result = runSearch('N 47° 22.(A×7) E 008° 32.456', {area});

    expect(result.candidates).toMatchObject([
      {inputs: {A: '6'}, text: 'N 47° 22.420 E 008° 32.456'},
    ]);
  });

  it('carries a sum above 999 into the minutes', () => {
    const {candidates} = runSearch('N 47° 22.812+A×100 E 008° 32.456');

    expect(candidates[9].text).toBe('N 47° 23.712 E 008° 32.456');
  });

  it('filters by the digit sum of the coordinate', () => {
    const {candidates} = runSearch('N 47° 22.12A E 008° 32.456', {
      digitSum: 50,
    });

    expect(candidates).toMatchObject([{inputs: {A: '4'}}]);
  });

  it('filters by the sum of the unknowns', () => {
    const result = runSearch('N 47° 22.12A E 008° 32.45B', {unknownSum: 17});

    expect(result.matchCount).toBe(2);
  });

  it('filters by the distance from a point', () => {
    const formula = 'N 47° 22.A00 E 008° 32.B00';
    const area = {center: {lat: 47.374, lon: 8.54}, radiusM: 400};
    const expected = runSearch(formula).candidates.filter(
      ({point}) => calculateDistance(area.center, point) <= area.radiusM,
    );

    expect(expected.length).toBeGreaterThan(10);
    expect(runSearch(formula, {area}).candidates).toEqual(expected);
  });

  it('recalculates a variable that depends on an unknown', () => {
    const result = runSearch('N 47° 22.12C E 008° 32.456', {}, {C: '9-A'});

    expect(result.candidates[0]).toMatchObject({
      inputs: {A: '0'},
      text: 'N 47° 22.129 E 008° 32.456',
    });
  });

  it('searches Swiss grid formulas', () => {
    expect(runSearch("2'A47'315 / 1'186'942").matchCount).toBe(3);
  });

  it('yields candidates before it has checked everything', () => {
    const space = getValue(createSpace('N 47° 22.ABC E 008° 32.DEF'));
    const [firstProgress] = searchCandidates(space, {});

    expect(firstProgress).toMatchObject({
      checkedRatio: 0.0001,
      matchCount: 100,
    });
  });
});

describe('measureDisplacements', () => {
  const measureFormula = (formula: string) =>
    [...measureDisplacements(getValue(createSpace(formula)))].pop();

  it('measures each unknown over its whole range', () => {
    expect(measureFormula('N 47° 22.B23 E 008° 32.45F')?.distancesM).toEqual({
      B: expect.closeTo(1668, 0),
      F: expect.closeTo(11.3, 1),
    });
  });

  it('assumes the worst values of the other unknowns', () => {
    expect(
      measureFormula('N 47° 22.(100+A×B) E 008° 32.456')?.distancesM.A,
    ).toBeCloseTo(150, 0);
  });

  it('covers sums that carry', () => {
    const result = measureFormula('N 47° 22.812+A×100 E 008° 32.456');

    expect(result?.distancesM.A).toBeCloseTo(1668, 0);
  });

  it.each([
    ['22.12A', false, false],
    ['22.500-A×100', true, false],
    ['22.4A', false, true],
  ])(
    'reports for %s invalid combinations: %s, several readings: %s',
    (minutes, hasInvalidCombinations, hasSeveralReadings) => {
      expect(measureFormula(`N 47° ${minutes} E 008° 32.456`)).toMatchObject({
        hasInvalidCombinations,
        hasSeveralReadings,
      });
    },
  );

  it('combines both axes', () => {
    expect(measureFormula('264731A / 118694A')?.distancesM.A).toBeCloseTo(
      12.73,
    );
  });
});
