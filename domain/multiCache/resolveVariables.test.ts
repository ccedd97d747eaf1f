import {formatOperand} from './expression/formatOperand';
import {listMissingVariables, resolveVariables} from './resolveVariables';

describe('resolveVariables', () => {
  it.each([
    ['12×3+4', '40'],
    ['12 x 3', '36'],
    [' 042 ', '042'],
    ['3−5', '-2'],
    ['5÷2', '2.5'],
    ['2,5', '2.5'],
    ['9÷8', '1.1250'],
    ['1÷3', '1/3'],
  ])('evaluates %j to %s', (input, expected) => {
    const {values} = resolveVariables({A: input});

    expect(values.A && formatOperand(values.A)).toBe(expected);
  });

  it.each([
    ['12×', 'missing-operand'],
    ['1÷0', 'division-by-zero'],
    ['1.874', 'ambiguous-separator'],
    ['9007199254740993', 'number-too-large'],
    ['A+1', 'circular-reference'],
  ])('rejects %j as %s', (input, code) => {
    expect(resolveVariables({A: input}).errors.A?.code).toBe(code);
  });

  it('treats blank text as empty, not as an error', () => {
    expect(resolveVariables({A: ' '})).toMatchObject({values: {}, errors: {}});
  });

  it('evaluates a variable that refers to later ones', () => {
    const {values} = resolveVariables({A: 'B+C', B: 'C×2', C: 3});

    expect(values.A?.digits).toBe('9');
  });
});

describe('listMissingVariables', () => {
  it('names a variable of a cycle', () => {
    const variables = resolveVariables({A: 'B', B: 'A'});

    expect(listMissingVariables(['A'], variables)).toEqual(['B']);
  });

  it('names a variable whose text is unfinished', () => {
    const variables = resolveVariables({A: '12×', B: 1});

    expect(listMissingVariables(['A', 'B'], variables)).toEqual(['A']);
  });
});
