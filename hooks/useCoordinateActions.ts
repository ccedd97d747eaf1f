import {useNavigation} from '@react-navigation/native';
import {formatDegreesMinutes} from '../domain/coordinates/formats/degreesMinutes';
import {formatShareText} from '../domain/coordinates/shareText';
import type {Coordinate, LatLon} from '../domain/coordinates/types';
import type {RootNavigation} from '../navigation/routes';
import {useAppDispatch} from '../redux/hooks';
import {setCoordinateBuffer} from '../redux/slices/coordinateBufferSlice';
import {setTarget} from '../redux/slices/targetSlice';
import {useCopyText} from './useCopyText';
import {useExternalAction} from './useExternalAction';
import {useServices} from './useServices';

interface CoordinateActions {
  /** Copies `text` (default: degrees and minutes) to the clipboard and `point` to the buffer. */
  copyCoordinate(point: LatLon & Partial<Coordinate>, text?: string): void;
  shareCoordinate(point: LatLon): void;
  openMap(point: LatLon, label?: string): void;
  /** Makes `point` the target and opens the compass. */
  openCompass(point: LatLon, label?: string): void;
}

export function useCoordinateActions(): CoordinateActions {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const {share} = useServices();
  const copyText = useCopyText();
  const runExternalAction = useExternalAction();

  return {
    copyCoordinate(point, text = formatDegreesMinutes(point)) {
      const copiedAt = Date.now();
      const {
        lat,
        lon,
        alt = null,
        accuracyM = null,
        timestamp = copiedAt,
      } = point;
      const coordinate = {lat, lon, alt, accuracyM, timestamp};
      dispatch(setCoordinateBuffer({coordinate, copiedAt, copiedText: text}));
      copyText(text);
    },
    shareCoordinate(point) {
      runExternalAction(() => share.shareText(formatShareText(point)));
    },
    openMap({lat, lon}, label) {
      navigation.navigate('Map', {point: {lat, lon}, label});
    },
    openCompass({lat, lon}, label) {
      const target = {point: {lat, lon}, label};
      dispatch(setTarget(target));
      // `pop` returns to an open compass, so that Map and Go cannot stack up screens.
      navigation.navigate('Compass', target, {pop: true});
    },
  };
}
