import ListFilter from 'lucide-react-native/icons/list-filter';
import Pointer from 'lucide-react-native/icons/pointer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../common/ListCard';
import {ListRow} from '../common/ListRow';

/** Stands in for the matches until the first stroke. */
export function DrawingTips(): ReactElement {
  const {t} = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon={Pointer}
        title={t('symbolSearch.tips.linesTitle')}
        description={t('symbolSearch.tips.linesMessage')}
        trailingIcon={null}
      />
      <ListRow
        icon={ListFilter}
        title={t('symbolSearch.tips.symbolsTitle')}
        description={t('symbolSearch.tips.symbolsMessage')}
        trailingIcon={null}
      />
    </ListCard>
  );
}
