import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Coordinate, LatLon} from '../domain/coordinates/types';
import type {MapMarker, MapScene} from '../domain/map/messages';
import {useIsOnline} from './useIsOnline';
import {useSettings} from './useSettings';
import {useTheme} from './useTheme';

interface MapPoints {
  markers: readonly MapMarker[];
  selectedIndex: number;
  secondPoint: LatLon | null;
  ownPosition: Coordinate | null;
}

/** Keeps a fitted pin and its label clear of the controls over the map. */
const CONTROL_CLEARANCE = {top: 130, right: 90, bottom: 110, left: 50};

/** Combines the points with the settings and device state that the page needs. */
export function useMapScene({secondPoint, ...points}: MapPoints): MapScene {
  const {t} = useTranslation();
  const {mapResolution, showTrails} = useSettings();
  const {isDark} = useTheme();
  const isOnline = useIsOnline();
  const topInset = useSafeAreaInsets().top;

  const secondMarker = useMemo(
    () =>
      secondPoint && {point: secondPoint, label: t('map.secondPoint.title')},
    [secondPoint, t],
  );
  const padding = useMemo(
    () => ({...CONTROL_CLEARANCE, top: topInset + CONTROL_CLEARANCE.top}),
    [topInset],
  );

  return {
    ...points,
    secondPoint: secondMarker,
    resolution: mapResolution,
    showTrails,
    isOnline,
    isDark,
    padding,
  };
}
