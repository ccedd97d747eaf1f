import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../redux/hooks';
import {showToast} from '../redux/slices/toastSlice';
import {useServices} from './useServices';

/** Returns a function that copies text and confirms with a haptic and a toast. */
export function useCopyText(): (text: string) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {clipboard, haptics} = useServices();
  return useCallback(
    text => {
      clipboard.writeText(text);
      haptics.triggerTap();
      dispatch(showToast({message: t('common.copied')}));
    },
    [clipboard, dispatch, haptics, t],
  );
}
