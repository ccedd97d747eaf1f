import CompassHeading from 'react-native-compass-heading';
import type {HeadingSource} from '../HeadingSource';
import type {Unsubscribe} from '../Unsubscribe';
import {shareSubscription} from './shareSubscription';

const MIN_HEADING_CHANGE_DEG = 1;

export function createDeviceHeadingSource(): HeadingSource {
  // The library keeps one listener: a second start() would replace the first.
  return {watchHeading: shareSubscription(watchCompass)};
}

function watchCompass(
  onHeading: (magneticHeadingDeg: number) => void,
): Unsubscribe {
  CompassHeading.start(
    MIN_HEADING_CHANGE_DEG,
    // In landscape, iOS reports headings down to −90°.
    ({heading}: {heading: number}) => onHeading((heading + 360) % 360),
  ).catch(() => {
    // A sensor that fails to start counts as absent: `onHeading` is never called.
  });
  return () => {
    CompassHeading.stop();
  };
}
