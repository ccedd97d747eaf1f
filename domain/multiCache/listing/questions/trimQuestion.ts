import {STAGE_WORD} from '../waypointLabel';

const NUMBERING =
  /^(?:\d\d?\)|\d\d?\.(?! (?:Ziffer|Buchst|Zahl|Stelle|Wort))|[QF]\d*[.:)])\s*/;
const CAPTION = new RegExp(
  `^(?:${STAGE_WORD.source}|question|frage|aufgabe) ?\\d{0,2} ?[.:)–-]\\s+`,
  'i',
);
const LEADING_SIGNS = /^[\s,;:.=_…)–—-]+/;
const TRAILING_SIGNS = ' ,;:=_/([–—-';
const TRAILING_CONNECTOR =
  / (?:and|und|et|at|bei|à|en|\([^()]{1,8})$|(?: ?\.){3,40}$/;

/** Removes what ties `text` to its neighbours: numbering, signs and conjunctions. */
export function trimQuestion(text: string): string {
  const trimmedText = trimSigns(text)
    .replace(NUMBERING, '')
    .replace(CAPTION, '');
  return trimSigns(trimmedText.replace(TRAILING_CONNECTOR, ''));
}

function trimSigns(text: string): string {
  let end = text.length;
  while (end > 0 && TRAILING_SIGNS.includes(text[end - 1])) {
    end--;
  }
  return text.slice(0, end).replace(LEADING_SIGNS, '');
}
