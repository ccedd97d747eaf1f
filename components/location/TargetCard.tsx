import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDegreesMinutes} from '../../domain/coordinates/formats/degreesMinutes';
import {formatBearing, formatDistance} from '../../domain/geodesy/format';
import {calculateBearing, calculateDistance} from '../../domain/geodesy/sphere';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {useLocation} from '../../hooks/useLocation';
import {useSettings} from '../../hooks/useSettings';
import type {Target} from '../../redux/slices/targetSlice';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {IconTile} from '../common/IconTile';

export function TargetCard({
  target: {point, label},
}: {
  target: Target;
}): ReactElement {
  const {t} = useTranslation();
  const {lengthUnit} = useSettings();
  const {openCompass} = useCoordinateActions();
  const {status, fix} = useLocation();

  return (
    <Card onPress={() => openCompass(point, label)} style={styles.card}>
      <IconTile icon={Navigation} isRound />
      <View style={styles.texts}>
        <AppText variant="label" color="secondaryText">
          {label ? `${t('compass.title')} · ${label}` : t('compass.title')}
        </AppText>
        {status === 'live' ? (
          <AppText variant="heading">
            {formatDistance(calculateDistance(fix, point), lengthUnit)} ·{' '}
            {formatBearing(calculateBearing(fix, point))}
          </AppText>
        ) : (
          <AppText variant="mono">{formatDegreesMinutes(point)}</AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
});
