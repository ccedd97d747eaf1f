import {renderOgham} from '../../renderers/strokeRows';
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
  {
    id: 'younger-futhark',
    category: 'ancient',
    name: {
      en: 'Runes (Younger Futhark)',
      de: 'Runen (jüngeres Futhark)',
      fr: 'Runes (futhark récent)',
    },
    aliases: {
      en: ['Viking', 'Norse', 'long-branch', 'short-twig'],
      de: ['Wikinger', 'nordisch', 'Langzweig', 'Kurzzweig'],
      fr: ['viking', 'scandinave', 'runique'],
    },
    note: {
      en: 'Long-branch runes come first, then short-twig runes. Y also reads as a final R.',
      de: 'Zuerst stehen die Langzweig-, dann die Kurzzweigrunen. Y steht am Wortende auch für R.',
      fr: 'Les runes à branches longues précèdent celles à branches courtes. Y se lit aussi R en fin de mot.',
    },
    source: 'Unicode block Runic',
    verifiedAgainst: 'Unicode character data, GC Wizard',
    preview: ['F', 'A', 'M'],
    fontPackages: ['@fontsource/noto-sans-runic'],
    mapping: `
      F=16A0 U/V/W=16A2 TH=16A6 O=16AC R=16B1 K/C/G=16B4 H=16BC N=16BE
      I/E/J=16C1 A=16C5 S=16CB T/D=16CF B/P=16D2 M=16D8 L=16DA Y=16E6 O=16AD
      H=16BD N=16BF A=16C6 S=16CC T=16D0 B=16D3 M=16D9 Y=16E7
    `,
  },
  {
    id: 'futhorc',
    category: 'ancient',
    name: {
      en: 'Runes (Anglo-Saxon)',
      de: 'Runen (angelsächsisch)',
      fr: 'Runes (anglo-saxonnes)',
    },
    aliases: {
      en: ['Futhorc', 'Old English', 'Frisian'],
      de: ['Futhork', 'altenglisch', 'friesisch'],
      fr: ['futhorc', 'vieil anglais', 'runique'],
    },
    source: 'Unicode block Runic',
    verifiedAgainst: 'Unicode character data, GC Wizard',
    fontPackages: ['@fontsource/noto-sans-runic'],
    mapping: `
      F=16A0 U/V=16A2 TH=16A6 O=16A9 R=16B1 C=16B3 G=16B7 G=16B8 W=16B9 H=16BB
      N=16BE I=16C1 J=16C4 EO=16C7 P=16C8 X=16C9 S=16CB T=16CF B=16D2 E=16D6
      M=16D7 L=16DA NG=16DD OE=16DF D=16DE A=16AA AE=16AB Y=16A3 IO=16E1 EA=16E0
      Q=16E2 K=16E3 ST=16E5
    `,
  },
  {
    id: 'medieval-runes',
    category: 'ancient',
    name: {
      en: 'Runes (medieval)',
      de: 'Runen (mittelalterlich)',
      fr: 'Runes (médiévales)',
    },
    aliases: {
      en: ['dotted runes', 'Futhork'],
      de: ['punktierte Runen', 'Mittelalter'],
      fr: ['runes pointées', 'Moyen Âge'],
    },
    source: 'Unicode block Runic',
    verifiedAgainst: 'Unicode character data',
    preview: ['D', 'G', 'P'],
    fontPackages: ['@fontsource/noto-sans-runic'],
    mapping: `
      A=16C6 B=16D2 C=16CD D=16D1 E=16C2 F=16A0 G=16B5 H=16BC I/J=16C1 K=16B4
      L=16DA M=16D8 N=16BF O=16AE P=16D4 P=16D5 Q=16E9 R=16B1 S=16CB T=16D0
      U=16A2 V=16A1 W=16A5 X=16EA Y=16A4 Y=16E6 Z=16CE TH=16A6
    `,
  },
  {
    id: 'old-hungarian',
    category: 'ancient',
    name: {
      en: 'Old Hungarian runes',
      de: 'Altungarische Runen',
      fr: 'Runes hongroises',
    },
    aliases: {
      en: ['Rovás', 'Székely'],
      de: ['Rovás', 'Kerbschrift'],
      fr: ['Rovás', 'ancien hongrois'],
    },
    source: 'Unicode block Old Hungarian',
    verifiedAgainst: 'Unicode character data',
    isRightToLeft: true,
    fontPackages: ['@fontsource/noto-sans-old-hungarian'],
    mapping: `
      A=10C80 Á=10C81 B=10C82 C=10C84 CS=10C86 D=10C87 E=10C89 É=10C8B F=10C8C
      G=10C8D GY=10C8E H=10C8F I=10C90 J=10C92 K=10C93 K=10C94 L=10C96 LY=10C97
      M=10C98 N=10C99 NY=10C9A O=10C9B Ö=10C9E P=10CA0 R=10CA2 S=10CA4 SZ=10CA5
      T=10CA6 TY=10CA8 U=10CAA Ü=10CAD V=10CAE Z=10CAF ZS=10CB0
    `,
  },
  {
    id: 'old-turkic',
    category: 'ancient',
    name: {
      en: 'Old Turkic runes (Orkhon)',
      de: 'Alttürkische Runen (Orchon)',
      fr: 'Runes turques (Orkhon)',
    },
    aliases: {en: ['Göktürk'], de: ['Göktürk'], fr: ['Göktürk', 'vieux turc']},
    source: 'Unicode block Old Turkic',
    verifiedAgainst: 'Unicode character data',
    isRightToLeft: true,
    fontPackages: ['@fontsource/noto-sans-old-turkic'],
    mapping: `
      A/E=10C00 I=10C03 O/U=10C06 Ö/Ü=10C07 B=10C09 B=10C0B G=10C0D G=10C0F
      D=10C11 D=10C13 Z=10C14 Y=10C16 Y=10C18 K=10C1A Q=10C34 L=10C1E L=10C20
      M=10C22 N=10C23 N=10C24 NG=10C2D NY=10C2A P=10C2F CH=10C32 R=10C3A R=10C3C
      S=10C3D S=10C3E SH=10C41 T=10C43 T=10C45
    `,
  },
  {
    id: 'ogham',
    category: 'ancient',
    name: {en: 'Ogham', de: 'Ogham', fr: 'Ogham'},
    aliases: {
      en: ['Celtic', 'Irish', 'tree alphabet'],
      de: ['keltisch', 'irisch', 'Baumalphabet'],
      fr: ['celtique', 'irlandais', 'oghamique'],
    },
    note: {
      en: 'On a standing stone, read from the bottom up.',
      de: 'Auf einem stehenden Stein liest du von unten nach oben.',
      fr: 'Sur une pierre dressée, lisez de bas en haut.',
    },
    source: 'Early Irish alphabet',
    verifiedAgainst: 'GC Wizard',
    preview: ['L', 'T', 'G'],
    renderGlyph: renderOgham,
    mapping: `
      B=1,below L=2,below F/V=3,below S=4,below N=5,below H=1,above D=2,above
      T=3,above C/K=4,above Q=5,above M=1,slanted G=2,slanted NG=3,slanted
      Z=4,slanted R=5,slanted A=1,across O=2,across U=3,across E=4,across
      I=5,across
    `,
  },
];
