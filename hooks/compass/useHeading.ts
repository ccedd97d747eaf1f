import {useEffect, useMemo, useState} from 'react';
import {
  calculateDeclination,
  selectHeading,
} from '../../domain/compass/heading';
import type {Heading} from '../../domain/compass/heading';
import type {LocationFix} from '../../services/LocationSource';
import {useIsScreenActive} from '../useIsScreenActive';
import {useServices} from '../useServices';

/** Runs the compass while the screen is active. The course of a fix that is not live is ignored. */
export function useHeading(fix: LocationFix, isLive: boolean): Heading {
  const {headingSource} = useServices();
  const isScreenActive = useIsScreenActive();
  const [magneticHeadingDeg, setMagneticHeadingDeg] = useState<number | null>(
    null,
  );
  const declinationDeg = useMemo(
    () => calculateDeclination(fix, new Date(fix.timestamp)),
    [fix],
  );

  useEffect(() => {
    if (isScreenActive) {
      return headingSource.watchHeading(setMagneticHeadingDeg);
    }
  }, [headingSource, isScreenActive]);

  return selectHeading({
    magneticHeadingDeg,
    declinationDeg,
    speedMps: isLive ? fix.speedMps : null,
    courseDeg: fix.courseDeg,
  });
}
