import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../redux/hooks';
import {showToast} from '../redux/slices/toastSlice';
import {useServices} from './useServices';

/** Returns a function that hands the clipboard's text to `onPaste`, or says in a toast why not. */
export function usePasteText(
  maxLength: number,
  onPaste: (text: string) => void,
): () => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {clipboard} = useServices();
  return async () => {
    const text = await clipboard.readText().catch(() => '');
    if (text === '') {
      dispatch(showToast({message: t('tools.shared.clipboardEmpty')}));
    } else if (text.length > maxLength) {
      const message = t('common.textTooLong', {length: text.length, maxLength});
      dispatch(showToast({message}));
    } else {
      onPaste(text);
    }
  };
}
