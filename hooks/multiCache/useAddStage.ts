import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {MAX_STAGE_COUNT} from '../../domain/multiCache/limits';
import {createStage} from '../../domain/multiCache/project';
import {appendStage} from '../../domain/multiCache/projectEdits';
import type {MultiCacheNavigation} from '../../navigation/tools/multiCacheScreens';
import {useAppDispatch} from '../../redux/hooks';
import {showToast} from '../../redux/slices/toastSlice';
import {useSettings} from '../useSettings';
import type {ProjectEditor} from './useProject';

/** Returns a function that appends an empty stage and opens it. */
export function useAddStage({
  project,
  updateProject,
}: ProjectEditor): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation<MultiCacheNavigation>();
  const dispatch = useAppDispatch();
  const {lengthUnit} = useSettings();
  return () => {
    if (project.stages?.length === MAX_STAGE_COUNT) {
      const message = t('multiCache.stages.limit', {limit: MAX_STAGE_COUNT});
      dispatch(showToast({message, isError: true}));
      return;
    }
    const stage = createStage({id: uuid.v4(), distanceUnit: lengthUnit});
    if (updateProject(current => appendStage(current, stage))) {
      navigation.navigate('MultiCacheStage', {
        projectId: project.id,
        stageId: stage.id,
      });
    }
  };
}
