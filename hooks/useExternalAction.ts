import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {TranslationKey} from '../i18n/types';
import {useAppDispatch} from '../redux/hooks';
import {showToast} from '../redux/slices/toastSlice';

/** Returns a function that runs an action in another app and reports its failure in a toast. */
export function useExternalAction(
  failureMessageKey: TranslationKey = 'common.externalActionFailed',
): (action: () => Promise<void>) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return useCallback(
    action => {
      action().catch(() =>
        dispatch(showToast({message: t(failureMessageKey), isError: true})),
      );
    },
    [dispatch, failureMessageKey, t],
  );
}
