import type {convert as source} from '../en/convert';
import type {Translation} from '../types';

export const convert: Translation<typeof source> = {
  subtitle: 'Koordinaten eintippen oder einfügen',
  hint: 'Gib eine Koordinate ein, um sie in allen Formaten zu sehen. Du kannst auch Text aus einem Listing oder einen Kartenlink einfügen.',
  format: 'Format',
  fields: {
    latitude: 'Breite',
    longitude: 'Länge',
    easting: 'Ostwert (E)',
    northing: 'Nordwert (N)',
    coordinate: 'Koordinate',
  },
  flipHemisphere: '{{current}}, zu {{opposite}} wechseln',
  moreFormats: 'Weitere Formate',
  useAsStart: 'Als Start verwenden',
  useAsStartIn: 'Als Start verwenden für',
};
