import type {CodeTableDefinition} from '../../types';

export const DECIMAL_DIGITS_TABLES: CodeTableDefinition[] = [
  {
    id: 'arabic-indic-numerals',
    category: 'numerals',
    name: {
      en: 'Arabic-Indic numerals',
      de: 'Arabisch-indische Ziffern',
      fr: 'Chiffres arabes orientaux',
    },
    aliases: {
      en: ['Eastern Arabic', 'Persian', 'Farsi'],
      de: ['persisch', 'Farsi'],
      fr: ['indo-arabes', 'persan'],
    },
    note: {
      en: 'The second 4, 5 and 6 are the Persian forms.',
      de: 'Die zweite 4, 5 und 6 sind die persischen Formen.',
      fr: 'Les seconds 4, 5 et 6 sont les formes persanes.',
    },
    source: 'Unicode block Arabic',
    verifiedAgainst: 'Unicode character data',
    preview: ['2', '3', '4'],
    fontPackages: ['@fontsource/noto-sans-arabic'],
    mapping: `
      0=0660 1=0661 2=0662 3=0663 4=0664 5=0665 6=0666 7=0667 8=0668 9=0669
      4=06F4 5=06F5 6=06F6
    `,
  },
  {
    id: 'devanagari-numerals',
    category: 'numerals',
    name: {
      en: 'Devanagari numerals',
      de: 'Devanagari-Ziffern',
      fr: 'Chiffres devanagari',
    },
    aliases: {
      en: ['Hindi', 'India', 'Nepal'],
      de: ['Hindi', 'Indien', 'Nepal'],
      fr: ['hindi', 'Inde', 'Népal'],
    },
    source: 'Unicode block Devanagari',
    verifiedAgainst: 'Unicode character data',
    preview: ['1', '4', '5'],
    fontPackages: ['@fontsource/noto-sans-devanagari'],
    mapping: `
      0=0966 1=0967 2=0968 3=0969 4=096A 5=096B 6=096C 7=096D 8=096E 9=096F
    `,
  },
  {
    id: 'bengali-numerals',
    category: 'numerals',
    name: {
      en: 'Bengali numerals',
      de: 'Bengalische Ziffern',
      fr: 'Chiffres bengalis',
    },
    aliases: {
      en: ['Bangla', 'Bangladesh', 'India'],
      de: ['Bangladesch', 'Indien'],
      fr: ['Bangladesh', 'Inde'],
    },
    source: 'Unicode block Bengali',
    verifiedAgainst: 'Unicode character data',
    preview: ['1', '3', '5'],
    fontPackages: ['@fontsource/noto-sans-bengali'],
    mapping: `
      0=09E6 1=09E7 2=09E8 3=09E9 4=09EA 5=09EB 6=09EC 7=09ED 8=09EE 9=09EF
    `,
  },
  {
    id: 'tamil-numerals',
    category: 'numerals',
    name: {
      en: 'Tamil numerals',
      de: 'Tamilische Ziffern',
      fr: 'Chiffres tamouls',
    },
    aliases: {
      en: ['India', 'Sri Lanka'],
      de: ['Indien', 'Sri Lanka'],
      fr: ['Inde', 'Sri Lanka'],
    },
    source: 'Unicode block Tamil',
    verifiedAgainst: 'Unicode character data',
    preview: ['1', '2', '3'],
    fontPackages: ['@fontsource/noto-sans-tamil'],
    mapping: `
      0=0BE6 1=0BE7 2=0BE8 3=0BE9 4=0BEA 5=0BEB 6=0BEC 7=0BED 8=0BEE 9=0BEF
    `,
  },
  {
    id: 'thai-numerals',
    category: 'numerals',
    name: {
      en: 'Thai numerals',
      de: 'Thailändische Ziffern',
      fr: 'Chiffres thaïs',
    },
    aliases: {
      en: ['Thailand', 'Siam'],
      de: ['Thailand', 'Siam'],
      fr: ['Thaïlande', 'Siam'],
    },
    source: 'Unicode block Thai',
    verifiedAgainst: 'Unicode character data',
    preview: ['1', '2', '3'],
    fontPackages: ['@fontsource/noto-sans-thai'],
    mapping: `
      0=0E50 1=0E51 2=0E52 3=0E53 4=0E54 5=0E55 6=0E56 7=0E57 8=0E58 9=0E59
    `,
  },
  {
    id: 'khmer-numerals',
    category: 'numerals',
    name: {en: 'Khmer numerals', de: 'Khmer-Ziffern', fr: 'Chiffres khmers'},
    aliases: {en: ['Cambodia'], de: ['Kambodscha'], fr: ['Cambodge']},
    source: 'Unicode block Khmer',
    verifiedAgainst: 'Unicode character data',
    preview: ['2', '4', '5'],
    fontPackages: ['@fontsource/noto-sans-khmer'],
    mapping: `
      0=17E0 1=17E1 2=17E2 3=17E3 4=17E4 5=17E5 6=17E6 7=17E7 8=17E8 9=17E9
    `,
  },
  {
    id: 'lao-numerals',
    category: 'numerals',
    name: {
      en: 'Lao numerals',
      de: 'Laotische Ziffern',
      fr: 'Chiffres laotiens',
    },
    aliases: {en: ['Laos'], de: ['Laos'], fr: ['Laos']},
    source: 'Unicode block Lao',
    verifiedAgainst: 'Unicode character data',
    preview: ['2', '3', '6'],
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      0=0ED0 1=0ED1 2=0ED2 3=0ED3 4=0ED4 5=0ED5 6=0ED6 7=0ED7 8=0ED8 9=0ED9
    `,
  },
];
