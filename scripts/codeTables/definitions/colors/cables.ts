import {renderColorSwatch} from '../../renderers/colors';
import type {CodeTableDefinition} from '../../types';

export const CABLES_TABLES: CodeTableDefinition[] = [
  {
    id: 'fibre-din',
    category: 'colors',
    name: {
      en: 'Optical fibre colours (DIN)',
      de: 'Glasfaserfarben (DIN)',
      fr: 'Couleurs de fibre optique (DIN)',
    },
    aliases: {
      en: ['fiber', 'cable', 'colors'],
      de: ['Lichtwellenleiter', 'LWL', 'Kabel'],
      fr: ['câble', 'brins'],
    },
    source: 'DIN VDE 0888 / IEC 60304',
    verifiedAgainst: 'GC Wizard',
    preview: ['1', '2', '3'],
    renderGlyph: renderColorSwatch,
    mapping: `
      1=red 2=green 3=blue 4=yellow 5=white 6=grey 7=brown 8=violet 9=turquoise
      10=black 11=orange 12=pink
    `,
  },
  {
    id: 'fibre-tia-598',
    category: 'colors',
    name: {
      en: 'Optical fibre colours (TIA-598)',
      de: 'Glasfaserfarben (TIA-598)',
      fr: 'Couleurs de fibre optique (TIA-598)',
    },
    aliases: {
      en: ['fiber', 'cable', 'colors'],
      de: ['Lichtwellenleiter', 'LWL', 'Kabel'],
      fr: ['câble', 'brins'],
    },
    source: 'TIA-598',
    verifiedAgainst: 'GC Wizard',
    preview: ['1', '2', '3'],
    renderGlyph: renderColorSwatch,
    mapping: `
      1=blue 2=orange 3=green 4=brown 5=grey 6=white 7=red 8=black 9=yellow
      10=violet 11=pink 12=turquoise
    `,
  },
  {
    id: 'fibre-swisscom',
    category: 'colors',
    name: {
      en: 'Optical fibre colours (Swisscom)',
      de: 'Glasfaserfarben (Swisscom)',
      fr: 'Couleurs de fibre optique (Swisscom)',
    },
    aliases: {
      en: ['fiber', 'cable', 'colors'],
      de: ['Lichtwellenleiter', 'LWL', 'Kabel'],
      fr: ['câble', 'brins'],
    },
    source: 'Swisscom fibre order',
    verifiedAgainst: 'GC Wizard',
    preview: ['1', '2', '3'],
    renderGlyph: renderColorSwatch,
    mapping: `
      1=red 2=green 3=yellow 4=blue 5=white 6=violet 7=orange 8=black 9=grey
      10=brown 11=pink 12=turquoise
    `,
  },
  {
    id: 'din-47100',
    category: 'colors',
    name: {
      en: 'Cable colours (DIN 47100)',
      de: 'Aderfarben (DIN 47100)',
      fr: 'Couleurs de câble (DIN 47100)',
    },
    aliases: {
      en: ['wire colors', 'cores'],
      de: ['Kabelfarben', 'Adern'],
      fr: ['fils', 'conducteurs'],
    },
    source: 'DIN 47100',
    verifiedAgainst: 'https://en.wikipedia.org/wiki/DIN_47100',
    preview: ['2', '3', '4'],
    renderGlyph: renderColorSwatch,
    mapping: `
      1=white 2=brown 3=green 4=yellow 5=grey 6=pink 7=blue 8=red 9=black
      10=violet
    `,
  },
  {
    id: 'twenty-five-pair',
    category: 'colors',
    name: {
      en: '25-pair cable colours',
      de: '25-Paar-Farbcode',
      fr: 'Code couleur 25 paires',
    },
    aliases: {
      en: ['telephone wire', 'colors'],
      de: ['Telefonkabel', 'Adernpaare'],
      fr: ['câble téléphonique', 'fils'],
    },
    source: 'Bell System 25-pair code',
    verifiedAgainst: 'public source code',
    renderGlyph: renderColorSwatch,
    mapping: `
      1=white,blue 2=white,orange 3=white,green 4=white,brown 5=white,slate
      6=red,blue 7=red,orange 8=red,green 9=red,brown 10=red,slate 11=black,blue
      12=black,orange 13=black,green 14=black,brown 15=black,slate
      16=yellow,blue 17=yellow,orange 18=yellow,green 19=yellow,brown
      20=yellow,slate 21=violet,blue 22=violet,orange 23=violet,green
      24=violet,brown 25=violet,slate
    `,
  },
];
