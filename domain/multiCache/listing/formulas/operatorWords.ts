const OPERATORS: Record<string, string> = {
  plus: '+',
  minus: '-',
  moins: '-',
  times: '×',
  mal: '×',
  fois: '×',
  'divided by': '÷',
  'geteilt durch': '÷',
  durch: '÷',
  'divisé par': '÷',
};

export const OPERATOR_WORD = new RegExp(
  ` (${Object.keys(OPERATORS).join('|')}) `,
  'g',
);

/** The evaluator would read the letters of `minus` as variables. */
export function replaceOperatorWords(formula: string): string {
  return formula.replace(
    OPERATOR_WORD,
    (_match, word) => ` ${OPERATORS[word]} `,
  );
}
