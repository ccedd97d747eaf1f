import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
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

/** Keeps markers clear of the controls. `top` is the room for a pin below the banners. */
const CONTROL_CLEARANCE = {top: 60, right: 90, bottom: 90, left: 50};

/** Combines the points with the settings and device state that the page needs. */
export function useMapScene(
  {secondPoint, ...points}: MapPoints,
  topOverlayHeight: number,
): MapScene {
  const {t} = useTranslation();
  const {mapResolution, showTrails} = useSettings();
  const {isDark} = useTheme();
  const isOnline = useIsOnline();

  const secondMarker = useMemo(
    () =>
      secondPoint && {point: secondPoint, label: t('map.secondPoint.title')},
    [secondPoint, t],
  );
  const padding = useMemo(
    () => ({
      ...CONTROL_CLEARANCE,
      top: topOverlayHeight + CONTROL_CLEARANCE.top,
    }),
    [topOverlayHeight],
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
