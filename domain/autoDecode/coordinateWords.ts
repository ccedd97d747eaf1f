/** Tokenizes a coordinate that is written in English, German or French words. */
import {foldAccents} from '../text/foldAccents';
import {
  spellEnglishNumbers,
  spellFrenchNumbers,
  spellGermanNumbers,
  type NumberWord,
} from './numberWords';

/** A number from 0 to 100, a hemisphere letter, or one of the marks `°`, `.` and `'`. */
export type CoordinateToken = number | string;

export interface SpelledAxis {
  hemisphere: CoordinateToken;
  tokens: CoordinateToken[];
  /** An unknown word follows in the same sentence. It may be a misspelled digit. */
  mayBeTruncated?: boolean;
}

type Vocabulary = ReadonlyMap<string, CoordinateToken>;

const HEMISPHERES: readonly CoordinateToken[] = ['N', 'S', 'E', 'W'];
const MAX_WORD_LENGTH = 'quatrevingtdixneuf'.length;

const LATITUDE_WORD_PATTERN = /nor(?:th|d)|south|s[uü]e?d/gi;
/** Matches the end of a sentence, unless the next one gives the longitude. */
const SENTENCE_END_PATTERN = /[.!](?!\s*(?:east|west|ost|est|ouest))/g;
const SENTENCE_END = '|';
const CONJUNCTION_PATTERN = /\b(?:and|und|et) (?=east|west|ost|est|ouest)/g;

/** Bacon's alphabet of 24 letters decodes V as U, so the two are not told apart. */
function replaceVWithU(letters: string): string {
  return letters.replace(/v/g, 'u');
}

function createVocabulary(
  numberWords: readonly NumberWord[],
  wordLists: readonly [token: CoordinateToken, words: string][],
): Vocabulary {
  const otherWords = wordLists.flatMap(([token, words]) =>
    words.split(' ').map(word => [word, token] as const),
  );
  return new Map(
    [...numberWords, ...otherWords].map(([word, token]) => [
      replaceVWithU(word),
      token,
    ]),
  );
}

function createVocabularies(): Vocabulary[] {
  return [
    createVocabulary(spellEnglishNumbers(), [
      ['N', 'north'],
      ['S', 'south'],
      ['E', 'east'],
      ['W', 'west'],
      ['°', 'degree degrees'],
      ['.', 'point dot decimal'],
      ["'", 'minute minutes'],
      [100, 'hundred hundredand'],
    ]),
    createVocabulary(spellGermanNumbers(), [
      ['N', 'nord norden'],
      ['S', 'sud sued suden sueden'],
      ['E', 'ost osten'],
      ['W', 'west westen'],
      ['°', 'grad'],
      ['.', 'punkt komma'],
      ["'", 'minute minuten'],
      [100, 'hundert hundertund einhundert einhundertund'],
    ]),
    createVocabulary(spellFrenchNumbers(), [
      ['N', 'nord'],
      ['S', 'sud'],
      ['E', 'est'],
      ['W', 'ouest'],
      ['°', 'degre degres'],
      ['.', 'point virgule'],
      ["'", 'minute minutes'],
      [100, 'cent cents'],
    ]),
  ];
}

let vocabularies: Vocabulary[] | undefined;

/** Returns the longest word of `vocabulary` that `letters` starts with, or ''. */
function matchLongestWord(letters: string, vocabulary: Vocabulary): string {
  let word = letters.slice(0, MAX_WORD_LENGTH);
  while (word !== '' && !vocabulary.has(word)) {
    word = word.slice(0, -1);
  }
  return word;
}

/** In "centsept", the S starts the next word and is not the plural ending of "cents". */
function matchWord(letters: string, vocabulary: Vocabulary): string {
  const word = matchLongestWord(letters, vocabulary);
  const singular = word.slice(0, -1);
  return vocabulary.has(singular) &&
    matchLongestWord(letters.slice(singular.length), vocabulary) !== ''
    ? singular
    : word;
}

/** Reads `letters`, which start with a hemisphere, up to the first word outside `vocabulary`. */
function readAxes(
  letters: string,
  vocabulary: Vocabulary,
): {axes: SpelledAxis[]; length: number} {
  const axes: SpelledAxis[] = [];
  let length = 0;
  while (length < letters.length) {
    const word = matchWord(letters.slice(length), vocabulary);
    const token = vocabulary.get(word);
    if (token === undefined) {
      if (axes.length > 0) {
        axes[axes.length - 1].mayBeTruncated = letters[length] !== SENTENCE_END;
      }
      break;
    }
    if (HEMISPHERES.includes(token)) {
      axes.push({hemisphere: token, tokens: []});
    } else {
      axes[axes.length - 1].tokens.push(token);
    }
    length += word.length;
  }
  return {axes, length};
}

/** Finds the first latitude and longitude that are spelled out in `text`, with or without gaps. */
export function findSpelledAxes(text: string): SpelledAxis[] | null {
  if (text.search(LATITUDE_WORD_PATTERN) < 0) {
    return null;
  }
  vocabularies ??= createVocabularies();
  const words = replaceVWithU(foldAccents(text).toLowerCase())
    .replace(CONJUNCTION_PATTERN, '')
    .replace(SENTENCE_END_PATTERN, ` ${SENTENCE_END} `)
    .split(/[^a-z\d?|]+/);
  const letters = words.join('');
  let offset = 0;
  const wordEnds = new Set(words.map(word => (offset += word.length)));

  for (const {index} of letters.matchAll(LATITUDE_WORD_PATTERN)) {
    for (const vocabulary of vocabularies) {
      const {axes, length} = readAxes(letters.slice(index), vocabulary);
      // Ending inside a word, as after the "acht" of "Achtung", may have added a digit.
      if (axes.length >= 2 && wordEnds.has(index + length)) {
        return axes.slice(0, 2);
      }
    }
  }
  return null;
}
