import {LANGUAGES} from '../language';
import type {Language} from '../language';
import {foldAccents} from '../text/foldAccents';
import {createSearchMatcher, createSearchText} from '../text/search';
import type {SearchText} from '../text/search';
import type {CodeTableSummary} from './types';

interface TableSearchEntry {
  summary: CodeTableSummary;
  sortKey: string;
  searchText: SearchText;
}

/**
 * Sorts `summaries` by their name in `language`. The names and aliases of every language are
 * searchable, because a cache listing is often in another language than the app.
 */
export function createTableSearchIndex(
  summaries: readonly CodeTableSummary[],
  language: Language,
): TableSearchEntry[] {
  return summaries
    .map(summary => ({
      summary,
      sortKey: createSortKey(summary.name[language]),
      searchText: createTableSearchText(summary),
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

/** Returns the matching tables in name order, those whose name starts with `query` first. */
export function searchTables(
  index: readonly TableSearchEntry[],
  query: string,
): CodeTableSummary[] {
  const matchesQuery = createSearchMatcher(query);
  const prefix = createSortKey(query.trim());
  const matches = index.filter(({searchText}) => matchesQuery(searchText));
  return [
    ...matches.filter(({sortKey}) => sortKey.startsWith(prefix)),
    ...matches.filter(({sortKey}) => !sortKey.startsWith(prefix)),
  ].map(({summary}) => summary);
}

function createTableSearchText({name, aliases}: CodeTableSummary): SearchText {
  const terms = LANGUAGES.flatMap(code => [name[code], ...aliases[code]]);
  // One long field normalises several times faster than a dozen short ones.
  return createSearchText([[...new Set(terms)].join('|')]);
}

/** The straight apostrophe sorts before the letters, as in a collation. */
function createSortKey(name: string): string {
  return foldAccents(name).toLowerCase().replace(/’/g, "'");
}
