import type {CodeTableDefinition} from '../../types';
import {SYLLABARY_NOTE} from '../notes';

export const ASIAN_SCRIPTS_TABLES: CodeTableDefinition[] = [
  {
    id: 'katakana',
    category: 'scripts',
    name: {
      en: 'Japanese katakana',
      de: 'Japanische Katakana',
      fr: 'Katakanas japonais',
    },
    aliases: {
      en: ['kana', 'Japan'],
      de: ['Kana', 'Silbenschrift'],
      fr: ['kana', 'Japon'],
    },
    note: SYLLABARY_NOTE,
    source: 'Unicode block Katakana, Hepburn readings',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-jp'],
    mapping: `
      A=30A2 I=30A4 U=30A6 E=30A8 O=30AA KA=30AB KI=30AD KU=30AF KE=30B1 KO=30B3
      SA=30B5 SHI=30B7 SU=30B9 SE=30BB SO=30BD TA=30BF CHI=30C1 TSU=30C4 TE=30C6
      TO=30C8 NA=30CA NI=30CB NU=30CC NE=30CD NO=30CE HA=30CF HI=30D2 FU=30D5
      HE=30D8 HO=30DB MA=30DE MI=30DF MU=30E0 ME=30E1 MO=30E2 YA=30E4 YU=30E6
      YO=30E8 RA=30E9 RI=30EA RU=30EB RE=30EC RO=30ED WA=30EF WO=30F2 N=30F3
    `,
  },
  {
    id: 'hiragana',
    category: 'scripts',
    name: {
      en: 'Japanese hiragana',
      de: 'Japanische Hiragana',
      fr: 'Hiraganas japonais',
    },
    aliases: {
      en: ['kana', 'Japan'],
      de: ['Kana', 'Silbenschrift'],
      fr: ['kana', 'Japon'],
    },
    note: SYLLABARY_NOTE,
    source: 'Unicode block Hiragana, Hepburn readings',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-jp'],
    mapping: `
      A=3042 I=3044 U=3046 E=3048 O=304A KA=304B KI=304D KU=304F KE=3051 KO=3053
      SA=3055 SHI=3057 SU=3059 SE=305B SO=305D TA=305F CHI=3061 TSU=3064 TE=3066
      TO=3068 NA=306A NI=306B NU=306C NE=306D NO=306E HA=306F HI=3072 FU=3075
      HE=3078 HO=307B MA=307E MI=307F MU=3080 ME=3081 MO=3082 YA=3084 YU=3086
      YO=3088 RA=3089 RI=308A RU=308B RE=308C RO=308D WA=308F WO=3092 N=3093
    `,
  },
  {
    id: 'hangul',
    category: 'scripts',
    name: {
      en: 'Korean letters (Hangul)',
      de: 'Koreanische Buchstaben (Hangul)',
      fr: 'Lettres coréennes (hangeul)',
    },
    aliases: {
      en: ['jamo', 'Korea'],
      de: ['Jamo', 'Hangeul'],
      fr: ['jamo', 'Corée'],
    },
    note: {
      en: 'Korean text stacks these letters into one block for each syllable.',
      de: 'Im Koreanischen stehen diese Buchstaben silbenweise in Blöcken.',
      fr: 'Le coréen assemble ces lettres en un bloc par syllabe.',
    },
    source: 'Unicode block Hangul Compatibility Jamo',
    verifiedAgainst: 'Unicode character data',
    preview: ['R', 'B', 'H'],
    fontPackages: ['@fontsource/noto-sans-kr'],
    isCentered: true,
    mapping: `
      G=3131 N=3134 D=3137 R/L=3139 M=3141 B=3142 S=3145 NG=3147 J=3148 CH=314A
      K/C=314B T=314C P=314D H=314E A=314F AE=3150 YA=3151 EO=3153 E=3154
      YEO=3155 O=3157 YO=315B U=315C YU=3160 EU=3161 I=3163
    `,
  },
  {
    id: 'bopomofo',
    category: 'scripts',
    name: {en: 'Bopomofo', de: 'Bopomofo', fr: 'Bopomofo'},
    aliases: {
      en: ['Zhuyin', 'Chinese', 'Taiwan'],
      de: ['Zhuyin', 'chinesisch', 'Taiwan'],
      fr: ['zhuyin', 'chinois', 'Taïwan'],
    },
    source: 'Unicode block Bopomofo',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-sc'],
    mapping: `
      B=3105 P=3106 M=3107 F=3108 D=3109 T=310A N=310B L=310C G=310D K=310E
      H=310F J=3110 Q=3111 X=3112 ZH=3113 CH=3114 SH=3115 R=3116 Z=3117 C=3118
      S=3119 A=311A O=311B E=311C EH=311D AI=311E EI=311F AU=3120 OU=3121
      AN=3122 EN=3123 ANG=3124 ENG=3125 ER=3126 I=3127 U=3128 Ü=3129
    `,
  },
  {
    id: 'devanagari',
    category: 'scripts',
    name: {
      en: 'Devanagari letters',
      de: 'Devanagari-Buchstaben',
      fr: 'Lettres devanagari',
    },
    aliases: {
      en: ['Hindi', 'Sanskrit', 'India'],
      de: ['Hindi', 'Sanskrit', 'Indien'],
      fr: ['hindi', 'sanskrit', 'Inde'],
    },
    note: {
      en: 'Vowel marks and joined consonants are not shown.',
      de: 'Vokalzeichen und Ligaturen fehlen hier.',
      fr: 'Les signes de voyelle et les ligatures ne sont pas montrés.',
    },
    source: 'Unicode block Devanagari',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-devanagari'],
    mapping: `
      A=0905 AA=0906 I=0907 II=0908 U=0909 UU=090A E=090F AI=0910 O=0913 AU=0914
      K=0915 KH=0916 G=0917 GH=0918 NG=0919 C=091A CH=091B J=091C JH=091D
      NY=091E Ṭ=091F ṬH=0920 Ḍ=0921 ḌH=0922 Ṇ=0923 T=0924 TH=0925 D=0926 DH=0927
      N=0928 P=092A PH=092B B=092C BH=092D M=092E Y=092F R=0930 L=0932 V=0935
      SH=0936 Ṣ=0937 S=0938 H=0939
    `,
  },
];
