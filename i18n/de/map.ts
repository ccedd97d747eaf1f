import type {map as source} from '../en/map';
import type {Translation} from '../types';

export const map: Translation<typeof source> = {
  layers: {
    swiss: {
      badge: 'Schweiz',
      title: 'Landeskarte der Schweiz',
      attribution: '© swisstopo',
    },
    osm: {
      badge: 'OSM',
      title: 'OpenStreetMap',
      attribution: '© OpenStreetMap-Mitwirkende',
    },
  },
  layerLabel: 'Kartenebene: {{layer}}',
  help: 'In der Schweiz siehst du die Landeskarte, überall sonst OpenStreetMap. Drücke lange auf die Karte, um einen zweiten Punkt zu markieren.',
  trails: 'Wege',
  zoomIn: 'Hineinzoomen',
  zoomOut: 'Herauszoomen',
  recenter: 'Zentrieren',
  scale: 'Maßstab: {{length}}',
  ownPosition: 'Dein Standort',
  lastKnownPosition: 'Letzter bekannter Standort',
  markerPosition: 'Punkt {{position}} von {{total}}',
  previousMarker: 'Vorheriger Punkt',
  nextMarker: 'Nächster Punkt',
  distance: {
    caption: 'entfernt',
    label: '{{distance}} entfernt. Punkt und Standort auf der Karte zeigen',
  },
  secondPoint: {
    go: 'Zum markierten Punkt navigieren',
    title: 'Markierter Punkt',
    offset: '{{distance}} und {{bearing}} vom Pin',
    copy: 'Markierten Punkt kopieren',
    remove: 'Markierten Punkt entfernen',
  },
  notices: {
    loading: 'Karte wird geladen…',
    slow: 'Langsame Verbindung, lädt noch…',
    offline: 'Karte braucht Internet',
    'osm-refused': 'OpenStreetMap verweigert den Zugriff',
    'osm-rate-limited':
      'OpenStreetMap ist ausgelastet. Gleich folgt ein neuer Versuch.',
    'osm-unavailable': 'Die Karte konnte nicht geladen werden',
    'swiss-unavailable': 'Landeskarte nicht verfügbar',
    'trails-unavailable': 'Wanderwege konnten nicht geladen werden',
    'tiles-missing': 'Teile der Karte fehlen',
  },
  polar: {
    title: 'Keine Karte so nah am Pol',
    message:
      'Die Karten enden bei 85° Nord und Süd. Du kannst die Koordinaten trotzdem kopieren, teilen oder ansteuern.',
  },
};
