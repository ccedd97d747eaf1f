export const map = {
  layers: {
    swiss: {
      badge: 'Swiss',
      title: 'Swiss national map',
      attribution: '© swisstopo',
    },
    osm: {
      badge: 'OSM',
      title: 'OpenStreetMap',
      attribution: '© OpenStreetMap contributors',
    },
  },
  layerLabel: 'Map layer: {{layer}}',
  help: 'You see the national map in Switzerland and OpenStreetMap everywhere else. Touch and hold the map to mark a second point.',
  trails: 'Trails',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  recenter: 'Recentre',
  scale: 'Scale bar: {{length}}',
  ownPosition: 'Your position',
  lastKnownPosition: 'Your last known position',
  markerPosition: 'Point {{position}} of {{total}}',
  previousMarker: 'Previous point',
  nextMarker: 'Next point',
  distance: {
    caption: 'from you',
    label: '{{distance}} from you. Show both on the map',
  },
  secondPoint: {
    go: 'Go to the marked point',
    title: 'Marked point',
    offset: '{{distance}} at {{bearing}} from the pin',
    copy: 'Copy marked point',
    remove: 'Remove marked point',
  },
  notices: {
    loading: 'Loading map…',
    slow: 'Slow connection, still loading…',
    offline: 'Map needs internet',
    'osm-refused': 'OpenStreetMap refused access',
    'osm-rate-limited': 'OpenStreetMap is busy. Trying again shortly.',
    'osm-unavailable': 'The map could not be loaded',
    'swiss-unavailable': 'Swiss map unavailable',
    'trails-unavailable': 'Hiking trails could not be loaded',
    'tiles-missing': 'Parts of the map are missing',
  },
  polar: {
    title: 'No map this close to the pole',
    message:
      'Maps end at 85° north and south. You can still copy, share or go to these coordinates.',
  },
} as const;
