import Flag from 'lucide-react-native/icons/flag';
import Palette from 'lucide-react-native/icons/palette';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CodeTableCategory} from '../../domain/codeTables/types';
import {ListCard} from '../common/ListCard';
import {ListRow} from '../common/ListRow';
import {SectionTitle} from '../common/SectionTitle';

interface ColorCodeLinksProps {
  onOpenCategory: (category: CodeTableCategory) => void;
}

/** Links to the categories of the colour-only tables, which no drawing can find. */
export function ColorCodeLinks({
  onOpenCategory,
}: ColorCodeLinksProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle>{t('symbolSearch.colorCodes.title')}</SectionTitle>
      <ListCard>
        <ListRow
          icon={Palette}
          title={t('symbolSearch.colorCodes.colors')}
          onPress={() => onOpenCategory('colors')}
        />
        <ListRow
          icon={Flag}
          title={t('symbolSearch.colorCodes.flags')}
          onPress={() => onOpenCategory('signals')}
        />
      </ListCard>
    </>
  );
}
