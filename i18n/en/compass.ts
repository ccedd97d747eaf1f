export const compass = {
  title: 'Your target',
  menu: 'Target menu',
  openInApp: 'Open in another app',
  removeTarget: 'Remove target',
  straightLine: 'in a straight line',
  arrived: 'You have arrived. Look around!',
  onTarget: 'You are on the target',
  bearing: 'Bearing',
  clockDirection: 'The arrow points to {{hour}} o’clock',
  cardinalPoints: {north: 'N', east: 'E', south: 'S', west: 'W'},
  source: {
    compass: 'Hold the phone flat, away from metal.',
    course: 'No compass: up is the way you are walking.',
    'north-up':
      'No compass: north is up. Start walking and the arrow turns with you.',
  },
} as const;
