import type {CodeTableDefinition} from '../../types';

export const GAMES_TABLES: CodeTableDefinition[] = [
  {
    id: 'dice',
    category: 'symbols',
    name: {en: 'Dice', de: 'Würfel', fr: 'Dés'},
    aliases: {
      en: ['pips', 'die'],
      de: ['Würfelaugen', 'Augenzahl'],
      fr: ['points', 'faces'],
    },
    source: 'Unicode block Miscellaneous Symbols',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-symbols-2'],
    mapping: '1=2680 2=2681 3=2682 4=2683 5=2684 6=2685',
  },
  {
    id: 'dominoes',
    category: 'symbols',
    name: {en: 'Dominoes', de: 'Dominosteine', fr: 'Dominos'},
    aliases: {
      en: ['pips', 'tiles'],
      de: ['Augen', 'Steine'],
      fr: ['points', 'tuiles'],
    },
    note: {
      en: 'Each tile reads as its left half, then its right half.',
      de: 'Jeder Stein ergibt erst die linke, dann die rechte Augenzahl.',
      fr: 'Chaque domino se lit moitié gauche, puis moitié droite.',
    },
    source: 'Unicode block Domino Tiles',
    verifiedAgainst: 'Unicode character data',
    preview: ['12', '34', '56'],
    fontPackages: ['@fontsource/noto-sans-symbols-2'],
    mapping: `
      00=1F031 01=1F032 02=1F033 03=1F034 04=1F035 05=1F036 06=1F037 10=1F038
      11=1F039 12=1F03A 13=1F03B 14=1F03C 15=1F03D 16=1F03E 20=1F03F 21=1F040
      22=1F041 23=1F042 24=1F043 25=1F044 26=1F045 30=1F046 31=1F047 32=1F048
      33=1F049 34=1F04A 35=1F04B 36=1F04C 40=1F04D 41=1F04E 42=1F04F 43=1F050
      44=1F051 45=1F052 46=1F053 50=1F054 51=1F055 52=1F056 53=1F057 54=1F058
      55=1F059 56=1F05A 60=1F05B 61=1F05C 62=1F05D 63=1F05E 64=1F05F 65=1F060
      66=1F061
    `,
  },
  {
    id: 'mahjong',
    category: 'symbols',
    name: {
      en: 'Mahjong tiles',
      de: 'Mah-Jongg-Steine',
      fr: 'Tuiles de mah-jong',
    },
    aliases: {
      en: ['bamboo', 'circles', 'characters'],
      de: ['Mahjong', 'Bambus', 'Kreise'],
      fr: ['mahjong', 'bambous', 'cercles'],
    },
    source: 'Unicode block Mahjong Tiles',
    verifiedAgainst: 'Unicode character data',
    preview: ['1', '5', '9'],
    fontPackages: ['@fontsource/noto-sans-symbols-2'],
    isCentered: true,
    mapping: `
      1=1F007 2=1F008 3=1F009 4=1F00A 5=1F00B 6=1F00C 7=1F00D 8=1F00E 9=1F00F
      1=1F010 2=1F011 3=1F012 4=1F013 5=1F014 6=1F015 7=1F016 8=1F017 9=1F018
      1=1F019 2=1F01A 3=1F01B 4=1F01C 5=1F01D 6=1F01E 7=1F01F 8=1F020 9=1F021
    `,
  },
  {
    id: 'i-ching',
    category: 'symbols',
    name: {
      en: 'I Ching hexagrams',
      de: 'I-Ging-Hexagramme',
      fr: 'Hexagrammes du Yi Jing',
    },
    aliases: {
      en: ['Yijing', 'Book of Changes'],
      de: ['Buch der Wandlungen'],
      fr: ['Yi King', 'Livre des mutations'],
    },
    source: 'Unicode block Yijing Hexagram Symbols, King Wen order',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-symbols-2'],
    mapping: `
      1=4DC0 2=4DC1 3=4DC2 4=4DC3 5=4DC4 6=4DC5 7=4DC6 8=4DC7 9=4DC8 10=4DC9
      11=4DCA 12=4DCB 13=4DCC 14=4DCD 15=4DCE 16=4DCF 17=4DD0 18=4DD1 19=4DD2
      20=4DD3 21=4DD4 22=4DD5 23=4DD6 24=4DD7 25=4DD8 26=4DD9 27=4DDA 28=4DDB
      29=4DDC 30=4DDD 31=4DDE 32=4DDF 33=4DE0 34=4DE1 35=4DE2 36=4DE3 37=4DE4
      38=4DE5 39=4DE6 40=4DE7 41=4DE8 42=4DE9 43=4DEA 44=4DEB 45=4DEC 46=4DED
      47=4DEE 48=4DEF 49=4DF0 50=4DF1 51=4DF2 52=4DF3 53=4DF4 54=4DF5 55=4DF6
      56=4DF7 57=4DF8 58=4DF9 59=4DFA 60=4DFB 61=4DFC 62=4DFD 63=4DFE 64=4DFF
    `,
  },
];
