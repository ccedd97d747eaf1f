import {createSlice, lruMemoize} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {
  LocationFix,
  LocationPermission,
} from '../../services/LocationSource';
import {decodeWhole} from '../persistence/decoders';
import type {PersistedEntry} from '../persistence/PersistedEntry';

/** The statuses that only an action of the user can resolve. */
type LocationAccessStatus =
  'not-requested' | 'denied' | 'blocked' | 'services-disabled';

export type NoFixStatus = LocationAccessStatus | 'waiting' | 'searching';

export type CurrentLocation =
  | {status: NoFixStatus; fix: null}
  | {status: 'live' | 'stale'; fix: LocationFix};

export type LocationStatus = CurrentLocation['status'];

interface LocationState {
  /** Null until the first check has finished. */
  permission: LocationPermission | null;
  /** Persisted: Android's check cannot distinguish denied from not requested. */
  hasRequestedPermission: boolean;
  /** Reported by the watch: Android's permission check does not reveal it. */
  areServicesDisabled: boolean;
  fix: LocationFix | null;
  isFixStale: boolean;
  hasSearchTimedOut: boolean;
  /** The number of mounted, focused components that need fixes. */
  subscriberCount: number;
}

const initialState: LocationState = {
  permission: null,
  hasRequestedPermission: false,
  areServicesDisabled: false,
  fix: null,
  isFixStale: false,
  hasSearchTimedOut: false,
  subscriberCount: 0,
};

function isGranted(permission: LocationPermission | null): boolean {
  return permission === 'granted' || permission === 'approximate';
}

function getAccessStatus(state: LocationState): LocationAccessStatus | null {
  switch (state.permission) {
    case 'requestable':
      return state.hasRequestedPermission ? 'denied' : 'not-requested';
    case 'blocked':
    case 'services-disabled':
      return state.permission;
    default:
      return state.areServicesDisabled ? 'services-disabled' : null;
  }
}

function getCurrentLocation(state: LocationState): CurrentLocation {
  const accessStatus = getAccessStatus(state);
  if (accessStatus) {
    return {status: accessStatus, fix: null};
  }
  if (!state.fix) {
    return {
      status: state.hasSearchTimedOut ? 'searching' : 'waiting',
      fix: null,
    };
  }
  return {status: state.isFixStale ? 'stale' : 'live', fix: state.fix};
}

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setPermission(state, action: PayloadAction<LocationPermission>) {
      state.permission = action.payload;
      if (isGranted(action.payload)) {
        // An expired one-time grant must read as not requested, not as denied.
        state.hasRequestedPermission = false;
      } else {
        state.fix = null;
      }
    },
    setHasRequestedPermission(state, action: PayloadAction<boolean>) {
      state.hasRequestedPermission = action.payload;
    },
    startSearch(state) {
      state.areServicesDisabled = false;
      state.hasSearchTimedOut = false;
    },
    reportSearchTimeout(state) {
      state.hasSearchTimedOut = true;
    },
    reportServicesDisabled(state) {
      state.areServicesDisabled = true;
      state.fix = null;
    },
    setFix(state, action: PayloadAction<{fix: LocationFix; isStale: boolean}>) {
      state.fix = action.payload.fix;
      state.isFixStale = action.payload.isStale;
      state.areServicesDisabled = false;
    },
    markFixStale(state) {
      state.isFixStale = true;
    },
    addLocationSubscriber(state) {
      state.subscriberCount += 1;
    },
    removeLocationSubscriber(state) {
      state.subscriberCount -= 1;
    },
  },
  selectors: {
    selectFix: state => state.fix,
    selectCurrentLocation: lruMemoize(getCurrentLocation),
    selectIsLocationApproximate: state => state.permission === 'approximate',
    selectShouldWatchPosition: state =>
      state.subscriberCount > 0 && isGranted(state.permission),
  },
});

export const {addLocationSubscriber, removeLocationSubscriber} =
  locationSlice.actions;
export const {
  selectFix,
  selectCurrentLocation,
  selectIsLocationApproximate,
  selectShouldWatchPosition,
} = locationSlice.selectors;

export const persistedPermissionRequest: PersistedEntry<boolean> = {
  key: 'hasRequestedPermission:v1',
  selectValue: state => state.location.hasRequestedPermission,
  decodeValue: json => decodeWhole(z.boolean(), json, false),
  restoreValue: locationSlice.actions.setHasRequestedPermission,
};
