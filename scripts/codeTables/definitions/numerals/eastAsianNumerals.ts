import type {CodeTableDefinition} from '../../types';
import {MULTIPLICATIVE_NOTE} from '../notes';

export const EAST_ASIAN_NUMERALS_TABLES: CodeTableDefinition[] = [
  {
    id: 'chinese-numerals',
    category: 'numerals',
    name: {
      en: 'Chinese and Japanese numerals',
      de: 'Chinesische und japanische Zahlen',
      fr: 'Chiffres chinois et japonais',
    },
    aliases: {
      en: ['kanji', 'hanzi', 'China', 'Japan'],
      de: ['Kanji', 'Hanzi', 'China', 'Japan'],
      fr: ['kanji', 'sinogrammes', 'Chine', 'Japon'],
    },
    note: MULTIPLICATIVE_NOTE,
    source: 'Unicode block CJK Unified Ideographs',
    verifiedAgainst: 'GC Wizard',
    preview: ['3', '4', '5'],
    fontPackages: ['@fontsource/noto-sans-sc'],
    mapping: `
      0=3007 0=96F6 1=4E00 2=4E8C 3=4E09 4=56DB 5=4E94 6=516D 7=4E03 8=516B
      9=4E5D 10=5341 100=767E 1000=5343 10000=4E07
    `,
  },
  {
    id: 'chinese-financial-numerals',
    category: 'numerals',
    name: {
      en: 'Chinese financial numerals',
      de: 'Chinesische Finanzziffern',
      fr: 'Chiffres financiers chinois',
    },
    aliases: {
      en: ['banker’s numerals', 'China'],
      de: ['Langschrift', 'China'],
      fr: ['banque', 'Chine'],
    },
    note: MULTIPLICATIVE_NOTE,
    source: 'Unicode block CJK Unified Ideographs',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-sc'],
    mapping: `
      0=96F6 1=58F9 2=8D30 3=53C1 4=8086 5=4F0D 6=9646 7=67D2 8=634C 9=7396
      10=62FE 100=4F70 1000=4EDF
    `,
  },
  {
    id: 'korean-numerals',
    category: 'numerals',
    name: {
      en: 'Sino-Korean numerals',
      de: 'Sinokoreanische Zahlen',
      fr: 'Nombres sino-coréens',
    },
    aliases: {
      en: ['Hangul', 'Korea'],
      de: ['Hangul', 'Korea'],
      fr: ['hangeul', 'Corée'],
    },
    source: 'Sino-Korean number words in Hangul',
    verifiedAgainst: 'GC Wizard',
    fontPackages: ['@fontsource/noto-sans-kr'],
    mapping: `
      0=C601 0=ACF5 1=C77C 2=C774 3=C0BC 4=C0AC 5=C624 6=C721 7=CE60 8=D314
      9=AD6C 10=C2ED
    `,
  },
  {
    id: 'suzhou-numerals',
    category: 'numerals',
    name: {
      en: 'Suzhou numerals',
      de: 'Suzhou-Ziffern',
      fr: 'Chiffres de Suzhou',
    },
    aliases: {
      en: ['huama', 'Hangzhou', 'China'],
      de: ['Huama', 'Hangzhou', 'China'],
      fr: ['huama', 'Hangzhou', 'Chine'],
    },
    source: 'Unicode block CJK Symbols and Punctuation',
    verifiedAgainst: 'Unicode character data',
    preview: ['4', '5', '9'],
    fontPackages: ['@fontsource/noto-sans-jp'],
    mapping: `
      0=3007 1=3021 2=3022 3=3023 4=3024 5=3025 6=3026 7=3027 8=3028 9=3029
    `,
  },
  {
    id: 'counting-rods',
    category: 'numerals',
    name: {
      en: 'Counting rods',
      de: 'Rechenstäbchen',
      fr: 'Baguettes à calculer',
    },
    aliases: {
      en: ['rod numerals', 'China'],
      de: ['Stabzahlen', 'China'],
      fr: ['bâtonnets', 'Chine'],
    },
    note: {
      en: 'Upright and flat forms alternate from digit to digit. A gap is zero.',
      de: 'Stehende und liegende Formen wechseln von Stelle zu Stelle. Eine Lücke ist null.',
      fr: 'Les formes verticales et horizontales alternent d’un rang à l’autre. Un vide vaut zéro.',
    },
    source: 'Unicode block Counting Rod Numerals',
    verifiedAgainst: 'Unicode character data',
    preview: ['3', '6', '8'],
    fontPackages: ['@fontsource/noto-sans-symbols-2'],
    isCentered: true,
    mapping: `
      1=1D360 2=1D361 3=1D362 4=1D363 5=1D364 6=1D365 7=1D366 8=1D367 9=1D368
      1=1D369 2=1D36A 3=1D36B 4=1D36C 5=1D36D 6=1D36E 7=1D36F 8=1D370 9=1D371
    `,
  },
];
