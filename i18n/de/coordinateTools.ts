import type {coordinateTools as source} from '../en/coordinateTools';
import type {Translation} from '../types';

export const coordinateTools: Translation<typeof source> = {
  start: 'Start',
  destination: 'Ziel',
  point: 'Punkt {{name}}',
  bearing: 'Peilung',
  distance: 'Entfernung',
  unitOf: 'Einheit: {{label}}',
  dial: 'Kompassrose, zeigt auf {{bearing}}',
  sketch: 'Skizze der Punkte A und B, Norden oben',
  ellipsoid: 'Auf dem WGS84-Ellipsoid',
  ellipsoidPoint: 'Auf dem WGS84-Ellipsoid · {{distance}} entfernt',
  projection: {
    title: 'Projektion',
    subtitle: 'Wegpunkt peilen',
    keywords:
      'Wegpunkt Wegpunktprojektion Peilung peilen Entfernung Azimut Strich Artilleriepromille',
    hint: 'Gib Start, Peilung und Entfernung ein, um den neuen Punkt zu erhalten.',
  },
  distanceBearing: {
    title: 'Entfernung, Peilung',
    subtitle: 'Von einem Punkt zum anderen',
    keywords: 'Distanz Abstand Luftlinie Richtung Kurs Azimut',
    hint: 'Gib zwei Punkte ein, um Entfernung und Richtung zu sehen.',
    'same-point': 'Beide Punkte sind gleich, darum gibt es keine Peilung.',
    'antipodal-points':
      'Die Punkte liegen sich auf der Erde genau gegenüber: Jede Peilung führt hin.',
  },
  midpoint: {
    title: 'Mittelpunkt',
    subtitle: 'Die Mitte zwischen zwei Punkten',
    keywords: 'Mitte Zentrum Hälfte',
    hint: 'Gib zwei Punkte ein, um ihre Mitte zu finden.',
    heading: 'Mittelpunkt · {{distance}} von A und B',
  },
  intersection: {
    title: 'Schnittpunkt',
    subtitle: 'Von Peilungen und Kreisen',
    keywords: 'Kreuzpeilung Kreise Linien Radius Triangulation',
    hint: 'Gib beide Punkte mit Peilung oder Radius ein, um den Schnittpunkt zu sehen.',
    mode: 'Schnittpunkt von',
    modes: {
      bearings: 'Peilungen',
      circles: 'Kreise',
      bearingAndCircle: 'Gemischt',
    },
    bearingFrom: 'Peilung ab {{name}}',
    radiusAround: 'Radius um {{name}}',
    numbered: 'Schnittpunkt {{number}}',
  },
  reverseWherigo: {
    title: 'Reverse Wherigo',
    subtitle: 'Drei Codes, eine Koordinate',
    keywords: 'Waldmeister Cartridge Codes',
    hint: 'Gib die drei 6-stelligen Codes aus dem Listing ein oder füge alle zusammen in ein Feld ein.',
    code: 'Code {{number}}',
    invalidCode: 'Ein Code hat genau 6 Ziffern.',
    invalidCombination: 'Die Codes ergeben keine gültige Koordinate',
    checkCodes:
      'Vergleiche jede Ziffer und die Reihenfolge der Codes mit dem Listing.',
    tenYearResult: 'Ergebnis · 10-Jahre-Ausgabe der Cartridge',
  },
  errors: {
    'invalid-number': 'Gib eine Zahl ein, zum Beispiel 72,5.',
    'ambiguous-separator':
      'Tausender oder Nachkommastellen? Schreibe {{grouped}} oder {{decimal}}.',
    'bearing-out-of-range':
      'Eine Peilung liegt zwischen 0 und 360° bzw. 6400 mil.',
    'distance-out-of-range':
      'Die Entfernung muss zwischen 0 und 20\u00a0000 km liegen.',
    'same-point':
      'A und B sind derselbe Punkt. Gib zwei verschiedene Punkte ein.',
    'antipodal-points':
      'A und B liegen sich auf der Erde genau gegenüber, darum gibt es kein eindeutiges Ergebnis.',
    'bearings-diverge':
      'Die Peilungen schneiden sich nicht. Prüfe ihre Richtungen.',
    'bearings-collinear':
      'Beide Peilungen liegen auf derselben Linie, darum gibt es keinen eindeutigen Schnittpunkt.',
    'circles-apart':
      'Die Kreise berühren sich nicht. Prüfe die Radien und ihre Einheit.',
    'circles-nested':
      'Ein Kreis liegt im anderen. Prüfe die Radien und ihre Einheit.',
    'bearing-misses-circle':
      'Die Peilung verfehlt den Kreis. Prüfe die Richtung und den Radius.',
  },
};
