import type {Unsubscribe} from '../../services/Unsubscribe';
import type {AppThunk} from '../createStore';
import {locationSlice} from '../slices/locationSlice';

const SEARCH_TIMEOUT_MS = 30_000;
export const MAX_LIVE_FIX_AGE_MS = 30_000;

const {actions} = locationSlice;

export function checkLocationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {locationSource}) => {
    dispatch(actions.setPermission(await locationSource.checkPermission()));
  };
}

export function requestLocationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {locationSource}) => {
    const permission = await locationSource.requestPermission();
    dispatch(actions.setHasRequestedPermission(true));
    dispatch(actions.setPermission(permission));
  };
}

/** Feeds fixes into the store until the returned function is called. */
export function watchPosition(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {locationSource}) => {
    dispatch(actions.startSearch());
    const searchTimer = setTimeout(
      () => dispatch(actions.reportSearchTimeout()),
      SEARCH_TIMEOUT_MS,
    );
    const stopWatch = locationSource.watchPosition({
      onFix(fix) {
        const isStale = Date.now() - fix.timestamp >= MAX_LIVE_FIX_AGE_MS;
        dispatch(actions.setFix({fix, isStale}));
      },
      // 'position-unavailable' needs no handling: the watch continues, and the timeouts report the gap.
      onError(code) {
        if (code === 'services-disabled') {
          dispatch(actions.reportServicesDisabled());
        } else if (code === 'permission-denied') {
          dispatch(checkLocationPermission());
        }
      },
    });
    return () => {
      clearTimeout(searchTimer);
      stopWatch();
    };
  };
}
