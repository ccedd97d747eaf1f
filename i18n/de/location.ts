import type {location as source} from '../en/location';
import type {Translation} from '../types';

export const location: Translation<typeof source> = {
  title: 'Standort',
  subtitle: 'Wo du gerade bist',
  degreesMinutes: 'WGS84 · Grad und Minuten',
  decimalDegrees: 'WGS84 · Dezimalgrad',
  swissGrid: 'Landeskoordinaten CH1903+',
  live: 'Live',
  lastKnown: 'Veraltet',
  altitude: 'Höhe',
  accuracy: 'Genauigkeit',
  lastFix: 'Letzter Fix',
  age: {
    seconds: 'vor {{value}} s',
    minutes: 'vor {{value}} min',
    hours: 'vor {{value}} h',
  },
  allow: 'Standort erlauben',
  askAgain: 'Erneut fragen',
  openSettings: 'Einstellungen öffnen',
  typeCoordinate: 'Koordinaten eingeben',
  approximate:
    'Cachette erhält nur deinen ungefähren Standort, der Kilometer daneben liegen kann. Schalte den genauen Standort ein.',
  status: {
    'not-requested': {
      title: 'Sieh, wo du bist',
      message:
        'Cachette nutzt deinen Standort nur bei geöffneter App, um deine Koordinaten zu zeigen und dich zum Cache zu führen.',
    },
    denied: {
      title: 'Kein Zugriff auf den Standort',
      message:
        'Erlaube Cachette den Zugriff, um deine Koordinaten zu sehen. Alle anderen Tools funktionieren auch ohne.',
    },
    blocked: {
      title: 'Kein Zugriff auf den Standort',
      message:
        'Erlaube Cachette den Zugriff in den Einstellungen, um deine Koordinaten zu sehen. Alle anderen Tools funktionieren auch ohne.',
    },
    'services-disabled': {
      title: 'Die Ortung ist aus',
      message:
        'Schalte die Ortungsdienste in den Einstellungen deines Handys ein. Alle anderen Tools funktionieren auch ohne.',
    },
    waiting: {
      title: 'Position wird bestimmt',
      message: 'Das dauert meist nur wenige Sekunden.',
    },
    searching: {
      title: 'Suche läuft…',
      message:
        'Noch kein GPS-Empfang. Geh weg von Mauern und dichten Bäumen, bis du freien Himmel siehst.',
    },
  },
  notice: {
    'not-requested': 'Cachette braucht deine Erlaubnis für den Standort.',
    denied: 'Kein Zugriff auf den Standort.',
    blocked: 'Kein Zugriff auf den Standort.',
    'services-disabled': 'Die Ortung ist auf diesem Handy aus.',
    waiting: 'Position wird bestimmt',
    searching: 'Suche läuft… Noch kein GPS-Empfang.',
    stale: 'Gerade kein GPS-Empfang. Es gilt deine letzte bekannte Position.',
  },
};
