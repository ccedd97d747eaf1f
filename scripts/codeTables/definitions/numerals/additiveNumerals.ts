import type {CodeTableDefinition} from '../../types';
import {ADDITIVE_NOTE} from '../notes';

export const ADDITIVE_NUMERALS_TABLES: CodeTableDefinition[] = [
  {
    id: 'egyptian-numerals',
    category: 'numerals',
    name: {
      en: 'Egyptian numerals',
      de: 'Ägyptische Zahlen',
      fr: 'Chiffres égyptiens',
    },
    aliases: {
      en: ['hieroglyphs', 'Egypt'],
      de: ['Hieroglyphen', 'Ägypten'],
      fr: ['hiéroglyphes', 'Égypte'],
    },
    note: ADDITIVE_NOTE,
    source: 'Unicode block Egyptian Hieroglyphs',
    verifiedAgainst: 'GC Wizard',
    preview: ['10', '100', '1000'],
    fontPackages: ['@fontsource/noto-sans-egyptian-hieroglyphs'],
    isCentered: true,
    isEmboldened: true,
    mapping: `
      1=133FA 2=133FB 3=133FC 4=133FD 5=133FE 6=133FF 7=13400 8=13401 9=13402
      10=13386 100=13362 1000=131BC 10000=130AD 100000=13190 1000000=13068
    `,
  },
  {
    id: 'greek-numerals',
    category: 'numerals',
    name: {
      en: 'Greek numerals',
      de: 'Griechische Zahlen',
      fr: 'Chiffres grecs',
    },
    aliases: {
      en: ['Ionic', 'Milesian', 'isopsephy'],
      de: ['milesisch', 'Isopsephie'],
      fr: ['numération grecque', 'isopséphie'],
    },
    note: ADDITIVE_NOTE,
    source: 'Greek alphabetic numerals',
    verifiedAgainst: 'GC Wizard',
    fontPackages: ['@fontsource/noto-sans'],
    mapping: `
      1=03B1 2=03B2 3=03B3 4=03B4 5=03B5 6=03DB 7=03B6 8=03B7 9=03B8 10=03B9
      20=03BA 30=03BB 40=03BC 50=03BD 60=03BE 70=03BF 80=03C0 90=03DF 100=03C1
      200=03C3 300=03C4 400=03C5 500=03C6 600=03C7 700=03C8 800=03C9 900=03E1
    `,
  },
  {
    id: 'hebrew-numerals',
    category: 'numerals',
    name: {
      en: 'Hebrew numerals',
      de: 'Hebräische Zahlen',
      fr: 'Chiffres hébraïques',
    },
    aliases: {en: ['gematria'], de: ['Gematrie'], fr: ['guématrie', 'hébreu']},
    note: ADDITIVE_NOTE,
    source: 'Hebrew alphabetic numerals',
    verifiedAgainst: 'GC Wizard (1 to 90)',
    isRightToLeft: true,
    fontPackages: ['@fontsource/noto-sans-hebrew'],
    mapping: `
      1=05D0 2=05D1 3=05D2 4=05D3 5=05D4 6=05D5 7=05D6 8=05D7 9=05D8 10=05D9
      20=05DB 30=05DC 40=05DE 50=05E0 60=05E1 70=05E2 80=05E4 90=05E6 100=05E7
      200=05E8 300=05E9 400=05EA
    `,
  },
  {
    id: 'cyrillic-numerals',
    category: 'numerals',
    name: {
      en: 'Cyrillic numerals',
      de: 'Kyrillische Zahlen',
      fr: 'Chiffres cyrilliques',
    },
    aliases: {en: ['Slavonic'], de: ['kirchenslawisch'], fr: ['slavon']},
    note: ADDITIVE_NOTE,
    source: 'Church Slavonic alphabetic numerals',
    verifiedAgainst: 'GC Wizard',
    preview: ['4', '60', '700'],
    fontPackages: ['@fontsource/noto-sans'],
    mapping: `
      1=0430 2=0432 3=0433 4=0434 5=0454 6=0455 7=0437 8=0438 9=0473 10=0456
      20=043A 30=043B 40=043C 50=043D 60=046F 70=043E 80=043F 90=0447 100=0440
      200=0441 300=0442 400=0443 500=0444 600=0445 700=0471 800=0461 900=0446
    `,
  },
  {
    id: 'brahmi-numerals',
    category: 'numerals',
    name: {en: 'Brahmi numerals', de: 'Brahmi-Zahlen', fr: 'Chiffres brahmi'},
    aliases: {en: ['India'], de: ['Indien'], fr: ['Inde']},
    note: ADDITIVE_NOTE,
    source: 'Unicode block Brahmi',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-brahmi'],
    mapping: `
      1=11052 2=11053 3=11054 4=11055 5=11056 6=11057 7=11058 8=11059 9=1105A
      10=1105B 20=1105C 30=1105D 40=1105E 50=1105F 60=11060 70=11061 80=11062
      90=11063 100=11064
    `,
  },
  {
    id: 'aegean-numerals',
    category: 'numerals',
    name: {en: 'Aegean numerals', de: 'Ägäische Zahlen', fr: 'Chiffres égéens'},
    aliases: {
      en: ['Minoan', 'Mycenaean', 'Linear B'],
      de: ['minoisch', 'mykenisch'],
      fr: ['minoen', 'mycénien'],
    },
    note: ADDITIVE_NOTE,
    source: 'Unicode block Aegean Numbers',
    verifiedAgainst: 'Unicode character data',
    preview: ['4', '30', '200'],
    fontPackages: ['@fontsource/noto-sans-linear-b'],
    isCentered: true,
    mapping: `
      1=10107 2=10108 3=10109 4=1010A 5=1010B 6=1010C 7=1010D 8=1010E 9=1010F
      10=10110 20=10111 30=10112 40=10113 50=10114 60=10115 70=10116 80=10117
      90=10118 100=10119 200=1011A 300=1011B 400=1011C 500=1011D 600=1011E
      700=1011F 800=10120 900=10121
    `,
  },
];
