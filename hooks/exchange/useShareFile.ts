import type {TextFile} from '../../services/FileService';
import {useExternalAction} from '../useExternalAction';
import {useServices} from '../useServices';

/** Returns a function that opens the share sheet and reports a failure in a toast. */
export function useShareFile(): (file: TextFile) => void {
  const {fileService} = useServices();
  const runExternalAction = useExternalAction('exchange.shareFailed');
  return file => runExternalAction(() => fileService.shareFile(file));
}
