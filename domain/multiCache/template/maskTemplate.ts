/**
 * The mask of a template is its normalized text with every bracket group
 * replaced by `#___`. It shows the layout without the arithmetic, and an index
 * is valid in both strings.
 *
 *   template  N 47° 2A.B(C+1)0
 *   mask      N 47° 2A.B#____0
 */
import {createSuccess} from '../../result';
import {findOutermostGroups} from '../expression/brackets';
import {normalizeFormula} from '../expression/normalizeFormula';
import {createFormulaFailure} from '../formulaError';
import type {FormulaResult} from '../formulaError';
import {isHemisphereWord} from './hemisphereMarkers';

/** A caption before the coordinate, such as `Final:` or `Stage 2 =`. */
const LEADING_LABEL = /^ *([a-zà-ÿ]{3,})[a-zà-ÿ' -]*\d{0,2} *[:=]/i;
/** Two digits complete a latitude, so a following `o` or `*` is a degree sign. */
const IMPROVISED_DEGREE_SIGN = /^ *[NS]? *\d\d(?:[o*]| ?deg|&deg;) *[\w([{]/i;
const ABBREVIATED_HEMISPHERE = /^ *[NS]\. ?\d/i;
const GERMAN_SOUTH = /süd/i;
const OPERATOR = /[+*/·:^²³-]/;
const UNEXPECTED_CHARACTER = /[^\da-zA-Z °'".,;:=|+*/·^²³()[\]{}-]+/;

/** Applies `normalizeFormula` and blanks or replaces what is only decoration. */
export function normalizeTemplate(template: string): string {
  let text = normalizeFormula(template)
    .replace(GERMAN_SOUTH, 'sud')
    .replace(LEADING_LABEL, (label, firstWord) =>
      isHemisphereWord(firstWord) ? label : ' '.repeat(label.length),
    );
  if (ABBREVIATED_HEMISPHERE.test(text)) {
    text = text.replace(/\b([NSEWO])\.(?= ?\d)/gi, '$1 ');
  }
  if (!text.includes('°') && IMPROVISED_DEGREE_SIGN.test(text)) {
    text = text.replace(
      /((?:^|\b[NSEWO]) *\d{1,3})([o*]| ?deg|&deg;)/gi,
      (_match, degrees, sign) => degrees + '°'.padEnd(sign.length),
    );
  }
  return text;
}

/** Returns the mask of the normalized `text`. */
export function maskTemplate(text: string): FormulaResult<string> {
  const groups = findOutermostGroups(text);
  if (!groups.ok) {
    return groups;
  }
  const unexpected = UNEXPECTED_CHARACTER.exec(text);
  if (unexpected) {
    return createFormulaFailure('unexpected-character', {
      start: unexpected.index,
      end: unexpected.index + unexpected[0].length,
    });
  }
  let mask = '';
  for (const {start, end} of groups.value) {
    mask += text.slice(mask.length, start) + '#'.padEnd(end - start, '_');
  }
  return createSuccess(mask + text.slice(mask.length));
}

/** Counts digits, variables and groups: the fewest digits `mask` can yield. */
export function countSlots(mask: string): number {
  return mask.replace(/[^\da-z#]+/gi, '').length;
}

export function hasOperator(mask: string): boolean {
  return OPERATOR.test(mask);
}
