import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import {useCallback, useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {CARD_GAP, SCREEN_MARGIN} from '../../assets/theme';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/common/EmptyState';
import {HeaderButton} from '../../components/common/HeaderButton';
import {MenuSheet} from '../../components/common/MenuSheet';
import {Screen} from '../../components/common/Screen';
import {TextButton} from '../../components/common/TextButton';
import {RestoreReportSheet} from '../../components/exchange/RestoreReportSheet';
import {DeleteProjectSheet} from '../../components/multiCache/DeleteProjectSheet';
import {ProjectRow} from '../../components/multiCache/list/ProjectRow';
import type {MultiCacheProject} from '../../domain/multiCache/project';
import {useBackupItem} from '../../hooks/exchange/useBackupItem';
import {usePasteListingItem} from '../../hooks/exchange/usePasteListingItem';
import {useRestoreItem} from '../../hooks/exchange/useRestoreItem';
import {useCreateProject} from '../../hooks/multiCache/useCreateProject';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import type {ToolsScreenProps} from '../../navigation/routes';
import {selectProjects} from '../../redux/slices/projectsSlice';

export function ProjectListScreen({
  navigation,
}: ToolsScreenProps<'MultiCacheList'>): ReactElement {
  const {t} = useTranslation();
  const createProject = useCreateProject();
  const pasteListingItem = usePasteListingItem();
  const backupItem = useBackupItem();
  const {restoreItem, restoreReport, dismissRestoreReport} = useRestoreItem();
  const projects = useFocusedSelector(selectProjects);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [projectToDelete, setProjectToDelete] =
    useState<MultiCacheProject | null>(null);

  const sortedProjects = useMemo(
    () => [...projects].sort((left, right) => right.updatedAt - left.updatedAt),
    [projects],
  );
  const openProject = useCallback(
    (projectId: string) =>
      navigation.navigate('MultiCacheProject', {projectId}),
    [navigation],
  );

  return (
    <Screen
      title={t('multiCache.title')}
      subtitle={t('multiCache.list.subtitle')}
      onBack={navigation.goBack}
      actions={
        <>
          <HeaderButton
            icon={Plus}
            label={t('multiCache.list.new')}
            onPress={createProject}
          />
          <HeaderButton
            icon={EllipsisVertical}
            label={t('exchange.menu')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }>
      <FlatList
        data={sortedProjects}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({item}) => (
          <ProjectRow
            project={item}
            onOpen={openProject}
            onRequestDeletion={setProjectToDelete}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Route}
            title={t('multiCache.list.emptyTitle')}
            message={t('multiCache.list.emptyMessage')}>
            <Button
              variant="primary"
              icon={Plus}
              label={t('multiCache.list.start')}
              onPress={createProject}
            />
            <Button
              icon={pasteListingItem.icon}
              label={pasteListingItem.title}
              onPress={pasteListingItem.onPress}
            />
            <TextButton
              label={restoreItem.title}
              onPress={restoreItem.onPress}
            />
          </EmptyState>
        }
      />
      {projectToDelete && (
        <DeleteProjectSheet
          project={projectToDelete}
          onClose={() => setProjectToDelete(null)}
        />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={t('exchange.menu')}
          items={[pasteListingItem, backupItem, restoreItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {restoreReport && (
        <RestoreReportSheet
          report={restoreReport}
          onRetry={restoreItem.onPress}
          onClose={dismissRestoreReport}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24},
});
