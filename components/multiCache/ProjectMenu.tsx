import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShareGpxItem} from '../../hooks/exchange/useShareGpxItem';
import {useAddStage} from '../../hooks/multiCache/useAddStage';
import type {ProjectEditor} from '../../hooks/multiCache/useProject';
import type {MultiCacheNavigation} from '../../navigation/tools/multiCacheScreens';
import {HeaderButton} from '../common/HeaderButton';
import {MenuSheet} from '../common/MenuSheet';
import type {MenuItem} from '../common/MenuSheet';
import {DeleteProjectSheet} from './DeleteProjectSheet';

/** The menu button of the project screen, with its sheets. */
export function ProjectMenu({editor}: {editor: ProjectEditor}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion' | null>(null);
  const addStage = useAddStage(editor);
  const {project, solution} = editor;
  const shareGpxItem = useShareGpxItem(project, solution);

  const items: MenuItem[] = [
    {icon: MapPinPlus, title: t('multiCache.stages.add'), onPress: addStage},
    {
      icon: ScanSearch,
      title: t('multiCache.search.open'),
      onPress: () =>
        navigation.navigate('MissingValues', {projectId: project.id}),
    },
    shareGpxItem,
    {
      icon: Trash,
      title: t('multiCache.deletion.project'),
      isDestructive: true,
      onPress: () => setOpenSheet('deletion'),
    },
  ];

  return (
    <>
      <HeaderButton
        icon={EllipsisVertical}
        label={t('multiCache.project.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={project.name}
          items={items}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'deletion' && (
        <DeleteProjectSheet
          project={project}
          onDelete={navigation.goBack}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
