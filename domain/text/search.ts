import {expandUmlauts, foldAccents} from './foldAccents';

/** Text prepared by `createSearchText`. */
export type SearchText = string & {readonly brand: 'SearchText'};

const WORD_SEPARATOR_PATTERN = /[\s,.'’/()–-]+/;

function splitIntoWords(text: string): string[] {
  return foldAccents(text)
    .toLowerCase()
    .split(WORD_SEPARATOR_PATTERN)
    .filter(word => word !== '');
}

/** Prepares the names and keywords of one list item. Call it once per item, not per keystroke. */
export function createSearchText(fields: readonly string[]): SearchText {
  const spellings = new Set([...fields, ...fields.map(expandUmlauts)]);
  return [...spellings]
    .map(spelling => splitIntoWords(spelling).join(''))
    .join(' ') as SearchText;
}

/**
 * Returns a predicate that accepts a text containing every word of `query`, ignoring case,
 * accents, spaces and hyphens. An empty `query` accepts every text.
 */
export function createSearchMatcher(
  query: string,
): (searchText: SearchText) => boolean {
  const words = splitIntoWords(query);
  return searchText => words.every(word => searchText.includes(word));
}
