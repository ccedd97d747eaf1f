import {deleteBackward, insertText, replaceCalculation} from './calculator';
import type {FieldState} from './calculator';
import {resolveVariables} from './resolveVariables';

const {values} = resolveVariables({A: 3, B: 4});

/** One `|` marks the cursor, two mark a selection. */
function createField(markedText: string): FieldState {
  const start = markedText.indexOf('|');
  const end = Math.max(markedText.lastIndexOf('|') - 1, start);
  return {text: markedText.replace(/\|/g, ''), selection: {start, end}};
}

describe('insertText', () => {
  it('inserts at the cursor', () => {
    expect(insertText(createField('1|3'), '2')).toEqual(createField('12|3'));
  });

  it('replaces the selection', () => {
    expect(insertText(createField('1|99|3'), '2')).toEqual(createField('12|3'));
  });
});

describe('deleteBackward', () => {
  it.each([
    ['12|3', '1|3'],
    ['1|22|3', '1|3'],
    ['|13', '|13'],
    ['1🌲|', '1|'],
  ])('turns %s into %s', (before, expected) => {
    expect(deleteBackward(createField(before))).toEqual(createField(expected));
  });
});

describe('replaceCalculation', () => {
  it.each([
    ['expression', '12|×3+4', '40|'],
    ['expression', 'A+B|', '7|'],
    ['template', 'N 47° 22.100+23| E', 'N 47° 22.(123)| E'],
    ['template', 'N 47° 22.100-58|', 'N 47° 22.(42)|'],
    ['template', 'N 47° 22.(100×1.5+20|)', 'N 47° 22.(170|)'],
    ['prose', 'Station 1: 7+5|', 'Station 1: 12|'],
    ['prose', '10 : 2|', '5|'],
    ['template', 'N 47° 22.1(3+4)|', 'N 47° 22.1(7)|'],
    ['prose', 'windows 12 × 3|', 'windows 36|'],
    ['prose', 'B: 12×3|', 'B: 36|'],
    ['prose', 'C = 1.5×4|', 'C = 6|'],
    ['prose', '1+|2×3|+4', '1+6|+4'],
  ] as const)('in %s turns %s into %s', (content, before, expected) => {
    expect(replaceCalculation(createField(before), content, values)).toEqual(
      createField(expected),
    );
  });

  it.each([
    ['expression', '12×|'],
    ['expression', '042|'],
    ['template', 'N 47° 22.(Z-3+4|'],
    ['template', 'N 47° 22.(Z:3+4|)'],
    ['template', 'N 47° 22.(Z x 3+4|)'],
    ['template', 'N 47° 22.(2+3|×4)'],
    ['prose', 'steps - 3+4|'],
  ] as const)('in %s finds nothing in %s', (content, text) => {
    expect(replaceCalculation(createField(text), content, values)).toBeNull();
  });
});
