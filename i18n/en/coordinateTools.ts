export const coordinateTools = {
  start: 'Start',
  destination: 'Destination',
  point: 'Point {{name}}',
  bearing: 'Bearing',
  distance: 'Distance',
  unitOf: 'Unit: {{label}}',
  dial: 'Compass dial pointing to {{bearing}}',
  sketch: 'Sketch of points A and B, north up',
  ellipsoid: 'On the WGS84 ellipsoid',
  ellipsoidPoint: 'On the WGS84 ellipsoid · {{distance}} away',
  projection: {
    title: 'Projection',
    subtitle: 'A new point from bearing and distance',
    keywords: 'waypoint bearing distance azimuth offset mils',
    hint: 'Enter a start, a bearing and a distance to get the new point.',
  },
  distanceBearing: {
    title: 'Distance, bearing',
    subtitle: 'From one point to another',
    keywords: 'azimuth direction course length measure',
    hint: 'Enter two points to see how far apart they are, and in which direction.',
    'same-point': 'Both points are the same, so there is no bearing.',
    'antipodal-points':
      'The points lie on opposite sides of the Earth: every bearing leads there.',
  },
  midpoint: {
    title: 'Midpoint',
    subtitle: 'Halfway between two points',
    keywords: 'middle centre center halfway',
    hint: 'Enter two points to find the spot halfway between them.',
    heading: 'Midpoint · {{distance}} from A and B',
  },
  intersection: {
    title: 'Intersection',
    subtitle: 'Where bearings and circles cross',
    keywords: 'cross bearings circles lines radius triangulation',
    hint: 'Enter both points, each with its bearing or radius, to see where they cross.',
    mode: 'Intersection of',
    modes: {
      bearings: 'Bearings',
      circles: 'Circles',
      bearingAndCircle: 'One of each',
    },
    bearingFrom: 'Bearing from {{name}}',
    radiusAround: 'Radius around {{name}}',
    numbered: 'Intersection {{number}}',
  },
  reverseWherigo: {
    title: 'Reverse Wherigo',
    subtitle: 'Three codes, one coordinate',
    keywords: 'Waldmeister cartridge codes',
    hint: 'Enter the three 6-digit codes from the listing, or paste all of them into one field.',
    code: 'Code {{number}}',
    invalidCode: 'A code has exactly 6 digits.',
    invalidCombination: 'Codes do not form a valid coordinate',
    checkCodes:
      'Compare each digit and the order of the codes with the listing.',
    tenYearResult: 'Result · 10-year edition of the cartridge',
  },
  errors: {
    'invalid-number': 'Enter a number, such as 72.5.',
    'ambiguous-separator':
      'Thousands or decimals? Write {{grouped}} or {{decimal}}.',
    'bearing-out-of-range': 'A bearing is between 0 and 360°, or 6400 mil.',
    'distance-out-of-range': 'The distance must be between 0 and 20,000 km.',
    'same-point': 'A and B are the same point. Enter two different points.',
    'antipodal-points':
      'A and B lie on opposite sides of the Earth, so there is no single result.',
    'bearings-diverge': 'The bearings do not cross. Check their directions.',
    'bearings-collinear':
      'Both bearings run along the same line, so there is no single crossing.',
    'circles-apart':
      'The circles do not reach each other. Check the radii and their unit.',
    'circles-nested':
      'One circle lies inside the other. Check the radii and their unit.',
    'bearing-misses-circle':
      'The bearing misses the circle. Check its direction and the radius.',
  },
} as const;
