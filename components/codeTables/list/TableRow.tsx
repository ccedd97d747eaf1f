import {memo} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CodeTableSummary} from '../../../domain/codeTables/types';
import {useLanguage} from '../../../hooks/useLanguage';
import {AppText} from '../../common/AppText';
import {Divider} from '../../common/Divider';
import {Touchable} from '../../common/Touchable';
import {CardSegment} from '../CardSegment';
import {FavouriteButton} from '../FavouriteButton';
import {hyphenateTableName} from '../hyphenateTableName';
import {formatCharset} from '../labels';
import {TablePreview} from './TablePreview';

interface TableRowProps {
  summary: CodeTableSummary;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (tableId: string) => void;
}

/** Above this font scale, long names do not fit beside the preview. */
const MAX_INLINE_FONT_SCALE = 1.3;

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
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <Touchable
          aria-label={`${name}, ${charset}`}
          onPress={() => onOpen(summary.id)}
          style={[styles.button, isInline && styles.inlineButton]}>
          <TablePreview tableId={summary.id} />
          <View style={styles.texts}>
            <AppText
              testID="table-name"
              variant="bodyStrong"
              android_hyphenationFrequency="normal">
              {hyphenateTableName(name, language)}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {charset}
            </AppText>
          </View>
        </Touchable>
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
  button: {flex: 1, columnGap: 12, rowGap: 4, paddingVertical: 10},
  inlineButton: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexShrink: 1},
});
