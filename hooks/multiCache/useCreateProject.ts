import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {createProject} from '../../domain/multiCache/project';
import type {MultiCacheNavigation} from '../../navigation/tools/multiCacheScreens';
import {useAppDispatch} from '../../redux/hooks';
import {showToast} from '../../redux/slices/toastSlice';
import {addProjects} from '../../redux/thunks/projectThunks';

/** Returns a function that creates an empty project and opens it. */
export function useCreateProject(): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  const dispatch = useAppDispatch();
  return () => {
    const project = createProject({
      id: uuid.v4(),
      name: t('multiCache.project.defaultName'),
      createdAt: Date.now(),
    });
    if (dispatch(addProjects([project])).ok) {
      navigation.navigate('MultiCacheProject', {projectId: project.id});
    } else {
      dispatch(
        showToast({message: t('multiCache.storageFull'), isError: true}),
      );
    }
  };
}
