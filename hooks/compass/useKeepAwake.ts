import {useEffect} from 'react';
import {useIsScreenActive} from '../useIsScreenActive';
import {useServices} from '../useServices';

/** Keeps the display on while the calling screen is active. */
export function useKeepAwake(): void {
  const {keepAwake} = useServices();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (isScreenActive) {
      return keepAwake.acquireWakeLock();
    }
  }, [isScreenActive, keepAwake]);
}
