import type {CodeTableDefinition} from '../../types';
import {DINGBAT_NOTE} from '../notes';

export const SYMBOL_FONTS_TABLES: CodeTableDefinition[] = [
  {
    id: 'wingdings',
    category: 'symbols',
    name: {en: 'Wingdings', de: 'Wingdings', fr: 'Wingdings'},
    aliases: {
      en: ['dingbats', 'font', 'hands'],
      de: ['Symbolschrift', 'Schriftart', 'Hände'],
      fr: ['police', 'pictogrammes', 'mains'],
    },
    note: DINGBAT_NOTE,
    source: 'Unicode equivalents of the font’s characters',
    verifiedAgainst: 'dingbat-to-unicode, GC Wizard',
    credit: 'Wingdings (Microsoft Corporation)',
    hasLightBackground: true,
    preview: ['A', 'J', 'Q'],
    fontPackages: [
      '@fontsource/noto-sans-symbols-2',
      '@fontsource-variable/noto-sans-symbols',
    ],
    isCentered: true,
    mapping: `
      A=270C B=1F58F C=1F44D D=1F44E E=261C F=261E G=261D H=261F I=1F590 J=263A
      K=1F610 L=2639 M=1F4A3 N=1F571 O=1F3F3 P=1F3F1 Q=2708 R=263C S=1F322
      T=2744 U=1F546 V=271E W=1F548 X=2720 Y=2721 Z=262A a=264B b=264C c=264D
      d=264E e=264F f=2650 g=2651 h=2652 i=2653 j=1F670 k=1F675 l=26AB m=1F53E
      n=25FC o=1F78F p=1F790 q=2751 r=2752 s=1F79F t=29EB u=25C6 v=2756 w=2B29
      x=2327 y=2BB9 z=2318 0=1F5C0 1=1F5C1 2=1F5CE 3=1F5CF 4=1F5D0 5=1F5C4
      6=231B 7=1F5AE 8=1F5B0 9=1F5B2
    `,
  },
  {
    id: 'wingdings-2',
    category: 'symbols',
    name: {en: 'Wingdings 2', de: 'Wingdings 2', fr: 'Wingdings 2'},
    aliases: {
      en: ['dingbats', 'font'],
      de: ['Symbolschrift', 'Schriftart'],
      fr: ['police', 'pictogrammes'],
    },
    note: DINGBAT_NOTE,
    source: 'Unicode equivalents of the font’s characters',
    verifiedAgainst: 'dingbat-to-unicode, GC Wizard',
    credit: 'Wingdings (Microsoft Corporation)',
    hasLightBackground: true,
    preview: ['N', 'R', 'u'],
    fontPackages: [
      '@fontsource/noto-sans-symbols-2',
      '@fontsource-variable/noto-sans-symbols',
    ],
    isCentered: true,
    mapping: `
      A=1F59B B=1F448 C=1F449 D=1F59C E=1F59D F=1F59E G=1F59F H=1F5A0 I=1F5A1
      J=1F446 K=1F447 L=1F5A2 M=1F5A3 N=1F591 O=1F5F4 P=1F5F8 Q=1F5F5 R=2611
      S=2BBD T=2612 U=2BBE V=2BBF W=1F6C7 Y=1F671 Z=1F674 a=1F666 b=1F664
      c=1F665 d=1F667 e=1F65A f=1F658 g=1F659 h=1F65B i=24EA j=2460 k=2461
      l=2462 m=2463 n=2464 o=2465 p=2466 q=2467 r=2468 s=2469 t=24FF u=2776
      v=2777 w=2778 x=2779 y=277A z=277B 0=1F5CC 1=1F5CD 2=1F4CB 3=1F5D1 4=1F5D4
      5=1F5B5 6=1F5B6 7=1F5B7 8=1F5B8 9=1F5AD
    `,
  },
  {
    id: 'wingdings-3',
    category: 'symbols',
    name: {en: 'Wingdings 3', de: 'Wingdings 3', fr: 'Wingdings 3'},
    aliases: {
      en: ['dingbats', 'font', 'arrows'],
      de: ['Symbolschrift', 'Schriftart', 'Pfeile'],
      fr: ['police', 'flèches'],
    },
    note: DINGBAT_NOTE,
    source: 'Unicode equivalents of the font’s characters',
    verifiedAgainst: 'dingbat-to-unicode, GC Wizard',
    credit: 'Wingdings (Microsoft Corporation)',
    hasLightBackground: true,
    fontPackages: [
      '@fontsource/noto-sans-symbols-2',
      '@fontsource-variable/noto-sans-symbols',
    ],
    isCentered: true,
    mapping: `
      A=2B91 B=2B92 C=2B93 D=2B80 E=2B83 F=2B7E G=2B7F H=2B84 I=2B86 J=2B85
      K=2B87 L=2B8F M=2B8D N=2B8E O=2B8C P=2B6E Q=2B6F R=238B S=2324 T=2303
      U=2325 V=2423 W=237D X=21EA Y=2BB8 Z=1F8A0 a=1F8A7 b=1F8A8 c=1F8A9 d=1F8AA
      e=1F8AB f=1F850 g=1F852 h=1F851 i=1F853 j=1F854 k=1F855 l=1F857 m=1F856
      n=1F858 o=1F859 p=25B2 q=25BC r=25B3 s=25BD t=25C0 u=25B6 v=25C1 w=25B7
      x=25E3 y=25E2 z=25E4 0=2B7D 1=2B64 2=2B65 3=2B6A 4=2B6C 5=2B6B 6=2B6D
      7=2B4D 8=2BA0 9=2BA1
    `,
  },
  {
    id: 'webdings',
    category: 'symbols',
    name: {en: 'Webdings', de: 'Webdings', fr: 'Webdings'},
    aliases: {
      en: ['dingbats', 'font', 'icons'],
      de: ['Symbolschrift', 'Schriftart', 'Piktogramme'],
      fr: ['police', 'pictogrammes'],
    },
    note: DINGBAT_NOTE,
    source: 'Unicode equivalents of the font’s characters',
    verifiedAgainst: 'dingbat-to-unicode, GC Wizard',
    credit: 'Webdings (Microsoft Corporation)',
    hasLightBackground: true,
    preview: ['L', 'b', 'j'],
    fontPackages: [
      '@fontsource/noto-sans-symbols-2',
      '@fontsource-variable/noto-sans-symbols',
    ],
    isCentered: true,
    mapping: `
      A=1F3D7 B=1F3D8 C=1F3D9 D=1F3DA E=1F3DC F=1F3ED G=1F3DB H=1F3E0 I=1F3D6
      J=1F3DD K=1F6E3 L=1F50D M=1F3D4 N=1F441 O=1F442 P=1F3DE Q=1F3D5 R=1F6E4
      S=1F3DF T=1F6F3 U=1F56C V=1F56B W=1F568 X=1F508 Y=1F394 Z=1F395 a=2714
      b=1F6B2 c=2B1C d=1F6E1 e=1F4E6 f=1F6F1 g=2B1B h=1F691 i=1F6C8 j=1F6E9
      k=1F6F0 l=1F7C8 m=1F574 n=2B24 o=1F6E5 p=1F694 q=1F5D8 r=1F5D9 s=2753
      t=1F6F2 u=1F687 v=1F68D w=26F3 z=1F6AD 0=1F5D5 1=1F5D6 2=1F5D7 3=23F4
      4=23F5 5=23F6 6=23F7 7=23EA 8=23E9 9=23EE
    `,
  },
  {
    id: 'symbol-font',
    category: 'symbols',
    name: {
      en: 'Symbol font (Greek keys)',
      de: 'Schriftart Symbol (griechisch)',
      fr: 'Police Symbol (grec)',
    },
    aliases: {
      en: ['keyboard', 'maths'],
      de: ['Tastatur', 'Mathematik'],
      fr: ['clavier', 'mathématiques'],
    },
    note: {
      en: 'Letters follow the keyboard, not the sound: C is chi, Q is theta, W is omega.',
      de: 'Die Buchstaben folgen der Tastatur, nicht dem Laut: C ist Chi, Q ist Theta, W ist Omega.',
      fr: 'Les lettres suivent le clavier, pas le son : C est khi, Q est thêta, W est oméga.',
    },
    source: 'Unicode equivalents of the font’s characters',
    verifiedAgainst: 'dingbat-to-unicode',
    preview: ['S', 'W', 'p'],
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      A=0391 B=0392 C=03A7 D=0394 E=0395 F=03A6 G=0393 H=0397 I=0399 J=03D1
      K=039A L=039B M=039C N=039D O=039F P=03A0 Q=0398 R=03A1 S=03A3 T=03A4
      U=03A5 V=03C2 W=03A9 X=039E Y=03A8 Z=0396 a=03B1 b=03B2 c=03C7 d=03B4
      e=03B5 f=03D5 g=03B3 h=03B7 i=03B9 j=03C6 k=03BA l=03BB m=03BC n=03BD
      o=03BF p=03C0 q=03B8 r=03C1 s=03C3 t=03C4 u=03C5 v=03D6 w=03C9 x=03BE
      y=03C8 z=03B6
    `,
  },
];
