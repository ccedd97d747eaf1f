import {renderBassNote, renderTrebleNote} from '../../renderers/staff';
import type {CodeTableDefinition} from '../../types';

export const MUSIC_TABLES: CodeTableDefinition[] = [
  {
    id: 'notes-treble',
    category: 'symbols',
    name: {
      en: 'Music notes (treble clef)',
      de: 'Noten (Violinschlüssel)',
      fr: 'Notes de musique (clé de sol)',
    },
    aliases: {
      en: ['staff', 'G clef', 'score'],
      de: ['Musik', 'Notenschrift', 'Tonleiter'],
      fr: ['portée', 'solfège', 'partition'],
    },
    note: {
      en: 'H is the German name of the note B.',
      de: 'Der Ton H heißt im Englischen B.',
      fr: 'A à G désignent la, si, do, ré, mi, fa, sol ; H est le nom allemand du si.',
    },
    source: 'Western staff notation',
    verifiedAgainst:
      'https://blog.sheetmusicdirect.com/2022/09/an-introduction-to-the-staff.html',
    renderGlyph: renderTrebleNote,
    mapping: 'C=-2 D=-1 E=0 F=1 G=2 A=3 B/H=4 C=5 D=6 E=7 F=8 G=9 A=10',
  },
  {
    id: 'notes-bass',
    category: 'symbols',
    name: {
      en: 'Music notes (bass clef)',
      de: 'Noten (Bassschlüssel)',
      fr: 'Notes de musique (clé de fa)',
    },
    aliases: {
      en: ['staff', 'F clef', 'score'],
      de: ['Musik', 'Notenschrift', 'Tonleiter'],
      fr: ['portée', 'solfège', 'partition'],
    },
    note: {
      en: 'H is the German name of the note B.',
      de: 'Der Ton H heißt im Englischen B.',
      fr: 'A à G désignent la, si, do, ré, mi, fa, sol ; H est le nom allemand du si.',
    },
    source: 'Western staff notation',
    verifiedAgainst:
      'https://blog.sheetmusicdirect.com/2022/09/an-introduction-to-the-staff.html',
    renderGlyph: renderBassNote,
    mapping: 'E=-2 F=-1 G=0 A=1 B/H=2 C=3 D=4 E=5 F=6 G=7 A=8 B/H=9 C=10',
  },
  {
    id: 'note-values',
    category: 'symbols',
    name: {
      en: 'Note and rest values',
      de: 'Noten- und Pausenwerte',
      fr: 'Figures de notes et de silences',
    },
    aliases: {
      en: ['music', 'duration', 'rhythm'],
      de: ['Musik', 'Notenlänge', 'Rhythmus'],
      fr: ['musique', 'durée', 'rythme'],
    },
    note: {
      en: 'The number is the fraction of a whole note: 4 is a quarter.',
      de: 'Die Zahl nennt den Bruchteil einer ganzen Note: 4 ist ein Viertel.',
      fr: 'Le nombre donne la fraction de la ronde : 4 est la noire.',
    },
    source: 'Unicode block Musical Symbols',
    verifiedAgainst: 'Unicode character data',
    preview: ['2', '4', '8'],
    fontPackages: ['@fontsource/noto-music'],
    isCentered: true,
    mapping: `
      1=1D15D 2=1D15E 4=1D15F 8=1D160 16=1D161 32=1D162 64=1D163 1=1D13B 2=1D13C
      4=1D13D 8=1D13E 16=1D13F 32=1D140 64=1D141
    `,
  },
];
