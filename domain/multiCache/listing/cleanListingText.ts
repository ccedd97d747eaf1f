import {decodeHTMLStrict} from 'entities';

const HIDDEN_HTML = /<!--[^]*?(?:-->|$)|<(style|script)\b[^]*?(?:<\/\1>|$)/gi;
const CELL_BOUNDARY = /<\/t[dh]>\s*(?=<t[dh]\b)/gi;
const BLOCK_TAG = /<\/?(?:br|hr|p|div|center|h\d|li|[dou]l|dt|tr)\b[^<>]*>/gi;
/** Without its tag, the exponent of `A<sup>2</sup>` would pass for a digit. */
const EXPONENT_TAG = /<sup>(?=[1-9])/gi;
const INLINE_TAG = /<\/?[a-z][a-z:]*(?: +[\w-]+=[^<>]*| ?\/)?>/gi;

/** `[b]` is also a variable in brackets, so it needs its closing tag. */
const BBCODE_STYLE = /\[([biu])\](.{1,300}?)\[\/\1\]/gi;
const BBCODE_TAG =
  /\[\/?(?:url|img|color|size|font|center|list|quote|\*)(?:=[^[\]]*)?\]/gi;
const MARKDOWN_BOLD = /\*{2,3}(?<![\w)]\*\*)([^*\n].{0,300}?)\*{2,3}/g;
const EMPHASISED_LETTER = /(?<!\S)([*_])([A-Z])\1(?![\w(])/g;
const URL = /https?:\/\/\S+/g;

/** Includes the "Â" that a wrong encoding puts before "°". */
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u2060\ufeff]|\ufe0f|Â(?=°)/g;
const LINE_SEPARATOR = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPECIAL_SPACE = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const WIDE_GAP = /[ \t|]{2,}|\|/g;

/**
 * Reduces pasted text to non-empty lines of plain text. One space separates
 * words, and one tab separates the cells of a table.
 */
export function cleanListingText(text: string): string {
  return removeMarkup(text)
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(LINE_SEPARATOR, '\n')
    .replace(SPECIAL_SPACE, ' ')
    .replace(WIDE_GAP, gap => (/[\t|]/.test(gap) ? '\t' : ' '))
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .join('\n');
}

function removeMarkup(text: string): string {
  const textWithoutTags = text
    .replace(HIDDEN_HTML, '')
    .replace(CELL_BOUNDARY, '\t')
    .replace(BLOCK_TAG, '\n')
    .replace(EXPONENT_TAG, '^')
    .replace(INLINE_TAG, '')
    .replace(BBCODE_STYLE, '$2')
    .replace(BBCODE_TAG, '')
    .replace(MARKDOWN_BOLD, '$1')
    .replace(EMPHASISED_LETTER, '$2')
    .replace(URL, '');
  // Listing editors often escape twice: `&amp;deg;`.
  return decodeHTMLStrict(textWithoutTags.replace(/&amp;/g, '&'));
}
