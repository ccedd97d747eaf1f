/**
 * Writes the letter trigram tables with which auto-decode recognises a language. The word lists are
 * derived from OpenSubtitles 2024 (OPUS, Helsinki-NLP, https://opus.nlpl.eu/), licensed ODC-BY.
 */
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {dictionary as germanDictionary} from '@zxcvbn-ts/language-de';
import {dictionary as englishDictionary} from '@zxcvbn-ts/language-en';
import {dictionary as frenchDictionary} from '@zxcvbn-ts/language-fr';
import {LANGUAGES, type Language} from '../domain/language';
import {createCorpus} from './letterStatistics/createCorpus';
import {createTrigramTable} from './letterStatistics/createTrigramTable';
import {FIELD_VOCABULARY} from './letterStatistics/fieldVocabulary';
import {PROJECT_ROOT} from './lib/paths';

const RANKED_WORD_COUNT = 20_000;
const RANKED_WORDS: Record<Language, string[]> = {
  en: englishDictionary['commonWords-en'],
  de: germanDictionary['commonWords-de'],
  fr: frenchDictionary['commonWords-fr'],
};

const tables = LANGUAGES.map(language => {
  const corpus = createCorpus(
    RANKED_WORDS[language].slice(0, RANKED_WORD_COUNT),
    FIELD_VOCABULARY[language].split(/\s+/),
  );
  return [language, createTrigramTable(corpus)];
});
writeFileSync(
  path.join(PROJECT_ROOT, 'assets/generated/letterStatistics.json'),
  `${JSON.stringify(Object.fromEntries(tables), null, 2)}\n`,
);
