import Archive from 'lucide-react-native/icons/archive';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../components/common/MenuSheet';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectProjectCount} from '../../redux/slices/projectsSlice';
import {showToast} from '../../redux/slices/toastSlice';
import {createBackupFile} from '../../redux/thunks/backupThunks';
import {useShareFile} from './useShareFile';

export function useBackupItem(): MenuItem {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const shareFile = useShareFile();
  const projectCount = useAppSelector(selectProjectCount);

  function handlePress(): void {
    if (projectCount === 0) {
      dispatch(showToast({message: t('exchange.backup.empty'), isError: true}));
    } else {
      shareFile(dispatch(createBackupFile()));
    }
  }

  return {
    icon: Archive,
    title: t('exchange.backup.title'),
    description:
      projectCount === 0
        ? t('exchange.backup.empty')
        : t('exchange.backup.description', {count: projectCount}),
    onPress: handlePress,
  };
}
