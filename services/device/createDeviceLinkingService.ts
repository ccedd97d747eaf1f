import {Linking, Platform} from 'react-native';
import type {LatLon} from '../../domain/coordinates/types';
import type {LinkingService} from '../LinkingService';

const COORDINATE_DECIMAL_COUNT = 6;

export function createDeviceLinkingService(): LinkingService {
  return {
    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    // iOS has no public link to the Location Services page.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    openMapApp: async (point, label) =>
      Linking.openURL(createMapAppUrl(point, label)),
  };
}

function createMapAppUrl({lat, lon}: LatLon, label: string): string {
  const position = [lat, lon]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(',');
  const encodedLabel = encodeLabel(label.trim() || position);
  return Platform.OS === 'android'
    ? `geo:${position}?q=${position}(${encodedLabel})`
    : `maps://?ll=${position}&q=${encodedLabel}`;
}

/** Also encodes parentheses, which delimit the label in a `geo:` URL. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}
