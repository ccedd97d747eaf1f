const HTML_ENTITIES = new Map([
  ['amp', '&'],
  ['apos', "'"],
  ['acute', "'"],
  ['lsquo', "'"],
  ['rsquo', "'"],
  ['prime', "'"],
  ['quot', '"'],
  ['ldquo', '"'],
  ['rdquo', '"'],
  ['Prime', '"'],
  ['deg', '°'],
  ['DEG', '°'],
  ['ordm', '°'],
  ['minus', '−'],
  ['ndash', '-'],
  ['mdash', '-'],
  ['nbsp', ' '],
  ['ensp', ' '],
  ['emsp', ' '],
  ['thinsp', ' '],
]);

/** Each replacement, and the characters that keyboards and editors put for it. */
const LOOKALIKES: [string, string][] = [
  ['°', 'º˚⁰ᵒ∘◦゜\u030a\ufffd'],
  ["'", '‘’‚‛′´`ʹʼˈ'],
  ['"', '“”„‟«»″ʺ˝'],
  ['-', '‐‑‒–—﹣'],
  [',', '、'],
];
const REPLACEMENTS = new Map(
  LOOKALIKES.flatMap(([replacement, characters]) =>
    Array.from(characters, character => [character, replacement] as const),
  ),
);

const FULL_WIDTH_FORMS = {first: 0xff01, last: 0xff5e, offset: 0xfee0};

const HTML_ENTITY = /&(?:amp;)?(#?\w{2,6});/g;
const INLINE_MARKUP =
  /<\/?(?:b|i|u|em|strong|span|font|sup)\b[^<>]{0,200}>|\[\/?[biu]\]/g;
const MARKDOWN_BOLD = /(?<![\d.*])\*\*([^*]{1,200})\*\*/g;
const BLOCK_MARKUP = /<\/?(?:br|p|div|li|td|tr)\b[^<>]{0,200}>/gi;
// Also a combining diaeresis, and the "Â" that a wrong encoding puts before "°".
const INVISIBLE =
  /[\u0308\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeffÂ]/g;
const POINT_WITHOUT_ZERO = /\.(?<=(?:^|-|[,;] ?)\.)(?=\d)/g;
const SPECIAL_CHARACTER = /[`´º«»\u02b9-\uffff]/g;
const DATUM_NAME = /\bWGS(?<!=WGS)[ -]?84\b/gi;
/** Minutes whose decimals were filled in one by one: "47° 22.3 2 7". */
const SPACED_DECIMALS =
  /((?:°|[NSEWO] ?\d{1,3} ) ?\d\d?[.,]) ?(\d) (\d) (\d)(?![\d°]|[.,]\d)/gi;
/** Typed text rarely matches, and then skips every replacement. */
const NEEDS_NORMALIZATION = /[^\w °'",.:;/+-]|''| {2}|WGS|\B\.\d|\d \d \d/i;

/**
 * Reduces the many ways to write the same symbol to one: `°`, `'`, `"`, `-` and
 * single spaces. Removes markup and invisible characters.
 */
export function normalizeText(text: string): string {
  if (!NEEDS_NORMALIZATION.test(text)) {
    return text.trim();
  }
  return removeMarkup(text)
    .replace(INVISIBLE, '')
    .replace(/−\s*/g, ' -')
    .replace(SPECIAL_CHARACTER, replaceCharacter)
    .replace(/''/g, '"')
    .replace(DATUM_NAME, ' ')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim()
    .replace(SPACED_DECIMALS, '$1$2$3$4')
    .replace(POINT_WITHOUT_ZERO, '0.');
}

function removeMarkup(text: string): string {
  if (!/[&<*]|\[\//.test(text)) {
    return text;
  }
  return text
    .replace(MARKDOWN_BOLD, '$1')
    .replace(INLINE_MARKUP, '')
    .replace(BLOCK_MARKUP, ' ')
    .replace(HTML_ENTITY, decodeEntity);
}

function decodeEntity(entity: string, name: string): string {
  if (!name.startsWith('#')) {
    return HTML_ENTITIES.get(name) ?? entity;
  }
  // The leading zero makes both "#176" and "#xB0" numeric literals.
  const charCode = Number(name.replace('#', '0'));
  return charCode <= 0xffff ? String.fromCharCode(charCode) : entity;
}

function replaceCharacter(character: string): string {
  const charCode = character.charCodeAt(0);
  if (charCode >= FULL_WIDTH_FORMS.first && charCode <= FULL_WIDTH_FORMS.last) {
    return String.fromCharCode(charCode - FULL_WIDTH_FORMS.offset);
  }
  return REPLACEMENTS.get(character) ?? character;
}
