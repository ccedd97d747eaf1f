import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Viewport} from '../../domain/map/mapLayer';
import {calculateScaleBar} from '../../domain/map/scaleBar';
import {useSettings} from '../../hooks/useSettings';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {MAX_SINGLE_LINE_FONT_SCALE} from './fontScale';

export function ScaleBar({viewport}: {viewport: Viewport}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {mapResolution, lengthUnit} = useSettings();
  const {length, unit, widthPx} = calculateScaleBar(
    viewport,
    mapResolution,
    lengthUnit,
  );
  const lengthText = `${length} ${unit}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', {length: lengthText})}
      style={[styles.container, {backgroundColor: colors.card}]}>
      <View style={[styles.bar, {width: widthPx, borderColor: colors.text}]} />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}>
        {lengthText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 6,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  bar: {height: 7, borderWidth: 2, borderTopWidth: 0},
});
