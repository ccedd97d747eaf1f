import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../components/common/Button';
import {ButtonRow} from '../components/common/ButtonRow';
import {HeaderButton} from '../components/common/HeaderButton';
import {ScrollScreen} from '../components/common/ScrollScreen';
import {Guidance} from '../components/compass/Guidance';
import {TargetMenu} from '../components/compass/TargetMenu';
import {formatDegreesMinutes} from '../domain/coordinates/formats/degreesMinutes';
import {useKeepAwake} from '../hooks/compass/useKeepAwake';
import {useCoordinateActions} from '../hooks/useCoordinateActions';
import {useExternalAction} from '../hooks/useExternalAction';
import {useServices} from '../hooks/useServices';
import type {RootScreenProps} from '../navigation/routes';

export function CompassScreen({
  navigation,
  route,
}: RootScreenProps<'Compass'>): ReactElement {
  const {t} = useTranslation();
  const {linking} = useServices();
  const {openMap} = useCoordinateActions();
  const runExternalAction = useExternalAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {point, label} = route.params;
  const title = label || t('compass.title');
  useKeepAwake();

  return (
    <ScrollScreen
      title={title}
      subtitle={formatDegreesMinutes(point)}
      overlap={156}
      onBack={navigation.goBack}
      actions={
        <HeaderButton
          icon={EllipsisVertical}
          label={t('compass.menu')}
          onPress={() => setIsMenuOpen(true)}
        />
      }>
      <Guidance targetPoint={point} />
      <SafeAreaView edges={['bottom']}>
        <ButtonRow>
          <Button
            icon={ExternalLink}
            label={t('compass.openInApp')}
            onPress={() =>
              runExternalAction(() => linking.openMapApp(point, title))
            }
          />
          <Button
            variant="primary"
            icon={MapIcon}
            label={t('common.map')}
            onPress={() => openMap(point, label)}
          />
        </ButtonRow>
      </SafeAreaView>
      {isMenuOpen && (
        <TargetMenu
          title={title}
          point={point}
          onClose={() => setIsMenuOpen(false)}
          onRemoved={navigation.goBack}
        />
      )}
    </ScrollScreen>
  );
}
