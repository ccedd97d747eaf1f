import vectors from '../../test/vectors/template-inputs.json';
import {evaluateTemplate} from './evaluateTemplate';
import type {TemplateResult} from './evaluateTemplate';
import type {VariableInputs} from './resolveVariables';

// prettier-ignore
const VALUES = {A: 1, B: 2, C: 3, D: 4, E: 5, F: 6, N: 7, O: 8, S: 9, W: 0, X: 3};

function summarizeResult(result: TemplateResult) {
  switch (result.status) {
    case 'solved':
      return {text: result.text};
    case 'pending':
      return {missingVariables: result.missingVariables};
    case 'error':
      return {error: result.error.code};
  }
}

function solveTemplate(template: string, values: VariableInputs = VALUES) {
  const result = evaluateTemplate(template, values);
  if (result.status !== 'solved') {
    throw new Error(`template "${template}" gave ${JSON.stringify(result)}`);
  }
  return result;
}

describe('vectors', () => {
  it.each(vectors)('$kind: $template', ({template, variables, expected}) => {
    expect(summarizeResult(evaluateTemplate(template, variables))).toEqual(
      expected,
    );
  });
});

describe('text of a solved template', () => {
  // prettier-ignore
  it.each([
    ['N47°11.ABCE008°42.DEF', 'N47°11.123E008°42.456'],
    ['N47°11.CDEE8°42.EEE', 'N47°11.345E8°42.555'],
    ['N 49° 36. A B E E 006° 08. C D E', 'N 49° 36.125 E 006° 08.345'],
    ['N 49 36. E E E E 6 08. E N E', 'N 49 36.555 E 6 08.575'],
    ['N 49° 3 (A) . B C D E 006° 0 B . CDE', 'N 49° 31.234 E 006° 02.345'],
    ['N 49 (C) (A).BCD E 006 (W) (B).CDE', 'N 49 31.234 E 006 02.345'],
    ['N DN° AB.CDE E WWO° BC.DEF', 'N 47° 12.345 E 008° 23.456'],
    ['N DN AB.CDE E WWO BC.DEF', 'N 47 12.345 E 008 23.456'],
    ['N EA° AB.CDE E EA° BC.DEF', 'N 51° 12.345 E 51° 23.456'],
    ['n 47° 11.abc e 008° 42.def', 'n 47° 11.123 e 008° 42.456'],
    ['E 008° 42.DEF N 47° 11.NBC', 'E 008° 42.456 N 47° 11.723'],
    ['N: 47° 11.ABC E: 008° 42.DEF', 'N: 47° 11.123 E: 008° 42.456'],
    ['N = 47° 11.ABC; E = 8° 42.DEF', 'N = 47° 11.123; E = 8° 42.456'],
    ['Nord 47° 11.ABC Ost 008° 42.DEF', 'Nord 47° 11.123 Ost 008° 42.456'],
    ['Süd 27° 11.ABC West 048° 42.DEF', 'Süd 27° 11.123 West 048° 42.456'],
    ['Final: N 47° 11.ABC E 008° 42.DEF.', 'Final: N 47° 11.123 E 008° 42.456.'],
    ['Étape 2 : N 47° 11.ABC E 008° 42.DEF', 'Étape 2 : N 47° 11.123 E 008° 42.456'],
    ['N 47° 11.ABC - E 008° 42.DEF', 'N 47° 11.123 - E 008° 42.456'],
    ['N 47° 11,ABC, E 008° 42,DEF', 'N 47° 11,123, E 008° 42,456'],
    ['N 47º 11.ABC’ · E 008º 42.DEF’', 'N 47º 11.123’ · E 008º 42.456’'],
    ['N 47* 11.ABC E 008* 42.DEF', 'N 47* 11.123 E 008* 42.456'],
    ['N 47o 11.abc E 8o 42.def', 'N 47o 11.123 E 8o 42.456'],
    ["N 47°11'ABC E 008°42'DEF", "N 47°11'123 E 008°42'456"],
    ['N 51 12 ABC W 1 23 DEF', 'N 51 12 123 W 1 23 456'],
    ['N 47 deg 11.ABC E 8 deg 42.DEF', 'N 47 deg 11.123 E 8 deg 42.456'],
    ['N. 47° 11.ABC E. 008° 42.DEF', 'N. 47° 11.123 E. 008° 42.456'],
    ['N 47° 11.(E³) E 008° 42.(B^C^B)', 'N 47° 11.125 E 008° 42.512'],
    ['N 47° 11.(B*C²)(-B²+E) E 008° 42.(E+F)²', 'N 47° 11.181 E 008° 42.121'],
    ['N47.11.ABC E008.42.DEF', 'N47.11.123 E008.42.456'],
    ['N 47° 11.ABC\r\nE 008° 42.DEF', 'N 47° 11.123\r\nE 008° 42.456'],
    ['N 47° 11.A\u200bBC E 008° 42.（D＋1）EF', 'N 47° 11.123 E 008° 42.556'],
    ['N 47° 11.ABC + E E 008° 42.900 – E', 'N 47° 11.128 E 008° 42.895'],
    ['N 47° 11.500/E / E 008° 42.E*E*E', 'N 47° 11.100 / E 008° 42.125'],
    ['N 47 11.E*100 E 8 42.100 + E + 1', 'N 47 11.500 E 8 42.106'],
    ['N 47° 11.(A+B)*(C+100) E 008° 42.DEF', 'N 47° 11.309 E 008° 42.456'],
    ['N 47° 10+A.ABC E 008° F*N.DEF', 'N 47° 11.123 E 008° 42.456'],
    ['N (40+N)° 11.ABC E 00(O)° 42.DEF', 'N 47° 11.123 E 008° 42.456'],
    ['N 47° 11.(x x b)(bxx)(x+1) E 008° 42.((a+b)x(c))xx', 'N 47° 11.664 E 008° 42.933'],
    ['N 47° 11.(-A+B)(D*1.5)(D*0,5) E 008° 42.DEF', 'N 47° 11.162 E 008° 42.456'],
    ['47° 11.ABN N 8° 42.DEE E', '47° 11.127 N 8° 42.455 E'],
    ['47° 11. A N N N, 8° 42. D E E E', '47° 11.177 N, 8° 42.455 E'],
    ['47°11.ABCN 008°42.DEFE', '47°11.123N 008°42.456E'],
    ['47° 11.ABN 008° 42.CDE', '47° 11.127 008° 42.345'],
    ['47° 22.(F*N)A N 008° 32.A(F*N) E', '47° 22.421 N 008° 32.142 E'],
    ['2 64C (E*100) 1 18E ABC', '2 643 500 1 185 123'],
    ['47 11.ABC 8 42.DEF', '47 11.123 8 42.456'],
    ['N 46° 33\' 1A.B" E 8° 21\' 4C.D"', 'N 46° 33\' 11.2" E 8° 21\' 43.4"'],
    ['N 46 33 1A.B E 8 21 4C.D', 'N 46 33 11.2 E 8 21 43.4'],
    ['-33.41AB6, -70.58C31', '-33.41126, -70.58331'],
    ['46,8A3B7 9,2B6A5', '46,81327 9,22615'],
    ['46.8A347N 9.2B605E', '46.81347N 9.22605E'],
    ['N 46.ABCDE E 9.BCDEF', 'N 46.12345 E 9.23456'],
    ['264A315 118B942', '2641315 1182942'],
    ['2 64A 315 1 18B 9EN', '2 641 315 1 182 957'],
    ['E 2 64A 3E5 / N 1 18B 94N', 'E 2 641 355 / N 1 182 947'],
    ["2’647’3 (B+1) 5, 1’186’A B C", '2’647’335, 1’186’123'],
    ['60C 315 / 18D 942', '603 315 / 184 942'],
    ['731.4AB / 249.0CD', '731.412 / 249.034'],
    ['32T E 412A83 N 5187B64', '32T E 412183 N 5187264'],
    ['N 47° 22.DEF', 'N 47° 22.456'],
    ['N 47° 22. D E F', 'N 47° 22.456'],
    ['N 47° 22. A B E', 'N 47° 22.125'],
    ['N 47° 22.ABC E 008°', 'N 47° 22.123 E 008°'],
    ['E 008° 32.NNE', 'E 008° 32.775'],
    ['(A+B)', '3'],
  ])('turns %j into %j', (template, expected) => {
    expect(solveTemplate(template).text).toBe(expected);
  });

  it('keeps the leading zero of a typed value', () => {
    expect(solveTemplate('N 46° 12.A', {A: '042'}).text).toBe('N 46° 12.042');
  });

  it('lists one line per axis', () => {
    const {lines} = solveTemplate("N 47° 11.ABC', E 008° 42.DEF'");

    expect(lines).toEqual(["N 47° 11.123'", "E 008° 42.456'"]);
  });
});

describe('point of a solved template', () => {
  it.each([
    ['N 47° CW.WWW E 008° AE.WWW', 47.5, 8.25],
    ['S 47° CW.WWW W 008° AE.WWW', -47.5, -8.25],
    ['E 008° AE.WWW N 47° CW.WWW', 47.5, 8.25],
    ['Nord 47° CW.WWW Ouest 0° AE.WWW', 47.5, -0.25],
    ["N 47°30'FWW E 008°15'FWW", 47.51, 8.26],
    ['47° 30\' CF" S 8° 15\' CF" E', -47.51, 8.26],
    ['N 47 30 FWW E 8 15 FWW', 47.51, 8.26],
    ['-0.E, -70.BE', -0.5, -70.25],
    ["2'64N'315 / 1'186'942", 46.83194, 8.0588],
    ['7C1.486 / 249.027', 47.37895, 9.17986],
    ['32T E 412E83 N 5187264', 46.83318, 7.85372],
  ])('locates %s', (template, lat, lon) => {
    expect(solveTemplate(template).readings[0].point).toEqual({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    });
  });

  it('has no point for a latitude alone', () => {
    expect(solveTemplate('N 47° 22.ABC').readings[0].point).toBeNull();
  });

  it('has no point while O may be east or west', () => {
    const {readings} = solveTemplate('N 47° 22.ABC O 003° 32.DEF');

    expect(readings[0].point).toBeNull();
  });
});

describe('number of decimals', () => {
  const listReadings = (template: string) =>
    solveTemplate(template).readings.map(({text}) => text);

  it('offers both readings of short decimals', () => {
    expect(listReadings('N 46° 12.(F*N)')).toEqual([
      'N 46° 12.420',
      'N 46° 12.042',
    ]);
  });

  it('also offers a zero before a short last group', () => {
    expect(listReadings('N 46° 12.5(B*C)')).toContain('N 46° 12.506');
  });

  it('combines the readings of both axes', () => {
    expect(listReadings('N 46° 12.(F*N) E 006° 09.(E*F)')).toContain(
      'N 46° 12.420 E 006° 09.030',
    );
  });

  it.each([
    ['N 47° 22.812 + CDE', 'N 47° 23.157'],
    ['E 007° 59.(812+CDE)', 'E 008° 00.157'],
  ])('offers to carry %s to %s', (template, expected) => {
    expect(listReadings(template)).toContain(expected);
  });

  it('does not carry beyond the pole', () => {
    expect(listReadings('N 89° 59.812+CDE')).toEqual(['N 89° 59.1157']);
  });

  it('flags more than three decimals', () => {
    const {warning} = solveTemplate('N 46° 12.(F+N)AB');

    expect(warning?.code).toBe('too-many-decimals');
  });

  it('flags computed minutes without decimals', () => {
    const {warning} = solveTemplate('N 46° 12.ABC E 008° 3A');

    expect(warning?.code).toBe('too-few-decimals');
  });

  it('does not flag minutes that are written out', () => {
    expect(solveTemplate('N 46° 12.ABC E 008° 32.5').warning).toBeNull();
  });
});

describe('pending template', () => {
  it('fills in the known digits', () => {
    const result = evaluateTemplate('N 47° 2A.B(C+1)(A+1)', {A: 3});

    expect(result).toMatchObject({text: 'N 47° 23.??4'});
  });

  it('reports an error that the known values already cause', () => {
    const result = evaluateTemplate('N 47° 22.(A-5)BC', {A: 3});

    expect(result).toMatchObject({
      status: 'pending',
      earlyError: {code: 'negative-result'},
    });
  });

  it('names the empty variables that a defined variable waits for', () => {
    const result = evaluateTemplate('N 47° 22.12C', {A: 1, C: 'A+B'});

    expect(result).toMatchObject({missingVariables: ['B']});
  });
});

describe('errors', () => {
  // prettier-ignore
  it.each([
    ['N 46° 12.(A+B]18', 'unbalanced-brackets', '(A+B]'],
    ['N 46° 12.A+B)18', 'unbalanced-brackets', ')'],
    ['N 46° 12.((A+B)18', 'unbalanced-brackets', '('],
    ['N 46° 12.(A+)18', 'missing-operand', '+'],
    ['N 46° 12.(*A)18', 'missing-operand', '*'],
    ['N 46° 12.A+ E 006° 09.734', 'missing-operand', '+'],
    ['N 46° 12.5( )8', 'empty-expression', '( )'],
    ['N 46° 12.(A B)8', 'missing-operator', 'A B'],
    ['N 46° 12.((A+1)(B+1))8', 'missing-operator', ')('],
    ['N 46° 12.(A X B)18', 'missing-operator', 'A X'],
    ['N 46° 12. A+1 B-1 C', 'missing-operator', '1 B'],
    ['N 46° 12.(√D)18', 'unexpected-character', '√'],
    ['N 46° 12.(D^0.5)18', 'exponent-out-of-range', 'D^0.5'],
    ['N 46° 12.(S^S^S)', 'exponent-out-of-range', 'S^S^S'],
    ['N 46° 12.((S^32)^32)', 'number-too-large', '(S^32)^32'],
    ['N 46° 12.???', 'unexpected-character', '???'],
    ['N 46° 12.(A*1.000-B)', 'ambiguous-separator', '1.000'],
    ['N 46° 12.(A-B)18', 'negative-result', '(A-B)'],
    ['N 46° 12.(1+A/W)18', 'division-by-zero', 'A/W'],
    ['N 46° 0(F+F).518', 'minutes-out-of-range', '0(F+F)'],
    ['N 46° 12\' FA.5"', 'seconds-out-of-range', 'FA'],
    ['N SA° 12.518', 'latitude-out-of-range', 'SA'],
    ['N 46° 12.518 E 00(F+F)° 09.734', 'longitude-out-of-range', '00(F+F)'],
  ])('rejects %j as %s at %j', (template, code, markedText) => {
    const result = evaluateTemplate(template, VALUES);
    const start = template.indexOf(markedText);

    expect(result).toEqual({
      status: 'error',
      error: {code, range: {start, end: start + markedText.length}},
    });
  });

  it.each([
    [' ', 'empty-input'],
    ['1'.repeat(201), 'too-long'],
    ['N 47-22.ABC E 8-2.DEF', 'unrecognized-layout'],
    ['N 47° 22.123 + 0.ABC E 008° 32.456', 'unrecognized-layout'],
    ['N 47° 22.ABC N 008° 32.456', 'unrecognized-layout'],
    ['N 47° 22.ABC E 8.5DF°', 'unrecognized-layout'],
    ['32T E O N DN', 'outside-utm-zone'],
    ["2'S47'315 / 1'186'942", 'outside-swiss-grid'],
    ["2'647'(F*N) / 1'186'942", 'outside-swiss-grid'],
  ])('rejects %j as %s', (template, code) => {
    expect(evaluateTemplate(template, VALUES)).toMatchObject({error: {code}});
  });

  it.each([
    [-3, 'negative-result'],
    [2.5, 'fractional-result'],
  ])('rejects the value %d as digits', (value, code) => {
    const result = evaluateTemplate('N 46° 12.A18', {A: value});

    expect(result).toMatchObject({error: {code}});
  });
});
