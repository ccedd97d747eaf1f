import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Footprints from 'lucide-react-native/icons/footprints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MapLayer} from '../../domain/map/mapLayer';
import {useSettings} from '../../hooks/useSettings';
import {useAppDispatch} from '../../redux/hooks';
import {updateSettings} from '../../redux/slices/settingsSlice';
import {Chip} from '../common/Chip';
import {IconButton} from '../common/IconButton';
import {LayerBadge} from './LayerBadge';

interface MapTopBarProps {
  /** Undefined until the page has selected a layer. */
  layer?: MapLayer;
  onBack: () => void;
}

export function MapTopBar({layer, onBack}: MapTopBarProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showTrails} = useSettings();

  return (
    <View style={styles.bar}>
      <IconButton
        variant="elevated"
        color="text"
        icon={ArrowLeft}
        label={t('common.back')}
        onPress={onBack}
      />
      <View style={styles.chips}>
        {layer && <LayerBadge layer={layer} />}
        {layer === 'swiss' && (
          <Chip
            role="switch"
            icon={Footprints}
            label={t('map.trails')}
            isSelected={showTrails}
            onPress={() => dispatch(updateSettings({showTrails: !showTrails}))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 8, pointerEvents: 'box-none'},
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
