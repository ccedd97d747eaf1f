import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {
  addLocationSubscriber,
  removeLocationSubscriber,
  selectCurrentLocation,
} from '../redux/slices/locationSlice';
import type {CurrentLocation} from '../redux/slices/locationSlice';

const DISABLED_LOCATION: CurrentLocation = {status: 'waiting', fix: null};

/**
 * Runs the GPS while `isEnabled` is true and the calling screen is focused. The
 * caller re-renders on each fix only during that time.
 */
export function useLocation(isEnabled: boolean = true): CurrentLocation {
  const dispatch = useAppDispatch();
  const isSubscribed = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isSubscribed) {
      return;
    }
    dispatch(addLocationSubscriber());
    return () => {
      dispatch(removeLocationSubscriber());
    };
  }, [dispatch, isSubscribed]);

  return useAppSelector(
    state => (isEnabled ? selectCurrentLocation(state) : DISABLED_LOCATION),
    (previous, next) =>
      previous.status === next.status &&
      (previous.fix === next.fix || !isSubscribed),
  );
}
