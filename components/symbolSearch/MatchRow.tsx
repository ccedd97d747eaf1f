import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {loadCodeTable} from '../../assets/code-tables/loader';
import type {TableMatch} from '../../domain/symbolSearch/rankTables';
import {TableButton} from '../codeTables/TableButton';
import {AppText} from '../common/AppText';

interface MatchRowProps {
  match: TableMatch;
  name: string;
  onOpen: (tableId: string) => void;
}

/** A table with the symbol that is closest to each drawing, and what those symbols read as. */
export function MatchRow({match, name, onOpen}: MatchRowProps): ReactElement {
  const {t} = useTranslation();
  const {symbols, hasLightBackground} = loadCodeTable(match.tableId);
  const closestSymbols = match.symbolIndices.map(index => symbols[index]);
  const readings = closestSymbols.map(symbol => symbol.plain);
  const caption = t('symbolSearch.readsAs');
  return (
    <TableButton
      name={name}
      preview={{glyphs: closestSymbols, hasLightBackground}}
      accessibilityLabel={`${name}, ${caption} ${readings.join(', ')}`}
      onPress={() => onOpen(match.tableId)}>
      <AppText variant="secondary" color="secondaryText">
        {caption}{' '}
        <AppText variant="mono" color="accent">
          {readings.join(' ')}
        </AppText>
      </AppText>
    </TableButton>
  );
}
