import {
  renderBall,
  renderColorSwatch,
  renderKarTrak,
} from '../../renderers/colors';
import type {CodeTableDefinition} from '../../types';

export const COLOR_SEQUENCES_TABLES: CodeTableDefinition[] = [
  {
    id: 'resistor',
    category: 'colors',
    name: {
      en: 'Resistor colour code',
      de: 'Widerstands-Farbcode',
      fr: 'Code couleur des résistances',
    },
    aliases: {
      en: ['color bands', 'electronics', 'ohm'],
      de: ['Farbringe', 'Elektronik', 'Ohm'],
      fr: ['anneaux', 'électronique', 'ohm'],
    },
    source: 'IEC 60062',
    verifiedAgainst: 'GC Wizard',
    preview: ['2', '4', '6'],
    renderGlyph: renderColorSwatch,
    mapping: `
      0=black 1=brown 2=red 3=orange 4=yellow 5=green 6=blue 7=violet 8=grey
      9=white
    `,
  },
  {
    id: 'snooker',
    category: 'colors',
    name: {en: 'Snooker balls', de: 'Snookerkugeln', fr: 'Billes de snooker'},
    aliases: {
      en: ['billiards', 'points'],
      de: ['Billard', 'Punkte'],
      fr: ['billard', 'boules'],
    },
    source: 'Rules of snooker',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderBall,
    mapping: '1=red 2=yellow 3=green 4=brown 5=blue 6=pink 7=black',
  },
  {
    id: 'pool-balls',
    category: 'colors',
    name: {
      en: 'Pool balls',
      de: 'Poolbillardkugeln',
      fr: 'Billes de billard américain',
    },
    aliases: {
      en: ['billiards', 'eight-ball'],
      de: ['Billard', 'Kugeln'],
      fr: ['pool', 'boules'],
    },
    source: 'Standard pool ball set',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderBall,
    mapping: `
      1=yellow 2=blue 3=red 4=purple 5=orange 6=green 7=maroon 8=black
      9=stripe-yellow 10=stripe-blue 11=stripe-red 12=stripe-purple
      13=stripe-orange 14=stripe-green 15=stripe-maroon
    `,
  },
  {
    id: 'rainbow',
    category: 'colors',
    name: {
      en: 'Rainbow colours',
      de: 'Regenbogenfarben',
      fr: 'Couleurs de l’arc-en-ciel',
    },
    aliases: {
      en: ['spectrum', 'ROYGBIV', 'colors'],
      de: ['Spektrum', 'Spektralfarben'],
      fr: ['spectre'],
    },
    note: {
      en: 'Some puzzles count from violet or leave out indigo.',
      de: 'Manche Rätsel zählen ab Violett oder lassen Indigo aus.',
      fr: 'Certaines énigmes comptent à partir du violet ou omettent l’indigo.',
    },
    source: "Newton's seven spectral colours",
    verifiedAgainst: 'https://everything2.com/user/sui/writeups/spectrum',
    renderGlyph: renderColorSwatch,
    mapping: '1=red 2=orange 3=yellow 4=green 5=blue 6=indigo 7=violet',
  },
  {
    id: 'pipe-colours',
    category: 'colors',
    name: {
      en: 'Pipe colours (DIN 2403)',
      de: 'Rohrleitungsfarben (DIN 2403)',
      fr: 'Couleurs de tuyauterie (DIN 2403)',
    },
    aliases: {
      en: ['pipeline', 'colors'],
      de: ['Rohre', 'Durchflussstoff'],
      fr: ['tuyaux', 'canalisations'],
    },
    source: 'DIN 2403 substance groups',
    verifiedAgainst: 'GC Wizard',
    preview: ['1', '4', '7'],
    renderGlyph: renderColorSwatch,
    mapping: `
      0=navy 1=green 2=red 3=grey 4=red,yellow,red 5=black,yellow,black 6=orange
      7=violet 8=red,brown,red 9=black,brown,black
    `,
  },
  {
    id: 'prussian-colours',
    category: 'colors',
    name: {
      en: 'Prussian colour sequence',
      de: 'Preußische Farbfolge',
      fr: 'Suite de couleurs prussienne',
    },
    aliases: {
      en: ['infantry', 'company colors'],
      de: ['Infanterie', 'Kompaniefarben'],
      fr: ['infanterie', 'compagnies'],
    },
    note: {
      en: 'This is the infantry order. The artillery swaps 6 and 7.',
      de: 'Das ist die Folge der Infanterie. Bei der Artillerie sind 6 und 7 vertauscht.',
      fr: 'C’est l’ordre de l’infanterie. L’artillerie inverse 6 et 7.',
    },
    source: 'Prussian army company colours (infantry)',
    verifiedAgainst: 'GC Wizard',
    preview: ['2', '3', '4'],
    renderGlyph: renderColorSwatch,
    mapping: `
      1=white 2=red 3=yellow 4=blue 5=green 6=brown 7=black 8=violet 9=orange
      10=lightblue
    `,
  },
  {
    id: 'kartrak',
    category: 'colors',
    name: {
      en: 'KarTrak railway code',
      de: 'KarTrak-Eisenbahncode',
      fr: 'Code ferroviaire KarTrak',
    },
    aliases: {
      en: ['railroad', 'ACI', 'barcode'],
      de: ['Güterwagen', 'ACI', 'Strichcode'],
      fr: ['wagons', 'ACI', 'code-barres'],
    },
    source: 'KarTrak automatic car identification',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderKarTrak,
    mapping: `
      0=check,blue 1=check,check 2=red,check 3=black,red 4=red,red 5=black,blue
      6=blue,check 7=check,red 8=black,check 9=blue,blue 10=red,blue
    `,
  },
];
