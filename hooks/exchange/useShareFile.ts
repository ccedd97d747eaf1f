import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../redux/hooks';
import {showToast} from '../../redux/slices/toastSlice';
import type {TextFile} from '../../services/FileService';
import {useServices} from '../useServices';

/** Returns a function that opens the share sheet and reports a failure in a toast. */
export function useShareFile(): (file: TextFile) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {fileService} = useServices();
  return file => {
    fileService
      .shareFile(file)
      .catch(() =>
        dispatch(
          showToast({message: t('exchange.shareFailed'), isError: true}),
        ),
      );
  };
}
