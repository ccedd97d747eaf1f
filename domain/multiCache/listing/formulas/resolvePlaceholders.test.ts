import {parseListing} from '../parseListing';

const FORMULA = 'N 47° 22.XXX E 008° 32.YYY';

function findTemplates(...lines) {
  return parseListing(lines.join('\n')).templates;
}

describe('a placeholder', () => {
  it('takes the definition of its own axis', () => {
    expect(
      findTemplates(
        'N 47° 22.xxx',
        'xxx = A*B+100',
        'E 008° 32.xxx',
        'xxx = A+B+200',
      ),
    ).toEqual(['N 47° 22.(A*B+100) E 008° 32.(A+B+200)']);
  });

  it('takes the definition of its own stage', () => {
    expect(
      findTemplates(
        FORMULA,
        'XXX = A+100',
        'YYY = B+200',
        FORMULA,
        'XXX = C+300',
        'YYY = D+400',
      ),
    ).toEqual([
      'N 47° 22.(A+100) E 008° 32.(B+200)',
      'N 47° 22.(C+300) E 008° 32.(D+400)',
    ]);
  });

  it('takes the one definition of a repeated formula', () => {
    expect(
      findTemplates(FORMULA, 'XXX = A+100', 'YYY = B+200', FORMULA),
    ).toEqual(['N 47° 22.(A+100) E 008° 32.(B+200)']);
  });

  it('stays if its definitions do not pair up with the formulas', () => {
    const otherFormula = 'N 47° 23.XXX E 008° 33.YYY';

    expect(
      findTemplates(FORMULA, otherFormula, 'XXX = A+100', 'YYY = B+200'),
    ).toEqual([FORMULA, otherFormula]);
  });

  it('keeps the decimal comma of its definition', () => {
    expect(
      findTemplates(FORMULA, 'XXX = A*B*1,5+100', 'YYY = (A+B)*2,5+100'),
    ).toEqual(['N 47° 22.(A*B*1,5+100) E 008° 32.((A+B)*2,5+100)']);
  });

  it.each([
    'xxx = A + 100 und yyy = B + 200.',
    'XXX = A + 100 YYY = B + 200',
    'XXX = A + 100, YYY = B + 200. Have fun!',
    'Nord XXX = A + 100 = ___\nOst YYY = B + 200 = ___',
    'XXX = A\n+ 100\nYYY = B +\n200',
    'XXX = A plus 100\nYYY = B plus 200',
  ])('finds the end of each definition in %j', definitions => {
    expect(findTemplates(FORMULA, definitions)).toEqual([
      'N 47° 22.(A + 100) E 008° 32.(B + 200)',
    ]);
  });

  it('becomes a variable of its own if it is defined in words', () => {
    const text =
      'N 47° 22.xxx E 008° 32.xxx\nxxx = Jahreszahl minus 1500\nxxx = Höhe des Turms';

    expect(parseListing(text)).toMatchObject({
      templates: ['N 47° 22.X E 008° 32.Z'],
      questions: {X: 'Jahreszahl minus 1500', Z: 'Höhe des Turms'},
    });
  });
});
