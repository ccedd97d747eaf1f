import type {compass as source} from '../en/compass';
import type {Translation} from '../types';

export const compass: Translation<typeof source> = {
  title: 'Dein Ziel',
  menu: 'Menü zum Ziel',
  openInApp: 'In anderer App öffnen',
  removeTarget: 'Ziel entfernen',
  straightLine: 'Luftlinie',
  arrived: 'Du bist da. Schau dich um!',
  onTarget: 'Du stehst am Ziel',
  bearing: 'Peilung',
  clockDirection: 'Der Pfeil zeigt auf {{hour}} Uhr',
  cardinalPoints: {north: 'N', east: 'O', south: 'S', west: 'W'},
  source: {
    compass: 'Halte das Handy flach und fern von Metall.',
    course: 'Kein Kompass: Oben ist deine Gehrichtung.',
    'north-up':
      'Kein Kompass: Oben ist Norden. Geh los, dann dreht sich der Pfeil mit.',
  },
};
