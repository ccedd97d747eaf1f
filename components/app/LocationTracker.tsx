import {useEffect} from 'react';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  locationSlice,
  selectFix,
  selectShouldWatchPosition,
} from '../../redux/slices/locationSlice';
import {
  checkLocationPermission,
  MAX_LIVE_FIX_AGE_MS,
  watchPosition,
} from '../../redux/thunks/locationThunks';

/** Owns the app's single GPS watch, on behalf of every `useLocation` caller. */
export function LocationTracker(): null {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const shouldWatchPosition = useAppSelector(selectShouldWatchPosition);
  const fix = useAppSelector(selectFix);

  useEffect(() => {
    if (isAppActive) {
      dispatch(checkLocationPermission());
    }
  }, [dispatch, isAppActive]);

  useEffect(() => {
    if (isAppActive && shouldWatchPosition) {
      return dispatch(watchPosition());
    }
  }, [dispatch, isAppActive, shouldWatchPosition]);

  // Timers are suspended in the background, so this one restarts with the app.
  useEffect(() => {
    if (!isAppActive || !fix) {
      return;
    }
    const remainingMs = Math.max(
      0,
      fix.timestamp + MAX_LIVE_FIX_AGE_MS - Date.now(),
    );
    const timer = setTimeout(
      () => dispatch(locationSlice.actions.markFixStale()),
      remainingMs,
    );
    return () => clearTimeout(timer);
  }, [dispatch, fix, isAppActive]);

  return null;
}
