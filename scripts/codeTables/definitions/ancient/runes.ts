import type {CodeTableDefinition} from '../../types';

export const RUNES_TABLES: CodeTableDefinition[] = [
  {
    id: 'elder-futhark',
    category: 'ancient',
    name: {
      en: 'Runes (Elder Futhark)',
      de: 'Runen (älteres Futhark)',
      fr: 'Runes (ancien futhark)',
    },
    aliases: {
      en: ['Germanic', 'Viking', 'Norse'],
      de: ['germanisch', 'Wikinger', 'nordisch'],
      fr: ['vieux futhark', 'germanique', 'viking', 'runique'],
    },
    source: 'Unicode block Runic',
    verifiedAgainst: 'Unicode character data, GC Wizard',
    preview: ['A', 'B', 'D'],
    fontPackages: ['@fontsource/noto-sans-runic'],
    mapping: `
      F=16A0 U=16A2 TH=16A6 A=16A8 R=16B1 K/C/Q=16B2 G=16B7 W/V=16B9 H=16BA
      H=16BB N=16BE I=16C1 J/Y=16C3 Ï=16C7 P=16C8 Z=16C9 S=16CA S=16CB T=16CF
      B=16D2 E=16D6 M=16D7 L=16DA NG=16DC D=16DE O=16DF
    `,
  },
];
