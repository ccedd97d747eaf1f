import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../common/Button';
import {EmptyState} from '../../common/EmptyState';

interface NoTablesFoundProps {
  hasMatchInOtherCategory: boolean;
  onClearCategory: () => void;
  onClearFilters: () => void;
}

export function NoTablesFound({
  hasMatchInOtherCategory,
  onClearCategory,
  onClearFilters,
}: NoTablesFoundProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('codeTables.list.emptyTitle')}
      message={t(
        hasMatchInOtherCategory
          ? 'codeTables.list.emptyCategoryMessage'
          : 'codeTables.list.emptyMessage',
      )}>
      {hasMatchInOtherCategory ? (
        <Button
          label={t('codeTables.list.searchAllCategories')}
          onPress={onClearCategory}
        />
      ) : (
        <Button label={t('codeTables.list.showAll')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
