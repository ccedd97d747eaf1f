import type {coordinates as source} from '../en/coordinates';
import type {Translation} from '../types';

export const coordinates: Translation<typeof source> = {
  formats: {
    dd: 'Dezimalgrad',
    dm: 'Grad und Minuten',
    dms: 'Grad, Minuten, Sekunden',
    lv95: 'Landeskoordinaten CH1903+',
    utm: 'UTM',
    mgrs: 'MGRS',
    lv03: 'Alte Landeskoordinaten LV03',
    plusCode: 'Plus Code',
  },
  hemispheres: {
    N: 'Nord',
    S: 'Süd',
    E: 'Ost',
    W: 'West',
  },
  myLocation: 'Standort',
  myLocationInto: 'Standort: {{fieldLabel}}',
  pasteInto: 'Einfügen: {{fieldLabel}}',
  followsLocation: 'Folgt deinem Standort',
  typeInstead: 'Du kannst hier auch eine Koordinate eingeben.',
  readAs: 'Gelesen als {{coordinate}}',
  chooseCandidate: 'Tippe auf die richtige',
  nothingToPaste: 'Keine Koordinate zum Einfügen. Kopiere zuerst eine.',
  errors: {
    'empty-input': 'Gib eine Koordinate ein.',
    'input-too-long':
      'Der Text hat mehr als {{maxLength}} Zeichen. Kopiere nur den Teil mit der Koordinate.',
    'no-coordinate':
      'Keine Koordinate gefunden. Schreibe sie so: N 47 22.327 E 8 32.561.',
    'multiple-coordinates': 'Der Text enthält mehrere Koordinaten.',
    'url-without-coordinate':
      'Cachette findet in diesem Link keine Koordinate. Öffne ihn und kopiere sie dort.',
    'contains-variables':
      'Das ist noch eine Formel. Setze die fehlenden Ziffern ein oder löse sie mit Multi-Cache.',
    'malformed-number':
      'Eine Zahl hat einen Punkt oder ein Leerzeichen zu viel. Schreibe sie wie 47° 22.327.',
    'incomplete-coordinate':
      'Die Koordinate ist unvollständig. Ergänze die letzten Ziffern.',
    'mixed-notation':
      'Breite und Länge haben verschiedene Formate. Fehlt eine Zahl?',
    'missing-latitude': 'Die Breite (N oder S) fehlt.',
    'missing-longitude': 'Die Länge (E oder W) fehlt.',
    'duplicate-axis': 'Eine Hälfte braucht N oder S, die andere E oder W.',
    'wrong-axis': 'Dieser Wert gehört ins andere Feld.',
    'latitude-out-of-range': 'Die Breite darf höchstens 90° betragen.',
    'longitude-out-of-range': 'Die Länge darf höchstens 180° betragen.',
    'minutes-out-of-range': 'Die Minuten müssen unter 60 liegen.',
    'seconds-out-of-range': 'Die Sekunden müssen unter 60 liegen.',
    'ambiguous-decimal-comma':
      'Eine Zahl oder zwei? Ergänze die Länge oder setze ein Leerzeichen nach dem Komma.',
    'ambiguous-hemisphere':
      'O heißt auf Deutsch Ost, auf Französisch West. Was ist gemeint?',
    'ambiguous-sign': 'Der Strich kann ein Minus oder ein Trennzeichen sein.',
    'conflicting-sign':
      'Himmelsrichtung und Minus stehen zusammen. Behalte nur eines davon.',
    'missing-hemisphere': 'Bei einer Hälfte fehlt N, S, E oder W.',
    'outside-swiss-grid': 'Außerhalb der Landeskoordinaten',
    'outside-utm-grid': 'Zu nah am Pol für dieses Gitter',
    'invalid-grid-zone':
      'Die Zahlen passen nicht zu dieser Zone. Prüfe die Zone und ihre Buchstaben.',
    'short-plus-code':
      'Gib den ganzen Plus Code ein, mit acht Zeichen vor dem +.',
  },
};
