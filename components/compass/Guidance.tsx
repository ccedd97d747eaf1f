import Compass from 'lucide-react-native/icons/compass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {LatLon} from '../../domain/coordinates/types';
import {formatBearing, formatDistance} from '../../domain/geodesy/format';
import {calculateBearing, calculateDistance} from '../../domain/geodesy/sphere';
import {useArrival} from '../../hooks/compass/useArrival';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLocation} from '../../hooks/useLocation';
import {useSettings} from '../../hooks/useSettings';
import type {LocationFix} from '../../services/LocationSource';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {MeasurementRow, MeasurementTile} from '../common/MeasurementRow';
import {AccuracyTile} from '../location/AccuracyTile';
import {LocationNotice} from '../location/LocationNotice';
import {LocationStatusCard} from '../location/LocationStatusCard';
import {HeadingDial} from './HeadingDial';

/** Below this distance, which displays as zero, a bearing has no meaning. */
const MIN_BEARING_DISTANCE_M = 0.15;

/** The part of the compass screen that re-renders on each fix. */
export function Guidance({targetPoint}: {targetPoint: LatLon}): ReactElement {
  const {status, fix} = useLocation();
  if (!fix) {
    return <LocationStatusCard status={status} />;
  }
  return (
    <>
      <LocationNotice status={status} />
      <Directions
        fix={fix}
        isLive={status === 'live'}
        targetPoint={targetPoint}
      />
    </>
  );
}

interface DirectionsProps {
  fix: LocationFix;
  isLive: boolean;
  targetPoint: LatLon;
}

function Directions({fix, isLive, targetPoint}: DirectionsProps): ReactElement {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();
  const distanceM = calculateDistance(fix, targetPoint);
  const bearingDeg =
    distanceM < MIN_BEARING_DISTANCE_M
      ? null
      : calculateBearing(fix, targetPoint);
  const hasArrived = useArrival(distanceM, fix.accuracyM, isLive);
  const guidanceColor = isLive ? 'primary' : 'secondaryText';
  useAnnouncement(hasArrived ? t('compass.arrived') : null);

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="title" isCentered style={styles.distance}>
          {formatDistance(distanceM, lengthUnit)}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={hasArrived ? 'success' : 'secondaryText'}
          isCentered>
          {t(hasArrived ? 'compass.arrived' : 'compass.straightLine')}
        </AppText>
        <HeadingDial
          fix={fix}
          isLive={isLive}
          bearingDeg={bearingDeg}
          arrowColor={hasArrived ? 'success' : guidanceColor}
        />
      </Card>
      <MeasurementRow>
        <MeasurementTile
          icon={Compass}
          label={t('compass.bearing')}
          value={bearingDeg === null ? null : formatBearing(bearingDeg)}
        />
        <AccuracyTile accuracyM={fix.accuracyM} />
      </MeasurementRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 0},
  distance: {fontSize: 44, lineHeight: 52, fontVariant: ['tabular-nums']},
});
