import type {CodeTableDefinition} from '../../types';

export const EUROPEAN_SCRIPTS_TABLES: CodeTableDefinition[] = [
  {
    id: 'greek',
    category: 'scripts',
    name: {
      en: 'Greek alphabet',
      de: 'Griechisches Alphabet',
      fr: 'Alphabet grec',
    },
    aliases: {
      en: ['alpha', 'beta', 'omega', 'Greece'],
      de: ['Alpha', 'Beta', 'Omega', 'Griechenland'],
      fr: ['alpha', 'bêta', 'oméga', 'Grèce'],
    },
    source: 'Unicode block Greek and Coptic',
    verifiedAgainst: 'Unicode character data',
    preview: ['A', 'B', 'G'],
    fontPackages: ['@fontsource/noto-sans'],
    mapping: `
      A=03B1 B=03B2 G=03B3 D=03B4 E=03B5 Z=03B6 Ē/H=03B7 TH=03B8 I=03B9 K/C=03BA
      L=03BB M=03BC N=03BD X=03BE O=03BF P=03C0 R=03C1 S=03C3 T=03C4 Y/U=03C5
      PH/F=03C6 CH=03C7 PS=03C8 Ō=03C9 A=0391 B=0392 G=0393 D=0394 E=0395 Z=0396
      Ē/H=0397 TH=0398 I=0399 K/C=039A L=039B M=039C N=039D X=039E O=039F P=03A0
      R=03A1 S=03A3 T=03A4 Y/U=03A5 PH/F=03A6 CH=03A7 PS=03A8 Ō=03A9 S=03C2
    `,
  },
  {
    id: 'cyrillic',
    category: 'scripts',
    name: {
      en: 'Cyrillic (Russian)',
      de: 'Kyrillisch (Russisch)',
      fr: 'Cyrillique (russe)',
    },
    aliases: {
      en: ['Russia', 'azbuka'],
      de: ['Russland', 'Kyrilliza'],
      fr: ['Russie'],
    },
    note: {
      en: 'SHH stands for shch.',
      de: 'SHH steht für schtsch.',
      fr: 'SHH représente chtch.',
    },
    source: 'Unicode block Cyrillic',
    verifiedAgainst: 'Unicode character data',
    preview: ['B', 'D', 'ZH'],
    fontPackages: ['@fontsource/noto-sans'],
    mapping: `
      A=0410 B=0411 V/W=0412 G=0413 D=0414 E=0415 ZH=0416 Z=0417 I=0418 J=0419
      K=041A L=041B M=041C N=041D O=041E P=041F R=0420 S=0421 T=0422 U=0423
      F=0424 H/KH=0425 C/TS=0426 CH=0427 SH=0428 SHH=0429 ʺ=042A Y=042B ʹ=042C
      È=042D YU=042E YA=042F Ë=0401
    `,
  },
  {
    id: 'georgian',
    category: 'scripts',
    name: {
      en: 'Georgian alphabet',
      de: 'Georgisches Alphabet',
      fr: 'Alphabet géorgien',
    },
    aliases: {en: ['Mkhedruli'], de: ['Mchedruli'], fr: ['mkhedruli']},
    source: 'Unicode block Georgian',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      A=10D0 B=10D1 G=10D2 D=10D3 E=10D4 V=10D5 Z=10D6 T=10D7 I=10D8 K'=10D9
      L=10DA M=10DB N=10DC O=10DD P'=10DE ZH=10DF R=10E0 S=10E1 T'=10E2 U=10E3
      P=10E4 K=10E5 GH=10E6 Q=10E7 SH=10E8 CH=10E9 C=10EA DZ=10EB C'=10EC
      CH'=10ED X=10EE J=10EF H=10F0
    `,
  },
  {
    id: 'armenian',
    category: 'scripts',
    name: {
      en: 'Armenian alphabet',
      de: 'Armenisches Alphabet',
      fr: 'Alphabet arménien',
    },
    aliases: {en: ['Armenia'], de: ['Armenien'], fr: ['Arménie']},
    source: 'Unicode block Armenian',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      A=0531 B=0532 G=0533 D=0534 E=0535 Z=0536 Ē=0537 Ë=0538 T'=0539 ZH=053A
      I=053B L=053C X=053D C=053E K=053F H=0540 DZ=0541 GH=0542 Č=0543 M=0544
      Y=0545 N=0546 SH=0547 O=0548 CH=0549 P=054A J=054B RR=054C S=054D V=054E
      T=054F R=0550 C'=0551 W=0552 P'=0553 K'=0554 Ō=0555 F=0556
    `,
  },
];
