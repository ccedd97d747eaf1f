import {matchFrom} from '../patterns';
import type {Magnitude} from './magnitude';
import {readGap} from './readGap';
import type {Gap} from './readGap';
import {readMagnitude} from './readMagnitude';

/** A number that may be an angle. Neighbours share the gap between them. */
export interface ScannedNumber {
  before: Gap;
  magnitude: Magnitude;
  after: Gap;
}

const DIGIT = /\d/g;

/**
 * Characters that stand for unit symbols, as in 46d33m17s, 46o 51 and 46.8*.
 * Each replacement keeps the length of the text.
 */
const UNIT_SUBSTITUTES: [RegExp, string][] = [
  [/(\d)d( ?\d\d?)m( ?[\d.,]{1,12})s/g, '$1°$2\'$3"'],
  [/(\d)d( ?[\d.,]{1,12})m/g, "$1°$2'"],
  [
    /(?<![\d.,°]|\d[.,°]? )(\d{1,3}(?: (?=[o*] ))?)[od*](?= ?\d)(?! ?\d+°)/g,
    '$1°',
  ],
  [/(\d)([o*])(\D{1,12}\d{1,3}(?:[.,]\d+)?)\2/g, '$1°$3°'],
  // The second angle of a pair without hemispheres follows a digit.
  [/(°[\d., '"]{2,16} -?\d{1,3})[od*](?= ?\d)/g, '$1°'],
];

/** Splits `normalizedText` into numbers and the gaps around them. */
export function scanNumbers(normalizedText: string): ScannedNumber[] {
  const text = replaceUnitSubstitutes(normalizedText);
  const numbers: ScannedNumber[] = [];
  let digit = matchFrom(DIGIT, text, 0);
  let before = readGap(text.slice(0, digit?.index), {
    followsNumber: false,
    precedesNumber: true,
  });
  while (digit) {
    const magnitude = readMagnitude(text, digit.index);
    digit = matchFrom(DIGIT, text, magnitude.end);
    const after = readGap(text.slice(magnitude.end, digit?.index), {
      followsNumber: true,
      precedesNumber: digit !== null,
    });
    numbers.push({before, magnitude, after});
    before = after;
  }
  return numbers;
}

function replaceUnitSubstitutes(text: string): string {
  if (!/\d(?:d| ?[o*])/.test(text)) {
    return text;
  }
  return UNIT_SUBSTITUTES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
