import type {LatLon} from '../../domain/coordinates/types';
import {projectWaypoint} from '../../domain/geodesy/sphere';
import type {
  LocationFix,
  LocationPermission,
  LocationSource,
} from '../../services/LocationSource';
import {
  getPreviewOption,
  readUrlParameter,
  setPreviewOptions,
  subscribeToPreviewOptions,
} from '../previewOptions';

const ZURICH = {lat: 47.37211667, lon: 8.54268333, alt: 408};
const POSITIONS = {
  zurich: ZURICH,
  paris: {lat: 48.8566, lon: 2.3522, alt: 35},
  sydney: {lat: -33.8568, lon: 151.2153, alt: 4},
  walk: ZURICH,
};
const WALK = {speedMps: 1.4, courseDeg: 40};
const FIX_INTERVAL_MS = 1000;
const STALE_FIX_AGE_MS = 4 * 60_000;

/** Besides the named positions, the URL parameter accepts `LAT,LON`. */
function getPosition(): LatLon {
  const name = getPreviewOption('position');
  if (name === 'walk') {
    return projectWaypoint(
      ZURICH,
      WALK.courseDeg,
      (WALK.speedMps * performance.now()) / 1000,
    );
  }
  const [lat, lon] = (readUrlParameter('position') ?? '')
    .split(',')
    .map(Number);
  return Number.isFinite(lat) && Number.isFinite(lon)
    ? {lat, lon}
    : POSITIONS[name];
}

function createFix(): LocationFix {
  const name = getPreviewOption('position');
  const fixOption = getPreviewOption('fix');
  return {
    ...getPosition(),
    ...(name === 'walk' ? WALK : {speedMps: 0, courseDeg: null}),
    alt: fixOption === 'no-altitude' ? null : POSITIONS[name].alt,
    accuracyM: getPreviewOption('permission') === 'approximate' ? 2000 : 4,
    timestamp: Date.now() - (fixOption === 'stale' ? STALE_FIX_AGE_MS : 0),
  };
}

/** Behaves like iOS, where a denial blocks further prompts. */
async function checkPermission(): Promise<LocationPermission> {
  const permission = getPreviewOption('permission');
  if (permission === 'not-requested') {
    return 'requestable';
  }
  return permission === 'denied' ? 'blocked' : permission;
}

export const previewLocationSource: LocationSource = {
  checkPermission,
  requestPermission() {
    if (getPreviewOption('permission') === 'not-requested') {
      setPreviewOptions({permission: 'granted'});
    }
    return checkPermission();
  },
  watchPosition(observer) {
    function emitFix(): void {
      if (getPreviewOption('fix') !== 'none') {
        observer.onFix(createFix());
      }
    }
    emitFix();
    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    const unsubscribe = subscribeToPreviewOptions(emitFix);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
