import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../components/common/MenuSheet';
import {useAppDispatch} from '../../redux/hooks';
import {restoreBackup} from '../../redux/thunks/backupThunks';
import type {RestoreReport} from '../../redux/thunks/backupThunks';

interface RestoreControls {
  restoreItem: MenuItem;
  /** The outcome of the last restore, for `RestoreReportSheet`. */
  restoreReport: RestoreReport | null;
  dismissRestoreReport: () => void;
}

export function useRestoreItem(): RestoreControls {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [restoreReport, setRestoreReport] = useState<RestoreReport | null>(
    null,
  );

  async function handlePress(): Promise<void> {
    setRestoreReport(null);
    setRestoreReport(
      await dispatch(
        restoreBackup(name => t('exchange.restore.copyName', {name})),
      ),
    );
  }

  return {
    restoreItem: {
      icon: ArchiveRestore,
      title: t('exchange.restore.title'),
      description: t('exchange.restore.description'),
      onPress: handlePress,
    },
    restoreReport,
    dismissRestoreReport: () => setRestoreReport(null),
  };
}
