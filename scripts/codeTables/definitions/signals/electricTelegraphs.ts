import {MORSE_ALPHABET} from '../../../../domain/ciphers/morseAlphabet';
import {formatMapping} from '../../mapping';
import {renderDotLevels} from '../../renderers/dots';
import {renderMorseMarks} from '../../renderers/morse';
import {renderSlashes} from '../../renderers/strokeRows';
import type {CodeTableDefinition} from '../../types';
import {NEEDLE_NOTE} from '../notes';

export const ELECTRIC_TELEGRAPHS_TABLES: CodeTableDefinition[] = [
  {
    id: 'morse',
    category: 'signals',
    name: {en: 'Morse code', de: 'Morsecode', fr: 'Code Morse'},
    aliases: {
      en: ['dots and dashes', 'SOS', 'telegraph'],
      de: ['Morsealphabet', 'Morsezeichen', 'Punkte und Striche'],
      fr: ['alphabet morse', 'points et traits'],
    },
    source: 'ITU-R M.1677-1, with national letters',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'E', 'T'],
    renderGlyph: renderMorseMarks,
    mapping: formatMapping(MORSE_ALPHABET),
  },
  {
    id: 'morse-american',
    category: 'signals',
    name: {
      en: 'American Morse',
      de: 'Amerikanischer Morsecode',
      fr: 'Morse américain',
    },
    aliases: {
      en: ['railroad Morse', 'Vail'],
      de: ['Eisenbahn', 'Vail'],
      fr: ['chemin de fer', 'Vail'],
    },
    source: 'American railroad code',
    verifiedAgainst: 'GC Wizard, public source code',
    preview: ['A', 'E', 'O'],
    renderGlyph: renderMorseMarks,
    mapping: `
      A=.- B=-... C=.._. D=-.. E=. F=.-. G=--. H=.... I=.. J=-.-. K=-.- L=L M=--
      N=-. O=._. P=..... Q=..-. R=._.. S=... T=- U=..- V=...- W=.-- X=.-..
      Y=.._.. Z=..._. 0=Z 1=.--. 2=..-.. 3=...-. 4=....- 5=--- 6=...... 7=--..
      8=-.... 9=-..-
    `,
  },
  {
    id: 'morse-gerke',
    category: 'signals',
    name: {en: 'Gerke Morse', de: 'Morsecode nach Gerke', fr: 'Morse de Gerke'},
    aliases: {
      en: ['Hamburg alphabet', 'continental'],
      de: ['Hamburger Alphabet'],
      fr: ['alphabet de Hambourg', 'continental'],
    },
    source: 'Gerke’s revision of Morse code',
    verifiedAgainst: 'GC Wizard',
    preview: ['N', 'E', 'I'],
    renderGlyph: renderMorseMarks,
    mapping: `
      A=.- B=-... C=-.-. D=-.. E=. F=..-. G=--. H=.... I/J=.. K=-.- L=.-.. M=--
      N=-. O=.-... P=..... Q=--.- R=.-. S=... T=- U=..- V=...- W=.-- X=..-...
      Y=--... Z=.--.. 0=Z 1=.--. 2=..-.. 3=...-. 4=....- 5=--- 6=...... 7=--..
      8=-.... 9=-..- CH=----
    `,
  },
  {
    id: 'five-needle-telegraph',
    category: 'signals',
    name: {
      en: 'Five-needle telegraph',
      de: 'Fünfnadeltelegraf',
      fr: 'Télégraphe à cinq aiguilles',
    },
    aliases: {
      en: ['Cooke', 'Wheatstone'],
      de: ['Cooke', 'Wheatstone', 'Nadeltelegraph'],
      fr: ['Cooke', 'Wheatstone'],
    },
    note: {
      en: 'This telegraph has no C, J, Q, V, X or Z.',
      de: 'Dieser Telegraf kennt kein C, J, Q, V, X und Z.',
      fr: 'Ce télégraphe n’a pas de C, J, Q, V, X ni Z.',
    },
    source: 'Cooke and Wheatstone’s telegraph',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderSlashes,
    mapping: `
      A=SPPPB B=SPPBP D=PSPPB E=SPBPP F=PSPBP G=PPSPB H=SBPPP I=PSBPP K=PPSBP
      L=PPPSB M=BSPPP N=PBSPP O=PPBSP P=PPPBS R=BPSPP S=PBPSP T=PPBPS U=BPPSP
      W=PBPPS Y=BPPPS
    `,
  },
  {
    id: 'steinheil',
    category: 'signals',
    name: {
      en: 'Steinheil telegraph',
      de: 'Steinheil-Telegraf',
      fr: 'Télégraphe de Steinheil',
    },
    aliases: {en: ['dots'], de: ['Steinheilschrift', 'Punkte'], fr: ['points']},
    source: 'Steinheil’s telegraph alphabet',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'D', 'T'],
    renderGlyph: renderDotLevels,
    mapping: `
      A=LHL B=LHHL C/K=LLH D=HL E=L F=LHH G/9=HHL H=HHHH I/J=H L=HLL M=HHH N=HH
      O/0=LLL P=HLLH R=LL S=LLHH T=LH U/V=HLH W=HLHL Z=HHLL CH=LLLL SCH=LHLH
      1=LHHH 2=HLHH 3=HHLH 4=HHHL 5=HLLL 6=LHLL 7=LLHL 8=LLLH
    `,
  },
  {
    id: 'gauss-weber',
    category: 'signals',
    name: {
      en: 'Gauss-Weber telegraph',
      de: 'Gauß-Weber-Telegraf',
      fr: 'Télégraphe de Gauss et Weber',
    },
    aliases: {
      en: ['needle', 'Göttingen'],
      de: ['Nadeltelegraph', 'Göttingen'],
      fr: ['aiguille', 'Göttingen'],
    },
    note: NEEDLE_NOTE,
    source: 'Gauss and Weber’s telegraph alphabet',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'B', 'O'],
    renderGlyph: renderSlashes,
    mapping: `
      A=S B=BB C/K=SSS D=SSB E=B F/V=SBS G=BSS H=BBB I/J=SS L=BBS M=BSB N=SBB
      O=SB P=SSSS R=SSSB S=SSBS T=SBSS U=BS W=BSSS Z=SSBB 0=SBSB 1=SBBS 2=BSSB
      3=BSBS 4=BBSS 5=BBBS 6=BBSB 7=BSBB 8=SBBB 9=BBBB
    `,
  },
  {
    id: 'schilling',
    category: 'signals',
    name: {
      en: 'Schilling telegraph',
      de: 'Schilling-Telegraf',
      fr: 'Télégraphe de Schilling',
    },
    aliases: {
      en: ['needle', 'Canstatt'],
      de: ['Nadeltelegraph', 'Canstatt'],
      fr: ['aiguille', 'Canstatt'],
    },
    note: NEEDLE_NOTE,
    source: 'Schilling’s telegraph alphabet',
    verifiedAgainst: 'GC Wizard',
    preview: ['A', 'N', 'T'],
    renderGlyph: renderSlashes,
    mapping: `
      A=SB B=SSS C=SBB D=SSB E=S F=SSSS G=BBBB H=SBBB I=SS J=SSBB K=SSSB L=BSSS
      M=BSB N=BS O=SBS P=BBSS Q=BBBS R=BSS S=BB T=B U=BBS V=BBB W=SBSB X=BSBS
      Y=SBBS Z=SBSS
    `,
  },
];
