import Layers from 'lucide-react-native/icons/layers';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MapLayer} from '../../domain/map/mapLayer';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {Sheet} from '../common/Sheet';
import {Touchable} from '../common/Touchable';
import {MapPill} from './MapPill';
import {ResolutionControl} from './ResolutionControl';

/** Names the current layer and opens a sheet that describes it and sets its resolution. */
export function LayerBadge({layer}: {layer: MapLayer}): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const badgeText = t(`map.layers.${layer}.badge`);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('map.layerLabel', {layer: badgeText})}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}>
        <MapPill label={badgeText}>
          <Icon icon={Layers} color="secondaryText" size={16} />
        </MapPill>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t(`map.layers.${layer}.title`)} onClose={closeSheet}>
          <AppText color="secondaryText">{t('map.help')}</AppText>
          <ResolutionControl />
          <Button
            variant="primary"
            label={t('common.done')}
            onPress={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {maxWidth: '100%', justifyContent: 'center'},
});
