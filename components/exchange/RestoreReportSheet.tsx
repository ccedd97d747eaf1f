import type {TFunction} from 'i18next';
import Check from 'lucide-react-native/icons/check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_BACKUP_BYTE_COUNT} from '../../domain/multiCache/exchange/backup';
import type {RestorePlan} from '../../domain/multiCache/exchange/planRestore';
import type {
  RestoreError,
  RestoreReport,
} from '../../redux/thunks/backupThunks';
import {AppText} from '../common/AppText';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';

interface RestoreReportSheetProps {
  report: RestoreReport;
  onRetry: () => void;
  onClose: () => void;
}

const BYTES_PER_MEGABYTE = 1_000_000;

export function RestoreReportSheet({
  report: {fileName, result},
  onRetry,
  onClose,
}: RestoreReportSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t(
        result.ok ? 'exchange.restore.succeeded' : 'exchange.restore.failed',
      )}
      onClose={onClose}>
      {fileName ? (
        <AppText variant="monoSmall" color="secondaryText">
          {fileName}
        </AppText>
      ) : null}
      {result.ok ? (
        <>
          <RestoreCounts plan={result.value} />
          <Button
            variant="primary"
            label={t('common.done')}
            onPress={onClose}
          />
        </>
      ) : (
        <>
          <Banner message={formatRestoreError(result.error, t)} />
          <AppText color="secondaryText">
            {t('exchange.restore.unchanged')}
          </AppText>
          <ButtonRow>
            <Button label={t('common.cancel')} onPress={onClose} />
            <Button
              variant="primary"
              icon={FolderOpen}
              label={t('exchange.restore.chooseFile')}
              onPress={onRetry}
            />
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}

function RestoreCounts({plan}: {plan: RestorePlan}): ReactElement {
  const {t} = useTranslation();
  const {newProjects, copies, skippedCount} = plan;
  return (
    <View>
      {newProjects.length > 0 && (
        <ListRow
          icon={Plus}
          title={t('exchange.restore.added', {count: newProjects.length})}
          trailingIcon={null}
        />
      )}
      {copies.length > 0 && (
        <ListRow
          icon={CopyPlus}
          title={t('exchange.restore.copied', {count: copies.length})}
          description={t('exchange.restore.copyReason')}
          trailingIcon={null}
        />
      )}
      {skippedCount > 0 && (
        <ListRow
          icon={Check}
          title={t('exchange.restore.skipped', {count: skippedCount})}
          trailingIcon={null}
        />
      )}
    </View>
  );
}

function formatRestoreError(error: RestoreError, t: TFunction): string {
  switch (error.code) {
    case 'invalid-project':
      return t('exchange.restore.errors.invalid-project', {
        name: error.projectName ?? `#${error.projectNumber}`,
        field: error.fieldPath,
      });
    case 'too-large':
      return t('exchange.restore.errors.too-large', {
        megabytes: MAX_BACKUP_BYTE_COUNT / BYTES_PER_MEGABYTE,
      });
    default:
      return t(`exchange.restore.errors.${error.code}`);
  }
}
