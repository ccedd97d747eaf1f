import {renderPunchedCard, renderPunchedTape} from '../../renderers/devices';
import {renderBitRow} from '../../renderers/dots';
import {renderPlusMinusRow} from '../../renderers/strokeRows';
import type {CodeTableDefinition} from '../../types';

export const PUNCHED_MEDIA_TABLES: CodeTableDefinition[] = [
  {
    id: 'ita2-tape',
    category: 'machine',
    name: {
      en: 'Baudot-Murray tape (ITA2)',
      de: 'Baudot-Murray-Lochstreifen (ITA2)',
      fr: 'Ruban Baudot-Murray (ITA2)',
    },
    aliases: {
      en: ['punched tape', 'teleprinter', 'telex', 'CCITT-2'],
      de: ['Fernschreiber', 'Telex', 'CCITT-2'],
      fr: ['ruban perforé', 'téléscripteur', 'télex', 'CCITT-2'],
    },
    note: {
      en: '# switches to digits and punctuation, ABC back to letters. A single hole in the middle track is a space.',
      de: '# schaltet auf Ziffern und Satzzeichen um, ABC zurück auf Buchstaben. Ein einzelnes Loch in der mittleren Spur ist ein Leerzeichen.',
      fr: '# passe aux chiffres et à la ponctuation, ABC revient aux lettres. Un seul trou sur la piste du milieu est une espace.',
    },
    source: 'ITU-T S.1',
    verifiedAgainst: 'GC Wizard',
    digitSigns: {numberSign: '#', letterSign: 'ABC', endsAtNonDigit: false},
    renderGlyph: renderPunchedTape,
    mapping: `
      A/-=11000 B/?=10011 C/:=01110 D=10010 E/3=10000 F=10110 G=01011 H=00101
      I/8=01100 J=11010 K/(=11110 L/)=01001 M/.=00111 N/,=00110 O/9=00011
      P/0=01101 Q/1=11101 R/4=01010 S/'=10100 T/5=00001 U/7=11100 V/==01111
      W/2=11001 X//=10111 Y/6=10101 Z/+=10001 #=11011 ABC=11111
    `,
  },
  {
    id: 'ascii-tape',
    category: 'machine',
    name: {
      en: 'ASCII punched tape',
      de: 'ASCII-Lochstreifen',
      fr: 'Ruban perforé ASCII',
    },
    aliases: {
      en: ['paper tape', '8-bit', 'binary'],
      de: ['8 Bit', 'binär'],
      fr: ['bande perforée', '8 bits', 'binaire'],
    },
    source: 'ASCII on 8-track paper tape',
    verifiedAgainst: 'BSD games',
    renderGlyph: renderPunchedTape,
    mapping: `
      A=01000001 B=01000010 C=01000011 D=01000100 E=01000101 F=01000110
      G=01000111 H=01001000 I=01001001 J=01001010 K=01001011 L=01001100
      M=01001101 N=01001110 O=01001111 P=01010000 Q=01010001 R=01010010
      S=01010011 T=01010100 U=01010101 V=01010110 W=01010111 X=01011000
      Y=01011001 Z=01011010 a=01100001 b=01100010 c=01100011 d=01100100
      e=01100101 f=01100110 g=01100111 h=01101000 i=01101001 j=01101010
      k=01101011 l=01101100 m=01101101 n=01101110 o=01101111 p=01110000
      q=01110001 r=01110010 s=01110011 t=01110100 u=01110101 v=01110110
      w=01110111 x=01111000 y=01111001 z=01111010 0=00110000 1=00110001
      2=00110010 3=00110011 4=00110100 5=00110101 6=00110110 7=00110111
      8=00111000 9=00111001 .=00101110
    `,
  },
  {
    id: 'punched-card',
    category: 'machine',
    name: {
      en: 'Punched card (Hollerith)',
      de: 'Lochkarte (Hollerith)',
      fr: 'Carte perforée (Hollerith)',
    },
    aliases: {en: ['IBM', 'punch card'], de: ['IBM'], fr: ['IBM']},
    note: {
      en: 'From the top, the rows are 12, 11 and 0 to 9.',
      de: 'Die Zeilen heißen von oben 12, 11 und 0 bis 9.',
      fr: 'De haut en bas, les lignes sont 12, 11, puis 0 à 9.',
    },
    source: 'IBM 80-column card code',
    verifiedAgainst: 'BSD games',
    renderGlyph: renderPunchedCard,
    mapping: `
      A=12,1 B=12,2 C=12,3 D=12,4 E=12,5 F=12,6 G=12,7 H=12,8 I=12,9 J=11,1
      K=11,2 L=11,3 M=11,4 N=11,5 O=11,6 P=11,7 Q=11,8 R=11,9 S=0,2 T=0,3 U=0,4
      V=0,5 W=0,6 X=0,7 Y=0,8 Z=0,9 0=0 1=1 2=2 3=3 4=4 5=5 6=6 7=7 8=8 9=9
    `,
  },
  {
    id: 'baudot-1888',
    category: 'machine',
    name: {
      en: 'Baudot code (original)',
      de: 'Baudot-Code (Original)',
      fr: 'Code Baudot (d’origine)',
    },
    aliases: {
      en: ['telegraph', 'plus minus'],
      de: ['Telegraf', 'plus minus'],
      fr: ['télégraphe', 'plus moins'],
    },
    source: 'Baudot’s five-key code',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderPlusMinusRow,
    mapping: `
      A=+---- B=--++- C=+-++- D=++++- E=-+--- F=-+++- G=-+-+- H=++-+- I=-++--
      J=+--+- K=+--++ L=++-++ M=-+-++ N=-++++ O=+++-- P=+++++ Q=+-+++ R=--+++
      S=--+-+ T=+-+-+ U=+-+-- V=+++-+ W=-++-+ X=-+--+ Y=--+-- Z=++--+
    `,
  },
  {
    id: 'siemens-teleprinter',
    category: 'machine',
    name: {
      en: 'Siemens teleprinter code',
      de: 'Siemens-Fernschreibcode',
      fr: 'Code de téléscripteur Siemens',
    },
    aliases: {
      en: ['telegraph', 'five bits'],
      de: ['Schnelltelegraf', 'Fernschreiber'],
      fr: ['télégraphe', 'cinq bits'],
    },
    source: 'Siemens five-unit telegraph code',
    verifiedAgainst: 'GC Wizard',
    hasLightBackground: true,
    renderGlyph: renderBitRow,
    mapping: `
      A=01100 B=01011 C=11101 D=10001 E/3=11100 F=10110 G=11011 H=11001
      I/8=10000 J=01001 K=00010 L=11110 M=01000 N=11000 O/9=10011 P/0=01101
      Q/1=00101 R/4=00011 S=00110 T/5=00001 U/7=01110 V=10111 W/2=10010 X=01010
      Y/6=10100 Z=10101
    `,
  },
];
