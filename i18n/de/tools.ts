import type {tools as source} from '../en/tools';
import type {Translation} from '../types';
import {numberTools} from './numberTools';
import {textTools} from './textTools';

export const tools: Translation<typeof source> = {
  list: {
    subtitle: 'Direkt vor Ort lösen',
    search: 'Tools suchen',
    groups: {
      coordinates: 'Koordinaten',
      text: 'Text und Chiffren',
      numbers: 'Zahlen',
    },
    multiCacheKeywords:
      'Multi-Cache Projekte Formel Variablen Taschenrechner Stationen Final Listing',
    noMatchTitle: 'Kein Tool gefunden',
    noMatchMessage:
      'Versuche es mit einem anderen Wort. Wenn du den Code nicht kennst, sucht ihn der Auto-Decoder.',
    openAutoDecode: 'Auto-Decoder öffnen',
  },
  shared: {
    input: 'Eingabe',
    number: 'Zahl',
    alphabet: 'Alphabet',
    coordinate: 'Koordinate',
    direction: 'Richtung',
    decode: 'Dekodieren',
    encode: 'Kodieren',
    howItWorks: 'So geht’s',
    tryExample: 'Beispiel ausprobieren',
    showAll: 'Alle {{length}} Zeichen anzeigen',
    clipboardEmpty: 'Kein Text zum Einfügen vorhanden.',
    quotation: '„{{text}}“',
    unknown: {
      decode:
        'Ein Fragezeichen steht für das, was es in diesem Code nicht gibt: {{tokens}}',
      encode:
        'Ausgelassen, weil dieser Code kein Zeichen dafür hat: {{tokens}}',
    },
    bases: {
      binary: 'Binär',
      octal: 'Oktal',
      decimal: 'Dezimal',
      hex: 'Hexadezimal',
    },
    notAnInteger: 'Gib eine ganze Zahl ein, nur mit Ziffern.',
    outOfRange: 'Gib eine Zahl von {{min}} bis {{max}} ein.',
  },
  autoDecode: {
    title: 'Auto-Decoder',
    subtitle: 'Unbekannte Codes erkennen',
    keywords: 'unbekannt Code erkennen knacken Mystery rückwärts',
    input: 'Unbekannter Code',
    emptyTitle: 'Was ist das für ein Code?',
    emptyMessage:
      'Tippe ihn ein oder füge ihn ein. Alle Codes ohne Schlüssel werden ausprobiert, einzeln und paarweise.',
    pending: 'Alle Codes werden ausprobiert …',
    noResultTitle: 'Nichts Lesbares gefunden',
    noResultMessage:
      'Kein Ergebnis sieht nach Deutsch, Englisch, Französisch oder einer Koordinate aus. Prüfe auf Tippfehler oder gib mehr Text ein. Vielleicht braucht der Code einen Schlüssel.',
    tryVigenere: 'Vigenère mit Schlüssel probieren',
    isPlaintext: 'Dieser Text ist schon ohne Dekodieren lesbar.',
    bestMatch: 'Bester Treffer',
    openTool: 'Tool öffnen',
    caesar: 'Cäsar · Verschiebung {{shift}}',
    reversed: 'Rückwärts',
  },
  ...textTools,
  ...numberTools,
};
