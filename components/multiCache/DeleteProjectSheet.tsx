import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MultiCacheProject} from '../../domain/multiCache/project';
import {useAppDispatch} from '../../redux/hooks';
import {deleteProject} from '../../redux/thunks/projectThunks';
import {ConfirmSheet} from '../common/ConfirmSheet';

interface DeleteProjectSheetProps {
  project: MultiCacheProject;
  onClose: () => void;
  onDelete?: () => void;
}

export function DeleteProjectSheet({
  project,
  onClose,
  onDelete,
}: DeleteProjectSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      title={t('multiCache.deletion.title', {name: project.name})}
      message={t('multiCache.deletion.projectMessage')}
      cancelLabel={t('multiCache.deletion.keep')}
      confirmLabel={t('multiCache.deletion.delete')}
      onConfirm={() => {
        onDelete?.();
        dispatch(deleteProject(project.id));
      }}
      onClose={onClose}
    />
  );
}
