import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {loadCodeTablePreviews} from '../../../assets/code-tables/loader';
import type {CodeTableSummary} from '../../../domain/codeTables/types';
import {useLanguage} from '../../../hooks/useLanguage';
import {AppText} from '../../common/AppText';
import {Divider} from '../../common/Divider';
import {CardSegment} from '../CardSegment';
import {FavouriteButton} from '../FavouriteButton';
import {formatCharset} from '../labels';
import {TableButton} from '../TableButton';

interface TableRowProps {
  summary: CodeTableSummary;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (tableId: string) => void;
}

export const TableRow = memo(function CodeTableRow({
  summary,
  isFirst,
  isLast,
  onOpen,
}: TableRowProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const name = summary.name[language];
  const charset = formatCharset(t, summary.charset);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <TableButton
          name={name}
          preview={loadCodeTablePreviews()[summary.id]}
          accessibilityLabel={`${name}, ${charset}`}
          onPress={() => onOpen(summary.id)}>
          <AppText variant="secondary" color="secondaryText">
            {charset}
          </AppText>
        </TableButton>
        <FavouriteButton
          tableId={summary.id}
          name={name}
          outlineColor="secondaryText"
        />
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  // The negative margin aligns the star, rather than its touch target, with the divider.
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
});
