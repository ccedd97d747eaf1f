import {useNavigation} from '@react-navigation/native';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation} from '../../hooks/useLocation';
import type {RootNavigation} from '../../navigation/routes';
import {Button} from '../common/Button';
import {FixMeasurements} from './FixMeasurements';
import {LocationNotice} from './LocationNotice';
import {LocationStatusCard} from './LocationStatusCard';
import {OtherFormatsCard} from './OtherFormatsCard';
import {PositionCard} from './PositionCard';

/** The part of the Location screen that re-renders on each fix. */
export function CurrentPosition(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const {status, fix} = useLocation();
  if (!fix) {
    return (
      <LocationStatusCard status={status}>
        <Button
          icon={KeyboardIcon}
          label={t('location.typeCoordinate')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Convert'})}
        />
      </LocationStatusCard>
    );
  }
  return (
    <>
      <PositionCard fix={fix} isLive={status === 'live'} />
      <LocationNotice status={status} />
      <FixMeasurements fix={fix} />
      <OtherFormatsCard fix={fix} />
    </>
  );
}
