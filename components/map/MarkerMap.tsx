import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Coordinate, LatLon} from '../../domain/coordinates/types';
import type {MarkerList} from '../../domain/map/markerList';
import {isInMercatorRange} from '../../domain/map/mercator';
import {useMapPage} from '../../hooks/useMapPage';
import {useMapScene} from '../../hooks/useMapScene';
import {useServices} from '../../hooks/useServices';
import {Banner} from '../common/Banner';
import {DistanceButton} from './DistanceButton';
import {MapCanvas} from './MapCanvas';
import {MapSheet} from './MapSheet';
import {MarkerDetails} from './MarkerDetails';
import {MarkerHeader} from './MarkerHeader';
import {PolarMessage} from './PolarMessage';
import {SecondPointRow} from './SecondPointRow';

interface MarkerMapProps extends MarkerList {
  ownPosition: Coordinate | null;
  /** True if the only marker is the user's own position. */
  isLive?: boolean;
  locationNotice?: ReactNode;
  onBack: () => void;
}

/** The map of `markers` above a sheet with the details of the selected one. */
export function MarkerMap({
  markers,
  initialIndex,
  ownPosition,
  isLive = false,
  locationNotice,
  onBack,
}: MarkerMapProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const [pressedMarker, setPressedMarker] = useState(markers[initialIndex]);
  const [secondPoint, setSecondPoint] = useState<LatLon | null>(null);
  const [topOverlayHeight, setTopOverlayHeight] = useState(0);
  const selectedIndex = markers.includes(pressedMarker)
    ? markers.indexOf(pressedMarker)
    : initialIndex;
  const {point, label} = markers[selectedIndex];
  const isPointOnMap = isInMercatorRange(point);
  const liveTitle = t(
    ownPosition ? 'map.ownPosition' : 'map.lastKnownPosition',
  );

  function selectMarker(index: number): void {
    setPressedMarker(markers[index]);
  }

  function markSecondPoint(pressedPoint: LatLon): void {
    haptics.triggerTap();
    setSecondPoint(pressedPoint);
  }

  const scene = useMapScene(
    {markers, selectedIndex, secondPoint, ownPosition},
    topOverlayHeight,
  );
  const page = useMapPage(scene, {
    onLongPress: markSecondPoint,
    onMarkerPress: selectMarker,
  });

  return (
    <View style={styles.screen}>
      {markers.some(marker => isInMercatorRange(marker.point)) ? (
        <MapCanvas
          page={page}
          onTopOverlayResize={setTopOverlayHeight}
          onBack={onBack}>
          {locationNotice}
          {!isPointOnMap && <Banner message={t('map.polar.title')} />}
        </MapCanvas>
      ) : (
        <PolarMessage onBack={onBack} />
      )}
      <MapSheet>
        {secondPoint && (
          <SecondPointRow
            point={secondPoint}
            pinPoint={point}
            onRemove={() => setSecondPoint(null)}
          />
        )}
        <MarkerHeader
          title={isLive ? liveTitle : label}
          index={selectedIndex}
          markerCount={markers.length}
          onSelect={selectMarker}
        />
        <MarkerDetails point={point} label={label}>
          {ownPosition && !isLive && isPointOnMap && (
            <DistanceButton
              ownPosition={ownPosition}
              point={point}
              onPress={() =>
                page.sendCommand({
                  type: 'fit-points',
                  points: [point, ownPosition],
                })
              }
            />
          )}
        </MarkerDetails>
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
