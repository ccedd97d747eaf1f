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
import {Screen} from '../../components/common/Screen';
import {DeleteProjectSheet} from '../../components/multiCache/DeleteProjectSheet';
import {ProjectRow} from '../../components/multiCache/list/ProjectRow';
import type {MultiCacheProject} from '../../domain/multiCache/project';
import {useCreateProject} from '../../hooks/multiCache/useCreateProject';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import type {ToolsScreenProps} from '../../navigation/routes';
import {selectProjects} from '../../redux/slices/projectsSlice';

export function ProjectListScreen({
  navigation,
}: ToolsScreenProps<'MultiCacheList'>): ReactElement {
  const {t} = useTranslation();
  const createProject = useCreateProject();
  const projects = useFocusedSelector(selectProjects);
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
        <HeaderButton
          icon={Plus}
          label={t('multiCache.list.new')}
          onPress={createProject}
        />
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
          </EmptyState>
        }
      />
      {projectToDelete && (
        <DeleteProjectSheet
          project={projectToDelete}
          onClose={() => setProjectToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24},
});
