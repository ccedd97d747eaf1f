import {useEffect, useState} from 'react';
import {detectArrival} from '../../domain/compass/arrival';
import {useServices} from '../useServices';

/** Returns whether the user has reached the target, and signals each arrival with a haptic. */
export function useArrival(
  distanceM: number,
  accuracyM: number | null,
  isLive: boolean,
): boolean {
  const {haptics} = useServices();
  const [hadArrived, setHadArrived] = useState(false);
  const hasArrived =
    isLive && detectArrival({distanceM, accuracyM, hadArrived});

  useEffect(() => {
    setHadArrived(hasArrived);
    if (hasArrived) {
      haptics.triggerSuccess();
    }
  }, [haptics, hasArrived]);

  return hasArrived;
}
