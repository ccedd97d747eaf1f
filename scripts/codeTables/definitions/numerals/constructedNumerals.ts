import {
  renderBabylonianNumeral,
  renderCistercianNumeral,
  renderKaktovikNumeral,
  renderMayaNumeral,
  renderShadokNumeral,
  renderWhitakerDigit,
} from '../../renderers/numerals';
import type {CodeTableDefinition} from '../../types';

export const CONSTRUCTED_NUMERALS_TABLES: CodeTableDefinition[] = [
  {
    id: 'maya-numerals',
    category: 'numerals',
    name: {en: 'Maya numerals', de: 'Maya-Zahlen', fr: 'Chiffres mayas'},
    aliases: {
      en: ['Mayan', 'base 20', 'dots and bars'],
      de: ['Basis 20', 'Punkte und Striche'],
      fr: ['numération maya', 'base 20'],
    },
    note: {
      en: 'Base 20, highest digit on top: 2 above 7 is 2 × 20 + 7 = 47.',
      de: 'Basis 20, die höchste Stelle steht oben: 2 über 7 ist 2 × 20 + 7 = 47.',
      fr: 'Base 20, le rang le plus élevé en haut : 2 sur 7 vaut 2 × 20 + 7 = 47.',
    },
    source: 'Maya base-20 notation',
    verifiedAgainst: 'GC Wizard',
    preview: ['0', '7', '13'],
    renderGlyph: renderMayaNumeral,
    mapping: `
      0=shell 1=0,1 2=0,2 3=0,3 4=0,4 5=1,0 6=1,1 7=1,2 8=1,3 9=1,4 10=2,0
      11=2,1 12=2,2 13=2,3 14=2,4 15=3,0 16=3,1 17=3,2 18=3,3 19=3,4
    `,
  },
  {
    id: 'babylonian-numerals',
    category: 'numerals',
    name: {
      en: 'Babylonian numerals',
      de: 'Babylonische Zahlen',
      fr: 'Chiffres babyloniens',
    },
    aliases: {
      en: ['cuneiform', 'base 60', 'Sumerian'],
      de: ['Keilschrift', 'Basis 60', 'sumerisch'],
      fr: ['cunéiforme', 'base 60', 'sumérien'],
    },
    note: {
      en: 'Base 60, and a gap is zero: 2 then 7 is 2 × 60 + 7 = 127.',
      de: 'Basis 60, eine Lücke ist null: 2 gefolgt von 7 ist 2 × 60 + 7 = 127.',
      fr: 'Base 60, un vide vaut zéro : 2 puis 7 vaut 2 × 60 + 7 = 127.',
    },
    source: 'Babylonian base-60 cuneiform',
    verifiedAgainst: 'GC Wizard',
    preview: ['2', '10', '11'],
    renderGlyph: renderBabylonianNumeral,
    mapping: `
      1=0,1 2=0,2 3=0,3 4=0,4 5=0,5 6=0,6 7=0,7 8=0,8 9=0,9 10=1,0 11=1,1 12=1,2
      13=1,3 14=1,4 15=1,5 16=1,6 17=1,7 18=1,8 19=1,9 20=2,0 21=2,1 22=2,2
      23=2,3 24=2,4 25=2,5 26=2,6 27=2,7 28=2,8 29=2,9 30=3,0 31=3,1 32=3,2
      33=3,3 34=3,4 35=3,5 36=3,6 37=3,7 38=3,8 39=3,9 40=4,0 41=4,1 42=4,2
      43=4,3 44=4,4 45=4,5 46=4,6 47=4,7 48=4,8 49=4,9 50=5,0 51=5,1 52=5,2
      53=5,3 54=5,4 55=5,5 56=5,6 57=5,7 58=5,8 59=5,9
    `,
  },
  {
    id: 'cistercian-numerals',
    category: 'numerals',
    name: {
      en: 'Cistercian numerals',
      de: 'Zisterzienser-Zahlen',
      fr: 'Chiffres cisterciens',
    },
    aliases: {
      en: ['monks', 'medieval'],
      de: ['Mönche', 'Mittelalter'],
      fr: ['moines', 'Moyen Âge'],
    },
    note: {
      en: 'One stem carries up to four marks, one in each corner. Add up their values.',
      de: 'Ein Stamm trägt bis zu vier Zeichen, eines in jeder Ecke. Zähle ihre Werte zusammen.',
      fr: 'Une tige porte jusqu’à quatre marques, une par coin. Additionnez leurs valeurs.',
    },
    source: 'Cistercian manuscripts',
    verifiedAgainst: 'GC Wizard (units and tens)',
    preview: ['5', '90', '300'],
    renderGlyph: renderCistercianNumeral,
    mapping: `
      1=NE:ab 2=NE:cd 3=NE:ad 4=NE:cb 5=NE:ab+cb 6=NE:bd 7=NE:ab+bd 8=NE:cd+bd
      9=NE:ab+bd+cd 10=NW:ab 20=NW:cd 30=NW:ad 40=NW:cb 50=NW:ab+cb 60=NW:bd
      70=NW:ab+bd 80=NW:cd+bd 90=NW:ab+bd+cd 100=SE:ab 200=SE:cd 300=SE:ad
      400=SE:cb 500=SE:ab+cb 600=SE:bd 700=SE:ab+bd 800=SE:cd+bd 900=SE:ab+bd+cd
      1000=SW:ab 2000=SW:cd 3000=SW:ad 4000=SW:cb 5000=SW:ab+cb 6000=SW:bd
      7000=SW:ab+bd 8000=SW:cd+bd 9000=SW:ab+bd+cd
    `,
  },
  {
    id: 'kaktovik-numerals',
    category: 'numerals',
    name: {
      en: 'Kaktovik numerals',
      de: 'Kaktovik-Zahlen',
      fr: 'Chiffres de Kaktovik',
    },
    aliases: {
      en: ['Iñupiaq', 'Inuit', 'Alaska', 'base 20'],
      de: ['Iñupiaq', 'Inuit', 'Alaska', 'Basis 20'],
      fr: ['iñupiaq', 'inuit', 'Alaska', 'base 20'],
    },
    note: {
      en: 'Base 20: 2 then 7 is 2 × 20 + 7 = 47.',
      de: 'Basis 20: 2 gefolgt von 7 ist 2 × 20 + 7 = 47.',
      fr: 'Base 20 : 2 puis 7 vaut 2 × 20 + 7 = 47.',
    },
    source: 'Unicode block Kaktovik Numerals',
    verifiedAgainst: 'GC Wizard, Fairfax HD font',
    preview: ['7', '13', '19'],
    renderGlyph: renderKaktovikNumeral,
    mapping: `
      0=loop 1=0,1 2=0,2 3=0,3 4=0,4 5=1,0 6=1,1 7=1,2 8=1,3 9=1,4 10=2,0 11=2,1
      12=2,2 13=2,3 14=2,4 15=3,0 16=3,1 17=3,2 18=3,3 19=3,4
    `,
  },
  {
    id: 'shadok-numerals',
    category: 'numerals',
    name: {en: 'Shadok numerals', de: 'Shadok-Zahlen', fr: 'Chiffres Shadok'},
    aliases: {
      en: ['Ga Bu Zo Meu', 'base 4'],
      de: ['Ga Bu Zo Meu', 'Basis 4'],
      fr: ['Ga Bu Zo Meu', 'base 4'],
    },
    note: {
      en: 'Base 4: 2 then 3 is 2 × 4 + 3 = 11.',
      de: 'Basis 4: 2 gefolgt von 3 ist 2 × 4 + 3 = 11.',
      fr: 'Base 4 : 2 puis 3 vaut 2 × 4 + 3 = 11.',
    },
    source: 'The television series Les Shadoks',
    verifiedAgainst: 'GC Wizard',
    credit: 'Les Shadoks (Jacques Rouxel)',
    preview: ['0', '2', '3'],
    renderGlyph: renderShadokNumeral,
    mapping: '0=GA 1=BU 2=ZO 3=MEU',
  },
  {
    id: 'whitaker-hexadecimal',
    category: 'numerals',
    name: {
      en: 'Hexadecimal triangle digits',
      de: 'Hexadezimale Dreiecksziffern',
      fr: 'Chiffres hexadécimaux en triangle',
    },
    aliases: {
      en: ['Datamation', 'base 16'],
      de: ['Datamation', 'Basis 16'],
      fr: ['Datamation', 'base 16'],
    },
    source: 'Base-16 notation proposed in Datamation',
    verifiedAgainst: 'GC Wizard',
    preview: ['3', '12', '15'],
    renderGlyph: renderWhitakerDigit,
    mapping: `
      1=1 2=2 3=1+2 4=4 5=1+4 6=2+4 7=1+2+4 8=8 9=1+8 10=2+8 11=1+2+8 12=4+8
      13=1+4+8 14=2+4+8 15=1+2+4+8
    `,
  },
];
