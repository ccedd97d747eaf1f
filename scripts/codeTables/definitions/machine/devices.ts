import {renderPhoneKeypad, renderSevenSegments} from '../../renderers/devices';
import {renderBitRow} from '../../renderers/dots';
import {renderPulses} from '../../renderers/strokeRows';
import type {CodeTableDefinition} from '../../types';

export const DEVICES_TABLES: CodeTableDefinition[] = [
  {
    id: 'seven-segment',
    category: 'machine',
    name: {
      en: 'Seven-segment display',
      de: 'Siebensegmentanzeige',
      fr: 'Afficheur sept segments',
    },
    aliases: {
      en: ['7-segment', 'LED', 'LCD', 'calculator'],
      de: ['7-Segment', 'LED', 'LCD', 'Taschenrechner'],
      fr: ['7 segments', 'LED', 'LCD', 'calculatrice'],
    },
    note: {
      en: 'K, M, V, W, X and Z have no agreed form.',
      de: 'Für K, M, V, W, X und Z gibt es keine einheitliche Form.',
      fr: 'K, M, V, W, X et Z n’ont pas de forme établie.',
    },
    source: 'Common display convention',
    verifiedAgainst: 'GC Wizard',
    preview: ['2', '4', '7'],
    renderGlyph: renderSevenSegments,
    mapping: `
      0=abcdef 1=bc 2=abdeg 3=abcdg 4=bcfg 5/S=acdfg 6=acdefg 7=abc 8=abcdefg
      9=abcdfg A=abcefg B/6=cdefg C=adef D=bcdeg E=adefg F=aefg G=acdef H=bcefg
      I=ef J=bcde J=abcde L=def N=ceg N=abcef O=cdeg P=abefg 9/Q=abcfg R=eg
      T=defg U=bcdef Y=bcdfg -=g °=abfg
    `,
  },
  {
    id: 'phone-keypad',
    category: 'machine',
    name: {
      en: 'Phone keypad (multi-tap)',
      de: 'Handytastatur (Mehrfachtippen)',
      fr: 'Clavier de téléphone (multi-tap)',
    },
    aliases: {
      en: ['SMS', 'mobile', 'vanity'],
      de: ['SMS', 'Telefon', 'Vanity'],
      fr: ['SMS', 'portable', 'touches'],
    },
    note: {
      en: 'The marked key is pressed once for each dot: 2 twice is B.',
      de: 'Die markierte Taste wird pro Punkt einmal gedrückt: zweimal 2 ist B.',
      fr: 'La touche marquée est pressée une fois par point : deux fois 2 donne B.',
    },
    source: 'ITU-T E.161',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderPhoneKeypad,
    mapping: `
      A=2,1 B=2,2 C=2,3 D=3,1 E=3,2 F=3,3 G=4,1 H=4,2 I=4,3 J=5,1 K=5,2 L=5,3
      M=6,1 N=6,2 O=6,3 P=7,1 Q=7,2 R=7,3 S=7,4 T=8,1 U=8,2 V=8,3 W=9,1 X=9,2
      Y=9,3 Z=9,4
    `,
  },
  {
    id: 'binary-five-bit',
    category: 'machine',
    name: {
      en: 'Binary dots (A = 1)',
      de: 'Binärpunkte (A = 1)',
      fr: 'Points binaires (A = 1)',
    },
    aliases: {
      en: ['five bits', '5-bit'],
      de: ['fünf Bit', 'Dualsystem'],
      fr: ['cinq bits', 'base 2'],
    },
    note: {
      en: 'A filled circle is 1 and an empty one is 0. From the left, they count 16, 8, 4, 2 and 1.',
      de: 'Ein gefüllter Kreis ist 1, ein leerer 0. Von links zählen sie 16, 8, 4, 2 und 1.',
      fr: 'Un cercle plein vaut 1, un cercle vide 0. Depuis la gauche, ils comptent 16, 8, 4, 2 et 1.',
    },
    source: 'Puzzle-hunt convention',
    verifiedAgainst: 'http://biggerbread.com/alphabits/',
    hasLightBackground: true,
    renderGlyph: renderBitRow,
    mapping: `
      A=00001 B=00010 C=00011 D=00100 E=00101 F=00110 G=00111 H=01000 I=01001
      J=01010 K=01011 L=01100 M=01101 N=01110 O=01111 P=10000 Q=10001 R=10010
      S=10011 T=10100 U=10101 V=10110 W=10111 X=11000 Y=11001 Z=11010
    `,
  },
  {
    id: 'decabit',
    category: 'machine',
    name: {
      en: 'Decabit pulses',
      de: 'Decabit-Impulse',
      fr: 'Impulsions Decabit',
    },
    aliases: {
      en: ['ripple control'],
      de: ['Rundsteuertechnik'],
      fr: ['télécommande centralisée'],
    },
    note: {
      en: 'A stroke up is + and a stroke down is −.',
      de: 'Ein Strich nach oben ist +, einer nach unten −.',
      fr: 'Un trait vers le haut vaut +, un trait vers le bas −.',
    },
    source: 'Zellweger ripple-control code; letters by ASCII value',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderPulses,
    mapping: `
      A=++-+++---- B=++++--+--- C=+--++++--- D=-+-++++--- E=++-+--+-+-
      F=-++---+++- G=+---+-+++- H=--+-+-+++- I=+----++++- J=--+--++++-
      K=+++---+-+- L=+-++---++- M=+--+--+++- N=--++--+++- O=+-+---+-++
      P=-+++--+-+- Q=-+-++-+-+- R=-+++---++- S=-+-++--++- T=-+---++++-
      U=-++++--+-- V=-++-++-+-- W=--++++-+-- X=--++-+++-- Y=--++-+-++-
      Z=+-++++----
    `,
  },
];
