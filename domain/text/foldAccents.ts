const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const BASE_SPELLINGS: Readonly<Record<string, string>> = {
  ß: 'ss',
  ẞ: 'SS',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  ð: 'd',
  Ð: 'D',
  þ: 'th',
  Þ: 'TH',
  ı: 'i',
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
  ﬃ: 'ffi',
  ﬄ: 'ffl',
};

const INDIVISIBLE_LETTER_PATTERN = new RegExp(
  `[${Object.keys(BASE_SPELLINGS).join('')}]`,
  'g',
);

/** Spells the Latin letters of `text` with A-Z only, keeping their case: é is e, ß is ss. */
export function foldAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(INDIVISIBLE_LETTER_PATTERN, letter => BASE_SPELLINGS[letter]);
}

/** Applies the German transcription to the umlauts of `text`: ä is ae, Ü is Ue. */
export function expandUmlauts(text: string): string {
  return text
    .normalize('NFD')
    .replace(/([aou])\u0308/gi, '$1e')
    .normalize('NFC');
}
