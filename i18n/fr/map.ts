import type {map as source} from '../en/map';
import type {Translation} from '../types';

export const map: Translation<typeof source> = {
  layers: {
    swiss: {
      badge: 'Suisse',
      title: 'Carte nationale suisse',
      attribution: '© swisstopo',
    },
    osm: {
      badge: 'OSM',
      title: 'OpenStreetMap',
      attribution: '© Contributeurs OpenStreetMap',
    },
  },
  layerLabel: 'Fond de carte\u00a0: {{layer}}',
  help: 'La carte nationale s’affiche en Suisse, OpenStreetMap partout ailleurs. Appuyez longuement sur la carte pour marquer un second point.',
  trails: 'Sentiers',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  recenter: 'Recentrer',
  scale: 'Échelle\u00a0: {{length}}',
  ownPosition: 'Votre position',
  lastKnownPosition: 'Dernière position connue',
  markerPosition: 'Point {{position}} sur {{total}}',
  previousMarker: 'Point précédent',
  nextMarker: 'Point suivant',
  distance: {
    caption: 'de vous',
    label: 'À {{distance}} de vous. Afficher les deux sur la carte',
  },
  secondPoint: {
    go: 'Aller au point marqué',
    title: 'Point marqué',
    offset: 'À {{distance}} du repère, azimut {{bearing}}',
    copy: 'Copier le point marqué',
    remove: 'Supprimer le point marqué',
  },
  notices: {
    loading: 'Chargement de la carte…',
    slow: 'Connexion lente, chargement en cours…',
    offline: 'La carte nécessite Internet',
    'osm-refused': 'OpenStreetMap a refusé l’accès',
    'osm-rate-limited': 'OpenStreetMap est saturé. Nouvel essai sous peu.',
    'osm-unavailable': 'Impossible de charger la carte',
    'swiss-unavailable': 'Carte suisse indisponible',
    'trails-unavailable': 'Impossible de charger les sentiers',
    'tiles-missing': 'Il manque des parties de la carte',
  },
  polar: {
    title: 'Pas de carte si près du pôle',
    message:
      'Les cartes s’arrêtent à 85° nord et sud. Vous pouvez tout de même copier ces coordonnées, les partager ou vous y rendre.',
  },
};
