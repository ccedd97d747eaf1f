import type {coordinateTools as source} from '../en/coordinateTools';
import type {Translation} from '../types';

export const coordinateTools: Translation<typeof source> = {
  start: 'Départ',
  destination: 'Destination',
  point: 'Point {{name}}',
  bearing: 'Azimut',
  distance: 'Distance',
  unitOf: 'Unité\u00a0: {{label}}',
  dial: 'Cadran pointant vers {{bearing}}',
  sketch: 'Croquis des points A et B, nord en haut',
  ellipsoid: 'Sur l’ellipsoïde WGS84',
  ellipsoidPoint: 'Sur l’ellipsoïde WGS84 · écart {{distance}}',
  projection: {
    title: 'Projection',
    subtitle: 'Un point par azimut et distance',
    keywords: 'waypoint azimut cap distance millièmes',
    hint: 'Saisissez un départ, un azimut et une distance pour obtenir le nouveau point.',
  },
  distanceBearing: {
    title: 'Distance, azimut',
    subtitle: 'D’un point à un autre',
    keywords: 'cap direction relèvement longueur mesurer',
    hint: 'Saisissez deux points pour connaître leur distance et la direction.',
    'same-point':
      'Les deux points sont identiques\u00a0: il n’y a pas d’azimut.',
    'antipodal-points':
      'Les points sont aux antipodes\u00a0: tous les azimuts y mènent.',
  },
  midpoint: {
    title: 'Point milieu',
    subtitle: 'À mi-chemin entre deux points',
    keywords: 'centre médian moitié',
    hint: 'Saisissez deux points pour trouver leur milieu.',
    heading: 'Point milieu · à {{distance}} de A et de B',
  },
  intersection: {
    title: 'Intersection',
    subtitle: 'Où se croisent azimuts et cercles',
    keywords: 'croisement azimuts cercles lignes rayon triangulation',
    hint: 'Saisissez les deux points, avec leur azimut ou leur rayon, pour voir l’intersection.',
    mode: 'Intersection de',
    modes: {
      bearings: 'Azimuts',
      circles: 'Cercles',
      bearingAndCircle: 'Un de chaque',
    },
    bearingFrom: 'Azimut depuis {{name}}',
    radiusAround: 'Rayon autour de {{name}}',
    numbered: 'Intersection {{number}}',
  },
  reverseWherigo: {
    title: 'Reverse Wherigo',
    subtitle: 'Trois codes, un emplacement',
    keywords: 'Waldmeister cartouche codes inversé',
    hint: 'Saisissez les trois codes à 6 chiffres de la cache, ou collez-les tous dans un champ.',
    code: 'Code {{number}}',
    invalidCode: 'Un code compte exactement 6 chiffres.',
    invalidCombination: 'Ces codes ne forment pas des coordonnées valides',
    checkCodes:
      'Comparez chaque chiffre et l’ordre des codes avec la description.',
    tenYearResult: 'Résultat · édition des 10 ans de la cartouche',
  },
  errors: {
    'invalid-number': 'Saisissez un nombre, par exemple 72,5.',
    'ambiguous-separator':
      'Milliers ou décimales\u00a0? Écrivez {{grouped}} ou {{decimal}}.',
    'bearing-out-of-range': 'Un azimut va de 0 à 360°, ou à 6400 mil.',
    'distance-out-of-range':
      'La distance doit être comprise entre 0 et 20\u00a0000 km.',
    'same-point': 'A et B sont identiques. Saisissez deux points différents.',
    'antipodal-points':
      'A et B sont aux antipodes\u00a0: il n’y a pas de résultat unique.',
    'bearings-diverge':
      'Les azimuts ne se croisent pas. Vérifiez leur direction.',
    'bearings-collinear':
      'Les deux azimuts suivent la même ligne\u00a0: il n’y a pas d’intersection unique.',
    'circles-apart':
      'Les cercles ne se touchent pas. Vérifiez les rayons et leur unité.',
    'circles-nested':
      'Un cercle est à l’intérieur de l’autre. Vérifiez les rayons et leur unité.',
    'bearing-misses-circle':
      'L’azimut ne coupe pas le cercle. Vérifiez la direction et le rayon.',
  },
};
