import {
  renderBarModules,
  renderBarWidths,
  renderSpacedBars,
} from '../../renderers/barcodes';
import type {CodeTableDefinition} from '../../types';

export const BARCODES_TABLES: CodeTableDefinition[] = [
  {
    id: 'ean',
    category: 'machine',
    name: {
      en: 'EAN / UPC barcode',
      de: 'EAN-/UPC-Strichcode',
      fr: 'Code-barres EAN / UPC',
    },
    aliases: {
      en: ['bar code', 'GTIN', 'ISBN'],
      de: ['Barcode', 'GTIN', 'ISBN'],
      fr: ['code à barres', 'GTIN', 'ISBN'],
    },
    note: {
      en: 'Each digit has three forms: L and G in the left half, R in the right. Skip the longer guard bars.',
      de: 'Jede Ziffer hat drei Formen: L und G in der linken Hälfte, R in der rechten. Überspringe die längeren Trennstriche.',
      fr: 'Chaque chiffre a trois formes : L et G dans la moitié gauche, R dans la droite. Ignorez les barres de garde, plus longues.',
    },
    source: 'ISO/IEC 15420',
    verifiedAgainst: 'bwip-js',
    hasLightBackground: true,
    renderGlyph: renderBarModules,
    mapping: `
      0=0001101 1=0011001 2=0010011 3=0111101 4=0100011 5=0110001 6=0101111
      7=0111011 8=0110111 9=0001011 0=0100111 1=0110011 2=0011011 3=0100001
      4=0011101 5=0111001 6=0000101 7=0010001 8=0001001 9=0010111 0=1110010
      1=1100110 2=1101100 3=1000010 4=1011100 5=1001110 6=1010000 7=1000100
      8=1001000 9=1110100
    `,
  },
  {
    id: 'code-39',
    category: 'machine',
    name: {
      en: 'Code 39 barcode',
      de: 'Strichcode Code 39',
      fr: 'Code-barres Code 39',
    },
    aliases: {
      en: ['bar code', '3 of 9'],
      de: ['Barcode', '3 aus 9'],
      fr: ['code à barres', '3 parmi 9'],
    },
    note: {
      en: '* marks the start and the end.',
      de: '* markiert Anfang und Ende.',
      fr: '* marque le début et la fin.',
    },
    source: 'ISO/IEC 16388',
    verifiedAgainst: 'bwip-js',
    hasLightBackground: true,
    renderGlyph: renderBarWidths,
    mapping: `
      A=wnnnnwnnw B=nnwnnwnnw C=wnwnnwnnn D=nnnnwwnnw E=wnnnwwnnn F=nnwnwwnnn
      G=nnnnnwwnw H=wnnnnwwnn I=nnwnnwwnn J=nnnnwwwnn K=wnnnnnnww L=nnwnnnnww
      M=wnwnnnnwn N=nnnnwnnww O=wnnnwnnwn P=nnwnwnnwn Q=nnnnnnwww R=wnnnnnwwn
      S=nnwnnnwwn T=nnnnwnwwn U=wwnnnnnnw V=nwwnnnnnw W=wwwnnnnnn X=nwnnwnnnw
      Y=wwnnwnnnn Z=nwwnwnnnn 0=nnnwwnwnn 1=wnnwnnnnw 2=nnwwnnnnw 3=wnwwnnnnn
      4=nnnwwnnnw 5=wnnwwnnnn 6=nnwwwnnnn 7=nnnwnnwnw 8=wnnwnnwnn 9=nnwwnnwnn
      -=nwnnnnwnw .=wwnnnnwnn $=nwnwnwnnn +=nwnnnwnwn %=nnnwnwnwn *=nwnnwnwnn
    `,
  },
  {
    id: 'code-128',
    category: 'machine',
    name: {
      en: 'Code 128 barcode',
      de: 'Strichcode Code 128',
      fr: 'Code-barres Code 128',
    },
    aliases: {en: ['bar code'], de: ['Barcode'], fr: ['code à barres']},
    note: {
      en: 'This is code set B. Skip the start symbol, and the check and stop symbols at the end.',
      de: 'Das ist Zeichensatz B. Überspringe das Startzeichen sowie Prüf- und Stoppzeichen am Ende.',
      fr: 'C’est le jeu B. Ignorez le symbole de départ, ainsi que ceux de contrôle et d’arrêt à la fin.',
    },
    source: 'ISO/IEC 15417, code set B',
    verifiedAgainst: 'bwip-js',
    hasLightBackground: true,
    renderGlyph: renderBarWidths,
    mapping: `
      A=111323 B=131123 C=131321 D=112313 E=132113 F=132311 G=211313 H=231113
      I=231311 J=112133 K=112331 L=132131 M=113123 N=113321 O=133121 P=313121
      Q=211331 R=231131 S=213113 T=213311 U=213131 V=311123 W=311321 X=331121
      Y=312113 Z=312311 a=121124 b=121421 c=141122 d=141221 e=112214 f=112412
      g=122114 h=122411 i=142112 j=142211 k=241211 l=221114 m=413111 n=241112
      o=134111 p=111242 q=121142 r=121241 s=114212 t=124112 u=124211 v=411212
      w=421112 x=421211 y=212141 z=214121 0=123122 1=123221 2=223211 3=221132
      4=221231 5=213212 6=223112 7=312131 8=311222 9=321122
    `,
  },
  {
    id: 'code-93',
    category: 'machine',
    name: {
      en: 'Code 93 barcode',
      de: 'Strichcode Code 93',
      fr: 'Code-barres Code 93',
    },
    aliases: {en: ['bar code'], de: ['Barcode'], fr: ['code à barres']},
    source: 'AIM Code 93',
    verifiedAgainst: 'bwip-js',
    hasLightBackground: true,
    renderGlyph: renderBarWidths,
    mapping: `
      A=211113 B=211212 C=211311 D=221112 E=221211 F=231111 G=112113 H=112212
      I=112311 J=122112 K=132111 L=111123 M=111222 N=111321 O=121122 P=131121
      Q=212112 R=212211 S=211122 T=211221 U=221121 V=222111 W=112122 X=112221
      Y=122121 Z=123111 0=131112 1=111213 2=111312 3=111411 4=121113 5=121212
      6=121311 7=111114 8=131211 9=141111
    `,
  },
  {
    id: 'two-of-five',
    category: 'machine',
    name: {
      en: '2 of 5 barcode',
      de: 'Strichcode 2 aus 5',
      fr: 'Code-barres 2 parmi 5',
    },
    aliases: {
      en: ['bar code', 'industrial', 'interleaved', 'ITF'],
      de: ['Barcode', 'Industrial', 'Interleaved', 'ITF'],
      fr: ['code à barres', 'industriel', 'entrelacé', 'ITF'],
    },
    note: {
      en: 'In Interleaved 2 of 5, the spaces hold every second digit in the same patterns.',
      de: 'Bei 2 aus 5 Interleaved steckt jede zweite Ziffer mit denselben Mustern in den Lücken.',
      fr: 'En 2 parmi 5 entrelacé, les espaces codent un chiffre sur deux avec les mêmes motifs.',
    },
    source: 'Industrial 2 of 5',
    verifiedAgainst: 'bwip-js',
    hasLightBackground: true,
    renderGlyph: renderSpacedBars,
    mapping: `
      0=nnwwn 1=wnnnw 2=nwnnw 3=wwnnn 4=nnwnw 5=wnwnn 6=nwwnn 7=nnnww 8=wnnwn
      9=nwnwn
    `,
  },
  {
    id: 'codabar',
    category: 'machine',
    name: {en: 'Codabar', de: 'Codabar', fr: 'Codabar'},
    aliases: {
      en: ['barcode', 'NW-7'],
      de: ['Strichcode', 'Barcode'],
      fr: ['code-barres'],
    },
    source: 'EN 798',
    verifiedAgainst: 'bwip-js',
    hasLightBackground: true,
    renderGlyph: renderBarWidths,
    mapping: `
      0=nnnnnww 1=nnnnwwn 2=nnnwnnw 3=wwnnnnn 4=nnwnnwn 5=wnnnnwn 6=nwnnnnw
      7=nwnnwnn 8=nwwnnnn 9=wnnwnnn -=nnnwwnn $=nnwwnnn :=wnnnwnw .=wnwnwnn
      +=nnwnwnw
    `,
  },
  {
    id: 'msi-barcode',
    category: 'machine',
    name: {en: 'MSI barcode', de: 'MSI-Strichcode', fr: 'Code-barres MSI'},
    aliases: {
      en: ['bar code', 'Plessey'],
      de: ['Barcode', 'Plessey'],
      fr: ['code à barres', 'Plessey'],
    },
    source: 'MSI (modified Plessey)',
    verifiedAgainst: 'bwip-js',
    hasLightBackground: true,
    renderGlyph: renderBarWidths,
    mapping: `
      0=12121212 1=12121221 2=12122112 3=12122121 4=12211212 5=12211221
      6=12212112 7=12212121 8=21121212 9=21121221
    `,
  },
];
