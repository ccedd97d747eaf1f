const REPLACEMENTS: Readonly<Record<string, string>> = {
  '‘': "'",
  '’': "'",
  '‚': "'",
  '′': "'",
  '´': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '″': '"',
  '«': '"',
  '»': '"',
  '…': '...',
  '\u2010': '-', // hyphen
  '\u2011': '-', // non-breaking hyphen
  '\u2013': '-', // en dash
  '\u2014': '--', // em dash
  '\u2212': '-', // minus sign
  '\u00a0': ' ', // no-break space
  '\u202f': ' ', // narrow no-break space
  '\u00ad': '', // soft hyphen
  '\u200b': '', // zero-width space
  '\ufeff': '', // byte order mark
  '\r': '',
};

const REPLACED_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Undoes the smart punctuation of phone keyboards and word processors, and composes accents with
 * their letters, so that equal key presses give equal text.
 */
export function normalizeTypedText(text: string): string {
  return (
    text
      .normalize('NFC')
      // A French keyboard pads its quotation marks with no-break spaces.
      .replace(/(«)[\u00a0\u202f]|[\u00a0\u202f](»)/g, '$1$2')
      .replace(REPLACED_PATTERN, character => REPLACEMENTS[character])
  );
}
