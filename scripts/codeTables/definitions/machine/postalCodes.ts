import {renderPostalBars, renderZielcode} from '../../renderers/barcodes';
import type {CodeTableDefinition} from '../../types';

export const POSTAL_CODES_TABLES: CodeTableDefinition[] = [
  {
    id: 'postnet',
    category: 'machine',
    name: {en: 'POSTNET', de: 'POSTNET', fr: 'POSTNET'},
    aliases: {
      en: ['barcode', 'US mail', 'ZIP'],
      de: ['Strichcode', 'Barcode', 'US-Post'],
      fr: ['code-barres', 'poste américaine'],
    },
    source: 'US Postal Service',
    verifiedAgainst: 'bwip-js, GC Wizard',
    renderGlyph: renderPostalBars,
    mapping: `
      0=11000 1=00011 2=00101 3=00110 4=01001 5=01010 6=01100 7=10001 8=10010
      9=10100
    `,
  },
  {
    id: 'planet-barcode',
    category: 'machine',
    name: {
      en: 'PLANET barcode',
      de: 'PLANET-Strichcode',
      fr: 'Code-barres PLANET',
    },
    aliases: {
      en: ['bar code', 'US mail'],
      de: ['Barcode', 'US-Post'],
      fr: ['code à barres', 'poste américaine'],
    },
    source: 'US Postal Service',
    verifiedAgainst: 'bwip-js, GC Wizard',
    renderGlyph: renderPostalBars,
    mapping: `
      0=00111 1=11100 2=11010 3=11001 4=10110 5=10101 6=10011 7=01110 8=01101
      9=01011
    `,
  },
  {
    id: 'zielcode',
    category: 'machine',
    name: {
      en: 'German postal Zielcode',
      de: 'Zielcode der Deutschen Post',
      fr: 'Zielcode de la poste allemande',
    },
    aliases: {
      en: ['barcode', 'routing code'],
      de: ['Postcode', 'Strichcode', 'Postleitzahl'],
      fr: ['code-barres', 'code postal'],
    },
    note: {
      en: 'Each digit has a form with five positions and one with four. On mail, digits run from right to left with a bar between them.',
      de: 'Jede Ziffer gibt es mit fünf und mit vier Stellen. Auf Briefen laufen die Ziffern von rechts nach links, getrennt durch einen Strich.',
      fr: 'Chaque chiffre a une forme à cinq et à quatre positions. Sur le courrier, ils vont de droite à gauche, séparés par une barre.',
    },
    source: 'Deutsche Post routing code',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderZielcode,
    mapping: `
      0=11100 1=00111 2=01011 3=10011 4=01101 5=10101 6=11001 7=01110 8=10110
      9=11010 0=1111 1=1110 2=1101 3=1100 4=1011 5=1010 6=1001 7=0101 8=0111
      9=0110
    `,
  },
  {
    id: 'royal-mail',
    category: 'machine',
    name: {
      en: 'Royal Mail / KIX barcode',
      de: 'Royal-Mail-/KIX-Strichcode',
      fr: 'Code-barres Royal Mail / KIX',
    },
    aliases: {
      en: ['bar code', 'RM4SCC', 'PostNL', '4-state'],
      de: ['Barcode', 'RM4SCC', 'PostNL'],
      fr: ['code à barres', 'RM4SCC', 'PostNL'],
    },
    source: 'RM4SCC; PostNL KIX uses the same symbols',
    verifiedAgainst: 'bwip-js',
    renderGlyph: renderPostalBars,
    mapping: `
      A=DADA B=DFTA C=TAFD D=TFAD E=TFFT F=DAAD G=DAFT H=DFAT I=ATDF J=ADTF
      K=ADDA L=FTTF M=FTDA N=FDTA O=ATFD P=ADAD Q=ADFT R=FTAD S=FTFT T=FDAT
      U=AADD V=AFTD W=AFDT X=FATD Y=FADT Z=FFTT 0=TTFF 1=TDAF 2=TDFA 3=DTAF
      4=DTFA 5=DDAA 6=TADF 7=TFTF 8=TFDA 9=DATF
    `,
  },
  {
    id: 'australia-post',
    category: 'machine',
    name: {
      en: 'Australia Post barcode',
      de: 'Strichcode der australischen Post',
      fr: 'Code-barres de la poste australienne',
    },
    aliases: {
      en: ['bar code', '4-state'],
      de: ['Barcode', 'Australien'],
      fr: ['code à barres', 'Australie'],
    },
    source: 'Australia Post 4-state code, N table',
    verifiedAgainst: 'bwip-js',
    renderGlyph: renderPostalBars,
    mapping: '0=FF 1=FA 2=FD 3=AF 4=AA 5=AD 6=DF 7=DA 8=DD 9=TF',
  },
  {
    id: 'japan-post',
    category: 'machine',
    name: {
      en: 'Japan Post barcode',
      de: 'Strichcode der japanischen Post',
      fr: 'Code-barres de la poste japonaise',
    },
    aliases: {
      en: ['bar code', '4-state'],
      de: ['Barcode', 'Japan'],
      fr: ['code à barres', 'Japon'],
    },
    source: 'Japan Post customer barcode',
    verifiedAgainst: 'bwip-js',
    renderGlyph: renderPostalBars,
    mapping: `
      0=FTT 1=FFT 2=FDA 3=DFA 4=FAD 5=FTF 6=DAF 7=AFD 8=ADF 9=TFF -=TFT
    `,
  },
];
