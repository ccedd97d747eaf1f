import {findMatches} from '../../findMatches';
import type {TextRange} from '../../formulaError';
import {isVariableName} from '../../variables';
import type {VariableName} from '../../variables';
import {sliceBefore} from './prose';

/** One or more variables in a sentence: `A`, `19BC` or `D, E and F`. */
export interface Mention extends TextRange {
  names: VariableName[];
}

const TOKEN = /\b(?:\d{0,4}[A-Z][A-Z\d]{0,9}|[a-z])\b/g;
/** `\b` also stops at the accents, apostrophes and hyphens inside a word. */
const WORD_PART_BEFORE = /(?:[À-ÖØ-öø-ÿœ]|[a-z]['’]|[a-z]{2}-|\bz\. ?|°)$/i;
const WORD_PART_AFTER =
  /^(?:[À-ÖØ-öø-ÿœ°]|['’][a-zà-ÿ]|-[a-zà-ÿ]{2}|\.[a-z]\.)/i;
const LIST_SEPARATOR = /^(?:[,.:/&]|,? (?:and|und|et|&) |, | \/ | )$/;
const OPERATOR_BEFORE = /[+*×/–-] ?$/;

/** Listings skip letters such as I and O. */
const MAX_LETTER_STEP = 2;

/** Lists the letters of `prose` that could name variables. */
export function findMentions(prose: string): Mention[] {
  const mentions: Mention[] = [];
  for (const {0: token, index: start} of findMatches(prose, TOKEN)) {
    const end = start + token.length;
    const names = [...token.toUpperCase()].filter(isVariableName);
    if (
      !isAlphabeticalRun(names) ||
      WORD_PART_BEFORE.test(sliceBefore(prose, start, 4)) ||
      WORD_PART_AFTER.test(prose.slice(end, end + 3))
    ) {
      continue;
    }
    const mention = {start, end, names};
    const previous: Mention | undefined = mentions[mentions.length - 1];
    if (previous && isSameList(prose, previous, mention)) {
      previous.end = end;
      previous.names.push(...names);
    } else {
      mentions.push(mention);
    }
  }
  return mentions;
}

/** Tells `ABCD` from words and abbreviations such as `CACHE` and `GPS`. */
function isAlphabeticalRun(names: readonly VariableName[]): boolean {
  return names.slice(1).every((name, index) => {
    const step = name.charCodeAt(0) - names[index].charCodeAt(0);
    return step > 0 && step <= MAX_LETTER_STEP;
  });
}

function isSameList(prose: string, first: Mention, second: Mention): boolean {
  return (
    LIST_SEPARATOR.test(prose.slice(first.end, second.start)) &&
    !OPERATOR_BEFORE.test(sliceBefore(prose, first.start, 2)) &&
    isAlphabeticalRun([...first.names, ...second.names])
  );
}
