import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MapLayer} from '../../domain/map/mapLayer';
import {useExternalAction} from '../../hooks/useExternalAction';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {MAX_SINGLE_LINE_FONT_SCALE} from './fontScale';

const COPYRIGHT_URLS: Record<MapLayer, string> = {
  swiss: 'https://www.swisstopo.admin.ch/en/conditions-geodata',
  osm: 'https://www.openstreetmap.org/copyright',
};

/** Both providers require this credit to be visible whenever their tiles are. */
export function AttributionLink({layer}: {layer: MapLayer}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {linking} = useServices();
  const runExternalAction = useExternalAction();

  return (
    <Touchable
      role="link"
      onPress={() =>
        runExternalAction(() => linking.openUrl(COPYRIGHT_URLS[layer]))
      }
      style={styles.target}>
      <View style={[styles.label, {backgroundColor: colors.card}]}>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}>
          {t(`map.layers.${layer}.attribution`)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding enlarges the touch target; the margins take it out of the layout.
  target: {
    maxWidth: '100%',
    marginTop: -8,
    marginBottom: -12,
    paddingVertical: 12,
  },
  label: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 6,
    opacity: 0.9,
  },
});
