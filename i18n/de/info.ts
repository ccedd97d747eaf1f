import type {info as source} from '../en/info';
import type {Translation} from '../types';

export const info: Translation<typeof source> = {
  title: 'Info',
  subtitle: 'Einstellungen und mehr zu Cachette',
  lengthUnit: {label: 'Längeneinheit', m: 'Meter', ft: 'Fuß'},
  mapResolution: {
    label: 'Kartenauflösung',
    low: 'Niedrig',
    normal: 'Normal',
    high: 'Hoch',
    hint: 'Höher zeigt mehr Details und braucht mehr Daten.',
  },
  language: {label: 'Sprache', system: 'System'},
  rate: {
    title: 'App bewerten',
    storeTitle: 'Store-Seite öffnen',
    storeDescription:
      'Kein Bewertungsfenster? Dort kannst du Cachette bewerten.',
  },
  support: 'Support',
  privacySummary:
    'Kein Konto, kein Tracking. Nur Kartenkacheln kommen aus dem Internet.',
  version: 'Version {{version}}',
  licenses: {
    title: 'Open-Source-Lizenzen',
    subtitle: 'Bibliotheken und Schriften dieser App',
  },
  legal: {
    title: 'Rechtliches',
    subtitle: 'Datenschutz, Quellen und Lizenzen',
    privacy: {
      title: 'Datenschutz',
      text: 'Cachette kommt ohne Konto, Werbung und Analyse aus und sammelt keine Daten. Deine Projekte, Einstellungen und Eingaben liegen nur auf diesem Handy. Dein Standort wird bei geöffneter App genutzt, die Zwischenablage nur gelesen, wenn du auf Einfügen tippst.',
    },
    tiles: {
      title: 'Was Kartenabrufe verraten',
      text: 'Die Karte lädt ihre Kacheln von swisstopo oder OpenStreetMap. Der Server sieht deine IP-Adresse, Name und Version dieser App und den Ausschnitt, den du ansiehst – oft also, wo du bist. Bei geschlossener Karte sendet Cachette nichts.',
    },
    maps: {
      title: 'Karten',
      text: 'Landeskarte und Wanderwege der Schweiz: ©\u00a0swisstopo. Weltkarte: ©\u00a0OpenStreetMap-Mitwirkende, unter der Open Database License.',
      swisstopoTerms: 'Bedingungen von swisstopo',
      osmCopyright: 'Urheberrecht von OpenStreetMap',
      osmFix: 'Kartenfehler melden',
    },
    data: {
      title: 'Daten',
      text: 'Höhen beruhen auf dem Geoid EGM96 (NASA und NGA), der Kompass auf dem World Magnetic Model (NOAA und BGS). Die Buchstabenstatistik des Auto-Decoders stammt aus OpenSubtitles 2024 (OPUS, Helsinki-NLP), unter der Lizenz ODC-BY.',
    },
    scripts: {
      title: 'Alphabete und ihre Rechteinhaber',
      text: 'Diese Alphabete gehören ihren Rechteinhabern, die nicht mit Cachette verbunden sind. Die App enthält keine ihrer Grafiken.',
    },
    fonts: {
      title: 'Schriften',
      text: 'Die App ist in Figtree und JetBrains Mono gesetzt, beide unter der SIL Open Font License. Einige Codetabellen nutzen Zeichen aus diesen Schriften:',
    },
    safety: {
      title: 'Unterwegs',
      text: 'Positionen, Karten und Ergebnisse können falsch sein, und der Pfeil kennt weder Felswände noch Gewässer oder Privatgrund. Beurteile das Gelände selbst.',
    },
  },
};
