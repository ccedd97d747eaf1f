import {useEffect, useEffectEvent, useState} from 'react';
import type {LatLon} from '../domain/coordinates/types';
import type {LocationStatus} from '../redux/slices/locationSlice';
import {useLocation} from './useLocation';

interface SingleFixRequest {
  /** Null while no request is pending. */
  locationStatus: LocationStatus | null;
  requestFix: () => void;
  cancelRequest: () => void;
}

/**
 * Runs the GPS from `requestFix` until the first live fix. `onFix` receives that
 * fix, and before it the last known one, if there is any.
 */
export function useSingleFix(onFix: (point: LatLon) => void): SingleFixRequest {
  const [isPending, setIsPending] = useState(false);
  const {status, fix} = useLocation(isPending);
  const reportFix = useEffectEvent(onFix);

  useEffect(() => {
    if (isPending && fix) {
      reportFix(fix);
      setIsPending(status !== 'live');
    }
  }, [fix, isPending, status]);

  return {
    locationStatus: isPending ? status : null,
    requestFix: () => setIsPending(true),
    cancelRequest: () => setIsPending(false),
  };
}
