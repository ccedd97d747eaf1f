import type {location as source} from '../en/location';
import type {Translation} from '../types';

export const location: Translation<typeof source> = {
  title: 'Position',
  subtitle: 'Là où vous êtes en ce moment',
  degreesMinutes: 'WGS84 · degrés et minutes',
  decimalDegrees: 'WGS84 · degrés décimaux',
  swissGrid: 'Coordonnées suisses CH1903+',
  live: 'En direct',
  lastKnown: 'Ancienne',
  altitude: 'Altitude',
  accuracy: 'Précision',
  lastFix: 'Dernier point',
  age: {
    seconds: 'il y a {{value}} s',
    minutes: 'il y a {{value}} min',
    hours: 'il y a {{value}} h',
  },
  allow: 'Autoriser la localisation',
  askAgain: 'Redemander',
  openSettings: 'Ouvrir les réglages',
  typeCoordinate: 'Saisir des coordonnées',
  approximate:
    'Cachette ne reçoit que votre position approximative, parfois fausse de plusieurs kilomètres. Activez la position exacte.',
  status: {
    'not-requested': {
      title: 'Voyez où vous êtes',
      message:
        'Cachette n’utilise votre position que lorsque l’app est ouverte, pour afficher vos coordonnées et vous guider vers une cache.',
    },
    denied: {
      title: 'Accès à la position refusé',
      message:
        'Autorisez Cachette à utiliser votre position pour voir vos coordonnées. Tous les autres outils fonctionnent sans.',
    },
    blocked: {
      title: 'Accès à la position refusé',
      message:
        'Autorisez la localisation pour Cachette dans les réglages afin de voir vos coordonnées. Tous les autres outils fonctionnent sans.',
    },
    'services-disabled': {
      title: 'Localisation désactivée',
      message:
        'Activez la localisation dans les réglages du téléphone. Tous les autres outils fonctionnent sans.',
    },
    waiting: {
      title: 'Localisation en cours',
      message: 'Cela ne prend en général que quelques secondes.',
    },
    searching: {
      title: 'Recherche…',
      message:
        'Pas encore de signal GPS. Éloignez-vous des murs et des arbres denses pour voir le ciel.',
    },
  },
  notice: {
    'not-requested':
      'Cachette a besoin de votre accord pour utiliser votre position.',
    denied: 'Accès à la position refusé.',
    blocked: 'Accès à la position refusé.',
    'services-disabled': 'La localisation est désactivée sur ce téléphone.',
    waiting: 'Localisation en cours',
    searching: 'Recherche… Pas encore de signal GPS.',
    stale:
      'Pas de signal GPS pour le moment. Voici votre dernière position connue.',
  },
};
