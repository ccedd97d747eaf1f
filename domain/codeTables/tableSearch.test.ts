import {loadCodeTableIndex} from '../../assets/code-tables/loader';
import {LANGUAGES} from '../language';
import {createTableSearchIndex, searchTables} from './tableSearch';

const summaries = loadCodeTableIndex();

function findTableIds(query, language = 'en') {
  const index = createTableSearchIndex(summaries, language);
  return searchTables(index, query).map(({id}) => id);
}

describe('searchTables', () => {
  it('returns every table for a blank query', () => {
    expect(findTableIds(' ')).toHaveLength(summaries.length);
  });

  it('returns nothing for an unknown word', () => {
    expect(findTableIds('qqq')).toEqual([]);
  });

  it('finds a table by its name in another language', () => {
    expect(findTableIds('Freimaurer', 'en')).toContain('pigpen');
  });

  it('finds a table by an alias', () => {
    expect(findTableIds('pharaoh')).toContain('hieroglyphs');
  });

  it.each(['PHÖNIZISCH', 'phonizisch', 'phoenizisch', 'Pho\u0308nizisch '])(
    'ignores the case and accents of %j',
    query => {
      expect(findTableIds(query, 'de')).toEqual(['phoenician']);
    },
  );

  it('puts a name that starts with the query first', () => {
    expect(findTableIds('morse')[0]).toBe('morse');
  });

  it.each(LANGUAGES)('finds every table by its %s name', language => {
    const index = createTableSearchIndex(summaries, language);

    const missingTables = summaries.filter(
      summary => searchTables(index, summary.name[language])[0] !== summary,
    );

    expect(missingTables).toEqual([]);
  });

  it.each(LANGUAGES)('sorts the names as the %s collation does', language => {
    const index = createTableSearchIndex(summaries, language);

    const names = searchTables(index, '').map(({name}) => name[language]);

    expect(names).toEqual([...names].sort(new Intl.Collator(language).compare));
  });
});
