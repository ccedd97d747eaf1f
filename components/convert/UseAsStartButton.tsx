import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatExactCoordinate} from '../../domain/coordinates/formatExactCoordinate';
import type {LatLon} from '../../domain/coordinates/types';
import type {RootNavigation, ToolRouteName} from '../../navigation/routes';
import {useAppDispatch} from '../../redux/hooks';
import {updateToolDraft} from '../../redux/slices/toolDraftsSlice';
import {Button} from '../common/Button';
import {MenuSheet} from '../common/MenuSheet';
import {COORDINATE_TOOLS} from '../tools/catalog/coordinateTools';

/** The tools whose draft has a `start` coordinate. */
const START_TOOLS = COORDINATE_TOOLS.filter(
  ({id}) => id === 'Projection' || id === 'DistanceBearing',
);

export function UseAsStartButton({point}: {point: LatLon}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openTool(toolId: ToolRouteName): void {
    dispatch(
      updateToolDraft({toolId, values: {start: formatExactCoordinate(point)}}),
    );
    navigation.navigate('Tabs', {
      screen: 'Tools',
      params: {screen: toolId, initial: false, pop: true},
    });
  }

  return (
    <>
      <Button
        icon={Flag}
        label={t('convert.useAsStart')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('convert.useAsStartIn')}
          items={START_TOOLS.map(({id, icon, titleKey}) => ({
            icon,
            title: t(titleKey),
            onPress: () => openTool(id),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
