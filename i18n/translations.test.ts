import {createI18n} from './createI18n';
import {de} from './de';
import {en} from './en';
import {fr} from './fr';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

const STRINGS = {
  en: new Map(flattenStrings(en)),
  de: new Map(flattenStrings(de)),
  fr: new Map(flattenStrings(fr)),
};

function listExpectedKeys(language) {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...STRINGS.en.keys()].flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : [key],
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+/g))].sort().join();
}

describe.each(['en', 'de', 'fr'])('the %s strings', language => {
  const entries = [...STRINGS[language]];

  it('have every key in each plural form of the language', () => {
    expect(entries.map(([key]) => key).sort()).toEqual(
      listExpectedKeys(language),
    );
  });

  it('are not empty', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('use the placeholders of the English string', () => {
    const mismatches = entries.filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(STRINGS.en.get(key.replace(/_many$/, '_other'))),
    );

    expect(mismatches).toEqual([]);
  });
});

describe('createI18n', () => {
  it('inserts values without HTML escaping', () => {
    const text = createI18n('en').t('common.copyValue', {label: '<A & B>'});

    expect(text).toBe('Copy <A & B>');
  });
});
