export const location = {
  title: 'Location',
  subtitle: 'Where you are right now',
  degreesMinutes: 'WGS84 · degrees and minutes',
  decimalDegrees: 'WGS84 · decimal degrees',
  swissGrid: 'Swiss grid CH1903+',
  live: 'Live',
  lastKnown: 'Last known',
  altitude: 'Altitude',
  accuracy: 'Accuracy',
  lastFix: 'Last fix',
  age: {
    seconds: '{{value}} s ago',
    minutes: '{{value}} min ago',
    hours: '{{value}} h ago',
  },
  allow: 'Allow location',
  askAgain: 'Ask again',
  openSettings: 'Open Settings',
  typeCoordinate: 'Type a coordinate',
  approximate:
    'Cachette only gets your approximate location, which can be kilometres off. Turn on precise location.',
  status: {
    'not-requested': {
      title: 'See where you are',
      message:
        'Cachette uses your location only while the app is open, to show your coordinates and lead you to a cache.',
    },
    denied: {
      title: 'Location access is off',
      message:
        'Allow Cachette to use your location to see your coordinates. All other tools work without it.',
    },
    blocked: {
      title: 'Location access is off',
      message:
        'Allow location for Cachette in Settings to see your coordinates. All other tools work without it.',
    },
    'services-disabled': {
      title: 'Location is switched off',
      message:
        'Turn on location services in your phone’s settings. All other tools work without them.',
    },
    waiting: {
      title: 'Finding your position',
      message: 'This usually takes a few seconds.',
    },
    searching: {
      title: 'Searching…',
      message:
        'No GPS signal yet. Move away from walls and dense trees to where you can see the sky.',
    },
  },
  notice: {
    'not-requested': 'Cachette needs your permission to use your location.',
    denied: 'Location access is off.',
    blocked: 'Location access is off.',
    'services-disabled': 'Location is switched off on this phone.',
    waiting: 'Finding your position',
    searching: 'Searching… No GPS signal yet.',
    stale: 'No current GPS signal. Showing your last known position.',
  },
} as const;
