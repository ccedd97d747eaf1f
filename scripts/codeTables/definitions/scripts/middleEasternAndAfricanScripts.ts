import type {CodeTableDefinition} from '../../types';
import {ISOLATED_FORMS_NOTE} from '../notes';

export const MIDDLE_EASTERN_AND_AFRICAN_SCRIPTS_TABLES: CodeTableDefinition[] =
  [
    {
      id: 'hebrew',
      category: 'scripts',
      name: {
        en: 'Hebrew alphabet',
        de: 'Hebräisches Alphabet',
        fr: 'Alphabet hébreu',
      },
      aliases: {
        en: ['alef-bet', 'Israel'],
        de: ['Aleph', 'Israel'],
        fr: ['aleph', 'Israël', 'hébraïque'],
      },
      note: {
        en: 'The vowel readings are a puzzle convention. The last five letters are the forms that end a word.',
        de: 'Die Vokalwerte sind eine Rätselkonvention. Die letzten fünf Buchstaben stehen nur am Wortende.',
        fr: 'Les voyelles sont une convention d’énigme. Les cinq dernières lettres sont les formes finales.',
      },
      source: 'Unicode block Hebrew',
      verifiedAgainst: 'Unicode character data',
      isRightToLeft: true,
      preview: ['A', 'B', 'SH'],
      fontPackages: ['@fontsource/noto-sans-hebrew'],
      mapping: `
      A=05D0 B=05D1 G=05D2 D=05D3 H/E=05D4 V/W/U=05D5 Z=05D6 CH=05D7 T=05D8
      Y/I/J=05D9 K/C=05DB L=05DC M=05DE N=05E0 S=05E1 O=05E2 P/F=05E4 TS=05E6
      Q=05E7 R=05E8 SH=05E9 T=05EA K=05DA M=05DD N=05DF P=05E3 TS=05E5
    `,
    },
    {
      id: 'arabic',
      category: 'scripts',
      name: {
        en: 'Arabic alphabet',
        de: 'Arabisches Alphabet',
        fr: 'Alphabet arabe',
      },
      aliases: {en: ['abjad'], de: ['Abdschad'], fr: ['abjad']},
      note: ISOLATED_FORMS_NOTE,
      source: 'Unicode block Arabic',
      verifiedAgainst: 'Unicode character data',
      isRightToLeft: true,
      preview: ['B', 'J', 'Q'],
      fontPackages: ['@fontsource/noto-sans-arabic'],
      isCentered: true,
      mapping: `
      A=0627 B=0628 T=062A TH=062B J=062C Ḥ=062D KH=062E D=062F DH=0630 R=0631
      Z=0632 S=0633 SH=0634 Ṣ=0635 Ḍ=0636 Ṭ=0637 Ẓ=0638 ʿ=0639 GH=063A F=0641
      Q=0642 K=0643 L=0644 M=0645 N=0646 H=0647 W/U=0648 Y/I=064A
    `,
    },
    {
      id: 'tifinagh',
      category: 'scripts',
      name: {en: 'Tifinagh', de: 'Tifinagh', fr: 'Tifinagh'},
      aliases: {
        en: ['Berber', 'Tuareg', 'Amazigh'],
        de: ['Berber', 'Tuareg', 'Amazigh'],
        fr: ['berbère', 'touareg', 'amazigh'],
      },
      note: {
        en: 'A and R differ only in size.',
        de: 'A und R unterscheiden sich nur in der Größe.',
        fr: 'A et R ne diffèrent que par leur taille.',
      },
      source: 'Unicode block Tifinagh',
      verifiedAgainst: 'Unicode character data, GC Wizard',
      preview: ['B', 'M', 'Z'],
      fontPackages: ['dejavu-fonts-ttf'],
      mapping: `
      A=2D30 B=2D31 C=2D5B D=2D37 E=2D3B F=2D3C G=2D33 H=2D40 I=2D49 J=2D4A
      K=2D3D L=2D4D M=2D4E N=2D4F P=2D52 Q=2D47 R=2D54 S=2D59 T=2D5C U/O=2D53
      V=2D60 W=2D61 X=2D45 Y=2D62 Z=2D63 GH=2D56
    `,
    },
    {
      id: 'adlam',
      category: 'scripts',
      name: {en: 'Adlam', de: 'Adlam', fr: 'Adlam'},
      aliases: {
        en: ['Fulani', 'Pular', 'Africa'],
        de: ['Fulfulde', 'Afrika'],
        fr: ['peul', 'Afrique'],
      },
      note: ISOLATED_FORMS_NOTE,
      source: 'Unicode block Adlam',
      verifiedAgainst: 'Unicode character data',
      isRightToLeft: true,
      fontPackages: ['@fontsource/noto-sans-adlam'],
      mapping: `
      A=1E900 D=1E901 L=1E902 M=1E903 B=1E904 S=1E905 P=1E906 BH=1E907 R=1E908
      E=1E909 F=1E90A I=1E90B O=1E90C DH=1E90D YH=1E90E W=1E90F N=1E910 K=1E911
      Y=1E912 U=1E913 J=1E914 C=1E915 H=1E916 Q=1E917 G=1E918 NY=1E919 T=1E91A
      NH=1E91B 0=1E950 1=1E951 2=1E952 3=1E953 4=1E954 5=1E955 6=1E956 7=1E957
      8=1E958 9=1E959
    `,
    },
  ];
