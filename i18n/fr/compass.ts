import type {compass as source} from '../en/compass';
import type {Translation} from '../types';

export const compass: Translation<typeof source> = {
  title: 'Votre destination',
  menu: 'Menu de la destination',
  openInApp: 'Ouvrir dans une autre app',
  removeTarget: 'Retirer la destination',
  straightLine: 'à vol d’oiseau',
  arrived: 'Vous y êtes. Ouvrez l’œil\u00a0!',
  onTarget: 'Vous êtes à destination',
  bearing: 'Azimut',
  clockDirection: 'La flèche pointe à {{hour}} h',
  cardinalPoints: {north: 'N', east: 'E', south: 'S', west: 'O'},
  source: {
    compass: 'Tenez le téléphone à plat, loin du métal.',
    course: 'Pas de boussole\u00a0: le haut est votre sens de marche.',
    'north-up':
      'Pas de boussole\u00a0: le nord est en haut. Marchez, et la flèche tournera avec vous.',
  },
};
