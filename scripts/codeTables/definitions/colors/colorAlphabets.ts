import {renderColorSwatch, renderHexahue} from '../../renderers/colors';
import type {CodeTableDefinition} from '../../types';

export const COLOR_ALPHABETS_TABLES: CodeTableDefinition[] = [
  {
    id: 'hexahue',
    category: 'colors',
    name: {en: 'Hexahue', de: 'Hexahue', fr: 'Hexahue'},
    aliases: {
      en: ['colour blocks', 'color grid'],
      de: ['Farbblöcke', 'Farbcode'],
      fr: ['blocs de couleur'],
    },
    source: 'Hexahue colour alphabet',
    verifiedAgainst: 'GC Wizard',
    credit: 'Josh Cramer',
    renderGlyph: renderHexahue,
    mapping: `
      A=MRGYBC B=RMGYBC C=RGMYBC D=RGYMBC E=RGYBMC F=RGYBCM G=GRYBCM H=GYRBCM
      I=GYBRCM J=GYBCRM K=GYBCMR L=YGBCMR M=YBGCMR N=YBCGMR O=YBCMGR P=YBCMRG
      Q=BYCMRG R=BCYMRG S=BCMYRG T=BCMRYG U=BCMRGY V=CBMRGY W=CMBRGY X=CMRBGY
      Y=CMRGBY Z=CMRGYB 0=KAWKAW 1=AKWKAW 2=AWKKAW 3=AWKAKW 4=AWKAWK 5=WAKAWK
      6=WKAAWK 7=WKAWAK 8=WKAWKA 9=KWAWKA .=KWWKKW ,=WKKWWK
    `,
  },
  {
    id: 'colour-alphabet',
    category: 'colors',
    name: {
      en: 'Colour alphabet',
      de: 'Farbalphabet',
      fr: 'Alphabet des couleurs',
    },
    aliases: {
      en: ['color alphabet', 'color code'],
      de: ['Farbcode', 'Farben'],
      fr: ['code couleur'],
    },
    source: 'Christian Faur’s colour alphabet',
    verifiedAgainst: 'GC Wizard',
    credit: 'Christian Faur',
    preview: ['A', 'B', 'C'],
    renderGlyph: renderColorSwatch,
    mapping: `
      A=#0000B4 B=#AF0D66 C=#92F846 D=#FFC82F E=#FF7600 F=#B9B9B9 G=#EBEBDE
      H=#646464 I=#FFFF00 J=#371370 K=#FFFF96 L=#CA3E5E M=#CD913F N=#0C4B64
      O=#FF0000 P=#AF9B32 Q=#000000 R=#254619 S=#792187 T=#538CD0 U=#009A25
      V=#B2DCCD W=#FF98D5 X=#00004A Y=#AFC84A Z=#3F190C
    `,
  },
  {
    id: 'blue-monday',
    category: 'colors',
    name: {
      en: 'Blue Monday colour code',
      de: 'Blue-Monday-Farbcode',
      fr: 'Code couleur Blue Monday',
    },
    aliases: {
      en: ['New Order', 'color wheel'],
      de: ['New Order', 'Farbkreis'],
      fr: ['New Order', 'roue des couleurs'],
    },
    source: 'New Order record sleeves',
    verifiedAgainst: 'GC Wizard',
    credit: 'Blue Monday (New Order)',
    renderGlyph: renderColorSwatch,
    mapping: `
      A/1=#39B6AD B/2=#FEED00 C/3=#9285BF D/4=#EF7C03 E/5=#A3DAFA F/6=#F6B5D2
      G/7=#59348D H/8=#E7077F I/9=#1D9FE5 J=#39B6AD,#FFFFFF K=#39B6AD,#39B6AD
      L=#39B6AD,#FEED00 M=#39B6AD,#9285BF N=#39B6AD,#EF7C03 O=#39B6AD,#A3DAFA
      P=#39B6AD,#F6B5D2 Q=#39B6AD,#59348D R=#39B6AD,#E7077F S=#39B6AD,#1D9FE5
      T=#FEED00,#FFFFFF U=#FEED00,#39B6AD V=#FEED00,#FEED00 W=#FEED00,#9285BF
      X=#FEED00,#EF7C03 Y=#FEED00,#A3DAFA Z=#FEED00,#F6B5D2 0=#FFFFFF
    `,
  },
];
