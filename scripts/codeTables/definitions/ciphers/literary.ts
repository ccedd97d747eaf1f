import {renderBoxPair, renderNyctograph} from '../../renderers/boxes';
import {
  renderCircleWithRadii,
  renderSemicircles,
} from '../../renderers/circles';
import {renderDancingMan} from '../../renderers/dancingMen';
import type {CodeTableDefinition} from '../../types';

export const LITERARY_TABLES: CodeTableDefinition[] = [
  {
    id: 'dancing-men',
    category: 'ciphers',
    name: {en: 'Dancing men', de: 'Tanzende Männchen', fr: 'Hommes dansants'},
    aliases: {
      en: ['Sherlock Holmes', 'Conan Doyle', 'stick figures'],
      de: ['Sherlock Holmes', 'Conan Doyle', 'Strichmännchen'],
      fr: ['Sherlock Holmes', 'Conan Doyle', 'bonshommes'],
    },
    note: {
      en: 'A flag in the hand ends a word. The story lacks some letters, so charts differ.',
      de: 'Eine Fahne in der Hand beendet ein Wort. In der Erzählung fehlen Buchstaben, daher gibt es abweichende Tabellen.',
      fr: 'Un drapeau à la main termine un mot. Il manque des lettres dans la nouvelle ; les tables varient donc.',
    },
    source:
      'A. C. Doyle, The Adventure of the Dancing Men, in a later completion to 26 letters',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderDancingMan,
    mapping: `
      A=uu,kneeR B=hh,squat C=u-,squat D=-u,handstand E=uu,apart F=-u,kneeR
      G=u-,handstand H=uu,together I=uu,kickL J=u-,kneeL K=-u,apart L=ek,squat
      M=uu,squat N=ke,squat O=uu,kneeL P=u-,kickL Q=u-,kickR R=uu,kickR
      S=ee,squat T=uu,handstand U=u-,kneeR V=-u,kickL W=-u,kneeL X=u-,apart
      Y=-u,squat Z=-u,kickR 0=ud,squat 1=du,apart 2=d-,squat 3=dd,apart
      4=-d,squat 5=ud,apart 6=du,squat 7=d-,apart 8=dd,squat 9=-d,apart
    `,
  },
  {
    id: 'gold-bug',
    category: 'ciphers',
    name: {
      en: 'Gold-Bug cipher (Poe)',
      de: 'Goldkäfer-Code (Poe)',
      fr: 'Chiffre du Scarabée d’or (Poe)',
    },
    aliases: {
      en: ['Edgar Allan Poe', 'Captain Kidd'],
      de: ['Edgar Allan Poe', 'Kapitän Kidd'],
      fr: ['Edgar Allan Poe', 'capitaine Kidd'],
    },
    source:
      'E. A. Poe, The Gold-Bug; J, K, Q, X and Z from the usual completion',
    verifiedAgainst: 'public source code',
    preview: ['D', 'O', 'V'],
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      A=0035 B=0032 C=002D D=2020 E=0038 F=0031 G=0033 H=0034 I=0036 J=002C
      K=0037 L=0030 M=0039 N=002A O=2021 P=002E Q=0024 R=0028 S=0029 T=003B
      U=003F V=00B6 W=005D X=00A2 Y=003A Z=005B
    `,
  },
  {
    id: 'nyctography',
    category: 'ciphers',
    name: {en: 'Nyctography', de: 'Nyktographie', fr: 'Nyctographie'},
    aliases: {
      en: ['Lewis Carroll', 'square alphabet'],
      de: ['Lewis Carroll', 'Quadratalphabet'],
      fr: ['Lewis Carroll', 'alphabet carré'],
    },
    source: 'Lewis Carroll’s square alphabet',
    verifiedAgainst: 'GC Wizard',
    preview: ['B', 'G', 'R'],
    renderGlyph: renderNyctograph,
    mapping: `
      A=se B/1=L,ne,se C=TLB D/2=TRB E=T F/4=TL,se G=LB,ne H/8=LR I=B J=RB
      K=L,se L/5=LB M/7=LTR N/9=LBR O=TRBL P=L,ne Q=R R=TR,sw S/6=TL T/3=TR U=ne
      V=ne,se W=B,ne X=T,sw Y=T,se Z/0=TB
    `,
  },
  {
    id: 'dorabella',
    category: 'ciphers',
    name: {
      en: 'Dorabella (Elgar)',
      de: 'Dorabella (Elgar)',
      fr: 'Dorabella (Elgar)',
    },
    aliases: {
      en: ['semicircles', 'Edward Elgar'],
      de: ['Halbkreise', 'Edward Elgar'],
      fr: ['demi-cercles', 'Edward Elgar'],
    },
    source: "Edward Elgar's notebook key",
    verifiedAgainst: 'GC Wizard',
    preview: ['B', 'I', 'X'],
    renderGlyph: renderSemicircles,
    mapping: `
      A=1E B=2E C=3E D=1SE E=2SE F=3SE G=1S H=2S I/J=3S K=1SW L=2SW M=3SW N=1W
      O=2W P=3W Q=1NW R=2NW S=3NW T=1N U/V=2N W=3N X=1NE Y=2NE Z=3NE
    `,
  },
  {
    id: 'shadow-circles',
    category: 'ciphers',
    name: {
      en: 'Chain of Death (circles)',
      de: 'Chain of Death (Kreise)',
      fr: 'Chain of Death (cercles)',
    },
    aliases: {
      en: ['The Shadow'],
      de: ['The Shadow', 'Kette des Todes'],
      fr: ['The Shadow', 'chaîne de la mort'],
    },
    note: {
      en: 'Circles with a single radius are not letters and are left out.',
      de: 'Kreise mit nur einem Radius sind keine Buchstaben und fehlen hier.',
      fr: 'Les cercles à un seul rayon ne sont pas des lettres et sont omis.',
    },
    source: 'The Shadow novel The Chain of Death',
    verifiedAgainst: 'GC Wizard',
    credit: 'The Shadow (Walter B. Gibson)',
    renderGlyph: renderCircleWithRadii,
    mapping: `
      A=NW,NE B=SW,SE C=NE,SE D=NW,SW E=NW,NE,SE,SW F=N,E,S,W G=N,S H=W,E
      I=NW,SE J=NE,SW K=N,E L=N,W M=E,S N=W,S O=N,S,E P=N,S,W Q=W,E,N R=W,E,S
      S=NW,SE,NE T=NW,SE,SW U=NE,SW,NW V=NE,SW,SE W=N,SW,SE X=NW,NE,S Y=NW,SW,E
      Z=W,NE,SE
    `,
  },
  {
    id: 'shadow-pairs',
    category: 'ciphers',
    name: {
      en: 'Chain of Death (pairs)',
      de: 'Chain of Death (Paare)',
      fr: 'Chain of Death (paires)',
    },
    aliases: {
      en: ['The Shadow'],
      de: ['The Shadow', 'Kette des Todes'],
      fr: ['The Shadow', 'chaîne de la mort'],
    },
    source: 'The Shadow novel The Chain of Death',
    verifiedAgainst: 'GC Wizard',
    credit: 'The Shadow (Walter B. Gibson)',
    renderGlyph: renderBoxPair,
    mapping: `
      A=RBL,TRL B=RBL,TRB C=RBL,TRBL D=RBL,TR E=RBL,RBL F=TL,TRL G=TL,TRB
      H=TL,TRBL I=TL,TR J=TL,RBL K=TRBL,TRL L=TRBL,TRB M=TRBL,TRBL N=TRBL,TR
      O=TRBL,RBL P=TBL,TRL Q=TBL,TRB R=TBL,TRBL S=TBL,TR T=TBL,RBL U=TRL,TRL
      V=TRL,TRB W=TRL,TRBL X=TRL,TR Y=TRL,RBL Z=BL,TRBL
    `,
  },
  {
    id: 'abaddon',
    category: 'ciphers',
    name: {en: 'Abaddon code', de: 'Abaddon-Code', fr: 'Code Abaddon'},
    aliases: {
      en: ['yen', 'mu', 'thorn'],
      de: ['Yen', 'My', 'Thorn'],
      fr: ['yen', 'mu', 'thorn'],
    },
    source: 'Puzzle code of three characters',
    verifiedAgainst: 'GC Wizard',
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      A=00A5+00A5+00B5 B=00A5+00FE+00A5 C=00FE+00B5+00B5 D=00B5+00B5+00FE
      E=00B5+00A5+00B5 F=00B5+00B5+00A5 G=00B5+00FE+00FE H=00FE+00B5+00A5
      I=00A5+00A5+00A5 J=00B5+00FE+00B5 K=00A5+00FE+00B5 L=00B5+00A5+00A5
      M=00FE+00A5+00A5 N=00A5+00A5+00FE O=00FE+00FE+00FE P=00FE+00FE+00A5
      Q=00A5+00FE+00FE R=00FE+00FE+00B5 S=00FE+00B5+00FE T=00FE+00A5+00B5
      U=00B5+00B5+00B5 V=00A5+00B5+00A5 W=00B5+00FE+00A5 X=00B5+00A5+00FE
      Y=00A5+00B5+00FE Z=00FE+00A5+00FE
    `,
  },
];
