import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MapCommand, MapStatus} from '../../domain/map/messages';
import {MIN_ZOOM, TILE_GRIDS} from '../../domain/map/tileGrid';
import {useSettings} from '../../hooks/useSettings';
import {IconButton} from '../common/IconButton';

interface ViewControlsProps {
  status: MapStatus;
  onCommand: (command: MapCommand) => void;
}

export function ViewControls({
  status: {viewport, isFollowing},
  onCommand,
}: ViewControlsProps): ReactElement {
  const {t} = useTranslation();
  const {mapResolution} = useSettings();

  return (
    <View style={styles.column}>
      <IconButton
        variant="elevated"
        color="text"
        icon={Plus}
        label={t('map.zoomIn')}
        isDisabled={viewport.zoom >= TILE_GRIDS[mapResolution].maxZoom}
        onPress={() => onCommand({type: 'zoom', delta: 1})}
      />
      <IconButton
        variant="elevated"
        color="text"
        icon={Minus}
        label={t('map.zoomOut')}
        isDisabled={viewport.zoom <= MIN_ZOOM}
        onPress={() => onCommand({type: 'zoom', delta: -1})}
      />
      <IconButton
        variant="elevated"
        color={isFollowing ? 'accent' : 'text'}
        icon={isFollowing ? LocateFixed : Locate}
        label={t('map.recenter')}
        onPress={() => onCommand({type: 'recenter'})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: 8, pointerEvents: 'box-none'},
});
