import type {convert as source} from '../en/convert';
import type {Translation} from '../types';

export const convert: Translation<typeof source> = {
  subtitle: 'Saisissez ou collez des coordonnées',
  hint: 'Saisissez des coordonnées pour les voir dans tous les formats. Vous pouvez aussi coller la description d’une cache ou un lien de carte.',
  format: 'Format',
  fields: {
    latitude: 'Latitude',
    longitude: 'Longitude',
    easting: 'Est (E)',
    northing: 'Nord (N)',
    coordinate: 'Coordonnées',
  },
  flipHemisphere: '{{current}}, remplacer par {{opposite}}',
  moreFormats: 'Autres formats',
  useAsStart: 'Utiliser comme départ',
  useAsStartIn: 'Utiliser comme départ dans',
};
