import {matchFrom} from '../patterns';
import type {AnglePair} from './anglePair';
import {countDecimals, LISTING_DECIMAL_COUNT} from './magnitude';
import type {Magnitude} from './magnitude';

/** What turns the digits before it into a formula, however many they are. */
const FORMULA_CONTINUATIONS = [
  // 38.907A
  /(?<=\d)[A-Za-z]{1,3}(?![A-Za-zß-ÿ])/y,
  // 38.907 + A, 38.907*2, but not the list item "* 2 benches"
  /'? ?(?:[+×÷]|\*(?! \w+ [a-z])) ?(?:[\d([]|[A-Z]{1,3}\b)/y,
  // 38.907 - (A*B), 38.907 - A
  /'? ?- ?(?:[([](?![^)\]]{0,40}[a-z]{3})|[A-Z]\b(?! ?\w))/y,
  // 38.907 - 0.120, but not a length or a second coordinate
  /'? ?- ?\d{1,4}(?:[.,]\d{1,4})?(?![.,;]? ?[\w°-])/y,
];

/** What stands for missing digits after an angle with few decimals. */
const PLACEHOLDERS = [
  // 38.ABC, 38.xyz, 9.ABCDE, 007°AB
  /[.,]?(?:[A-Z]+|[a-z]{1,5})(?![A-Za-zß-ÿ])/y,
  // 38.9??, 38.___, 38.9…
  /[.,]?(?:[?_#*…]|\.\.)/y,
  // 007° AB.CDE, 38. A B C, 007° xx.xxx, 007° ??.???
  / ?[.,]? (?:[A-Z]{1,3}(?![A-Za-zß-ÿ]| [a-z])|[a-z]{2}\.\w|xx|[?_#]{2})/y,
  // 007° x8.907
  / [a-z?_#]\d[.,]/y,
  // 38.(A+1), 38.9[B], 007° (A*2): a bracket that holds no word or length
  / ?[.,]? ?[([{](?! \)|[^)\]}]{0,40}(?:[a-z]{3}|\d ?m\b))/y,
];

/** 51.2**, 51.2.. and 51.2( ), whose symbols can also separate two angles. */
const BLANKS = /^ ?[.,]? ?(?:\*|\.\.|--|[([{][ .]*[)\]}])|\*$/;
/** 38.9E7' E, where the first E is no hemisphere. */
const VARIABLE_AMONG_DIGITS = /[ .]?[A-Z](?:\.?\d|[°'"] ?[NSEWO]\b)/y;

/**
 * Whether variables or arithmetic continue `magnitude` in `text`, so that its
 * digits alone would be a wrong angle. `otherMagnitude` is that of its pair.
 */
export function isFormula(
  text: string,
  magnitude: Magnitude,
  otherMagnitude: Magnitude = magnitude,
): boolean {
  if (magnitude.end === text.length) {
    return false;
  }
  const isNext = (pattern: RegExp): boolean =>
    matchFrom(pattern, text, magnitude.end) !== null;
  const isComplete =
    countDecimals(magnitude) >=
    Math.max(LISTING_DECIMAL_COUNT, countDecimals(otherMagnitude));
  return (
    FORMULA_CONTINUATIONS.some(isNext) ||
    (!isComplete && PLACEHOLDERS.some(isNext))
  );
}

/** Whether variables, blanks or arithmetic stand in or beside `pair`. */
export function isFormulaPair(
  text: string,
  {first, second, gaps}: AnglePair,
): boolean {
  const startsWithVariable =
    /\b[a-z]$/i.test(gaps.before.text) &&
    !gaps.before.trailingMarkers.every(
      marker => !marker.isLetter || marker === first.hemisphere,
    );
  if (startsWithVariable || BLANKS.test(gaps.between.text)) {
    return true;
  }
  const hasSuffix = gaps.after.leadingMarkers.some(
    marker => marker === second.hemisphere,
  );
  return hasSuffix
    ? matchFrom(VARIABLE_AMONG_DIGITS, text, second.magnitude.end) !== null
    : isFormula(text, second.magnitude, first.magnitude);
}
