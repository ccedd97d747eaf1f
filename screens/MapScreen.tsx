import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {LocationNotice} from '../components/location/LocationNotice';
import {LocationStatusCard} from '../components/location/LocationStatusCard';
import {MarkerMap} from '../components/map/MarkerMap';
import {createMarkerList} from '../domain/map/markerList';
import {useLocation} from '../hooks/useLocation';
import type {RootScreenProps} from '../navigation/routes';

export function MapScreen({
  navigation,
  route,
}: RootScreenProps<'Map'>): ReactElement {
  const {t} = useTranslation();
  const {status, fix} = useLocation();
  const routeMarkerList = useMemo(
    () => createMarkerList(route.params),
    [route.params],
  );
  const liveMarkers = useMemo(() => (fix ? [{point: fix}] : []), [fix]);
  const ownPosition = status === 'live' ? fix : null;

  if (routeMarkerList.markers.length > 0) {
    return (
      <MarkerMap
        {...routeMarkerList}
        ownPosition={ownPosition}
        onBack={navigation.goBack}
      />
    );
  }
  if (!fix) {
    return (
      <ScrollScreen title={t('common.map')} onBack={navigation.goBack}>
        <LocationStatusCard status={status} />
      </ScrollScreen>
    );
  }
  return (
    <MarkerMap
      isLive
      markers={liveMarkers}
      initialIndex={0}
      ownPosition={ownPosition}
      locationNotice={<LocationNotice status={status} />}
      onBack={navigation.goBack}
    />
  );
}
