import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDegreesMinutesAxes} from '../../domain/coordinates/formats/degreesMinutes';
import {formatSwissLv95} from '../../domain/coordinates/formats/swissLv95';
import type {MapMarker} from '../../domain/map/messages';
import {useCoordinateActions} from '../../hooks/useCoordinateActions';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {MAX_SINGLE_LINE_FONT_SCALE} from './fontScale';

/** A marker's coordinates with Copy, Share and Go. `children` stand beside the coordinates. */
export function MarkerDetails({
  point,
  label,
  children,
}: PropsWithChildren<MapMarker>): ReactElement {
  const {t} = useTranslation();
  const {copyCoordinate, shareCoordinate, openCompass} = useCoordinateActions();
  const swissGridText = formatSwissLv95(point);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.coordinates}>
          <AppText
            variant="monoMedium"
            maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}>
            {formatDegreesMinutesAxes(point).join('\n')}
          </AppText>
          {swissGridText.ok && (
            <AppText
              variant="monoSmall"
              maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
              color="secondaryText">
              {swissGridText.value}
            </AppText>
          )}
        </View>
        {children}
      </View>
      <ButtonRow>
        <Button
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copyCoordinate(point)}
        />
        <Button
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareCoordinate(point)}
        />
        <Button
          variant="primary"
          icon={Navigation}
          label={t('common.go')}
          onPress={() => openCompass(point, label)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginBottom: 4,
  },
  coordinates: {maxWidth: '100%', gap: 4},
});
