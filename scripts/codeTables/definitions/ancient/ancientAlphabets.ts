import type {CodeTableDefinition} from '../../types';
import {SYLLABARY_NOTE} from '../notes';

export const ANCIENT_ALPHABETS_TABLES: CodeTableDefinition[] = [
  {
    id: 'hieroglyphs',
    category: 'ancient',
    name: {
      en: 'Egyptian hieroglyphs',
      de: 'Ägyptische Hieroglyphen',
      fr: 'Hiéroglyphes égyptiens',
    },
    aliases: {
      en: ['Egypt', 'pharaoh'],
      de: ['Ägypten', 'Pharao'],
      fr: ['Égypte', 'pharaon'],
    },
    note: {
      en: 'Charts differ on E, J and O.',
      de: 'Bei E, J und O weichen die Tabellen voneinander ab.',
      fr: 'Les tables diffèrent pour E, J et O.',
    },
    source: 'Popular letter chart of the single-consonant signs',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'M', 'I'],
    fontPackages: ['@fontsource/noto-sans-egyptian-hieroglyphs'],
    isCentered: true,
    isEmboldened: true,
    mapping: `
      A=1313F B=130C0 K/C=133A1 D=130A7 E/A=1309D F=13191 G=133BC H=13254
      H=1339B I=131CB Y/J=131CC L=130ED M=13153 N=13216 O=1336F P=132AA Q=1320E
      R=1308B S=132F4 T=133CF W/U/V=13171 W/U/V=133F2 X=133A1+132F4 Z=13283
      CH=1340D CH=13121 SH=13219 DJ=13193 TJ=1337F
    `,
  },
  {
    id: 'phoenician',
    category: 'ancient',
    name: {en: 'Phoenician', de: 'Phönizisch', fr: 'Phénicien'},
    aliases: {
      en: ['Punic', 'Paleo-Hebrew'],
      de: ['punisch', 'althebräisch'],
      fr: ['punique', 'paléo-hébreu'],
    },
    source:
      'Unicode block Phoenician; vowels follow the descendant Latin letters',
    verifiedAgainst: 'Unicode character data, GC Wizard',
    isRightToLeft: true,
    fontPackages: ['@fontsource/noto-sans-phoenician'],
    mapping: `
      A=10900 B=10901 G=10902 D=10903 H/E=10904 W/U/V/F=10905 Z=10906 CH=10907
      TH=10908 Y/I/J=10909 K/C=1090A L=1090B M=1090C N=1090D S=1090E O=1090F
      P=10910 TS=10911 Q=10912 R=10913 SH=10914 T=10915
    `,
  },
  {
    id: 'glagolitic',
    category: 'ancient',
    name: {en: 'Glagolitic', de: 'Glagolitisch', fr: 'Glagolitique'},
    aliases: {
      en: ['Slavonic', 'Glagolitsa'],
      de: ['Glagoliza', 'kirchenslawisch'],
      fr: ['slavon', 'vieux slave'],
    },
    note: {
      en: 'The script has a round and an angular style, so shapes may differ.',
      de: 'Die Schrift gibt es rund und eckig, die Formen können also abweichen.',
      fr: 'L’écriture existe en style rond et anguleux ; les formes peuvent donc varier.',
    },
    source: 'Unicode block Glagolitic',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-glagolitic'],
    mapping: `
      A=2C00 B=2C01 V=2C02 G=2C03 D=2C04 E=2C05 ZH=2C06 DZ=2C07 Z=2C08 I=2C09
      I=2C0B J=2C0C K=2C0D L=2C0E M=2C0F N=2C10 O=2C11 P=2C12 R=2C13 S=2C14
      T=2C15 U=2C16 F=2C17 H=2C18 Ō=2C19 SHT=2C1B C=2C1C CH=2C1D SH=2C1E
    `,
  },
  {
    id: 'gothic',
    category: 'ancient',
    name: {
      en: 'Gothic alphabet (Wulfila)',
      de: 'Gotisches Alphabet (Wulfila)',
      fr: 'Alphabet gotique (Wulfila)',
    },
    aliases: {
      en: ['Goths', 'Ulfilas'],
      de: ['Goten', 'Ulfilas'],
      fr: ['Goths', 'gothique'],
    },
    source: 'Unicode block Gothic',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-gothic'],
    mapping: `
      A=10330 B=10331 G=10332 D=10333 E=10334 Q=10335 Z=10336 H=10337 TH=10338
      I=10339 K/C=1033A L=1033B M=1033C N=1033D J=1033E U=1033F P=10340 90=10341
      R=10342 S=10343 T=10344 W=10345 F=10346 X=10347 HW=10348 O=10349 900=1034A
    `,
  },
  {
    id: 'old-italic',
    category: 'ancient',
    name: {
      en: 'Etruscan (Old Italic)',
      de: 'Etruskisch (Altitalisch)',
      fr: 'Étrusque (ancien italique)',
    },
    aliases: {en: ['Etruria'], de: ['Etrusker'], fr: ['Étrurie']},
    note: {
      en: 'Inscriptions often run from right to left, with mirrored letters.',
      de: 'Inschriften laufen oft von rechts nach links, mit gespiegelten Buchstaben.',
      fr: 'Les inscriptions vont souvent de droite à gauche, avec des lettres en miroir.',
    },
    source: 'Unicode block Old Italic',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      A=10300 B=10301 C=10302 D=10303 E=10304 V/W=10305 Z=10306 H=10307 TH=10308
      I=10309 K=1030A L=1030B M=1030C N=1030D Š=1030E O=1030F P=10310 Ś=10311
      Q=10312 R=10313 S=10314 T=10315 U=10316 X=10317 PH=10318 KH=10319 F=1031A
    `,
  },
  {
    id: 'coptic',
    category: 'ancient',
    name: {en: 'Coptic', de: 'Koptisch', fr: 'Copte'},
    aliases: {en: ['Egypt'], de: ['Ägypten', 'Kopten'], fr: ['Égypte']},
    source: 'Unicode block Coptic',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-coptic'],
    mapping: `
      A=2C80 B=2C82 G=2C84 D=2C86 E=2C88 6=2C8A Z=2C8C Ē=2C8E TH=2C90 I=2C92
      K/C=2C94 L=2C96 M=2C98 N=2C9A X=2C9C O=2C9E P=2CA0 R=2CA2 S=2CA4 T=2CA6
      U=2CA8 PH=2CAA KH=2CAC PS=2CAE Ō=2CB0 SH=03E2 F=03E4 H=03E8 J=03EA TI=03EE
    `,
  },
  {
    id: 'old-persian',
    category: 'ancient',
    name: {
      en: 'Old Persian cuneiform',
      de: 'Altpersische Keilschrift',
      fr: 'Cunéiforme vieux-perse',
    },
    aliases: {
      en: ['Persia', 'wedges'],
      de: ['Persien', 'Keile'],
      fr: ['Perse', 'clous'],
    },
    note: SYLLABARY_NOTE,
    source: 'Unicode block Old Persian',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-old-persian'],
    mapping: `
      A=103A0 I=103A1 U=103A2 KA=103A3 KU=103A4 GA=103A5 GU=103A6 XA=103A7
      CA=103A8 JA=103A9 JI=103AA TA=103AB TU=103AC DA=103AD DI=103AE DU=103AF
      THA=103B0 PA=103B1 BA=103B2 FA=103B3 NA=103B4 NU=103B5 MA=103B6 MI=103B7
      MU=103B8 YA=103B9 VA=103BA VI=103BB RA=103BC RU=103BD LA=103BE SA=103BF
      ZA=103C0 SHA=103C1 SSA=103C2 HA=103C3
    `,
  },
  {
    id: 'linear-b',
    category: 'ancient',
    name: {en: 'Linear B', de: 'Linearschrift B', fr: 'Linéaire B'},
    aliases: {
      en: ['Mycenaean', 'Crete'],
      de: ['mykenisch', 'Kreta'],
      fr: ['mycénien', 'Crète'],
    },
    note: SYLLABARY_NOTE,
    source: 'Unicode block Linear B Syllabary',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['@fontsource/noto-sans-linear-b'],
    mapping: `
      A=10000 E=10001 I=10002 O=10003 U=10004 DA=10005 DE=10006 DI=10007
      DO=10008 DU=10009 JA=1000A JE=1000B JO=1000D JU=1000E KA=1000F KE=10010
      KI=10011 KO=10012 KU=10013 MA=10014 ME=10015 MI=10016 MO=10017 MU=10018
      NA=10019 NE=1001A NI=1001B NO=1001C NU=1001D PA=1001E PE=1001F PI=10020
      PO=10021 PU=10022 QA=10023 QE=10024 QI=10025 QO=10026 RA=10028 RE=10029
      RI=1002A RO=1002B RU=1002C SA=1002D SE=1002E SI=1002F SO=10030 SU=10031
      TA=10032 TE=10033 TI=10034 TO=10035 TU=10036 WA=10037 WE=10038 WI=10039
      WO=1003A ZA=1003C ZE=1003D ZO=1003F
    `,
  },
];
