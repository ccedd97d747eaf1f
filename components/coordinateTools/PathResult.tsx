import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {LatLon} from '../../domain/coordinates/types';
import {SPHERE, WGS84_ELLIPSOID} from '../../domain/geodesy/earthModels';
import {formatPath} from '../../domain/geodesy/formatPath';
import {findDegeneratePath} from '../../domain/geodesy/pointRelations';
import {calculateBearing} from '../../domain/geodesy/sphere';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {useCopyText} from '../../hooks/useCopyText';
import {useSettings} from '../../hooks/useSettings';
import type {RootNavigation} from '../../navigation/routes';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {ListCard} from '../common/ListCard';
import {ValueRow} from '../common/ValueRow';
import {BearingDial} from './BearingDial';
import {ResultRow} from './ResultRow';

/** The distance and the initial bearing from `start` to `end`. */
export function PathResult({
  start,
  end,
}: {
  start: LatLon;
  end: LatLon;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {lengthUnit} = useSettings();
  const {openCompass} = useCoordinateActions();
  const copyText = useCopyText();
  const path = formatPath(start, end, SPHERE, lengthUnit);
  const ellipsoidPath = formatPath(start, end, WGS84_ELLIPSOID, lengthUnit);
  const degeneratePath = findDegeneratePath(start, end);

  function openMap(): void {
    navigation.navigate('Map', {
      markers: [
        {point: start, label: t('coordinateTools.start')},
        {point: end, label: t('coordinateTools.destination')},
      ],
    });
  }

  return (
    <>
      <Card>
        <ResultRow
          accessory={
            !degeneratePath && (
              <BearingDial bearingDeg={calculateBearing(start, end)} />
            )
          }>
          <AppText variant="label" color="secondaryText">
            {t('coordinateTools.distance')}
          </AppText>
          <AppText variant="monoMedium">{path.distance}</AppText>
          {path.longDistance && (
            <AppText variant="mono" color="secondaryText">
              {path.longDistance}
            </AppText>
          )}
          <AppText
            variant="label"
            color="secondaryText"
            style={styles.bearingLabel}>
            {t('coordinateTools.bearing')}
          </AppText>
          <AppText variant="monoMedium">{path.bearing ?? '—'}</AppText>
        </ResultRow>
        {degeneratePath && (
          <AppText variant="secondary" color="secondaryText">
            {t(`coordinateTools.distanceBearing.${degeneratePath}`)}
          </AppText>
        )}
        <ButtonRow>
          <Button
            icon={Copy}
            label={t('common.copy')}
            onPress={() => copyText(path.summary)}
          />
          <Button
            icon={Navigation}
            label={t('common.go')}
            onPress={() => openCompass(end)}
          />
          <Button
            variant="primary"
            icon={MapIcon}
            label={t('common.map')}
            onPress={openMap}
          />
        </ButtonRow>
      </Card>
      {ellipsoidPath.summary !== path.summary && (
        <ListCard>
          <ValueRow
            label={t('coordinateTools.ellipsoid')}
            value={ellipsoidPath.summary}
            onCopy={copyText}
          />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bearingLabel: {marginTop: 8},
});
