import {fillFormula} from './fillFormula';
import {resolveVariables} from './resolveVariables';
import {solveFormula} from './solveFormula';

function listSegments(formula: string) {
  const variables = resolveVariables({A: 2, B: 5, C: -1});
  const {references, error} = solveFormula(formula, variables, undefined);
  return fillFormula(formula, references, variables.values, error?.range);
}

const joinTexts = (segments: {text: string}[]) =>
  segments.map(({text}) => text).join('');

describe('fillFormula', () => {
  it('fills in values and leaves the arithmetic undone', () => {
    const segments = listSegments('N 47° 2A.(B+C)D0\nE 008° 32.100');

    expect(joinTexts(segments)).toBe('N 47° 22.(5+(-1))D0 E 008° 32.100');
  });

  it('marks the range of an error', () => {
    const segments = listSegments('N 47° 2A.(A-B)10');

    expect(joinTexts(segments.filter(({isMarked}) => isMarked))).toBe('(2-5)');
  });

  it('tells missing variables from hemispheres', () => {
    const segments = listSegments('N 47° 22.AN1 E 008° 32.10E');

    expect(joinTexts(segments.filter(({kind}) => kind === 'missing'))).toBe(
      'NE',
    );
  });
});
