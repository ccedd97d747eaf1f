import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDegreesMinutes} from '../../../domain/coordinates/formats/degreesMinutes';
import type {LatLon} from '../../../domain/coordinates/types';
import {useCoordinateActions} from '../../../hooks/useCoordinateActions';
import {Button} from '../../common/Button';
import {ButtonRow} from '../../common/ButtonRow';
import {Divider} from '../../common/Divider';
import {ValueRow} from '../../common/ValueRow';
import {wrapBetweenAxes} from '../../coordinates/wrapBetweenAxes';

/** Shows how the coordinate in a decoded text was read, with Go and Map. */
export function FoundCoordinate({point}: {point: LatLon}): ReactElement {
  const {t} = useTranslation();
  const {copyCoordinate, openCompass, openMap} = useCoordinateActions();
  return (
    <View>
      <Divider />
      <ValueRow
        label={t('tools.shared.coordinate')}
        value={wrapBetweenAxes(formatDegreesMinutes(point))}
        onCopy={() => copyCoordinate(point)}
      />
      <ButtonRow>
        <Button
          icon={Navigation}
          label={t('common.go')}
          onPress={() => openCompass(point)}
        />
        <Button
          variant="primary"
          icon={MapIcon}
          label={t('common.map')}
          onPress={() => openMap(point)}
        />
      </ButtonRow>
    </View>
  );
}
