import {
  MAX_BACKUP_BYTE_COUNT,
  formatBackup,
  formatBackupFileName,
  parseBackup,
} from '../../domain/multiCache/exchange/backup';
import type {BackupError} from '../../domain/multiCache/exchange/backup';
import {planRestore} from '../../domain/multiCache/exchange/planRestore';
import type {RestorePlan} from '../../domain/multiCache/exchange/planRestore';
import {createFailure, createSuccess} from '../../domain/result';
import type {Result} from '../../domain/result';
import type {FilePickResult, TextFile} from '../../services/FileService';
import type {AppThunk} from '../createStore';
import {persistedProjects, selectProjects} from '../slices/projectsSlice';
import {addProjects} from './projectThunks';

export type RestoreError =
  | BackupError
  | {code: 'unreadable-file' | 'too-large' | 'storage-failed' | 'storage-full'};

export interface RestoreReport {
  /** Empty if the picker failed. */
  fileName: string;
  result: Result<RestorePlan, RestoreError>;
}

type CopyNameFormatter = (name: string) => string;

/** Returns one file with all projects. */
export function createBackupFile(): AppThunk<TextFile> {
  return (_dispatch, getState) => ({
    fileName: formatBackupFileName(new Date()),
    mimeType: 'application/json',
    content: formatBackup(selectProjects(getState())),
  });
}

/** Adds the projects of a file that the user picks. Resolves to null if none is picked. */
export function restoreBackup(
  formatCopyName: CopyNameFormatter,
): AppThunk<Promise<RestoreReport | null>> {
  return async (dispatch, _getState, {fileService}) => {
    let file: FilePickResult;
    try {
      file = await fileService.pickTextFile(MAX_BACKUP_BYTE_COUNT);
    } catch {
      return {fileName: '', result: createFailure({code: 'unreadable-file'})};
    }
    if (file.status === 'cancelled') {
      return null;
    }
    const result =
      file.status === 'too-large'
        ? createFailure({code: 'too-large'})
        : dispatch(addBackupProjects(file.content, formatCopyName));
    return {fileName: file.fileName, result};
  };
}

function addBackupProjects(
  backupText: string,
  formatCopyName: CopyNameFormatter,
): AppThunk<RestoreReport['result']> {
  return (dispatch, getState) => {
    const backup = parseBackup(backupText);
    if (!backup.ok) {
      return backup;
    }
    const state = getState();
    // Stored projects may be unread. A restored one with the same id would replace them.
    if (persistedProjects.key in state.storageStatus.failures) {
      return createFailure({code: 'storage-failed'});
    }
    const plan = planRestore(
      selectProjects(state),
      backup.value,
      formatCopyName,
    );
    const additions = [...plan.newProjects, ...plan.copies];
    if (additions.length === 0) {
      return createSuccess(plan);
    }
    const saveResult = dispatch(addProjects(additions));
    return saveResult.ok ? createSuccess(plan) : saveResult;
  };
}
