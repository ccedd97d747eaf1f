/** Each character that the parsers know, with its typographic variants. */
const VARIANTS: Record<string, string> = {
  ' ': '\u00ad\u200b\u200c\u200d\u200e\u200f\u202a\u202b\u202c\u202d\u2060',
  '-': '‐‑‒–—―−',
  '*': '×✕✖⨯∗',
  '·': '∙⋅•',
  '/': '÷∕⁄∶',
  '°': 'º˚⁰',
  "'": '‘’‚′´`ʼ',
  '"': '“”„«»″',
};

const FULLWIDTH_FORMS = /[\uff01-\uff5e]/;

/**
 * Replaces typographic variants and whitespace by their plain character. The
 * length does not change, so an index is valid in both strings.
 */
export function normalizeFormula(formula: string): string {
  return formula.replace(/[^ -~°]/g, normalizeCharacter);
}

function normalizeCharacter(character: string): string {
  if (/\s/.test(character)) {
    return ' ';
  }
  if (FULLWIDTH_FORMS.test(character)) {
    return character.normalize('NFKC');
  }
  const plainCharacter = Object.keys(VARIANTS).find(key =>
    VARIANTS[key].includes(character),
  );
  return plainCharacter ?? character;
}
