import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateLetterTotals} from '../../../domain/ciphers/letterTotals';
import type {LetterValue} from '../../../domain/ciphers/letterValues';
import {SymbolTable} from '../SymbolTable';
import {ValueListCard} from '../ValueListCard';

interface LetterValueDetailsProps {
  letterValues: readonly LetterValue[];
}

const TOTAL_NAMES = [
  'digitSum',
  'digitalRoot',
  'alternatingSum',
  'product',
] as const;
const MAX_TABLE_LENGTH = 80;

export function LetterValueDetails({
  letterValues,
}: LetterValueDetailsProps): ReactElement {
  const {t} = useTranslation();
  const totals = calculateLetterTotals(letterValues);
  const totalRows = TOTAL_NAMES.map(name => ({
    label: t(`tools.letterValues.${name}`),
    value: totals[name],
  }));
  const valuesRow = {
    label: t('tools.letterValues.values'),
    value: letterValues.map(({value}) => value).join(' '),
  };
  return (
    <>
      <ValueListCard rows={[...totalRows, valuesRow]} />
      <SymbolTable
        title={
          letterValues.length > MAX_TABLE_LENGTH
            ? t('tools.letterValues.firstLetters', {
                shownCount: MAX_TABLE_LENGTH,
                totalCount: letterValues.length,
              })
            : t('tools.letterValues.letterCount', {count: letterValues.length})
        }
        entries={letterValues
          .slice(0, MAX_TABLE_LENGTH)
          .map(({letter, value}) => [letter, value])}
        columnCount={8}
      />
    </>
  );
}
