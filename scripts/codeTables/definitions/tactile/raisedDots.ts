import {renderPigpen} from '../../renderers/boxes';
import {renderEightDotCell, renderSixDotCell} from '../../renderers/braille';
import {renderDotColumns} from '../../renderers/dots';
import type {CodeTableDefinition} from '../../types';
import {BRAILLE_DIGITS_NOTE} from '../notes';

export const RAISED_DOTS_TABLES: CodeTableDefinition[] = [
  {
    id: 'braille',
    category: 'tactile',
    name: {
      en: 'Braille (English)',
      de: 'Braille (Englisch)',
      fr: 'Braille (anglais)',
    },
    aliases: {
      en: ['blind', 'raised dots'],
      de: ['Blindenschrift', 'Punktschrift'],
      fr: ['aveugle', 'points en relief'],
    },
    note: BRAILLE_DIGITS_NOTE,
    source: 'Unified English Braille',
    verifiedAgainst: 'GC Wizard, liblouis',
    digitSigns: {numberSign: '#', letterSign: 'ABC', endsAtNonDigit: true},
    preview: ['A', 'B', 'C'],
    renderGlyph: renderSixDotCell,
    mapping: `
      A/1=1 B/2=12 C/3=14 D/4=145 E/5=15 F/6=124 G/7=1245 H/8=125 I/9=24 J/0=245
      K=13 L=123 M=134 N=1345 O=135 P=1234 Q=12345 R=1235 S=234 T=2345 U=136
      V=1236 W=2456 X=1346 Y=13456 Z=1356 #=3456 ABC=56 .=256 ,=2 ?=236 !=235
      -=36 AND=12346 FOR=123456 OF=12356 THE=2346 CH=16 GH=126 SH=146 TH=1456
      WH=156 ED=1246 ER=12456 OU=1256 OW=246 ST=34 AR=345 ING=346
    `,
  },
  {
    id: 'braille-german',
    category: 'tactile',
    name: {
      en: 'Braille (German)',
      de: 'Braille (Deutsch)',
      fr: 'Braille (allemand)',
    },
    aliases: {
      en: ['blind', 'raised dots'],
      de: ['Blindenschrift', 'Punktschrift', 'Vollschrift'],
      fr: ['aveugle', 'points en relief'],
    },
    note: BRAILLE_DIGITS_NOTE,
    source: 'German Braille, Vollschrift',
    verifiedAgainst: 'GC Wizard, liblouis',
    digitSigns: {numberSign: '#', letterSign: 'ABC', endsAtNonDigit: true},
    preview: ['D', 'E', 'U'],
    renderGlyph: renderSixDotCell,
    mapping: `
      A/1=1 B/2=12 C/3=14 D/4=145 E/5=15 F/6=124 G/7=1245 H/8=125 I/9=24 J/0=245
      K=13 L=123 M=134 N=1345 O=135 P=1234 Q=12345 R=1235 S=234 T=2345 U=136
      V=1236 W=2456 X=1346 Y=13456 Z=1356 #=3456 ABC=6 Ä=345 Ö=246 Ü=1256 ß=2346
      AU=16 EU=126 EI=146 CH=1456 SCH=156 ÄU=34 ST=23456 IE=346 .=3 ,=2 ?=26
      !=235 -=36
    `,
  },
  {
    id: 'braille-french',
    category: 'tactile',
    name: {
      en: 'Braille (French)',
      de: 'Braille (Französisch)',
      fr: 'Braille (français)',
    },
    aliases: {
      en: ['blind', 'raised dots', 'Antoine'],
      de: ['Blindenschrift', 'Punktschrift', 'Antoine'],
      fr: ['aveugle', 'points en relief', 'chiffres Antoine'],
    },
    note: {
      en: 'After the number sign #, the letters Â to Œ read as 1 to 9.',
      de: 'Nach dem Zahlzeichen # stehen die Buchstaben Â bis Œ für 1 bis 9.',
      fr: 'Après le signe numérique #, les lettres Â à Œ valent 1 à 9.',
    },
    source: 'Code braille français uniformisé, Antoine digits',
    verifiedAgainst: 'liblouis',
    digitSigns: {numberSign: '#', letterSign: 'ABC', endsAtNonDigit: true},
    preview: ['F', 'R', 'A'],
    renderGlyph: renderSixDotCell,
    mapping: `
      A=1 B=12 C=14 D=145 E=15 F=124 G=1245 H=125 I=24 J=245 K=13 L=123 M=134
      N=1345 O=135 P=1234 Q=12345 R=1235 S=234 T=2345 U=136 V=1236 W=2456 X=1346
      Y=13456 Z=1356 Ç=12346 É=123456 À=12356 È=2346 Ù=23456 Â/1=16 Ê/2=126
      Î/3=146 Ô/4=1456 Û/5=156 Ë/6=1246 Ï/7=12456 Ü/8=1256 Œ/9=246 .=256 ,=2
      ?=26 !=235 0=3456 #=6 ABC=56
    `,
  },
  {
    id: 'braille-computer',
    category: 'tactile',
    name: {
      en: 'Computer Braille (8 dots)',
      de: 'Computerbraille (8 Punkte)',
      fr: 'Braille informatique (8 points)',
    },
    aliases: {
      en: ['Eurobraille', 'blind'],
      de: ['Eurobraille', 'Blindenschrift', 'Punktschrift'],
      fr: ['Eurobraille', 'aveugle'],
    },
    source: 'Eurobraille, DIN 32982',
    verifiedAgainst: 'liblouis, GC Wizard',
    renderGlyph: renderEightDotCell,
    mapping: `
      A=17 B=127 C=147 D=1457 E=157 F=1247 G=12457 H=1257 I=247 J=2457 K=137
      L=1237 M=1347 N=13457 O=1357 P=12347 Q=123457 R=12357 S=2347 T=23457
      U=1367 V=12367 W=24567 X=13467 Y=134567 Z=13567 a=1 b=12 c=14 d=145 e=15
      f=124 g=1245 h=125 i=24 j=245 k=13 l=123 m=134 n=1345 o=135 p=1234 q=12345
      r=1235 s=234 t=2345 u=136 v=1236 w=2456 x=1346 y=13456 z=1356 1=16 2=126
      3=146 4=1456 5=156 6=1246 7=12456 8=1256 9=246 0=346
    `,
  },
  {
    id: 'barbier',
    category: 'tactile',
    name: {
      en: 'Night writing (Barbier)',
      de: 'Nachtschrift (Barbier)',
      fr: 'Écriture nocturne (Barbier)',
    },
    aliases: {
      en: ['sonography', 'raised dots'],
      de: ['Sonographie', 'Punktschrift'],
      fr: ['sonographie', 'points en relief'],
    },
    note: {
      en: 'The signs stand for French sounds, so there is no H.',
      de: 'Die Zeichen stehen für französische Laute, daher fehlt das H.',
      fr: 'Les signes notent des sons ; il n’y a donc pas de H.',
    },
    source: 'Barbier’s sonography',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderDotColumns,
    mapping: `
      A=1,1 I=1,2 O=1,3 U=1,4 É=1,5 È=1,6 AN=2,1 IN=2,2 ON=2,3 UN=2,4 EU=2,5
      OU=2,6 B=3,1 D=3,2 G=3,3 J=3,4 V=3,5 Z=3,6 P=4,1 T=4,2 Q/C/K=4,3 CH=4,4
      F=4,5 S=4,6 L=5,1 M=5,2 N=5,3 R=5,4 GN=5,5 LL=5,6 OI=6,1 OIN=6,2 IAN=6,3
      IEN=6,4 ION=6,5 IEU=6,6
    `,
  },
  {
    id: 'lana-terzi',
    category: 'tactile',
    name: {
      en: 'Lana de Terzi alphabet',
      de: 'Lana-de-Terzi-Alphabet',
      fr: 'Alphabet de Lana de Terzi',
    },
    aliases: {
      en: ['blind', 'tactile'],
      de: ['Blindenschrift', 'Tastschrift'],
      fr: ['aveugle', 'tactile'],
    },
    source: 'Lana de Terzi’s alphabet for the blind',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderPigpen,
    mapping: `
      A=RB. B=BL. C=TR. D=TL. E=TBL. F=TRB. G=RBL. H=TRL. I=TL.. J=TR.. L=TRB..
      M=TRBL. N=TRBL.. O=RB.. P=TBL... R=TRL.. S=TBL.. T=BL.. U=RBL.. V=BL...
      Z=TL...
    `,
  },
];
