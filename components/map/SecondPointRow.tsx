import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../assets/theme';
import {formatDegreesMinutesAxes} from '../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../domain/coordinates/types';
import {formatBearing, formatDistance} from '../../domain/geodesy/format';
import {calculateBearing, calculateDistance} from '../../domain/geodesy/sphere';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {useSettings} from '../../hooks/useSettings';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {MAX_SINGLE_LINE_FONT_SCALE} from './fontScale';

interface SecondPointRowProps {
  point: LatLon;
  /** Distance and bearing are measured from here. */
  pinPoint: LatLon;
  onRemove: () => void;
}

export function SecondPointRow({
  point,
  pinPoint,
  onRemove,
}: SecondPointRowProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {lengthUnit} = useSettings();
  const {copyCoordinate, openCompass} = useCoordinateActions();
  const [latText, lonText] = formatDegreesMinutesAxes(point);

  return (
    <View style={[styles.row, {backgroundColor: colors.accentBackground}]}>
      <View accessible style={styles.text}>
        <AppText variant="label" color="accent">
          {t('map.secondPoint.title')}
        </AppText>
        <View style={styles.axes}>
          <AppText
            variant="mono"
            maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}>
            {latText}
          </AppText>
          <AppText
            variant="mono"
            maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}>
            {lonText}
          </AppText>
        </View>
        <AppText variant="secondary" color="secondaryText">
          {t('map.secondPoint.offset', {
            distance: formatDistance(
              calculateDistance(pinPoint, point),
              lengthUnit,
            ),
            bearing: formatBearing(calculateBearing(pinPoint, point)),
          })}
        </AppText>
      </View>
      <IconButton
        icon={Copy}
        label={t('map.secondPoint.copy')}
        onPress={() => copyCoordinate(point)}
      />
      <IconButton
        icon={Navigation}
        label={t('map.secondPoint.go')}
        onPress={() => openCompass(point, t('map.secondPoint.title'))}
      />
      <IconButton
        icon={X}
        label={t('map.secondPoint.remove')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 4,
    paddingLeft: 12,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  text: {flex: 1},
  axes: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
