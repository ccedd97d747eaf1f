export const convert = {
  subtitle: 'Type or paste any coordinate',
  hint: 'Enter a coordinate to see it in every format. You can also paste a listing’s text or a map link.',
  format: 'Format',
  fields: {
    latitude: 'Latitude',
    longitude: 'Longitude',
    easting: 'Easting (E)',
    northing: 'Northing (N)',
    coordinate: 'Coordinate',
  },
  flipHemisphere: '{{current}}, switch to {{opposite}}',
  moreFormats: 'More formats',
  useAsStart: 'Use as start',
  useAsStartIn: 'Use as start in',
} as const;
