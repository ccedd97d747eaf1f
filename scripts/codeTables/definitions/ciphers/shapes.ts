import {renderClock} from '../../renderers/circles';
import {renderBitRow, renderStipple} from '../../renderers/dots';
import {renderWindow} from '../../renderers/panels';
import {
  renderDottedTriangle,
  renderSquarePart,
} from '../../renderers/triangles';
import type {CodeTableDefinition} from '../../types';

export const SHAPES_TABLES: CodeTableDefinition[] = [
  {
    id: 'four-triangles',
    category: 'ciphers',
    name: {en: 'Four triangles', de: 'Vier Dreiecke', fr: 'Quatre triangles'},
    aliases: {
      en: ['triangle and dot'],
      de: ['Dreieck mit Punkt'],
      fr: ['triangle et point'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderDottedTriangle,
    mapping: `
      A=SE,out,SW B=SE,out,mid C=SE,out,NE D=SW,out,NW E=SW,out,mid F=SW,out,SE
      G=NW,out,NE H=NW,out,mid I=NW,out,SW J=NE,out,SE K=NE,out,mid L=NE,out,NW
      M=SE,in,SW N=SE,in,mid O=SE,in,NE P=SW,in,NW Q=SW,in,mid R=SW,in,SE
      S=NW,in,NE T=NW,in,mid U=NW,in,SW V=NE,in,SE W=NE,in,mid X=NE,in,NW
      Y=SE,in,SE Z=NW,in,NW
    `,
  },
  {
    id: 'three-squares',
    category: 'ciphers',
    name: {en: 'Three squares', de: 'Drei Quadrate', fr: 'Trois carrés'},
    aliases: {
      en: ['triangle and dot'],
      de: ['Dreieck mit Punkt'],
      fr: ['triangle et point'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    renderGlyph: renderSquarePart,
    mapping: `
      A=NW,SW B=NW,NW C=NW,NE D=NE,NW E=NE,NE F=NE,SE G=SE,NE H=SE,SE I=SE,SW
      J=SW,SE K=SW,SW L=SW,NW M=W,W N=W,N O=N,W P=N,N Q=N,E R=E,N S=E,E T=E,S
      U=S,E V=S,S W=S,W X=W,S Y=openS,N Z=openN,S
    `,
  },
  {
    id: 'clock-code',
    category: 'ciphers',
    name: {en: 'Clock code', de: 'Uhren-Code', fr: 'Code des horloges'},
    aliases: {
      en: ['watch', 'hands', 'time'],
      de: ['Uhrzeit', 'Zeiger', 'Zifferblatt'],
      fr: ['montre', 'aiguilles', 'heure'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    preview: ['D', 'M', 'X'],
    renderGlyph: renderClock,
    mapping: `
      A=1:00 B=2:00 C=3:00 D=4:00 E=5:00 F=6:00 G=7:00 H=8:00 I=9:00 J=10:00
      K=12:15 L=1:15 M=2:15 N=4:15 O=5:15 P=6:15 Q=7:15 R=8:15 S=9:15 T=10:15
      U=12:30 V=1:30 W=2:30 X=3:30 Y=4:30 Z=5:30 0=11:00 1=11:05 2=11:10 3=11:15
      4=11:20 5=11:25 6=11:30 7=11:35 8=11:40 9=11:45
    `,
  },
  {
    id: 'window-code',
    category: 'ciphers',
    name: {en: 'Window code', de: 'Fenster-Code', fr: 'Code des fenêtres'},
    aliases: {
      en: ['panes', 'squares'],
      de: ['Fensterschrift', 'Quadrate'],
      fr: ['carreaux', 'carrés'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    hasLightBackground: true,
    renderGlyph: renderWindow,
    mapping: `
      A=0010 B=1100 C=1001 D=0111 E=0100 F=1110 G=0011 H=0001 I=0110 J=o111
      K=1101 L=10o1 M=1010 N=1011 O=1000 P=0101 Q=o001 R=1111 S=100o T=111o
      U=011o V=1o11 W=11o1 X=0000 Y=110o Z=11o0
    `,
  },
  {
    id: 'stipple-code',
    category: 'ciphers',
    name: {
      en: 'Stipple code',
      de: 'Stippelcode',
      fr: 'Code pointillé (Stippelcode)',
    },
    aliases: {
      en: ['dots', 'circles'],
      de: ['Punkte', 'Kreise'],
      fr: ['points', 'cercles'],
    },
    source: 'Puzzle code of unknown origin',
    verifiedAgainst: 'GC Wizard',
    hasLightBackground: true,
    renderGlyph: renderStipple,
    mapping: `
      A=10111 B=10010 C=01001 D=01111 E=11111 F=00110 G=10110 H=01101 I=10011
      J=00101 K=11100 L=01110 M=11010 N=11011 O=10101 P=01010 Q=00011 R=11110
      S=11001 T=11101 U=00111 V=01011 W=10001 X=11000 Y=10100 Z=01100 1=10000
      2=01000 3=00100 4=00010 5=00001 6=00000
    `,
  },
  {
    id: 'bacon',
    category: 'ciphers',
    name: {en: 'Bacon cipher', de: 'Bacon-Chiffre', fr: 'Chiffre de Bacon'},
    aliases: {
      en: ['Baconian', 'biliteral'],
      de: ['biliteral', 'binär'],
      fr: ['alphabet bilitère', 'binaire'],
    },
    note: {
      en: 'An empty circle is a and a filled one is b. A puzzle may use any two things.',
      de: 'Ein leerer Kreis ist a, ein gefüllter b. Im Rätsel können es zwei beliebige Dinge sein.',
      fr: 'Un cercle vide vaut a, un cercle plein b. Une énigme peut employer deux éléments quelconques.',
    },
    source: 'Bacon’s biliteral alphabet of 24 letters',
    verifiedAgainst: 'GC Wizard',
    hasLightBackground: true,
    renderGlyph: renderBitRow,
    mapping: `
      A=00000 B=00001 C=00010 D=00011 E=00100 F=00101 G=00110 H=00111 I/J=01000
      K=01001 L=01010 M=01011 N=01100 O=01101 P=01110 Q=01111 R=10000 S=10001
      T=10010 U/V=10011 W=10100 X=10101 Y=10110 Z=10111
    `,
  },
];
