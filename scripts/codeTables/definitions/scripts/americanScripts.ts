import type {CodeTableDefinition} from '../../types';
import {SYLLABARY_NOTE} from '../notes';

export const AMERICAN_SCRIPTS_TABLES: CodeTableDefinition[] = [
  {
    id: 'cherokee',
    category: 'scripts',
    name: {
      en: 'Cherokee syllabary',
      de: 'Cherokee-Silbenschrift',
      fr: 'Syllabaire cherokee',
    },
    aliases: {
      en: ['Tsalagi', 'Sequoyah'],
      de: ['Tsalagi', 'Sequoyah'],
      fr: ['Tsalagi', 'Sequoyah'],
    },
    note: SYLLABARY_NOTE,
    source: 'Unicode block Cherokee',
    verifiedAgainst: 'Unicode character data',
    preview: ['O', 'HA', 'WI'],
    fontPackages: ['@fontsource/noto-sans-cherokee'],
    mapping: `
      A=13A0 E=13A1 I=13A2 O=13A3 U=13A4 V=13A5 GA=13A6 KA=13A7 GE=13A8 GI=13A9
      GO=13AA GU=13AB GV=13AC HA=13AD HE=13AE HI=13AF HO=13B0 HU=13B1 HV=13B2
      LA=13B3 LE=13B4 LI=13B5 LO=13B6 LU=13B7 LV=13B8 MA=13B9 ME=13BA MI=13BB
      MO=13BC MU=13BD NA=13BE HNA=13BF NAH=13C0 NE=13C1 NI=13C2 NO=13C3 NU=13C4
      NV=13C5 QUA=13C6 QUE=13C7 QUI=13C8 QUO=13C9 QUU=13CA QUV=13CB SA=13CC
      S=13CD SE=13CE SI=13CF SO=13D0 SU=13D1 SV=13D2 DA=13D3 TA=13D4 DE=13D5
      TE=13D6 DI=13D7 TI=13D8 DO=13D9 DU=13DA DV=13DB DLA=13DC TLA=13DD TLE=13DE
      TLI=13DF TLO=13E0 TLU=13E1 TLV=13E2 TSA=13E3 TSE=13E4 TSI=13E5 TSO=13E6
      TSU=13E7 TSV=13E8 WA=13E9 WE=13EA WI=13EB WO=13EC WU=13ED WV=13EE YA=13EF
      YE=13F0 YI=13F1 YO=13F2 YU=13F3 YV=13F4
    `,
  },
  {
    id: 'inuktitut',
    category: 'scripts',
    name: {
      en: 'Inuktitut syllabics',
      de: 'Inuktitut-Silbenschrift',
      fr: 'Syllabaire inuktitut',
    },
    aliases: {
      en: ['Inuit', 'Canada'],
      de: ['Inuit', 'Kanada'],
      fr: ['inuit', 'Canada'],
    },
    note: {
      en: 'Each sign is a syllable, and its direction gives the vowel. The small final signs are not shown.',
      de: 'Jedes Zeichen ist eine Silbe, seine Richtung gibt den Vokal an. Die kleinen Endzeichen fehlen hier.',
      fr: 'Chaque signe est une syllabe dont l’orientation donne la voyelle. Les petites finales ne sont pas montrées.',
    },
    source: 'Unicode block Unified Canadian Aboriginal Syllabics',
    verifiedAgainst: 'Unicode character data',
    fontPackages: ['dejavu-fonts-ttf'],
    mapping: `
      I=1403 U=1405 A=140A PI=1431 PU=1433 PA=1438 TI=144E TU=1450 TA=1455
      KI=146D KU=146F KA=1472 GI=148B GU=148D GA=1490 MI=14A5 MU=14A7 MA=14AA
      NI=14C2 NU=14C4 NA=14C7 SI=14EF SU=14F1 SA=14F4 LI=14D5 LU=14D7 LA=14DA
      JI=1528 JU=152A JA=152D VI=1555 VU=1557 VA=1559 RI=1546 RU=1548 RA=154B
      QI=157F QU=1581 QA=1583 NGI=158F NGU=1591 NGA=1593
    `,
  },
];
