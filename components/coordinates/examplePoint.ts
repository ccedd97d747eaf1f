import type {LatLon} from '../../domain/coordinates/types';

/** The point, in Zürich, that empty fields show as their placeholder. */
export const EXAMPLE_POINT: LatLon = {
  lat: 47 + 22.327 / 60,
  lon: 8 + 32.561 / 60,
};
